import { StorageFullError } from '../../domain/errors';
import { InvalidBackupError } from './backupErrors';
import { createBackupScanner } from './backupScanner';
import { trackProgress } from './progress';

// A multiple of 3, so that chunks encode to base64 without padding. Larger chunks measured
// slower and used more memory.
export const CHUNK_BYTES = 3 * 32 * 1024;
export const BASE64_GROUP_LENGTH = 4;
const MAX_CHARACTER_BYTES = 4;
const REPLACEMENT_CHARACTER = '\ufffd';

const isContinuationByte = (byte) => (byte & 0b1100_0000) === 0b1000_0000;

/** Drops the last UTF-8 character of `bytes`, because the next chunk may hold the rest of it. */
function dropLastCharacter(bytes) {
  let droppedCount = 1;
  while (
    droppedCount < MAX_CHARACTER_BYTES &&
    isContinuationByte(bytes[bytes.length - droppedCount])
  ) {
    droppedCount += 1;
  }
  return bytes.subarray(0, -droppedCount);
}

// On invalid UTF-8, iOS throws and Android substitutes U+FFFD.
async function decodeUtf8(files, bytes) {
  const text = await files.convertBytesToText(bytes, 'utf8').catch((error) => {
    throw error instanceof StorageFullError ? error : new InvalidBackupError('notUtf8');
  });
  const hasSubstitutions =
    text.includes(REPLACEMENT_CHARACTER) && new TextEncoder().encode(text).length > bytes.length;
  if (hasSubstitutions) throw new InvalidBackupError('notUtf8');
  return text;
}

// JSON writers may escape "/", "+" or "=", and base64 encoders may wrap lines.
function unescapeBase64(text) {
  if (!text.includes('\\')) return text;
  try {
    return JSON.parse(`"${text}"`).replaceAll('\r', '').replaceAll('\n', '');
  } catch {
    throw new InvalidBackupError('notJson');
  }
}

/**
 * Reads the backup at `uri` in constant memory and returns its outline text. Awaits
 * `onContent({ contentIndex, base64, isLast })` for each part of each file, in order. Parts
 * hold whole base64 groups, so each decodes on its own.
 */
export async function streamBackupFile(files, uri, onContent, progressOptions) {
  const totalBytes = await files.getSize(uri);
  const advanceProgress = trackProgress(totalBytes, progressOptions);
  const scanner = createBackupScanner();
  let carriedBase64 = '';

  for (let offset = 0; offset < totalBytes;) {
    const chunkBytes = await files.readBytes(uri, offset, CHUNK_BYTES);
    const bytes = offset + CHUNK_BYTES < totalBytes ? dropLastCharacter(chunkBytes) : chunkBytes;
    if (bytes.length === 0) throw new InvalidBackupError('incomplete');

    const contentParts = scanner.scanChunk(await decodeUtf8(files, bytes));
    for (const { contentIndex, text, isLast } of contentParts) {
      const base64 = carriedBase64 + unescapeBase64(text);
      const endIndex = base64.length - (isLast ? 0 : base64.length % BASE64_GROUP_LENGTH);
      carriedBase64 = base64.slice(endIndex);
      await onContent({ contentIndex, base64: base64.slice(0, endIndex), isLast });
    }
    offset += bytes.length;
    await advanceProgress(bytes.length);
  }
  return scanner.finishOutline();
}
