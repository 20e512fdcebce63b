// Substring search that ignores case and accents, and treats "ü", "u" and "ue" alike.
import { foldText, foldTextWithDigraphs } from './text';

const listSpellings = (text) => [...new Set([foldText(text), foldTextWithDigraphs(text)])];

/** Prepares `text` for matchesTerm and matchesAllTerms. Cache the result for long texts. */
export const toSearchText = (text) => listSpellings(text).join('\n');

/** Splits `query` into terms. Each term is the list of spellings of one word. */
export const parseSearchTerms = (query) => query.split(/\s+/).filter(Boolean).map(listSpellings);

export const matchesTerm = (searchText, term) =>
  term.some((spelling) => searchText.includes(spelling));

export const matchesAllTerms = (searchText, terms) =>
  terms.every((term) => matchesTerm(searchText, term));

/** Returns the `candidates` that match `query`, those that start with its first word first. */
export function findCompletions(candidates, query) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return candidates;
  const matches = candidates.filter((candidate) => matchesAllTerms(toSearchText(candidate), terms));
  const hasPrefix = (candidate) =>
    terms[0].some((spelling) => foldText(candidate).startsWith(spelling));
  return [...matches.filter(hasPrefix), ...matches.filter((match) => !hasPrefix(match))];
}
