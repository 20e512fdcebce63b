import { useState } from 'react';
import { parseSearchTerms } from '../../domain/search';
import { useSearchIndex } from '../../services/documentSearch.service';

/** Holds the query of a search bar, and returns the `documents` that match it as `results`. */
export function useDocumentSearch(documents) {
  const [query, setQuery] = useState('');
  const [wasFocused, setWasFocused] = useState(false);
  const terms = parseSearchTerms(query);
  const isActive = terms.length > 0;
  // Indexing starts while the keyboard opens, ahead of the first keystroke.
  const searchIndex = useSearchIndex(documents, wasFocused || isActive);

  return {
    searchBarProps: { value: query, onChange: setQuery, onFocus: () => setWasFocused(true) },
    isLoading: isActive && !searchIndex,
    results: isActive ? (searchIndex?.findDocuments(query) ?? []) : documents,
    getMatch: (document) =>
      isActive ? { terms, line: searchIndex.findMatchingLine(document, terms) } : undefined,
    clearQuery: () => setQuery(''),
  };
}
