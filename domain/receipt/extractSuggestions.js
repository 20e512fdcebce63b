import { buildCalendarDate } from '../dates';
import { buildRows } from './buildRows';
import { rankCandidates } from './confidence';

const matchRows = (rows, pattern, toCandidate) =>
  rows.flatMap((row) =>
    [...row.text.matchAll(pattern)]
      .map((match) => ({ line: row.text, ...toCandidate(match, row.text) }))
      .filter((candidate) => candidate.value),
  );

const findDates = (rows, prefersMonthFirst) =>
  matchRows(
    rows,
    /\b(\d\d?)([./-])(\d\d?)\2(\d{4})\b/g,
    ([, first, separator, second, year], line) => {
      const [month, day] =
        prefersMonthFirst && separator !== '.' ? [first, second] : [second, first];
      return {
        value: buildCalendarDate(Number(year), Number(month), Number(day)),
        score: /zahlbar|fällig|due|liefer/i.test(line) ? 0 : 3,
      };
    },
  );

const findAmounts = (rows) =>
  matchRows(
    rows,
    /\b(\d{1,3}(?:[.,]?\d{3}){0,2})[.,](\d\d)(?![.,]?\d)/g,
    ([, units, cents], line) => ({
      value: `${units.replace(/\D/g, '')}.${cents}`,
      score: /\b(gesamt|total|summe)/i.test(line) ? 4 : 0,
      currency: /€|EUR/.test(line) ? 'EUR' : undefined,
    }),
  );

const findVendors = (rows) =>
  rows
    .slice(0, 3)
    .map((row, index) => ({ value: row.cells[0].text, score: 3 - 2 * index, line: row.text }));

const findFrameNumbers = (rows) =>
  matchRows(
    rows,
    /(?:rahmen|frame)[ -]?(?:nummer|number|nr|no)\W{0,3}(\w{5,20})/gi,
    ([, value]) => ({
      value: value.toUpperCase(),
      score: 4,
    }),
  );

/** Turns the text boxes of each page into suggestions, best first within each field. */
export function extractSuggestions(pages, { prefersMonthFirst }) {
  const rows = pages.flatMap(buildRows);
  if (rows.length === 0) return [];
  const text = rows.map((row) => row.text).join('\n');
  return [
    ...rankCandidates('date', findDates(rows, prefersMonthFirst)),
    ...rankCandidates('amount', findAmounts(rows)),
    ...rankCandidates('vendor', findVendors(rows)),
    ...rankCandidates('frameNumber', findFrameNumbers(rows)),
    { field: 'text', value: text, confidence: 1, source: 'device' },
  ];
}
