import { memoizeByIdentity } from '../collections';
import { toCalendarDate } from '../dates';
import { compareStrings } from '../text';

// An undated document files under the day it was saved, so that a new one shows at the top.
function getSortKey({ date, updatedAt }) {
  if (!updatedAt) return date ?? '';
  return `${date ?? toCalendarDate(updatedAt)} ${updatedAt}`;
}

/** Newest first. */
export const sortDocuments = (documents) =>
  documents
    .map((document) => ({ document, sortKey: getSortKey(document) }))
    .sort((left, right) => compareStrings(right.sortKey, left.sortKey))
    .map(({ document }) => document);

function incrementCount(counts, key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/**
 * Applies both filters; null selects all. Each count is what selecting that bike or category
 * would list while the other filter stays as it is.
 */
export function filterDocuments(documents, { bikeId, category }) {
  const matches = [];
  const countsByBikeId = new Map();
  const countsByCategory = new Map();
  for (const document of documents) {
    const matchesBike = bikeId === null || document.bikeId === bikeId;
    const matchesCategory = category === null || document.category === category;
    if (matchesCategory) incrementCount(countsByBikeId, document.bikeId);
    if (matchesBike) incrementCount(countsByCategory, document.category);
    if (matchesBike && matchesCategory) matches.push(document);
  }
  return { matches, countsByBikeId, countsByCategory };
}

/** The bikes and categories that have documents, which are the ones worth offering as filters. */
export const collectFilterValues = memoizeByIdentity((documents) => ({
  bikeIds: new Set(documents.map((document) => document.bikeId)),
  categories: new Set(documents.map((document) => document.category)),
}));

export const listVendors = memoizeByIdentity((documents) => [
  ...new Set(documents.map((document) => document.vendor).filter(Boolean)),
]);
