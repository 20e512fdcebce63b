import { getMapUnitsPerKm, getTileKey, projectToMapUnits, TILE_EXTENT } from './projection';

/** Stands for every tile without land, which has no file. */
export const OPEN_SEA_TILE = { paths: {}, towns: [] };

const NARROWEST_SPAN_KM = 60;
const WIDEST_SPAN_UNITS = 3 * TILE_EXTENT;
const WIDENING_FACTOR = 1.5;
const MIN_CLUSTER_COUNT = 4;
const CLUSTER_SIZE_PX = 50;

function listTileIndexes(startUnits, lengthUnits) {
  const firstIndex = Math.floor(startUnits / TILE_EXTENT);
  const lastIndex = Math.floor((startUnits + lengthUnits) / TILE_EXTENT);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_value, step) => firstIndex + step);
}

/** Lists the tiles under a viewport centred on `center`, with their corners in pixels. */
function listTilePositions(center, { width, height }, pixelsPerUnit) {
  const left = center.x - width / 2 / pixelsPerUnit;
  const top = center.y - height / 2 / pixelsPerUnit;
  return listTileIndexes(left, width / pixelsPerUnit).flatMap((column) =>
    listTileIndexes(top, height / pixelsPerUnit).map((row) => ({
      key: getTileKey(column, row),
      x: (column * TILE_EXTENT - left) * pixelsPerUnit,
      y: (row * TILE_EXTENT - top) * pixelsPerUnit,
    })),
  );
}

const listVisibleTowns = (tile, { width, height }, pixelsPerUnit) =>
  tile.towns
    .map(([name, x, y, populationInThousands]) => ({
      name,
      x: tile.x + x * pixelsPerUnit,
      y: tile.y + y * pixelsPerUnit,
      population: populationInThousands * 1000,
    }))
    .filter(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height);

// A town and its suburbs are one landmark, so towns count once per grid cell.
function countTownClusters(towns) {
  const getCellIndex = (position) => Math.floor(position / CLUSTER_SIZE_PX);
  return new Set(towns.map(({ x, y }) => `${getCellIndex(x)} ${getCellIndex(y)}`)).size;
}

/**
 * Loads what a map of `size` pixels shows around `coordinates`, widening it until a few towns are
 * in view. `readTile(key)` resolves to a tile; it is called once for each tile that is shown.
 */
export async function loadMapView(coordinates, size, readTile) {
  const center = projectToMapUnits(coordinates);
  const unitsPerKm = getMapUnitsPerKm(coordinates.lat);
  const tilesByKey = new Map();

  async function loadTile(position) {
    if (!tilesByKey.has(position.key)) tilesByKey.set(position.key, await readTile(position.key));
    return { ...tilesByKey.get(position.key), ...position };
  }

  async function loadSpan(spanUnits) {
    const pixelsPerUnit = size.width / spanUnits;
    const tiles = await Promise.all(listTilePositions(center, size, pixelsPerUnit).map(loadTile));
    const towns = tiles.flatMap((tile) => listVisibleTowns(tile, size, pixelsPerUnit));
    if (countTownClusters(towns) < MIN_CLUSTER_COUNT && spanUnits < WIDEST_SPAN_UNITS) {
      return loadSpan(Math.min(spanUnits * WIDENING_FACTOR, WIDEST_SPAN_UNITS));
    }
    return { ...size, tiles, towns, pixelsPerUnit, pixelsPerKm: pixelsPerUnit * unitsPerKm };
  }

  return loadSpan(NARROWEST_SPAN_KM * unitsPerKm);
}
