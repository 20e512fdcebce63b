import { sumWeights } from '../confidence';

const US_STATES =
  'A[KLRZ]|C[AOT]|DC|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';
// Delaware needs its comma, because "DE 12345" also starts a German address.
const US_ADDRESS_PATTERN = new RegExp(`[A-Za-z](?:[,.]? (?:${US_STATES})|, DE)[.,]? \\d{5}\\b`);

// Positive weights speak for month first.
const WEIGHTS = {
  hasMonthFirstDate: 3.5,
  hasDayFirstDate: -3.5,
  hasUsAddress: 3,
  hasUsPhoneNumber: 1,
  hasSalesTax: 1,
  hasValueAddedTax: -2,
  hasOtherCurrency: -2,
  isGerman: -3,
};

/** Returns 'dayFirst' or 'monthFirst' by the paper's own evidence, or null if it has none. */
export function inferDateOrder(printedDates, text) {
  const evidence = {
    hasMonthFirstDate: printedDates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst),
    hasDayFirstDate: printedDates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst),
    hasUsAddress: US_ADDRESS_PATTERN.test(text),
    hasUsPhoneNumber: /(\([2-9]\d\d\) ?|\b[2-9]\d\d[-.])\d{3}[-.]\d{4}\b/.test(text),
    hasSalesTax: /sales tax\b|^tax\b.{0,12}\$/im.test(text),
    hasValueAddedTax: /\b(VAT|GST|ABN)\b|tax invoice/i.test(text),
    hasOtherCurrency: /[€£₹]|\b(EUR|GBP|CHF|AUD|NZD|MYR|RM)(?![A-Za-z])/.test(text),
    isGerman: /\b(mwst|ust|summe|datum|rechnung|betrag)\b/i.test(text),
  };
  const score = sumWeights(evidence, WEIGHTS);
  if (score === 0) return null;
  return score > 0 ? 'monthFirst' : 'dayFirst';
}
