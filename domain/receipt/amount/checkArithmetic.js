import { groupBy } from '../../collections';
import { isPlausibleTax, isTotal } from './findFigures';

const MAX_ADJUSTMENT_COUNT = 4;
const MAX_FIGURES_PER_ROLE = 12;
const MUCH_LARGER_RATIO = 3;
const TAX_RATE_PATTERN = /(?:^|[^\d.,])(\d{1,2}(?:[.,]\d{1,3})?) ?%/g;
const ADJUSTMENT_SIGNS = {
  tax: [1, 0],
  surcharge: [1],
  discount: [-1, 0],
  deposit: [-1],
  payment: [-1],
  rounding: [1, -1],
  net: [0, 1],
  subtotal: [0, 1],
};
const UNKNOWN_SIGNS = [1, -1];

const isPrepayment = ({ role }) => role === 'deposit' || role === 'payment';

const isSum = (figure) => isTotal(figure) || figure.role === 'subtotal' || figure.role === 'net';

function canReach(difference, [adjustment, ...remaining]) {
  if (!adjustment) return difference === 0;
  return (ADJUSTMENT_SIGNS[adjustment.role] ?? UNKNOWN_SIGNS).some((sign) =>
    canReach(difference - sign * adjustment.cents, remaining),
  );
}

// Finds each total that follows from an earlier sum and the rows between the two.
function listDerivations(column) {
  return column.flatMap((result, resultIndex) => {
    if (!isTotal(result)) return [];
    const earlier = column.slice(Math.max(0, resultIndex - MAX_ADJUSTMENT_COUNT - 1), resultIndex);
    return earlier
      .map((base, index) => ({ base, result, adjustments: earlier.slice(index + 1) }))
      .filter(
        ({ base, adjustments }) =>
          isSum(base) &&
          base.cents !== result.cents &&
          canReach(result.cents - base.cents, adjustments),
      );
  });
}

// Even where a misread digit spoils the sum, a surcharge and a higher total mark an interim one.
function listInterimTotals(column) {
  const isInterim = (figure, index) => {
    const following = column.slice(index + 1, index + MAX_ADJUSTMENT_COUNT + 2);
    const nextTotal = following.find(isTotal);
    const increase = nextTotal ? nextTotal.cents - figure.cents : 0;
    return (
      increase > 0 &&
      ['tax', 'surcharge'].includes(following[0].role) &&
      increase >= following[0].cents / 2 &&
      isPlausibleTax(increase, figure.cents)
    );
  };
  return new Set(
    column
      .filter((figure, index) => isTotal(figure) && isInterim(figure, index))
      .map(({ cents }) => cents),
  );
}

// Adds up the prices above the first sum, from the last one upwards.
function listItemSums(column) {
  const items = column.slice(0, Math.max(0, column.findIndex(isSum))).reverse();
  let cents = 0;
  return new Set(items.map((item) => (cents += item.cents)).slice(1));
}

function listTaxRates(text) {
  const rates = [...text.matchAll(TAX_RATE_PATTERN)].map(([, rate]) =>
    Number(rate.replace(',', '.')),
  );
  return [...new Set(rates)]
    .filter((rate) => rate > 0 && isPlausibleTax(rate, 100))
    .slice(0, MAX_FIGURES_PER_ROLE);
}

/** Returns a function that tells how an amount in cents fits the sums printed on the paper. */
export function createArithmeticCheck(figures, text) {
  const listCents = (matches) =>
    figures
      .filter(matches)
      .slice(-MAX_FIGURES_PER_ROLE)
      .map(({ cents }) => cents);
  const printedCents = new Set(figures.map(({ cents }) => cents));
  const taxes = listCents(({ role }) => role === 'tax');
  const changes = listCents(({ role }) => role === 'change');
  const payments = listCents(({ role }) => role === 'payment');
  const totals = listCents(isTotal);
  const sums = listCents(isSum);
  const competitors = sums.length > 0 ? sums : listCents(({ role }) => !role);
  const taxRates = listTaxRates(text);
  const column = [...groupBy(figures, ({ row }) => row).values()].map(
    (group) => group[group.length - 1],
  );
  const interimTotals = listInterimTotals(column);
  const itemSums = listItemSums(column);
  const derivations = groupBy(listDerivations(column), ({ adjustments }) =>
    adjustments.some(isPrepayment),
  );
  const collectCents = (hasPrepayment, side) =>
    new Set((derivations.get(hasPrepayment) ?? []).map((derivation) => derivation[side].cents));
  const [derived, superseded] = [collectCents(false, 'result'), collectCents(false, 'base')];
  const [remainders, prepaidTotals] = [collectCents(true, 'result'), collectCents(true, 'base')];

  const listIncludedTaxes = (gross) => [
    ...taxRates
      .map((rate) => Math.round((gross * rate) / (100 + rate)))
      .filter((tax) => printedCents.has(tax)),
    ...taxes.filter((tax) => printedCents.has(gross - tax) && isPlausibleTax(tax, gross - tax)),
  ];
  // Some tills call the change "balance".
  const isChange = (cents) =>
    cents !== totals[0] &&
    cents === totals[totals.length - 1] &&
    changes.length === 0 &&
    payments.includes(totals[0] + cents);
  const hasTaxAdded = (net) =>
    taxRates
      .map((rate) => Math.round((net * rate) / 100))
      .some((tax) => printedCents.has(tax) && printedCents.has(net + tax));
  const partsOfTotals = new Set(
    totals.flatMap((total) => listIncludedTaxes(total).flatMap((tax) => [tax, total - tax])),
  );

  return (cents) => ({
    includesTax: listIncludedTaxes(cents).length > 0,
    isNetOrTax: partsOfTotals.has(cents) || hasTaxAdded(cents),
    isDerived: derived.has(cents) || prepaidTotals.has(cents),
    sumsItems: itemSums.has(cents),
    isSuperseded: superseded.has(cents),
    precedesSurcharge: interimTotals.has(cents),
    isRemainder: remainders.has(cents) || isChange(cents),
    leavesChange: changes.some((change) => printedCents.has(cents + change)),
    isTendered: changes.some(
      (change) =>
        sums.includes(cents - change) ||
        (cents === Math.max(...payments) && cents % 100 === 0 && !sums.includes(cents)),
    ),
    isRelativelySmall:
      competitors.filter((competitor) => competitor > MUCH_LARGER_RATIO * cents).length >
      competitors.length / 3,
  });
}
