import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { InvalidBackupError } from './backupErrors';

const MAX_OUTLINE_MEGABYTES = 200;
const BRACKETS = /[[\]{}]/g;
const INCOMPLETE_ESCAPE = /\\(u[0-9a-fA-F]{0,3})?$/;
const MAX_ESCAPE_LENGTH = '\\u0000'.length;
const MAX_KEY_LENGTH = 16;
// The root object, the `files` array, and one of its entries.
const FILE_ENTRY_DEPTH = 3;

function isEscaped(text, index) {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount += 1;
  return backslashCount % 2 === 1;
}

function findClosingQuote(text, startIndex) {
  let index = text.indexOf('"', startIndex);
  while (index !== -1 && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index;
}

/** Returns the length of `text` without the escape sequence that its end cuts through, if any. */
function measureCompleteText(text) {
  const match = INCOMPLETE_ESCAPE.exec(text.slice(-MAX_ESCAPE_LENGTH));
  const escapeIndex = text.length - (match?.[0].length ?? 0);
  return isEscaped(text, escapeIndex) ? text.length : escapeIndex;
}

/**
 * Splits a backup's JSON, fed in chunks, into file contents and an outline: the same JSON with
 * each `files[].base64` string replaced by `{ "contentIndex": n }`. It moves from quote to quote
 * with indexOf, so no JavaScript loop visits the characters of a file.
 */
export function createBackupScanner() {
  const outlineChunks = [];
  let outlineLength = 0;
  let carriedText = '';
  let depth = 0;
  let rootKey = '';
  let lastString = '';
  let separator = '';
  let contentIndex = -1;
  let state = 'structure';

  function scanStructure(text, endsAtQuote) {
    for (const bracket of text.match(BRACKETS) ?? []) {
      if (depth === 1) rootKey = lastString;
      depth += bracket === '{' || bracket === '[' ? 1 : -1;
    }
    separator += text.trim();
    if (!endsAtQuote) return text;

    const isInFileEntry = depth === FILE_ENTRY_DEPTH && rootKey === 'files';
    state = isInFileEntry && lastString === 'base64' && separator === ':' ? 'content' : 'string';
    lastString = '';
    separator = '';
    if (state === 'string') return `${text}"`;
    contentIndex += 1;
    return `${text}{"contentIndex":${contentIndex}}`;
  }

  function scanString(text, endsAtQuote) {
    lastString += text.slice(0, MAX_KEY_LENGTH);
    if (!endsAtQuote) return text;
    state = 'structure';
    return `${text}"`;
  }

  function appendOutline(text) {
    if (outlineLength === 0 && /^\s*[^\s{]/.test(text)) throw new InvalidBackupError('notBackup');
    outlineChunks.push(text);
    outlineLength += text.length;
    if (outlineLength > MAX_OUTLINE_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new InvalidBackupError('recordsTooLarge', { megabytes: MAX_OUTLINE_MEGABYTES });
    }
  }

  /** Returns the file contents in `chunk`, still escaped: [{ contentIndex, text, isLast }]. */
  function scanChunk(chunk) {
    const availableText = carriedText + chunk;
    const text = availableText.slice(0, measureCompleteText(availableText));
    carriedText = availableText.slice(text.length);

    const outlineParts = [];
    const contentParts = [];
    for (let index = 0; index < text.length;) {
      const quoteIndex = findClosingQuote(text, index);
      const endsAtQuote = quoteIndex !== -1;
      const segment = text.slice(index, endsAtQuote ? quoteIndex : text.length);
      index += segment.length + 1;
      if (state === 'content') {
        contentParts.push({ contentIndex, text: segment, isLast: endsAtQuote });
        if (endsAtQuote) state = 'structure';
      } else {
        const scanSegment = state === 'string' ? scanString : scanStructure;
        outlineParts.push(scanSegment(segment, endsAtQuote));
      }
    }
    appendOutline(outlineParts.join(''));
    return contentParts;
  }

  function finishOutline() {
    if (depth > 0) throw new InvalidBackupError('incomplete');
    // trim() also removes a byte order mark.
    const outlineText = (outlineChunks.join('') + carriedText).trim();
    if (outlineText === '') throw new InvalidBackupError('notBackup');
    return outlineText;
  }

  return { scanChunk, finishOutline };
}
