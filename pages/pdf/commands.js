import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With this import pdf.js parses on the page's own thread, which is not the app's.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { decodeBase64 } from '../../domain/decodeBase64';
import { readPdfTextBoxes } from '../../domain/pdfTextBoxes';

// A canvas past about 16 million pixels, or 16,384 on a side, stays blank on phones.
const MAX_CANVAS_PIXEL_COUNT = 12_000_000;
const MAX_CANVAS_SIDE_PX = 16_000;
const JPEG_QUALITY = 0.9;

/** Serves the fonts and image decoders that scripts/assets/pdfPage.js embeds in the page. */
class EmbeddedDataFactory {
  async fetch({ filename }) {
    return decodeBase64(document.getElementById(filename).textContent);
  }
}

const DOCUMENT_OPTIONS = {
  BinaryDataFactory: EmbeddedDataFactory,
  isEvalSupported: false,
  useSystemFonts: false,
  verbosity: VerbosityLevel.ERRORS,
};

const receivedChunks = [];
let loadingTask = null;

async function getPage(pageIndex) {
  const pdfDocument = await loadingTask.promise;
  return pdfDocument.getPage(pageIndex + 1);
}

function getPageSize(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  return { width, height };
}

const getRenderScale = ({ width, height }, widthPx) =>
  Math.min(
    widthPx / width,
    MAX_CANVAS_SIDE_PX / Math.max(width, height),
    Math.sqrt(MAX_CANVAS_PIXEL_COUNT / (width * height)),
  );

export const commands = {
  appendChunk({ base64 }) {
    receivedChunks.push(base64);
  },

  /** Replaces the open document with the one in the chunks received since. */
  async openDocument() {
    await loadingTask?.destroy();
    const data = decodeBase64(receivedChunks.splice(0).join(''));
    loadingTask = getDocument({ ...DOCUMENT_OPTIONS, data });
    const { numPages } = await loadingTask.promise;
    return { pageCount: numPages };
  },

  async listPageSizes() {
    const { numPages } = await loadingTask.promise;
    const pages = Array.from({ length: numPages }, (_value, pageIndex) => getPage(pageIndex));
    return (await Promise.all(pages)).map(getPageSize);
  },

  /** Resolves to a JPEG in base64. */
  async renderPage({ pageIndex, widthPx }) {
    const page = await getPage(pageIndex);
    const viewport = page.getViewport({ scale: getRenderScale(getPageSize(page), widthPx) });
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(viewport.width));
    canvas.height = Math.max(1, Math.round(viewport.height));
    try {
      // The 'display' intent waits for animation frames, which a hidden page may never get.
      await page.render({ canvas, viewport, intent: 'print' }).promise;
      return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
    } finally {
      // WebKit counts a canvas against its memory limit until it is resized or collected.
      canvas.width = 0;
      page.cleanup();
    }
  },

  readTextBoxes: async ({ pageIndex }) => readPdfTextBoxes(await getPage(pageIndex)),
};
