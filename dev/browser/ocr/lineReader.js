import { createWorker, OEM, PSM } from 'tesseract.js';

import { encodePgm } from './image/grayImage';
import { renderLine } from './renderLine';

// The input height of each language's network. Any other height would be resampled again.
const IMAGE_HEIGHTS = { deu: 48, eng: 36 };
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

/** Starts Tesseract once per language. `workerOptions` tells tesseract.js where its files are. */
export async function createLineReader(workerOptions) {
  const [deu, eng] = await Promise.all(
    ['deu', 'eng'].map((language) => startWorker(language, workerOptions)),
  );
  const workers = { deu, eng };
  return {
    /** Resolves to words `{ text, confidence, start, end }`, measured from the line's centre. */
    async readLine(line, { language, ...style }) {
      const { image, region } = renderLine(line, IMAGE_HEIGHTS[language], style);
      const { data } = await workers[language].recognize(
        encodePgm(image),
        {},
        { text: false, tsv: true },
      );
      return parseWords(data.tsv, (x) => (x / image.width - 0.5) * region.width);
    },
    terminate: () => Promise.all([deu.terminate(), eng.terminate()]),
  };
}
