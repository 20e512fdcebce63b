// Web Mercator. Map units count from the north-west corner of the world, TILE_EXTENT to a tile.
export const TILE_ZOOM = 5;
export const TILE_EXTENT = 16_384;
export const TILES_PER_SIDE = 2 ** TILE_ZOOM;

const WORLD_EXTENT = TILES_PER_SIDE * TILE_EXTENT;
const EQUATOR_KM = 40_075;
const MAX_LATITUDE = 85;

const toClampedRadians = (lat) =>
  (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;

export const projectToMapUnits = ({ lat, lng }) => ({
  x: (0.5 + lng / 360) * WORLD_EXTENT,
  y: (0.5 - Math.asinh(Math.tan(toClampedRadians(lat))) / (2 * Math.PI)) * WORLD_EXTENT,
});

export const getMapUnitsPerKm = (lat) =>
  WORLD_EXTENT / (EQUATOR_KM * Math.cos(toClampedRadians(lat)));

/**
 * Names a tile and its file; `column` wraps at the antimeridian. Android drops hyphens from
 * resource names, so "1-11" and "11-1" would collide.
 */
export const getTileKey = (column, row) => `${(column + TILES_PER_SIDE) % TILES_PER_SIDE}_${row}`;
