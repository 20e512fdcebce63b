import { foldText } from './text';

const toWordSequence = (text) =>
  ` ${foldText(text)
    .replace(/[\s.,;:!?()/_"„“”-]+/g, ' ')
    .trim()} `;

/** True if `text` has `words` as whole words, whatever their case, accents and punctuation. */
export const containsWords = (text, words) => toWordSequence(text).includes(toWordSequence(words));
