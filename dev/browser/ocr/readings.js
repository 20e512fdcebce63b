// A reading is the list of words `{ text, confidence, start, end }` recognised in one line.
import { groupBy } from '../../../domain/collections';
import { maxBy, sum } from '../../../domain/receipt/statistics';

/**
 * Ways to draw and read a line. Each makes different mistakes, which lets a vote correct them. The
 * German model goes first: it covers English letters too, and reads till fonts better.
 */
export const READING_STYLES = [
  { language: 'deu', margin: 0.42, stretch: 1, gamma: 0.85, blurRadius: 0 },
  { language: 'eng', margin: 0.35, stretch: 1.1, gamma: 0.85, blurRadius: 0 },
  { language: 'deu', margin: 0.3, stretch: 0.85, gamma: 1.3, blurRadius: 1 },
  { language: 'deu', margin: 0.55, stretch: 1.35, gamma: 0.7, blurRadius: 1 },
  { language: 'eng', margin: 0.25, stretch: 0.9, gamma: 1.3, blurRadius: 0 },
];

const countCharacters = (words) => sum(words.map((word) => word.text.length));

export const getReadingText = (words) => words.map((word) => word.text).join(' ');

/** Returns the mean confidence per character, or 0 for no words. */
export const getReadingConfidence = (words) =>
  sum(words.map((word) => word.confidence * word.text.length)) /
  Math.max(1, countCharacters(words));

const getSpelling = (words) => getReadingText(words).replaceAll(' ', '').replaceAll(',', '.');

/** Tells whether most of `readings` have the same letters and digits. */
export function areInAgreement(readings) {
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
    if (word.start + 0.25 * (word.end - word.start) >= partEnd) parts.push([]);
    parts.at(-1).push(word);
    partEnd = Math.max(partEnd, word.end);
  }
  return parts.map((part) => [...groupBy(part, (word) => word.readingIndex).values()]);
}

// Agreement between readings raises the confidence, and dissent lowers it.
function voteOnPart(alternatives) {
  const getVotes = (group) => sum(group.map((words) => 0.15 + getReadingConfidence(words) ** 2));
  const groups = groupBy(alternatives, getSpelling);
  const winners = maxBy(groups.values(), getVotes);
  const words = maxBy(
    winners,
    (candidate) => getReadingConfidence(candidate) - 0.2 * candidate.length,
  );
  const agreement = winners.length > 1 ? getVotes(winners) / getVotes(alternatives) : 0.3;
  return words.map((word) => ({ ...word, confidence: (word.confidence + agreement) / 2 }));
}

/** Combines several readings of one line into the most likely one. */
export const voteOnReadings = (readings) =>
  alignReadings(readings)
    .filter(
      (alternatives) => alternatives.length > 1 || getReadingConfidence(alternatives[0]) > 0.5,
    )
    .flatMap(voteOnPart);
