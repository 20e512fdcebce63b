import { createScheduler, createWorker, OEM, PSM } from 'tesseract.js';

import { encodePgm } from './image/grayImage';
import { renderLine } from './renderLine';

// The input height of each language's network. Any other height would be resampled again.
const IMAGE_HEIGHTS = { deu: 48, eng: 36 };
// German reads every line, and English only the uncertain ones.
const WORKER_COUNTS = { deu: 2, eng: 1 };
const OUTPUT_FORMATS = { text: false, tsv: true };
const TSV_WORD_LEVEL = '5';

async function startWorker(language, workerOptions) {
  const worker = await createWorker(language, OEM.LSTM_ONLY, {
    ...workerOptions,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return worker;
}

function parseWords(tsv, toLineOffset) {
  return tsv
    .split('\n')
    .map((row) => row.split('\t'))
    .filter(([level]) => level === TSV_WORD_LEVEL)
    .map((columns) => columns.slice(6))
    .map(([left, , width, , confidence, text]) => ({
      text: text.trim(),
      confidence: Number(confidence) / 100,
      start: toLineOffset(Number(left)),
      end: toLineOffset(Number(left) + Number(width)),
    }))
    .filter((word) => word.text);
}

async function startScheduler(language, workerOptions) {
  const scheduler = createScheduler();
  const workers = await Promise.all(
    Array.from({ length: WORKER_COUNTS[language] }, () => startWorker(language, workerOptions)),
  );
  for (const worker of workers) scheduler.addWorker(worker);
  return scheduler;
}

/** Starts Tesseract for each language. `workerOptions` tells tesseract.js where its files are. */
export async function createLineReader(workerOptions) {
  const [deu, eng] = await Promise.all(
    ['deu', 'eng'].map((language) => startScheduler(language, workerOptions)),
  );
  const schedulers = { deu, eng };

  /** Resolves to words `{ text, confidence, start, end }`, measured from the line's centre. */
  async function readLine(line, { language, ...style }) {
    const { image, region } = renderLine(line, IMAGE_HEIGHTS[language], style);
    const { data } = await schedulers[language].addJob(
      'recognize',
      encodePgm(image),
      {},
      OUTPUT_FORMATS,
    );
    return parseWords(data.tsv, (x) => (x / image.width - 0.5) * region.width);
  }

  return { readLine, terminate: () => Promise.all([deu.terminate(), eng.terminate()]) };
}
