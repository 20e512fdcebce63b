import { CURRENCY_SYMBOLS } from '../constants/currencies';
import { toLocalDate } from './dates';
import { convertFromKm } from './distance';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' };
const FULL_DATE = { ...DAY_AND_MONTH, year: 'numeric' };
const TIME = { hour: '2-digit', minute: '2-digit' };
const NO_FRACTION = { minimumFractionDigits: 0, maximumFractionDigits: 0 };

// Constructing an Intl formatter costs far more than using one, most of all on Hermes.
const intlCache = new Map();

function getIntlFormat(formatName, locale, options) {
  const cacheKey = `${formatName} ${locale} ${JSON.stringify(options)}`;
  if (!intlCache.has(cacheKey)) intlCache.set(cacheKey, new Intl[formatName](locale, options));
  return intlCache.get(cacheKey);
}

// Intl prints these as codes outside their own country, and Hermes ignores 'narrowSymbol'.
const UNIQUE_SYMBOL_CURRENCIES = ['CZK', 'HUF', 'MYR', 'PLN', 'RON', 'THB', 'TRY', 'UAH'];

const replaceCodeWithSymbol = (text, currency) =>
  UNIQUE_SYMBOL_CURRENCIES.includes(currency)
    ? text.replace(currency, CURRENCY_SYMBOLS[currency][0])
    : text;

// A cached DateTimeFormat keeps the time zone it was built in, which goes stale after travel.
// So the local wall-clock time is shifted onto UTC and formatted there.
function toWallClockTime(instant) {
  const date = toLocalDate(instant);
  return Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  );
}

/** `moneyLocale` differs from `locale` in PDFs, where amounts follow the device. */
export function createFormatters({ locale, moneyLocale = locale, unit }) {
  const formatInstant = (instant, options) =>
    getIntlFormat('DateTimeFormat', locale, { ...options, timeZone: 'UTC' }).format(
      toWallClockTime(instant),
    );
  const formatNumber = (value, options = {}) =>
    getIntlFormat('NumberFormat', locale, options).format(value);

  function formatCurrency(amount, currency, options) {
    const format = getIntlFormat('NumberFormat', moneyLocale, {
      style: 'currency',
      currency,
      ...options,
    });
    return replaceCodeWithSymbol(format.format(amount), currency);
  }

  return {
    formatNumber,
    formatMoney: (amount, currency) => formatCurrency(amount, currency),
    formatRoundedMoney: (amount, currency) => formatCurrency(amount, currency, NO_FRACTION),
    formatDistance: (distanceKm) =>
      `${formatNumber(convertFromKm(distanceKm, unit), NO_FRACTION)}\u00a0${unit}`,
    formatDate: (date) => formatInstant(date, FULL_DATE),
    formatDayAndMonth: (date) => formatInstant(date, DAY_AND_MONTH),
    formatLongDate: (date) => formatInstant(date, { ...FULL_DATE, month: 'long', weekday: 'long' }),
    formatTime: (instant) => formatInstant(instant, TIME),
    formatDateTime: (instant) => formatInstant(instant, { ...FULL_DATE, ...TIME }),
  };
}
