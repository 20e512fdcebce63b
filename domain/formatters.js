import { CURRENCY_SYMBOLS } from '../constants/currencies';
import { convertFromKm } from './distance';
import { formatIntlDate, formatIntlNumber } from './intl';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' };
const FULL_DATE = { ...DAY_AND_MONTH, year: 'numeric' };
const TIME = { hour: '2-digit', minute: '2-digit' };
const NO_FRACTION = { minimumFractionDigits: 0, maximumFractionDigits: 0 };

// Intl prints these as codes outside their own country, and Hermes ignores 'narrowSymbol'.
const UNIQUE_SYMBOL_CURRENCIES = ['CZK', 'HUF', 'MYR', 'PLN', 'RON', 'THB', 'TRY', 'UAH'];

const replaceCodeWithSymbol = (text, currency) =>
  UNIQUE_SYMBOL_CURRENCIES.includes(currency)
    ? text.replace(currency, CURRENCY_SYMBOLS[currency][0])
    : text;

/** `moneyLocale` differs from `locale` in PDFs, where amounts follow the device. */
export function createFormatters({ locale, moneyLocale = locale, unit }) {
  const formatInstant = (instant, options) => formatIntlDate(instant, locale, options);
  const formatNumber = (value, options) => formatIntlNumber(value, locale, options);

  function formatCurrency(amount, currency, options) {
    const text = formatIntlNumber(amount, moneyLocale, { style: 'currency', currency, ...options });
    return replaceCodeWithSymbol(text, currency);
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
