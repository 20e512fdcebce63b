import { groupBy } from './collections';

// Thousandths cover the smallest minor unit in circulation (KWD, BHD), so every sum is exact.
const MINOR_UNITS_PER_UNIT = 1000;

const toMinorUnits = (amount) => Math.round(amount * MINOR_UNITS_PER_UNIT);

/** Adds `amounts` of one currency without floating-point drift. */
export const sumAmounts = (amounts) =>
  amounts.reduce((total, amount) => total + toMinorUnits(amount), 0) / MINOR_UNITS_PER_UNIT;

/** Totals `{ amount, currency }` entries per currency, the most frequent currency first. */
export function sumByCurrency(entries) {
  return [...groupBy(entries, (entry) => entry.currency)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([currency, group]) => ({
      currency,
      amount: sumAmounts(group.map((entry) => entry.amount)),
    }));
}
