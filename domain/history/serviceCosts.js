import { groupBy } from '../collections';
import { getYear } from '../dates';
import { sumAmounts, sumByCurrency } from '../money';
import { findLatestReading, listReadings } from './odometer';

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

// The functions below take `costs` of a single currency.

const sumCosts = (costs) => sumAmounts(costs.map((cost) => cost.amount));

export const sumCostsByYear = (costs) =>
  [...groupBy(costs, (cost) => getYear(cost.date))]
    .map(([year, group]) => ({ year, amount: sumCosts(group) }))
    .sort((left, right) => left.year - right.year);

export const sumCostsByType = (costs) =>
  [...groupBy(costs, (cost) => cost.type)]
    .map(([type, group]) => ({ type, amount: sumCosts(group) }))
    .sort((left, right) => right.amount - left.amount);

/**
 * Returns null while no distance is known. A bike bought used counts from its last reading up to
 * the purchase date, which leaves out the previous owner's distance and costs.
 */
export function getCostPerKm(costs, { bike, services, readings }) {
  const readingAtPurchase = findLatestReading(
    listReadings({ services, readings }).filter(
      (reading) => bike.purchaseDate !== null && reading.date <= bike.purchaseDate,
    ),
  );
  const ownCosts = readingAtPurchase
    ? costs.filter((cost) => cost.date >= bike.purchaseDate)
    : costs;
  const distanceKm = (bike.odometerKm ?? 0) - (readingAtPurchase?.odometerKm ?? 0);
  return distanceKm > 0 ? sumCosts(ownCosts) / distanceKm : null;
}
