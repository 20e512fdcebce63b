import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { getScaleBar } from '../../../domain/map/getScaleBar';
import { layOutLabels } from '../../../domain/map/layOutLabels';
import { loadMapView, OPEN_SEA_TILE } from '../../../domain/map/loadMapView';
import { renderMapPage } from '../../../domain/map/renderMapPage';
import { translateCityNames } from '../../../domain/map/translateCityNames';
import { ROOT_DIRECTORY } from '../../../scripts/support/directories';

const TILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/generated/mapTiles');
const SIZE = { width: 350, height: 300 };
const MUNICH = { lat: 48.1374, lng: 11.5755 };
const BERLIN = { lat: 52.52, lng: 13.405 };
const COPENHAGEN = { lat: 55.6727, lng: 12.5646 };
const ULURU = { lat: -25.3444, lng: 131.0369 };
const TAVEUNI = { lat: -16.8, lng: -179.99 };

async function readTile(key) {
  const tilePath = path.join(TILE_DIRECTORY, `${key}.txt`);
  return existsSync(tilePath) ? JSON.parse(readFileSync(tilePath, 'utf8')) : OPEN_SEA_TILE;
}

const loadView = (coordinates) => loadMapView(coordinates, SIZE, readTile);
const findTown = (view, name) => view.towns.find((town) => town.name === name);

test('the tiles of the whole world take at most 8 MB', () => {
  const byteCount = readdirSync(TILE_DIRECTORY)
    .map((fileName) => statSync(path.join(TILE_DIRECTORY, fileName)).size)
    .reduce((total, size) => total + size);
  expect(byteCount).toBeLessThanOrEqual(8_000_000);
});

describe('loadMapView', () => {
  test('shows a city 60 km across', async () => {
    expect(SIZE.width / (await loadView(MUNICH)).pixelsPerKm).toBeCloseTo(60);
  });

  test('puts Dachau 10.5 km west and 13.6 km north of Munich', async () => {
    const view = await loadView(MUNICH);
    const { x, y } = findTown(view, 'Dachau');
    expect((x - SIZE.width / 2) / view.pixelsPerKm).toBeCloseTo(-10.5, 0);
    expect((y - SIZE.height / 2) / view.pixelsPerKm).toBeCloseTo(-13.6, 0);
  });

  test('reads only the tile that is in view', async () => {
    const readTileSpy = jest.fn(readTile);
    await loadMapView(BERLIN, SIZE, readTileSpy);
    expect(readTileSpy.mock.calls).toEqual([['17_10']]);
  });

  test('widens in central Australia until distant towns are in view', async () => {
    expect(findTown(await loadView(ULURU), 'Coober Pedy')).toBeDefined();
  });

  test('continues across the antimeridian', async () => {
    expect(findTown(await loadView(TAVEUNI), 'Labasa').x).toBeLessThan(SIZE.width / 2);
  });
});

describe('renderMapPage', () => {
  test.each([
    ['Munich', MUNICH],
    ['Copenhagen', COPENHAGEN],
    ['Alice Springs', ULURU],
  ])('labels %s', async (name, coordinates) => {
    expect(renderMapPage(await loadView(coordinates), 'km')).toContain(`>${name}</text>`);
  });

  test('keeps a town name as text', async () => {
    const towns = [{ name: '<b>&', x: 60, y: 60, population: 1000 }];
    const html = renderMapPage({ ...(await loadView(BERLIN)), towns }, 'km');
    expect(html).not.toContain('<b>');
  });

  test('draws finite numbers anywhere on Earth', async () => {
    const coordinatesArbitrary = fc.record({
      lat: fc.integer({ min: -90, max: 90 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });
    await fc.assert(
      fc.asyncProperty(coordinatesArbitrary, async (coordinates) => {
        const html = renderMapPage(await loadView(coordinates), 'mi');
        expect(html).not.toMatch(/NaN|Infinity|undefined/);
      }),
    );
  });
});

test.each([
  ['de', 1_691_000, 'Wien'],
  ['de', 16_000, 'Vienna'],
  ['en', 1_691_000, 'Vienna'],
])('in language %s a Vienna of %d people is named %s', (language, population, expectedName) => {
  const { towns } = translateCityNames({ towns: [{ name: 'Vienna', population }] }, language);
  expect(towns[0].name).toBe(expectedName);
});

test('layOutLabels gives a crowded position to the largest town', () => {
  const towns = [
    { name: 'Village', x: 80, y: 80, population: 1000 },
    { name: 'City', x: 82, y: 80, population: 500_000 },
  ];
  expect(layOutLabels({ ...SIZE, towns }, [])).toMatchObject([{ town: { name: 'City' } }]);
});

test.each([
  ['km', '10 km', 60],
  ['mi', '5 mi', 48.28],
])('getScaleBar picks a round distance in %s', (unit, label, width) => {
  expect(getScaleBar(6, unit)).toEqual({ label, width: expect.closeTo(width) });
});
