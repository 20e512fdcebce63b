import { foldText, foldTextWithDigraphs } from '../text';

const MAX_LEADING_LENGTH = 24;

// Folding calls into native Unicode code, which is too slow to repeat for each character shown.
function memoizeByCharacter(fold) {
  const cache = new Map();
  return (character) => {
    if (!cache.has(character)) cache.set(character, fold(character));
    return cache.get(character);
  };
}

const CHARACTER_FOLDS = [foldText, foldTextWithDigraphs].map(memoizeByCharacter);

// Folding changes lengths ("ß" → "ss"), so an offset in folded text must be mapped back.
function findCharacterIndex(foldedCharacters, foldedOffset) {
  let foldedLength = 0;
  return foldedCharacters.findIndex((foldedCharacter) => {
    foldedLength += foldedCharacter.length;
    return foldedLength > foldedOffset;
  });
}

/** Returns the `{ start, end }` of the first match of `term` in `characters`, or null. */
function findMatchRange(characters, term) {
  for (const foldCharacter of CHARACTER_FOLDS) {
    const foldedCharacters = characters.map(foldCharacter);
    const foldedText = foldedCharacters.join('');
    const spelling = term.find((candidate) => foldedText.includes(candidate));
    if (!spelling) continue;
    const offset = foldedText.indexOf(spelling);
    return {
      start: findCharacterIndex(foldedCharacters, offset),
      end: findCharacterIndex(foldedCharacters, offset + spelling.length - 1) + 1,
    };
  }
  return null;
}

/** Splits `text` into `{ text, isMatch }` segments, marking the first match of each search term. */
export function splitAtMatches(text, terms) {
  const characters = [...text.normalize('NFC')];
  const ranges = terms.map((term) => findMatchRange(characters, term)).filter(Boolean);
  const segments = [];
  characters.forEach((character, index) => {
    const isMatch = ranges.some(({ start, end }) => index >= start && index < end);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Shortens what precedes the first match, so that truncating `text` cannot hide that match. */
export function trimToFirstMatch(text, terms) {
  const [leadingSegment, ...otherSegments] = splitAtMatches(text, terms);
  const leadingCharacters = [...leadingSegment.text];
  if (leadingSegment.isMatch || leadingCharacters.length <= MAX_LEADING_LENGTH) return text;
  const leadingWords = leadingCharacters
    .slice(-MAX_LEADING_LENGTH)
    .join('')
    .replace(/^\S*\s/, '');
  return `… ${leadingWords}${otherSegments.map((segment) => segment.text).join('')}`;
}
