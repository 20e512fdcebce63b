import { convertToKm } from '../../../domain/distance';
import { getHistoryHints } from '../../../domain/history/historyHints';
import { buildReading } from '../../support/historyBuilders';

const JUNE_READING = buildReading('2026-06-01', 2000);
const MARCH_READING = buildReading('2026-03-01', 1000);

const getHints = (values) =>
  getHistoryHints(
    { date: '2026-07-01', odometerKm: null, cost: null, ...values },
    { today: '2026-07-01', otherReadings: [JUNE_READING, MARCH_READING] },
  );

test.each([
  ['2026-07-01', 1500, JUNE_READING],
  ['2026-06-01', 1500, JUNE_READING],
  ['2026-04-01', 0, MARCH_READING],
])('on %s, %d km is lower than an earlier reading', (date, odometerKm, reading) => {
  expect(getHints({ date, odometerKm }).odometerKm).toEqual({ code: 'lowerThanEarlier', reading });
});

test('an old entry above a later reading names the nearest one', () => {
  expect(getHints({ date: '2026-01-01', odometerKm: 3000 }).odometerKm).toEqual({
    code: 'higherThanLater',
    reading: MARCH_READING,
  });
});

test.each([
  ['an old entry added late', { date: '2025-01-01', odometerKm: 300 }],
  ['an entry between two readings', { date: '2026-04-01', odometerKm: 1500 }],
  ['the last reading retyped in miles', { odometerKm: convertToKm(1242.74, 'mi') }],
  ['a reading without a valid date', { date: null, odometerKm: 1 }],
  ['a free service today', { cost: 0 }],
])('%s raises no hint', (_description, values) => {
  expect(getHints(values)).toEqual({ date: null, odometerKm: null, cost: null });
});

test('a negative cost raises a hint', () => {
  expect(getHints({ cost: -0.01 }).cost).toEqual({ code: 'negativeCost' });
});

test('a future date raises a hint', () => {
  expect(getHints({ date: '2026-07-02' }).date).toEqual({ code: 'futureDate' });
});
