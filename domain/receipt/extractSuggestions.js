import { findAmounts } from './amount/findAmounts';
import { rankCandidates } from './confidence';
import { findDates } from './date/findDates';
import { findFrameNumbers } from './frameNumber/findFrameNumbers';
import { buildRows } from './layout/buildRows';
import { findVendors } from './vendor/findVendors';

// Rows past these limits are returned as text, but not searched for values.
const MAX_ROW_COUNT = 2000;
const MAX_ROW_LENGTH = 400;

const joinRows = (rows) => rows.map((row) => row.text).join('\n');

/**
 * Turns positioned text into OcrSuggestion[], best first within each field.
 *
 * `pages` holds one array of boxes `{ text, x, y, width, height, angle?, confidence? }` per page,
 * in any order and unit. A box is axis-aligned, or turned about its centre by `angle` degrees
 * clockwise. `prefersMonthFirst` only settles dates about which the paper gives no evidence.
 */
export function extractSuggestions(pages, { today, prefersMonthFirst }) {
  const allRows = pages.flatMap(buildRows);
  if (allRows.length === 0) return [];
  const rows = allRows.slice(0, MAX_ROW_COUNT).filter((row) => row.text.length <= MAX_ROW_LENGTH);
  const text = joinRows(rows);
  return [
    ...rankCandidates('date', findDates(rows, text, { today, prefersMonthFirst })),
    ...rankCandidates('amount', findAmounts(rows, text)),
    ...rankCandidates('vendor', findVendors(rows, text)),
    ...rankCandidates('frameNumber', findFrameNumbers(rows, text)),
    { field: 'text', value: joinRows(allRows), confidence: 1, source: 'device' },
  ];
}
