import { de } from '../../../locales/de';
import { en } from '../../../locales/en';
import { flattenMessages } from '../../support/flattenMessages';

const UNRESOLVED_KEY = new RegExp(`\\b(?:${Object.keys(en).join('|')})\\.[a-z]\\w+|{{\\w+}}`, 'g');

const listWords = (text) =>
  text
    .replace(/{{.*?}}/g, ' ')
    .toLowerCase()
    .match(/\p{L}{3,}/gu) ?? [];
const listMessageWords = (messages) =>
  listWords(Object.values(flattenMessages(messages)).join(' '));

// German words in the sample data, a currency code, and a key of the backup format.
const SHARED_WORDS = ['original', 'pass', 'see', 'try', 'bikes'];

const germanWords = new Set([...listMessageWords(de), ...SHARED_WORDS]);
const englishOnlyWords = new Set(listMessageWords(en).filter((word) => !germanWords.has(word)));

/** Lists the words of `text` that only the English messages use, and any unresolved key. */
export const findUntranslatedText = (text) => [
  ...listWords(text).filter((word) => englishOnlyWords.has(word)),
  ...(text.match(UNRESOLVED_KEY) ?? []),
];
