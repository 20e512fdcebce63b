import path from 'node:path';
import sharp from 'sharp';
import { fitImageSize } from '../../dev/browser/ocr/fitImageSize';
import { createLineReader } from '../../dev/browser/ocr/lineReader';
import { recognizeImage } from '../../dev/browser/ocr/recognizeImage';
import { getToday } from '../../domain/dates';
import { readPdfTextBoxes } from '../../domain/pdfTextBoxes';
import { PDF_RENDER_WIDTH_PX, scanPages } from '../../domain/receipt/scanPages';
import { TESSERACT_DIRECTORY } from '../assets/tesseract';

const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/package.json'));
const PDF_HEADER_SEARCH_BYTES = 1024;

async function decodeImage(bytes) {
  const image = sharp(bytes, { autoOrient: true });
  const { width, height } = fitImageSize((await image.metadata()).autoOrient);
  const data = await image
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { width, height, data };
}

async function renderPdfPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const pageSize = page.getViewport({ scale: 1 });
  const { width, height } = fitImageSize(
    page.getViewport({ scale: PDF_RENDER_WIDTH_PX / pageSize.width }),
  );
  const { canvas, context } = pdf.canvasFactory.create(width, height);
  await page.render({ canvas, viewport: page.getViewport({ scale: width / pageSize.width }) })
    .promise;
  return context.getImageData(0, 0, width, height);
}

/** Runs the browser's recognition in Node. `scan` takes a Buffer that holds an image or a PDF. */
export async function createFileScanner() {
  const [pdfjs, lineReader] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    createLineReader({ langPath: TESSERACT_DIRECTORY }),
  ]);
  const getOptions = () => ({ today: getToday(), prefersMonthFirst: false });
  const recognize = (pixels) => recognizeImage(pixels, { ...getOptions(), lineReader });

  async function scanPdf(bytes) {
    const loadingTask = pdfjs.getDocument({
      data: new Uint8Array(bytes),
      standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
      wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
      verbosity: pdfjs.VerbosityLevel.ERRORS,
    });
    try {
      const pdf = await loadingTask.promise;
      const pages = Array.from({ length: pdf.numPages }, (_, pageIndex) => ({
        readTextBoxes: async () => readPdfTextBoxes(await pdf.getPage(pageIndex + 1)),
        recognize: async () => recognize(await renderPdfPage(pdf, pageIndex + 1)),
      }));
      return await scanPages(pages, getOptions());
    } finally {
      await loadingTask.destroy();
    }
  }

  async function scan(bytes) {
    const isPdf = bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-');
    return isPdf ? scanPdf(bytes) : recognize(await decodeImage(bytes));
  }

  return { scan, close: lineReader.terminate };
}
