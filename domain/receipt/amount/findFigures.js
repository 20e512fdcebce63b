import { MAX_AMOUNT } from '../../../constants/limits';
import { repairDigits } from '../digitLookalikes';
import { normalizeLabel } from '../labels';
import { findCellAbove } from '../layout/rowLookup';
import { classifyFigureLabel } from './figureRoles';
import { findAdjacentCurrencyMark } from './findCurrency';

// Groups: the character before, whole units with any thousands separators, and cents or a dash.
const FIGURE_PATTERN =
  /(^|[^\d.,/])(\d{1,3}(?:[.,'’] ?\d{3}(?!\d)){1,2}|\d{1,2} \d{3}(?=,\d\d)|\d{1,7})(?: ?[.,]{1,2} ?(\d\d|\d$|[-–—]{1,2}))?(?![.,:/-]?\d| ?%)/g;
const LEADER_DOTS_PATTERN = /\.{2,}(?=\d+[.,]\d)|[a-z][.,](?=\d+[.,]\d)/gi;
const UNIT_PATTERN = /^ ?(x|kg|km|mm|cm|std|uhr|[ap]m|zoll|["″])(?![a-z])/i;
const TOTAL_ROLES = ['grandTotal', 'total', 'payable'];

const MAX_TAX_RATE = 0.28;

export const isPlausibleTax = (tax, net) => tax <= MAX_TAX_RATE * net;

export const isTotal = (figure) => TOTAL_ROLES.includes(figure.role);

function listNumbers(row) {
  const text = repairDigits(row.text).replace(LEADER_DOTS_PATTERN, (dots) =>
    ' '.repeat(dots.length),
  );
  return [...text.matchAll(FIGURE_PATTERN)].map((match) => {
    const [matchedText, before, units, decimals] = match;
    const location = {
      row,
      start: match.index + before.length,
      end: match.index + matchedText.length,
    };
    return {
      ...location,
      cents: 100 * Number(units.replace(/\D/g, '')) + (Number(decimals?.padEnd(2, '0')) || 0),
      hasDecimals: decimals !== undefined,
      currencyMark: findAdjacentCurrencyMark(location),
    };
  });
}

function findRole(figure, previousFigure) {
  const label = normalizeLabel(figure.row.text.slice(previousFigure?.end ?? 0, figure.start));
  const role = classifyFigureLabel(label);
  if (role || /[a-z]{5}/.test(label)) return { role };
  const heading = findCellAbove(figure);
  if (!heading || /\d[.,]\d\d(?! ?%)/.test(heading.text)) return {};
  // In an item table, a heading such as "Total" only names the first item's own total.
  const isItem = previousFigure !== undefined;
  return { role: classifyFigureLabel(normalizeLabel(heading.text)), isItem };
}

// A row of a tax summary lists net, tax and perhaps gross. Its label names only the gross.
function relabelTaxSummary(figures) {
  const [tax, net, gross] = [...figures].sort((left, right) => left.cents - right.cents);
  const isSummary =
    (figures.length === 2
      ? isTotal(figures[0]) && net === figures[0]
      : figures.length === 3 && net.cents + tax.cents === gross.cents) &&
    isPlausibleTax(tax.cents, net.cents) &&
    !/[a-z]{4}/i.test(net.row.text.slice(figures[0].end, figures[1].start));
  if (!isSummary) return figures;
  const roles = new Map([
    [tax, 'tax'],
    [net, 'net'],
    [gross, isTotal(figures[0]) ? 'total' : 'amount'],
  ]);
  return figures.map((figure) => ({ ...figure, role: roles.get(figure) }));
}

function findRowFigures(row) {
  const numbers = listNumbers(row).filter(
    ({ cents, end }) =>
      cents <= 100 * MAX_AMOUNT && !UNIT_PATTERN.test(row.text.slice(end, end + 6)),
  );
  const prices = numbers.filter((number) => number.hasDecimals);
  // A bare whole number is a sum of money only where it ends a row that names a total.
  const figures =
    prices.length > 0
      ? prices
      : numbers.filter((number) => number.currencyMark || number.end === row.text.length);
  return figures
    .map((figure, index) => {
      const { role, isItem } = findRole(figure, figures[index - 1]);
      return { ...figure, role: isItem && isTotal({ role }) ? 'amount' : role };
    })
    .filter((figure) => figure.hasDecimals || figure.currencyMark || isTotal(figure));
}

// "16500" is 165.00 with a faded point, if that amount is printed elsewhere too.
function restoreDecimalPoints(figures) {
  const printedCents = new Set(
    figures.filter(({ hasDecimals }) => hasDecimals).map(({ cents }) => cents),
  );
  return figures.map((figure) =>
    !figure.hasDecimals && figure.cents >= 100 * 100 && printedCents.has(figure.cents / 100)
      ? { ...figure, cents: figure.cents / 100 }
      : figure,
  );
}

/** Returns every sum of money as `{ row, start, end, cents, role?, currencyMark?, hasDecimals }`. */
export const findFigures = (rows) =>
  restoreDecimalPoints(rows.map(findRowFigures).flatMap(relabelTaxSummary));
