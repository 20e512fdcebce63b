import { extractSuggestions } from '../../domain/receipt/extractSuggestions';
import { layOutText } from './layOutText';

export const EXTRACTION_OPTIONS = { today: '2027-01-20', prefersMonthFirst: false };

/** Returns the suggestions for `field`, best first, from one page of monospaced `text`. */
export const extractField = (field, text, options) =>
  extractSuggestions([layOutText(text)], { ...EXTRACTION_OPTIONS, ...options }).filter(
    (suggestion) => suggestion.field === field,
  );

/** Returns the best value of each field but `text`. */
export const getTopValues = (suggestions) =>
  Object.fromEntries(
    suggestions
      .filter(({ field }) => field !== 'text')
      .map(({ field, value }) => [field, value])
      .reverse(),
  );
