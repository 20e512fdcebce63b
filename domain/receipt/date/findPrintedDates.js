import { buildCalendarDate } from '../../dates';
import { parseMonthName } from '../../monthNames';
import { repairDigits } from '../digitLookalikes';

const FIRST_YEAR = 1970;

function buildDate(year, month, day) {
  const century = Number(year) < FIRST_YEAR % 100 ? 2000 : 1900;
  const fullYear = year.length === 2 ? century + Number(year) : Number(year);
  return fullYear >= FIRST_YEAR ? buildCalendarDate(fullYear, Number(month), Number(day)) : null;
}

const parseMonth = (word) => parseMonthName(word.replace('0', 'o'));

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
    pattern: /(^|[^\d./-]|[a-z]\.)(\d\d?) ?([./-]) ?(\d\d?) ?\3 ?(\d\d)(?![./-]?\d(?!\d?:))/gi,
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
    // Without separators, or with a slash misread as a digit, only a label marks a date.
    pattern: /(dat(?:e|um)\W{1,3})(\d\d)[ /17]?(\d\d)[ /17]?(20\d\d)(?!\d)/gi,
    parse: (first, second, year) => parseNumericDate(first, '/', second, year),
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
  for (const { pattern, parse } of DATE_FORMATS) {
    for (const match of text.matchAll(pattern)) {
      const [matchedText, before, ...parts] = match;
      const [start, end] = [match.index + before.length, match.index + matchedText.length];
      const readings = parse(...parts);
      const overlaps = dates.some((other) => other.start < end && other.end > start);
      if (!overlaps && Object.values(readings).some(Boolean))
        dates.push({ row, start, end, ...readings });
    }
  }
  return dates.sort((left, right) => left.start - right.start);
}

/**
 * Returns the location of every date, with `date` where its spelling leaves one reading, else with
 * `dayFirst` and `monthFirst`, of which one may be null.
 */
export const findPrintedDates = (rows) => rows.flatMap(findRowDates);
