import { limitSize } from '../../domain/attachments/limitSize';

async function renderImage(uri, { format = 'jpeg', quality }, { getSize, draw }) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = getSize(bitmap);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'medium';
  draw(context, bitmap);
  bitmap.close();
  // toBlob encodes only while the page is idle, which a spinner delays for seconds.
  const blob = await (await fetch(canvas.toDataURL(`image/${format}`, quality))).blob();
  return { uri: URL.createObjectURL(blob), width, height };
}

/** The Images interface on a canvas. In a browser, Expo's module resamples in JavaScript. */
export const createBrowserImages = () => ({
  resize: (uri, options) =>
    renderImage(uri, options, {
      getSize: (bitmap) => limitSize(bitmap, options),
      draw: (context, bitmap) =>
        context.drawImage(bitmap, 0, 0, context.canvas.width, context.canvas.height),
    }),
  rotate: (uri, options) =>
    renderImage(uri, options, {
      getSize: ({ width, height }) => ({ width: height, height: width }),
      draw(context, bitmap) {
        context.rotate(Math.PI / 2);
        context.drawImage(bitmap, 0, -bitmap.height);
      },
    }),
});
