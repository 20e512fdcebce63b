// A reading is any record with `date` and `odometerKm`: a service entry or a standalone reading.
import { toCalendarDate } from '../dates';
import { compareStrings } from '../text';

// An odometer only counts up, so within one day the higher value is the later one.
const compareNewestFirst = (left, right) =>
  compareStrings(right.date, left.date) || (right.odometerKm ?? 0) - (left.odometerKm ?? 0);

/** Sorts a copy of service entries or readings. */
export const sortNewestFirst = (records) => [...records].sort(compareNewestFirst);

export const listReadings = ({ services, readings }) => [
  ...services.filter((service) => service.odometerKm !== null),
  ...readings,
];

export const isServiceEntry = (reading) => 'type' in reading;

/** Returns the reading that sets the bike's `odometerKm`, or null. */
export const findLatestReading = (readings) => sortNewestFirst(readings)[0] ?? null;

/**
 * An imported bike may have an `odometerKm` that none of its `readings` accounts for. Returns that
 * value as a `{ date, odometerKm }` reading, dated at the bike's last change, or null.
 */
export function inferImportedReading(bike, readings) {
  const latestReading = findLatestReading(readings);
  const { odometerKm } = bike;
  if (odometerKm === null || (latestReading && latestReading.odometerKm >= odometerKm)) return null;

  const changeDate = toCalendarDate(bike.updatedAt ?? bike.createdAt);
  const date = latestReading && latestReading.date > changeDate ? latestReading.date : changeDate;
  return { date, odometerKm };
}

/** Returns the distance since `service`, or null if its reading is missing or above the bike's. */
export function getDistanceSince(service, bike) {
  if (service.odometerKm === null || bike.odometerKm === null) return null;
  return bike.odometerKm >= service.odometerKm ? bike.odometerKm - service.odometerKm : null;
}
