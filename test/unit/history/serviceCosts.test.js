import {
  getCostRate,
  sumCostsByType,
  sumCostsByYear,
  sumServiceCosts,
} from '../../../domain/history/serviceCosts';
import { buildBike } from '../../support/buildBike';
import { buildReading, buildService } from '../../support/historyBuilders';

const buildCost = (date, amount, type = 'chain') => ({ date, amount, type, currency: 'EUR' });

test('currencies are totalled separately', () => {
  const services = [{ cost: 0.1 }, { cost: 85, currency: 'CHF' }, { cost: 0.2 }, { cost: null }];

  expect(sumServiceCosts(services.map(buildService), buildBike())).toEqual([
    { amount: 0.3, currency: 'EUR' },
    { amount: 85, currency: 'CHF' },
  ]);
});

test('a cost without a currency counts in that of its bike', () => {
  const services = [buildService({ cost: 20, currency: null })];

  expect(sumServiceCosts(services, buildBike({ currency: 'DKK' }))).toEqual([
    { amount: 20, currency: 'DKK' },
  ]);
});

describe('the chart by year', () => {
  const listYears = (dates) =>
    sumCostsByYear(dates.map((date) => buildCost(date, 1))).map(({ year }) => year);

  test('includes the years without costs in between', () => {
    const costs = [
      buildCost('2026-12-31', 60),
      buildCost('2026-01-01', 40),
      buildCost('2024-05-01', 25),
    ];

    expect(sumCostsByYear(costs)).toEqual([
      { year: 2024, amount: 25, ratio: 0.25 },
      { year: 2025, amount: 0, ratio: 0 },
      { year: 2026, amount: 100, ratio: 1 },
    ]);
  });

  test('has at least three columns', () => {
    expect(listYears(['2026-03-01'])).toEqual([2024, 2025, 2026]);
  });

  test('does not fill the gap to a mistyped year', () => {
    expect(listYears(['2026-03-01', '1026-03-01'])).toEqual([1026, 2026]);
  });

  test('gives a year of refunds no bar', () => {
    expect(sumCostsByYear([buildCost('2026-03-01', -20)]).at(-1)).toEqual({
      year: 2026,
      amount: -20,
      ratio: 0,
    });
  });
});

test('the chart by type starts with the largest total', () => {
  const costs = [
    buildCost('2026-03-01', 20),
    buildCost('2026-03-01', 80, 'tyres'),
    buildCost('2025-03-01', 20),
  ];

  expect(sumCostsByType(costs)).toEqual([
    { type: 'tyres', amount: 80, ratio: 1 },
    { type: 'chain', amount: 40, ratio: 0.5 },
  ]);
});

describe('the cost per distance', () => {
  const costs = [buildCost('2026-03-01', 100)];

  test.each([
    [1000, 'km', 0.1, 1],
    [1609.344, 'mi', 0.1, 1],
    [25_000, 'km', 0.4, 100],
  ])('at %d km in %s is %d per %d', (odometerKm, unit, amount, distance) => {
    expect(getCostRate(costs, { bike: buildBike({ odometerKm }), readings: [], unit })).toEqual({
      amount: expect.closeTo(amount, 6),
      distance,
    });
  });

  test.each([null, 0])('is unknown at an odometer of %p', (odometerKm) => {
    expect(
      getCostRate(costs, { bike: buildBike({ odometerKm }), readings: [], unit: 'km' }),
    ).toBeNull();
  });

  test('of a bike bought used leaves out the previous owner’s distance and costs', () => {
    const bike = buildBike({ purchaseDate: '2025-01-01', odometerKm: 8500 });
    const readings = [buildReading('2025-01-01', 8000), buildReading('2026-03-01', 8500)];

    expect(
      getCostRate([buildCost('2023-01-01', 300), ...costs], { bike, readings, unit: 'km' }),
    ).toEqual({
      amount: 0.2,
      distance: 1,
    });
  });
});
