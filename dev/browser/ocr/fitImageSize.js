const MAX_PIXEL_COUNT = 6_000_000;

/** Returns the size to decode an image at. The limit is on area, so a long receipt keeps its width. */
export function fitImageSize({ width, height }) {
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
