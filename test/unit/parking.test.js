import { getAge } from '../../domain/parking/getAge';
import {
  buildMapsUrl,
  buildNewSpot,
  convertAccuracy,
  hasCoordinates,
} from '../../domain/parking/parkingSpot';

const FIX = { lat: 48.14134, lng: 11.55962, accuracyM: 8 };

describe('buildNewSpot', () => {
  const replaceNoteSavedAt = (savedAt) =>
    buildNewSpot({
      bikeId: 'commuter',
      fields: FIX,
      previousSpot: { note: 'Cellar', savedAt },
      startedAt: '2027-01-08T10:00:00.000Z',
      savedAt: '2027-01-08T10:00:15.000Z',
    });

  test.each([
    ['before the fix was requested', '2027-01-08T09:59:59.000Z', null],
    ['while the fix was pending', '2027-01-08T10:00:10.000Z', 'Cellar'],
    ['by a clock that ran ahead', '2027-06-01T10:00:00.000Z', null],
  ])('a note saved %s (%s) becomes %s', (_description, savedAt, expectedNote) => {
    expect(replaceNoteSavedAt(savedAt)).toMatchObject({ ...FIX, note: expectedNote });
  });
});

test.each([
  [{ lat: 0, lng: 0 }, true],
  [{ lat: 48, lng: null }, false],
])('hasCoordinates(%j) is %s', (spot, expected) => {
  expect(hasCoordinates(spot)).toBe(expected);
});

test.each([
  ['android', 'geo:51.47790,0.00000?q=51.47790,0.00000'],
  ['ios', 'https://maps.apple.com/?ll=51.47790,0.00000&q=My%20bike'],
])('buildMapsUrl writes plain decimals on %s', (operatingSystem, expectedUrl) => {
  const spot = { lat: 51.4779, lng: 1e-7 };
  expect(buildMapsUrl(spot, { pinLabel: 'My bike', operatingSystem })).toBe(expectedUrl);
});

test.each([
  ['km', { value: 8, symbol: 'm' }],
  ['mi', { value: 24, symbol: 'ft' }],
])('convertAccuracy rounds up for unit %s', (unit, expected) => {
  expect(convertAccuracy(7.2, unit)).toEqual(expected);
});

test.each([
  ['2027-01-08T11:59:01Z', null],
  ['2027-01-09T12:00:00Z', null],
  ['2027-01-08T11:00:01Z', { unit: 'minute', count: 59 }],
  ['2027-01-07T12:00:01Z', { unit: 'hour', count: 23 }],
  ['2026-12-25T12:00:00Z', { unit: 'day', count: 14 }],
  ['2026-10-01T12:00:00Z', { unit: 'month', count: 3 }],
  ['2025-12-01T12:00:00Z', { unit: 'year', count: 1 }],
])('getAge of %s is %j', (instant, expectedAge) => {
  expect(getAge(instant, '2027-01-08T12:00:00Z')).toEqual(expectedAge);
});
