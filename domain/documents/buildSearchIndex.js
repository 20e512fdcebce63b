import { indexById, memoizeByIdentity } from '../collections';
import { matchesTerm, parseSearchTerms, toSearchText } from '../search';
import { joinParts } from '../text';
import { yieldToEventLoop } from '../yieldToEventLoop';

// Half a frame: indexing yields this often, so that typing and scrolling go on meanwhile.
const SLICE_DURATION_MS = 8;

// A line of text, or about 80 characters of a longer one, ending with a whole word.
const LINE_PATTERN = /\S.{0,80}\S*/g;

// Cached per record, so that rebuilding the index after a save folds only what changed.
const foldFields = memoizeByIdentity(({ title, vendor, notes }) =>
  toSearchText(joinParts([title, vendor, notes], '\n')),
);
const foldScannedText = memoizeByIdentity(({ ocrText }) => toSearchText(ocrText));

const createEntry = (document, scannedText) => ({
  document,
  ocrText: scannedText?.ocrText,
  fieldSearchText: foldFields(document),
  scannedSearchText: scannedText ? foldScannedText(scannedText) : '',
});

async function createEntriesInSlices(documents, scannedTexts) {
  const scannedTextsById = indexById(scannedTexts);
  const entries = [];
  let sliceStartMs = Date.now();
  for (const document of documents) {
    entries.push(createEntry(document, scannedTextsById.get(document.id)));
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
  return entries;
}

const filterByTerm = (entries, term) =>
  entries.filter(
    (entry) =>
      matchesTerm(entry.fieldSearchText, term) || matchesTerm(entry.scannedSearchText, term),
  );

const listLines = memoizeByIdentity(({ document, ocrText }) =>
  (joinParts([document.notes, ocrText], '\n').match(LINE_PATTERN) ?? []).map((text) => ({
    text,
    searchText: toSearchText(text),
  })),
);

function findBestLine(entry, terms) {
  let bestLine = null;
  let bestMatchCount = 0;
  for (const { text, searchText } of listLines(entry)) {
    const matchCount = terms.filter((term) => matchesTerm(searchText, term)).length;
    if (matchCount > bestMatchCount) {
      bestLine = text.replace(/\s+/g, ' ').trim();
      bestMatchCount = matchCount;
    }
  }
  return bestLine;
}

/** Resolves to a search over the title, vendor, notes and scanned text of `documents`. */
export async function buildSearchIndex(documents, scannedTexts) {
  const entries = await createEntriesInSlices(documents, scannedTexts);
  const entriesById = new Map(entries.map((entry) => [entry.document.id, entry]));
  const matchesByQuery = new Map();

  /** Returns the documents that contain every word of `query`, in their given order. */
  function findDocuments(query) {
    if (!matchesByQuery.has(query)) {
      // One more character can only narrow the matches of the previous keystroke.
      const candidates = matchesByQuery.get(query.slice(0, -1)) ?? entries;
      matchesByQuery.set(query, parseSearchTerms(query).reduce(filterByTerm, candidates));
    }
    return matchesByQuery.get(query).map((entry) => entry.document);
  }

  /** Returns the line of notes or scanned text that matches, or null if title and vendor do. */
  function findMatchingLine({ id, title, vendor }, terms) {
    const headingSearchText = toSearchText(joinParts([title, vendor], '\n'));
    const remainingTerms = terms.filter((term) => !matchesTerm(headingSearchText, term));
    return remainingTerms.length > 0 ? findBestLine(entriesById.get(id), remainingTerms) : null;
  }

  return { findDocuments, findMatchingLine };
}
