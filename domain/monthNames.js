import { foldText } from './text';

const MIN_ABBREVIATION_LENGTH = 3;

// English and German spellings, after foldText.
const MONTH_NAMES = [
  ['january', 'januar', 'janner'],
  ['february', 'februar'],
  ['march', 'marz', 'maerz', 'mrz'],
  ['april'],
  ['may', 'mai'],
  ['june', 'juni'],
  ['july', 'juli'],
  ['august'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'dezember'],
];

/** Returns 1 to 12 for a month's name or abbreviation, or null. */
export function parseMonthName(word) {
  const prefix = foldText(word);
  if (prefix.length < MIN_ABBREVIATION_LENGTH) return null;
  const monthIndex = MONTH_NAMES.findIndex((names) =>
    names.some((name) => name.startsWith(prefix)),
  );
  return monthIndex === -1 ? null : monthIndex + 1;
}
