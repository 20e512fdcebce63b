import { groupBy } from '../collections';
import { getYear } from '../dates';
import { convertToKm } from '../distance';
import { sumAmounts, sumByCurrency } from '../money';
import { findLatestReading } from './odometer';

// Below this, rounding to cents would distort the cost per km or mile.
const MIN_AMOUNT_PER_UNIT = 0.05;
const MIN_CHART_YEAR_COUNT = 3;
// Over a longer span, such as after a mistyped year, empty years are left out.
const MAX_CHART_YEAR_COUNT = 30;

/** An imported entry may have a cost without a currency. */
export const getServiceCurrency = (service, bike) => service.currency ?? bike.currency;

/** Returns `{ amount, currency, date, type }` for each of `services` that has a cost. */
export const listServiceCosts = (services, bike) =>
  services
    .filter((service) => service.cost !== null)
    .map((service) => ({
      amount: service.cost,
      currency: getServiceCurrency(service, bike),
      date: service.date,
      type: service.type,
    }));

/** Returns one `{ amount, currency }` per currency, the most frequent currency first. */
export const sumServiceCosts = (services, bike) => sumByCurrency(listServiceCosts(services, bike));

/** Lists `totals` side by side, since currencies are never added together: "€165 + CHF 85". */
export const formatTotals = (totals, formatAmount) =>
  totals.map(({ amount, currency }) => formatAmount(amount, currency)).join(' + ');

// The functions below take `costs` of a single currency.

const sumCosts = (costs) => sumAmounts(costs.map((cost) => cost.amount));

/** Adds each total's `ratio` to the largest one. Refunds can make a total negative: its ratio is 0. */
function addRatios(totals) {
  const maxAmount = Math.max(...totals.map((total) => total.amount));
  return totals.map((total) => ({
    ...total,
    ratio: total.amount > 0 ? total.amount / maxAmount : 0,
  }));
}

function listChartYears(yearsWithCosts) {
  const lastYear = Math.max(...yearsWithCosts);
  const yearCount = Math.max(lastYear - Math.min(...yearsWithCosts) + 1, MIN_CHART_YEAR_COUNT);
  if (yearCount > MAX_CHART_YEAR_COUNT) {
    return [...yearsWithCosts].sort((left, right) => left - right);
  }
  return Array.from({ length: yearCount }, (_value, index) => lastYear - yearCount + 1 + index);
}

/** Returns `{ year, amount, ratio }` per year, oldest first, including years without costs. */
export function sumCostsByYear(costs) {
  const costsByYear = groupBy(costs, (cost) => getYear(cost.date));
  const years = listChartYears([...costsByYear.keys()]);
  return addRatios(years.map((year) => ({ year, amount: sumCosts(costsByYear.get(year) ?? []) })));
}

/** Returns `{ type, amount, ratio }` for each type that has costs, largest first. */
export const sumCostsByType = (costs) =>
  addRatios(
    [...groupBy(costs, (cost) => cost.type)]
      .map(([type, group]) => ({ type, amount: sumCosts(group) }))
      .sort((left, right) => right.amount - left.amount),
  );

// A bike bought used counts from its last reading up to the purchase date, which leaves out the
// previous owner's distance and costs.
function getCostPerKm(costs, bike, readings) {
  const readingAtPurchase = findLatestReading(
    readings.filter((reading) => bike.purchaseDate !== null && reading.date <= bike.purchaseDate),
  );
  const ownCosts = readingAtPurchase
    ? costs.filter((cost) => cost.date >= bike.purchaseDate)
    : costs;
  const distanceKm = (bike.odometerKm ?? 0) - (readingAtPurchase?.odometerKm ?? 0);
  return distanceKm > 0 ? sumCosts(ownCosts) / distanceKm : 0;
}

/** Returns the `amount` spent per `distance` (1 or 100) in `unit`, or null if there is none. */
export function getCostRate(costs, { bike, readings, unit }) {
  const amount = getCostPerKm(costs, bike, readings) * convertToKm(1, unit);
  if (amount <= 0) return null;
  const distance = amount < MIN_AMOUNT_PER_UNIT ? 100 : 1;
  return { amount: amount * distance, distance };
}
