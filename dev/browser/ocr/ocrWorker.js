// The entry of the Web Worker, which scripts/assets/tesseract.js bundles beside Tesseract's files.
import { fitImageSize } from './fitImageSize';
import { createLineReader } from './lineReader';
import { recognizeImage } from './recognizeImage';

const assetUrl = new URL('.', self.location.href).href;
const lineReaderPromise = createLineReader({
  workerPath: `${assetUrl}worker.min.js`,
  workerBlobURL: false,
  corePath: assetUrl,
  langPath: assetUrl,
});

async function decodeImage(imageUri) {
  const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
  const { width, height } = fitImageSize(bitmap);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

self.onmessage = async ({ data: { imageUri, ...extractionOptions } }) => {
  try {
    const [pixels, lineReader] = await Promise.all([decodeImage(imageUri), lineReaderPromise]);
    const onProgress = (progress) => self.postMessage({ progress });
    const suggestions = await recognizeImage(pixels, {
      ...extractionOptions,
      lineReader,
      onProgress,
    });
    self.postMessage({ suggestions });
  } catch (error) {
    self.postMessage({ errorMessage: String(error) });
  }
};
