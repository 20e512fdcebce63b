import { toLocalDate } from './dates';

// Constructing an Intl formatter costs far more than using one, most of all on Hermes.
const formatCache = new Map();

function getFormat(formatName, locale, options) {
  const cacheKey = `${formatName} ${locale} ${JSON.stringify(options)}`;
  if (!formatCache.has(cacheKey)) formatCache.set(cacheKey, new Intl[formatName](locale, options));
  return formatCache.get(cacheKey);
}

export const formatIntlNumber = (value, locale, options) =>
  getFormat('NumberFormat', locale, options).format(value);

/** `instant` is a calendar date, an ISO timestamp or a Date. */
export function formatIntlDate(instant, locale, options) {
  // A cached format keeps the time zone it was built in, which goes stale after travel. So the
  // local wall-clock time is shifted onto UTC and formatted there.
  const date = toLocalDate(instant);
  const wallClockTime = Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  );
  return getFormat('DateTimeFormat', locale, { ...options, timeZone: 'UTC' }).format(wallClockTime);
}
