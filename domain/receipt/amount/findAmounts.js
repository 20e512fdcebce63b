import { groupBy } from '../../collections';
import { sumWeights } from '../confidence';
import { getEditDistance } from '../editDistance';
import { getTextConfidence } from '../layout/rowLookup';
import { getMedian, maxBy } from '../../statistics';
import { createArithmeticCheck } from './checkArithmetic';
import { createCurrencyResolver } from './findCurrency';
import { findFigures, isTotal } from './findFigures';
import { inferMissingTotal } from './inferMissingTotal';

const ROLE_WEIGHTS = {
  grandTotal: 5,
  payable: 4.6,
  total: 4.2,
  payment: 1.8,
  subtotal: 1.8,
  amount: 1,
  net: -0.5,
  surcharge: -2,
  deposit: -2,
  tax: -2,
  discount: -3,
  rounding: -2,
  unrelated: -2,
  change: -4,
};

const WEIGHTS = {
  includesTax: 1.5,
  leavesChange: 2.5,
  isDerived: 1.5,
  isPaidInFull: 1.5,
  isRoundedTotal: 2,
  sumsItems: 1.5,
  repeatCount: 0.7,
  isLargest: 0.8,
  isLargePrint: 0.7,
  isSuperseded: -3,
  precedesSurcharge: -2,
  isBeforeRounding: -2,
  isRemainder: -4.5,
  isNetOrTax: -2.5,
  isTendered: -3,
  isRelativelySmall: -2,
  lacksDecimals: -2.5,
  illegibility: -1.5,
};

const MISREAD_TOTAL_WEIGHT = 3.4;
const MAX_SETTLED_FIGURE_COUNT = 20;
const ROUNDING_PATTERN = /ound(ing|ed)|round.?(off|adj)|rundung/i;
const MAX_REPEAT_COUNT = 3;
const LARGE_PRINT_RATIO = 1.25;
const CASH_ROUNDING_STEP = 5;
// Low enough that a total which is printed nowhere is always marked as unsure.
const INFERRED_CONFIDENCE = 0.45;

const getRoleWeight = (figure) => ROLE_WEIGHTS[figure.role] ?? 0;

// A total may have one misread digit, while the same sum is legible elsewhere on the paper.
const differsByOneDigit = (left, right) => getEditDistance(String(left), String(right)) === 1;

const isRoundedFrom = (cents, exactCents) =>
  cents % CASH_ROUNDING_STEP === 0 &&
  cents !== exactCents &&
  Math.abs(cents - exactCents) < CASH_ROUNDING_STEP;

/** Returns candidates for the gross total. A deposit does not reduce it. */
export function findAmounts(rows, text) {
  const printedFigures = findFigures(rows).filter((figure) => figure.cents > 0);
  const figures = [...printedFigures, ...inferMissingTotal(printedFigures)];
  const checkArithmetic = createArithmeticCheck(figures, text);
  const resolveCurrency = createCurrencyResolver(figures, text);
  const largest = maxBy(figures, (figure) =>
    figure.hasDecimals && getRoleWeight(figure) >= 0 ? figure.cents : 0,
  );
  const labelledTotal = maxBy(figures.filter(isTotal), getRoleWeight);
  const hasRounding = ROUNDING_PATTERN.test(text);
  const settledCents = figures
    .filter((figure) => getRoleWeight(figure) > ROLE_WEIGHTS.amount)
    .slice(-MAX_SETTLED_FIGURE_COUNT)
    .map(({ cents }) => cents);
  const typicalHeight = getMedian(rows.map((row) => row.height));

  return [...groupBy(figures, (figure) => figure.cents)].map(([cents, occurrences]) => {
    const figure = maxBy(occurrences, getRoleWeight);
    const textConfidence = figure.isInferred
      ? INFERRED_CONFIDENCE
      : getTextConfidence(maxBy(occurrences, getTextConfidence));
    const arithmetic = checkArithmetic(cents);
    const isConfirmed =
      arithmetic.includesTax ||
      arithmetic.leavesChange ||
      arithmetic.sumsItems ||
      occurrences.length > 1;
    const resemblesTotal =
      isConfirmed && labelledTotal && differsByOneDigit(cents, labelledTotal.cents);
    const labelWeight = Math.max(
      getRoleWeight(figure),
      resemblesTotal ? MISREAD_TOTAL_WEIGHT : -Infinity,
    );
    const evidence = {
      ...arithmetic,
      isPaidInFull: isTotal(figure) && occurrences.some(({ role }) => role === 'payment'),
      isRoundedTotal: hasRounding && settledCents.some((other) => isRoundedFrom(cents, other)),
      isBeforeRounding: hasRounding && settledCents.some((other) => isRoundedFrom(other, cents)),

      repeatCount: Math.min(MAX_REPEAT_COUNT, new Set(occurrences.map(({ row }) => row)).size - 1),
      isLargest: cents === largest.cents,
      isLargePrint: figure.row.height > LARGE_PRINT_RATIO * typicalHeight,
      lacksDecimals: !occurrences.some(({ hasDecimals }) => hasDecimals),
      illegibility: 1 - textConfidence,
    };
    return {
      value: (cents / 100).toFixed(2),
      score: labelWeight + sumWeights(evidence, WEIGHTS),
      line: figure.row.text,
      textConfidence,
      currency: resolveCurrency(figure.currencyMark),
    };
  });
}
