// A review item is `{ field, candidates }`. A candidate's `values` are in stored form and are all
// that applying it changes: `{ date }`, or `{ amount, currency }`.
import { UNSURE_CONFIDENCE_THRESHOLD } from '../receipt/confidence';

const REVIEW_FIELDS = ['date', 'amount', 'vendor', 'frameNumber', 'brand'];

export const getScannedText = (suggestions) =>
  suggestions.find((suggestion) => suggestion.field === 'text')?.value ?? '';

function toCandidate({ field, value, currency, confidence, line }, currentCurrency) {
  const values =
    field === 'amount'
      ? { amount: Number(value), currency: currency ?? currentCurrency }
      : { [field]: value };
  return { values, line, isUnsure: confidence < UNSURE_CONFIDENCE_THRESHOLD };
}

/** Groups `suggestions` by field, for the fields that are keys of `currentValues`. */
export function buildReviewItems(suggestions, currentValues) {
  const isFirstOfItsValue = ({ value }, index, all) =>
    all.findIndex((other) => other.value === value) === index;
  return REVIEW_FIELDS.filter((field) => field in currentValues)
    .map((field) => ({
      field,
      candidates: suggestions
        .filter((suggestion) => suggestion.field === field)
        .filter(isFirstOfItsValue)
        .map((suggestion) => toCandidate(suggestion, currentValues.currency)),
    }))
    .filter((item) => item.candidates.length > 0);
}

export const isSameAsCurrent = (candidate, currentValues) =>
  Object.entries(candidate.values).every(([field, value]) => currentValues[field] === value);

/** Renames the keys of the `selected` values to a form's own field names. */
export const renameFields = (selected, namesByField) =>
  Object.fromEntries(
    Object.entries(selected).map(([field, value]) => [namesByField[field] ?? field, value]),
  );
