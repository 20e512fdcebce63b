import { groupBy } from '../../../domain/collections';
import { mergeSuggestions } from '../../../domain/receipt/confidence';
import { sum } from '../../../domain/statistics';

/**
 * Pools the suggestions from several readings of one image. A value's confidence is its mean
 * over all of them, so it is high only if they agree, and the reading that adds up counts most.
 */
export function poolSuggestions(suggestionLists) {
  const groups = groupBy(suggestionLists.flat(), ({ field, value }) => `${field}:${value}`);
  return mergeSuggestions(
    [...groups.values()].map((group) => ({
      ...group[0],
      confidence: Number(
        (sum(group.map(({ confidence }) => confidence)) / suggestionLists.length).toFixed(2),
      ),
    })),
  );
}
