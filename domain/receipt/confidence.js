import { groupBy } from '../collections';

/** A suggestion below this confidence is shown as unsure. */
export const UNSURE_CONFIDENCE_THRESHOLD = 0.6;

const MAX_SUGGESTIONS_PER_FIELD = 3;
// The score of the hypothesis that no candidate is right. A lone candidate that equals it gets 0.5.
const NO_MATCH_SCORE = 1;
const MIN_RUNNER_UP_SCORE = -2;
// Text recognised at or above this confidence costs a candidate nothing.
const CLEAR_TEXT_CONFIDENCE = 0.8;
const MAX_CONFIDENCE = 0.99;

/** Scores `evidence`, whose values are booleans or numbers, by the weights of the same names. */
export const sumWeights = (evidence, weights) =>
  Object.keys(evidence).reduce((score, name) => score + Number(evidence[name]) * weights[name], 0);

const keepTopDistinct = (sortedEntries) =>
  [...groupBy(sortedEntries, (entry) => entry.value).values()]
    .slice(0, MAX_SUGGESTIONS_PER_FIELD)
    .map(([first]) => first);

/** Ranks suggestions from several sources by confidence, keeping each field's best few values. */
export const mergeSuggestions = (suggestions) =>
  [...groupBy(suggestions, ({ field }) => field).values()].flatMap((group) =>
    keepTopDistinct(group.sort((left, right) => right.confidence - left.confidence)),
  );

/**
 * Turns candidates `{ value, score, line, textConfidence, currency? }` into suggestions, best
 * first. Scores are treated as log-odds, so a close second lowers the winner's confidence.
 */
export function rankCandidates(field, candidates) {
  const ranked = keepTopDistinct(
    [...candidates].sort((left, right) => right.score - left.score),
  ).filter((candidate, rank) => rank === 0 || candidate.score >= MIN_RUNNER_UP_SCORE);
  const totalOdds = ranked.reduce(
    (total, candidate) => total + Math.exp(candidate.score),
    Math.exp(NO_MATCH_SCORE),
  );
  const legibility = Math.min(1, (ranked[0]?.textConfidence ?? 1) / CLEAR_TEXT_CONFIDENCE);
  return ranked.map(({ value, score, line, currency }) => ({
    field,
    value,
    confidence: Number(((MAX_CONFIDENCE * legibility * Math.exp(score)) / totalOdds).toFixed(2)),
    source: 'device',
    line,
    ...(currency && { currency }),
  }));
}
