import { getToday } from '../../../domain/dates';
import { extractSuggestions } from '../../../domain/receipt/extractSuggestions';

const ASSET_PATH = '/generated/tesseract';

const rejectOnAbort = (signal) =>
  new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));

export function createBrowserOcrEngine() {
  async function recognize(imageUri, { signal, onProgress } = {}) {
    const { createWorker } = await import('tesseract.js');
    const worker = await createWorker('deu', undefined, {
      workerPath: `${ASSET_PATH}/worker.min.js`,
      corePath: ASSET_PATH,
      langPath: ASSET_PATH,
      logger: ({ status, progress }) => status === 'recognizing text' && onProgress?.(progress),
    });
    try {
      signal?.throwIfAborted();
      const recognition = worker.recognize(imageUri, {}, { blocks: true, debug: true });
      const { data } = await Promise.race([recognition, rejectOnAbort(signal)]);
      const boxes = data.blocks
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
          text,
          x: x0,
          y: y0,
          width: x1 - x0,
          height: y1 - y0,
        }));
      return extractSuggestions([boxes], {
        today: getToday(),
        prefersMonthFirst: navigator.language === 'en-US',
      });
    } finally {
      await worker.terminate();
    }
  }
  return { recognize };
}
