import { UNSURE_CONFIDENCE_THRESHOLD } from '../../../domain/receipt/confidence';
import { getReadingText } from './readings';

const CERTAIN_WORD_CONFIDENCE = 0.87;
const CERTAIN_SUGGESTION_CONFIDENCE = 0.9;
const MIN_RIVAL_CONFIDENCE = 0.08;
const MAX_LINES_PER_FIELD = 8;

// What a line looks like, even misread, if it holds the field's value.
const VALUE_PATTERNS = {
  date: /\d ?[./-] ?\w+ ?[./-]|\d\/\d|20[0-3]\d\b|\d:\d\d|dat[eu]|\d \w{3,9},? \d/i,
  amount: /\d\d\D{0,5}$|[.,] ?\d\D{0,5}$/,
  vendor: /[a-z]{3}/i,
  frameNumber: /\d{3}/,
};
const EXPECTED_FIELDS = ['date', 'amount'];

const isCertain = (words) => words.every((word) => word.confidence >= CERTAIN_WORD_CONFIDENCE);

function selectForField(field, readLines, suggestions) {
  const candidates = suggestions.filter((suggestion) => suggestion.field === field);
  const topConfidence = candidates[0]?.confidence ?? 0;
  const sources = candidates.filter(
    ({ confidence }, rank) => rank === 0 || confidence >= MIN_RIVAL_CONFIDENCE,
  );
  const valueLines = readLines.filter(({ words }) =>
    VALUE_PATTERNS[field].test(getReadingText(words)),
  );
  const sourceLines = valueLines.filter(({ words }) =>
    sources.some(({ line }) => line.includes(getReadingText(words))),
  );
  // Nothing else on the paper can confirm a frame number.
  if (topConfidence >= CERTAIN_SUGGESTION_CONFIDENCE && field !== 'frameNumber') {
    const holdsValue = ({ text }) =>
      field === 'vendor' ? candidates[0].value.includes(text.slice(0, 3)) : /\d[.,/-]/.test(text);
    return sourceLines.filter(
      ({ words }) => !isCertain(words.some(holdsValue) ? words.filter(holdsValue) : words),
    );
  }
  const isMissing = EXPECTED_FIELDS.includes(field) && topConfidence < UNSURE_CONFIDENCE_THRESHOLD;
  return isMissing
    ? [...sourceLines, ...valueLines.filter(({ words }) => !isCertain(words))]
    : sourceLines;
}

/** Picks the lines that are worth reading again, given what has been extracted from them so far. */
export function selectDoubtfulLines(readLines, suggestions) {
  const linesReadOnce = readLines.filter(({ readings }) => readings.length === 1);
  return new Set(
    Object.keys(VALUE_PATTERNS).flatMap((field) =>
      selectForField(field, linesReadOnce, suggestions).slice(0, MAX_LINES_PER_FIELD),
    ),
  );
}
