import { buildCalendarDate } from '../../dates';
import { parseMonthName } from '../../monthNames';
import { repairDigits } from '../digitLookalikes';

const FIRST_YEAR = 1970;

function buildDate(year, month, day) {
  const century = Number(year) < FIRST_YEAR % 100 ? 2000 : 1900;
  const fullYear = year.length === 2 ? century + Number(year) : Number(year);
  return fullYear >= FIRST_YEAR ? buildCalendarDate(fullYear, Number(month), Number(day)) : null;
}

const MONTH_LOOKALIKES = [
  [/^[dilt0](?=[au][nl])/, 'j'],
  [/^(j[au])[rmh]/, '$1n'],
  [/^ju[i1]/, 'jul'],
  [/^[hn](?=a[ry])/, 'm'],
  [/0/, 'o'],
];

const parseMonth = (word) =>
  parseMonthName(
    MONTH_LOOKALIKES.reduce(
      (name, replacement) => name.replace(...replacement),
      word.toLowerCase(),
    ),
  );

// Each pattern's first group is the character before the date. Earlier formats take precedence.
const DATE_FORMATS = [
  {
    pattern: /(^|\D)((?:19|20)\d\d) ?([./-]) ?(\d\d?) ?\3 ?(\d\d?)(?![\d/])/g,
    parse: (year, _separator, month, day) => ({ date: buildDate(year, month, day) }),
  },
  {
    pattern: /(^|\D)(\d\d?) ?([.,/-]) ?(\d\d?) ?[.,/-] ?((?:19|20)\d\d)(?!\d(?!\d?:))/g,
    parse: parseNumericDate,
  },
  {
    pattern: /(^|[^\d./-]|[a-z]\.)(\d\d?) ?([./-]) ?(\d\d?) ?\3 ?(\d\d)(?!:\d|[./-]?\d(?!\d?:))/gi,
    parse: parseNumericDate,
  },
  {
    pattern:
      /(^|\D)(\d\d?)(?:st|nd|rd|th)?(?: of)?[ ./-]{0,3}([a-z0][a-zä]{2,8})[ .,/'-]{0,3}((?:19|20)?\d\d)(?![.,:]?\d)/gi,
    parse: (day, month, year) => ({ date: buildDate(year, parseMonth(month), day) }),
  },
  {
    pattern:
      /(^|[^a-zä])([a-z0][a-zä]{2,8})[ ./-]{0,2}(\d\d?)(?:st|nd|rd|th)?(?:[ .,/-]{1,3}((?:19|20)\d\d)| ?['’](\d\d))(?!\d)/gi,
    parse: (month, day, year, shortYear) => ({
      date: buildDate(year ?? shortYear, parseMonth(month), day),
    }),
  },
  {
    // One slash is lost, or misread as a digit.
    pattern: /(^|[^\d/])(\d\d)(?:\/(\d\d)[ 147f]?|[ 147f]?(\d\d|[a-z]{3})\/)(20\d\d)(?!\d)/gi,
    parse: (first, beforeLostSlash, second = beforeLostSlash, year) =>
      Number(second)
        ? parseNumericDate(first, '/', second, year)
        : { date: buildDate(year, parseMonth(second), first) },
    isDamaged: true,
  },
  {
    // Without any separator, only a label marks a date.
    pattern: /(dat(?:e|um)\W{1,3})(\d\d)[ /17]?(\d\d)[ /17]?(20\d\d|[12]\d\b)/gi,
    parse: (first, second, year) => parseNumericDate(first, '/', second, year),
    isDamaged: true,
  },
  {
    pattern: /(dat(?:e|um)\W{1,3})(20\d\d)(\d\d)(\d\d)(?!\d)/gi,
    parse: (year, month, day) => ({ date: buildDate(year, month, day) }),
  },
];

function parseNumericDate(first, separator, second, year) {
  const dayFirst = buildDate(year, second, first);
  const monthFirst = buildDate(year, first, second);
  // With dots the day comes first, and "11.14.00" is a time of day.
  const isDotted = '.,'.includes(separator) && (dayFirst || year.length === 2);
  if (isDotted || dayFirst === monthFirst) return { date: dayFirst };
  return { dayFirst, monthFirst };
}

function findRowDates(row) {
  const text = repairDigits(row.text);
  const dates = [];
  for (const { pattern, parse, isDamaged = false } of DATE_FORMATS) {
    for (const match of text.matchAll(pattern)) {
      const [matchedText, before, ...parts] = match;
      const [start, end] = [match.index + before.length, match.index + matchedText.length];
      const readings = parse(...parts);
      const overlaps = dates.some((other) => other.start < end && other.end > start);
      if (!overlaps && Object.values(readings).some(Boolean)) {
        dates.push({ row, start, end, isDamaged, ...readings });
      }
    }
  }
  return dates.sort((left, right) => left.start - right.start);
}

/**
 * Returns the location of every date, with `date` where its spelling leaves one reading, else with
 * `dayFirst` and `monthFirst`, of which one may be null.
 */
export const findPrintedDates = (rows) => rows.flatMap(findRowDates);
