import { buildCalendarDate, getToday, getYear } from '../dates';
import { formatIntlDate } from '../intl';
import { parseMonthName } from '../monthNames';
import { foldText } from '../text';

// A two-digit year is read as at most this far ahead; otherwise it is in the previous century.
const MAX_YEARS_AHEAD = 20;
const NUMERIC_DATE = { day: '2-digit', month: '2-digit', year: 'numeric' };

export const formatDateInput = (calendarDate, locale) =>
  formatIntlDate(calendarDate, locale, NUMERIC_DATE);

export const isMonthFirstLocale = (locale) =>
  formatDateInput('2000-11-22', locale).startsWith('11');

const isDayFirstLocale = (locale) => formatDateInput('2000-11-22', locale).startsWith('22');

function parseYear(token) {
  if (/^[1-9]\d{3}$/.test(token)) return Number(token);
  if (!/^\d{2}$/.test(token)) return NaN;
  const year = 2000 + Number(token);
  return year > getYear(getToday()) + MAX_YEARS_AHEAD ? year - 100 : year;
}

function buildDateFromTokens(yearToken, monthToken, dayToken) {
  const month = parseMonthName(monthToken) ?? Number(monthToken);
  return buildCalendarDate(parseYear(yearToken), month, Number(dayToken));
}

function splitIntoTokens(text) {
  const foldedText = foldText(text.trim());
  const compactMatch =
    /^((?:19|20)\d{2})(0\d|1[0-2])(\d{2})$/.exec(foldedText) ??
    /^(\d{2})(\d{2})(\d{4}|\d{2})$/.exec(foldedText);
  if (compactMatch) return compactMatch.slice(1);
  return foldedText.replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1').match(/\d+|[a-z]+/g) ?? [];
}

const toResult = (calendarDate) =>
  calendarDate ? { value: calendarDate } : { error: 'invalidDate' };

/** Returns `{ value }` with a calendar date, or `{ error }` with 'invalidDate' or 'ambiguousDate'. */
export function parseDate(text, locale) {
  const tokens = splitIntoTokens(text);
  if (tokens.length !== 3) return toResult(null);
  const [first, second, third] = tokens;
  if (/^\d{4}$/.test(first)) return toResult(buildDateFromTokens(first, second, third));

  const dayFirstDate = buildDateFromTokens(third, second, first);
  // No locale writes a numeric month first with dots, so "03.25.2026" is a typing error.
  if (/^\s*\d+\./.test(text)) return toResult(dayFirstDate);

  const monthFirstDate = buildDateFromTokens(third, first, second);
  if (!dayFirstDate || !monthFirstDate || dayFirstDate === monthFirstDate) {
    return toResult(dayFirstDate ?? monthFirstDate);
  }
  if (isDayFirstLocale(locale)) return toResult(dayFirstDate);
  return isMonthFirstLocale(locale) ? toResult(monthFirstDate) : { error: 'ambiguousDate' };
}
