import { UNSURE_CONFIDENCE_THRESHOLD } from '../../../domain/receipt/confidence';
import { getEditDistance } from '../../../domain/receipt/editDistance';
import { getReadingConfidence, getReadingText } from './readings';

const CERTAIN_WORD_CONFIDENCE = 0.88;
const CERTAIN_SUGGESTION_CONFIDENCE = 0.9;
const MIN_RIVAL_CONFIDENCE = 0.06;
const ILLEGIBLE_CONFIDENCE = 0.45;
const MAX_LINES_PER_FIELD = 8;

// What a line looks like, even misread, if it holds the field's value.
const VALUE_PATTERNS = {
  date: /\d ?[./-] ?\w+ ?[./-]|\d\/\d|20[0-3]\d\b|\d:\d\d|dat[eu]|\d \w{3,9},? \d/i,
  amount: /\d\d\D{0,5}$|[.,] ?\d\D{0,5}$/,
  vendor: /[a-z]{3}/i,
  frameNumber: /\d{3}/,
};
const EXPECTED_FIGURES = ['date', 'amount'];

const isCertain = (words) => words.every((word) => word.confidence >= CERTAIN_WORD_CONFIDENCE);

const isUnsure = (field, suggestions) =>
  !suggestions.some(
    (suggestion) =>
      suggestion.field === field && suggestion.confidence >= UNSURE_CONFIDENCE_THRESHOLD,
  );

const isIllegibleText = ({ line, words }) =>
  line.width > 2 * line.height && getReadingConfidence(words) < ILLEGIBLE_CONFIDENCE;

function listSourceLines(valueLines, [top, ...alternatives]) {
  if (!top) return [];
  // A value that differs in one digit is probably the same one, misread in either place.
  const competitors = alternatives.filter(
    ({ value, confidence }) =>
      confidence >= MIN_RIVAL_CONFIDENCE || getEditDistance(value, top.value) === 1,
  );
  const sourceLines = valueLines.filter(({ words }) =>
    [top, ...competitors].some(({ line }) =>
      line.includes(getReadingText(words).replace(/^\W+|\W+$/g, '')),
    ),
  );
  // Nothing else on the paper can confirm a frame number.
  const isSettled =
    top.confidence >= CERTAIN_SUGGESTION_CONFIDENCE &&
    competitors.length === 0 &&
    top.field !== 'frameNumber';
  if (!isSettled) return sourceLines;
  const holdsValue = ({ text }) =>
    top.field === 'vendor' ? top.value.includes(text.slice(0, 3)) : /\d\d/.test(text);
  return sourceLines.filter(({ words }) => !isCertain(words.filter(holdsValue)));
}

function selectForField(field, transcripts, suggestions) {
  const valueLines = transcripts.filter(({ words }) =>
    VALUE_PATTERNS[field].test(getReadingText(words)),
  );
  const sourceLines = listSourceLines(
    valueLines,
    suggestions.filter((suggestion) => suggestion.field === field),
  );
  const needsSearch = EXPECTED_FIGURES.includes(field) && isUnsure(field, suggestions);
  return needsSearch
    ? [...sourceLines, ...valueLines.filter(({ words }) => !isCertain(words))]
    : sourceLines;
}

/** Picks the lines that are worth reading again, given what has been extracted from them so far. */
export function selectUncertainLines(transcripts, suggestions) {
  const linesReadOnce = transcripts.filter(({ readings }) => readings.length === 1);
  const selections = Object.keys(VALUE_PATTERNS).map((field) =>
    selectForField(field, linesReadOnce, suggestions),
  );
  if ([...EXPECTED_FIGURES, 'vendor'].some((field) => isUnsure(field, suggestions))) {
    // Short lines go first: they are the labels and figures, and cost least.
    selections.push(linesReadOnce.filter(isIllegibleText).reverse());
  }
  return [...new Set(selections.flatMap((lines) => lines.slice(0, MAX_LINES_PER_FIELD)))];
}
