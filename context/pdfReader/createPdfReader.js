import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { UserFacingError } from '../../domain/errors';
import { createTaskQueue } from '../../domain/taskQueue';

// Android holds a file about three times in its Java heap while encoding it as base64.
const MAX_PDF_MEGABYTES = 30;
const MAX_PDF_PAGE_COUNT = 2000;
// A WebView evaluates each message as a script, so a file crosses in parts.
const CHUNK_LENGTH = 1_000_000;
const IDLE_TIMEOUT_MS = 60_000;

const createTooLargeError = (message) =>
  new UserFacingError(message, {
    messageKey: 'common.errors.pdfTooLarge',
    messageValues: { maxMegabytes: MAX_PDF_MEGABYTES, maxPageCount: MAX_PDF_PAGE_COUNT },
  });

function toUserFacingError(error, uri) {
  if (error instanceof UserFacingError) return error;
  const isLocked = error.name === 'PasswordException';
  return new UserFacingError(`Cannot read the PDF at uri "${uri}": ${error.message}`, {
    messageKey: isLocked ? 'common.errors.pdfLocked' : 'common.errors.pdfUnreadable',
    cause: error,
  });
}

/**
 * Runs requests in order on the pdf.js page, which keeps the latest document open. The page is
 * opened with `openConnection` when needed, and closed when idle to release its memory.
 */
export function createPdfReader({ files, openConnection }) {
  const enqueue = createTaskQueue();
  let connection = null;
  let openUri = null;
  let idleTimer = null;

  async function openDocument(uri) {
    const byteCount = await files.getSize(uri);
    if (byteCount > MAX_PDF_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw createTooLargeError(`The PDF at uri "${uri}" has ${byteCount} bytes`);
    }
    // Read before the page loads: a draft's file is removed as soon as its editor closes.
    const base64 = await files.readBase64(uri);
    openUri = null;
    if (!connection || connection.isClosed()) connection = await openConnection();
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      const chunk = base64.slice(offset, offset + CHUNK_LENGTH);
      await connection.sendCommand('appendChunk', { base64: chunk });
    }
    const { pageCount } = await connection.sendCommand('openDocument');
    if (pageCount === 0) throw new Error('pageCount is 0');
    if (pageCount > MAX_PDF_PAGE_COUNT) {
      throw createTooLargeError(`The PDF at uri "${uri}" has ${pageCount} pages`);
    }
    openUri = uri;
  }

  async function runCommand(uri, command, parameters) {
    clearTimeout(idleTimer);
    try {
      if (uri !== openUri || connection.isClosed()) await openDocument(uri);
      return await connection.sendCommand(command, parameters);
    } catch (error) {
      throw toUserFacingError(error, uri);
    } finally {
      idleTimer = setTimeout(() => connection?.close('idle'), IDLE_TIMEOUT_MS);
    }
  }

  const enqueueCommand = (uri, command, parameters) =>
    enqueue(() => runCommand(uri, command, parameters));

  return {
    listPageSizes: (uri) => enqueueCommand(uri, 'listPageSizes'),
    readTextBoxes: (uri, pageIndex) => enqueueCommand(uri, 'readTextBoxes', { pageIndex }),
    async renderPage(uri, pageIndex, widthPx) {
      const jpegBase64 = await enqueueCommand(uri, 'renderPage', { pageIndex, widthPx });
      return files.writeTemporaryFile('page.jpg', jpegBase64, 'base64');
    },
  };
}
