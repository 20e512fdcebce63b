import { getSaleCurrency } from './getSaleCurrency';

const FIELD_FORMATTERS = {
  purchaseDate: (date, _bike, formatters) => formatters.formatDate(date),
  saleDate: (date, _bike, formatters) => formatters.formatDate(date),
  purchasePrice: (price, bike, formatters) => formatters.formatMoney(price, bike.currency),
  salePrice: (price, bike, formatters) => formatters.formatMoney(price, getSaleCurrency(bike)),
  odometerKm: (distanceKm, _bike, formatters) => formatters.formatDistance(distanceKm),
  batteryCapacityWh: (capacity, _bike, formatters) =>
    `${formatters.formatNumber(capacity)}\u00a0Wh`,
};

/** Returns the display text of one non-enum field of `bike`, or '' if it is not recorded. */
export function formatBikeField(bike, field, formatters) {
  const value = bike[field];
  if (value === null || value === undefined) return '';
  return FIELD_FORMATTERS[field]?.(value, bike, formatters) ?? String(value);
}
