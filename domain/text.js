// Letters that Unicode normalisation does not decompose.
const LETTER_REPLACEMENTS = { ß: 'ss', ø: 'o', ł: 'l', æ: 'ae', œ: 'oe' };
const UMLAUT_DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue' };

/** Lower-cases `text` and removes its accents: "Müller" → "muller". */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøłæœ]/g, (letter) => LETTER_REPLACEMENTS[letter]);
}

/** Like foldText, with umlauts spelled out: "Müller" → "mueller". */
export function foldTextWithDigraphs(text) {
  const composedText = text.toLowerCase().normalize('NFC');
  return foldText(composedText.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut]));
}

/** Joins the non-empty `parts`. */
export const joinParts = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

/** Orders strings by code unit, which is chronological for ISO dates and far faster than Intl. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
