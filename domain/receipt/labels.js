import { foldText } from '../text';
import { getEditDistance } from './editDistance';

const MAX_LABEL_LENGTH = 80;
const MIN_CORRECTED_WORD_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_ERRORS = 11;

// Misread words are corrected to these. "Charge" and "summer" only guard their near neighbours.
const KEYWORDS = `total subtotal amount balance payable change charge rounding discount tendered
  inclusive including included includes excluding exclusive payment deposit invoice receipt delivery
  serial frame number summe summer gesamt gesamtbetrag gesamtsumme zwischensumme rechnungsbetrag
  endbetrag betrag brutto netto gegeben ruckgeld anzahlung zahlen datum rechnung rechnungsdatum
  lieferdatum zahlbar fallig rahmen rahmennummer seriennummer`.split(/\s+/);
const LETTER_LOOKALIKES = { 0: 'o', 1: 'l', 5: 's', 6: 'g', 7: 't' };

function correctWord(word) {
  const letters = word.replace(/[01567]/g, (digit) => LETTER_LOOKALIKES[digit]);
  if (letters.length < MIN_CORRECTED_WORD_LENGTH || KEYWORDS.includes(letters)) return letters;
  const isClose = (keyword) => {
    const maxErrors = keyword.length < MIN_LENGTH_FOR_TWO_ERRORS ? 1 : 2;
    return (
      Math.abs(keyword.length - letters.length) <= maxErrors &&
      (keyword[0] === letters[0] || keyword.endsWith(letters.slice(-2))) &&
      getEditDistance(keyword, letters) <= maxErrors
    );
  };
  return KEYWORDS.find(isClose) ?? letters;
}

/** Closes up letter-spaced words: "S U M M E" → "SUMME". */
export const joinSpacedLetters = (text) =>
  text.replace(
    /(^|\s)((?:[A-Za-zÄÖÜäöü] ){3,}[A-Za-zÄÖÜäöü])(?![\wäöü])/g,
    (_match, before, letters) => before + letters.replace(/ /g, ''),
  );

/** Reduces the end of `text` to folded, spell-corrected words: "T0tal (incl. 6%)" → "total incl". */
export const normalizeLabel = (text) =>
  foldText(joinSpacedLetters(text.slice(-MAX_LABEL_LENGTH)))
    .split(/[^a-z0-9]+/)
    .filter((word) => /[a-z]/.test(word) && !/\d{3}/.test(word))
    .map(correctWord)
    .join(' ');

/** Returns the role of the first `[role, pattern]` rule that matches a normalised label. */
export const classifyLabel = (label, rules) =>
  rules.find(([, pattern]) => pattern.test(label))?.[0];

/** Joins regular expressions as alternatives, so that a long list can span several lines. */
export const matchAny = (...patterns) =>
  new RegExp(patterns.map(({ source }) => source).join('|'), patterns[0].flags);
