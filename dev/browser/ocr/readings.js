// A reading is the list of words `{ text, confidence, start, end }` recognised in one line.
import { groupBy } from '../../../domain/collections';
import { maxBy, sum } from '../../../domain/statistics';

// Words of different readings overlap a little even where they are neighbours.
const MAX_NEIGHBOR_OVERLAP = 0.25;
// Tesseract gives no confidence to many right words, so every reading keeps some vote.
const BASE_VOTE = 0.15;
const SPLIT_PENALTY = 0.2;
const UNCONFIRMED_AGREEMENT = 0.3;
const MIN_UNCONFIRMED_CONFIDENCE = 0.5;

const countCharacters = (words) => sum(words.map((word) => word.text.length));

export const getReadingText = (words) => words.map((word) => word.text).join(' ');

/** Returns the mean confidence per character, or 0 for no words. */
export const getReadingConfidence = (words) =>
  sum(words.map((word) => word.confidence * word.text.length)) /
  Math.max(1, countCharacters(words));

const getSpelling = (words) => getReadingText(words).replaceAll(' ', '').replaceAll(',', '.');

// Language models are no help in a serial number, so two of them often share a mistake there.
const SERIAL_NUMBER_PATTERN = /\d[A-Z]\d{4}|[A-Z]{2}\d{3,}[A-Z]/;

/** Tells whether most of `readings` have the same letters and digits. */
export function areInAgreement(readings) {
  if (SERIAL_NUMBER_PATTERN.test(getReadingText(readings[0]))) return false;
  const groups = groupBy(readings, (words) => getSpelling(words).replace(/[^\w.]|\.(?!\d)/g, ''));
  return [...groups.values()].some((group) => group.length > readings.length / 2);
}

// Splits the line wherever no reading has a word, so that each part can be voted on by itself.
function alignReadings(readings) {
  const words = readings
    .flatMap((reading, readingIndex) => reading.map((word) => ({ ...word, readingIndex })))
    .sort((left, right) => left.start - right.start);
  const parts = [];
  let partEnd = -Infinity;
  for (const word of words) {
    if (word.start + MAX_NEIGHBOR_OVERLAP * (word.end - word.start) >= partEnd) parts.push([]);
    parts.at(-1).push(word);
    partEnd = Math.max(partEnd, word.end);
  }
  return parts.map((part) => [...groupBy(part, (word) => word.readingIndex).values()]);
}

// Agreement between readings raises the confidence, and dissent lowers it.
function voteOnPart(alternatives) {
  const getVotes = (group) =>
    sum(group.map((words) => BASE_VOTE + getReadingConfidence(words) ** 2));
  const groups = groupBy(alternatives, getSpelling);
  const winners = maxBy(groups.values(), getVotes);
  const words = maxBy(
    winners,
    (candidate) => getReadingConfidence(candidate) - SPLIT_PENALTY * candidate.length,
  );
  const agreement =
    winners.length > 1 ? getVotes(winners) / getVotes(alternatives) : UNCONFIRMED_AGREEMENT;
  return words.map((word) => ({ ...word, confidence: (word.confidence + agreement) / 2 }));
}

/** Combines several readings of one line into the most likely one. */
export const voteOnReadings = (readings) =>
  alignReadings(readings)
    .filter(
      (alternatives) =>
        alternatives.length > 1 ||
        getReadingConfidence(alternatives[0]) > MIN_UNCONFIRMED_CONFIDENCE,
    )
    .flatMap(voteOnPart);
