import { countDaysBetween } from '../dates';

/** Sorts a copy of `records` by the days between their `date` and `date`, undated ones last. */
export function sortByDateProximity(records, date) {
  const datedRecords = records
    .filter((record) => record.date !== null)
    .map((record) => ({ record, dayCount: Math.abs(countDaysBetween(record.date, date)) }))
    .sort((left, right) => left.dayCount - right.dayCount)
    .map(({ record }) => record);
  return [...datedRecords, ...records.filter((record) => record.date === null)];
}
