import dayjs from 'dayjs';

const UNITS = ['year', 'month', 'day', 'hour', 'minute'];

/** Returns the time from `instant` to `now` as `{ unit, count }`, or null under a minute. */
export function getAge(instant, now) {
  const ages = UNITS.map((unit) => ({ unit, count: dayjs(now).diff(instant, unit) }));
  return ages.find(({ count }) => count >= 1) ?? null;
}
