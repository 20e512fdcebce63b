// A gray image is `{ width, height, data }` with one byte per pixel, row by row.

export const createImage = (width, height) => ({
  width,
  height,
  data: new Uint8ClampedArray(width * height),
});

export const mapPixels = (image, convert) => ({ ...image, data: image.data.map(convert) });

/** Converts opaque RGBA pixels, as in ImageData, by the Rec. 601 luma weights. */
export function convertToGray({ width, height, data }) {
  const gray = createImage(width, height);
  for (let index = 0, offset = 0; index < gray.data.length; index++, offset += 4) {
    gray.data[index] = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
  }
  return gray;
}

/** Returns the pixel values at each of `fractions` (0 to 1) of the image's histogram. */
export function getPixelQuantiles({ data }, fractions) {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < data.length; index++) histogram[data[index]]++;
  return fractions.map((fraction) => {
    let level = 0;
    for (let count = histogram[0]; count < fraction * data.length; count += histogram[level]) {
      level++;
    }
    return level;
  });
}

/** Encodes as a binary PGM file, which costs Tesseract no decompression. */
export function encodePgm({ width, height, data }) {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + data.length);
  file.set(header);
  file.set(data, header.length);
  return file;
}
