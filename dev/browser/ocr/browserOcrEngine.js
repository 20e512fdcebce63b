import { Unavailable } from '../../../context/interfaces/OcrEngine';
import { getToday } from '../../../domain/dates';
import { isMonthFirstLocale } from '../../../domain/input/parseDate';
import { runAbortable } from '../../../domain/runAbortable';

const WORKER_URL = '/generated/tesseract/ocrWorker.js';

const requestSuggestions = (worker, imageUri, onProgress) =>
  new Promise((resolve, reject) => {
    worker.onmessage = ({ data: { progress, suggestions, errorMessage } }) => {
      if (suggestions) resolve(suggestions);
      else if (errorMessage) reject(new Error(`Text recognition failed: ${errorMessage}`));
      else onProgress?.(progress);
    };
    worker.onerror = () => reject(new Unavailable(`Worker "${WORKER_URL}" failed to start`));
    worker.postMessage({
      imageUri,
      today: getToday(),
      prefersMonthFirst: isMonthFirstLocale(navigator.language),
    });
  });

/** Recognises text with tesseract.js in a Web Worker, which starts with the first scan. */
export function createBrowserOcrEngine() {
  const idleWorkers = [];

  async function recognize(imageUri, { signal, onProgress } = {}) {
    const worker = idleWorkers.pop() ?? new Worker(WORKER_URL);
    try {
      const suggestions = await runAbortable(
        () => requestSuggestions(worker, imageUri, onProgress),
        signal,
      );
      idleWorkers.push(worker);
      return suggestions;
    } catch (error) {
      worker.terminate();
      throw error;
    }
  }
  return { recognize };
}
