import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { DEV_DIRECTORY } from '../support/directories';

export const TESSERACT_DIRECTORY = path.join(DEV_DIRECTORY, 'public/generated/tesseract');

// tesseract.js picks one of the three cores by the browser's WebAssembly features.
const PACKAGE_FILES = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Copies what tesseract.js would otherwise download from a CDN, and bundles the worker. */
export async function buildAsset() {
  await mkdir(TESSERACT_DIRECTORY, { recursive: true });
  for (const file of PACKAGE_FILES) {
    await copyFile(require.resolve(file), path.join(TESSERACT_DIRECTORY, path.basename(file)));
  }
  await build({
    entryPoints: [path.join(DEV_DIRECTORY, 'browser/ocr/ocrWorker.js')],
    outdir: TESSERACT_DIRECTORY,
    bundle: true,
  });
}
