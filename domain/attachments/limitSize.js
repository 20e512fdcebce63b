/** Scales `size` down to the given limits, in whole pixels. Returns `size` itself if it fits. */
export function limitSize(
  size,
  { maxWidth = Infinity, maxHeight = Infinity, maxShortSide = Infinity, maxPixelCount = Infinity },
) {
  const { width, height } = size;
  const scale = Math.min(
    maxWidth / width,
    maxHeight / height,
    maxShortSide / Math.min(width, height),
    Math.sqrt(maxPixelCount / (width * height)),
  );
  const scaleSide = (length) => Math.max(1, Math.round(length * scale));
  return scale >= 1 ? size : { width: scaleSide(width), height: scaleSide(height) };
}
