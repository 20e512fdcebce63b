/**
 * Re-encodes images, upright and without metadata. Both methods resolve to
 * `{ uri, width, height }` of a temporary file, which the caller removes.
 * `format` is 'jpeg' (the default) or 'png', and `quality` runs from 0 to 1.
 */
export const Images = [
  // Never enlarges. Each limit is in pixels and optional.
  'resize', // (uri, { maxWidth, maxHeight, maxShortSide, maxPixelCount, format, quality })
  'rotate', // (uri, { format, quality }). Turns the image 90° clockwise.
];
