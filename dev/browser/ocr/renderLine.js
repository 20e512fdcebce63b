import { blur } from './image/filters';
import { getPixelQuantiles, mapPixels } from './image/grayImage';
import { extractRegion, locateInRegion } from './image/regions';

// In multiples of the line's height. Tesseract reads a wider side margin as stray punctuation.
const SIDE_MARGIN = 0.18;
const DESCENDER_DEPTH = 0.1;
const PAPER_QUANTILE = 0.6;
const STROKE_QUANTILE = 0.98;

/**
 * Draws `line` upright, black on white and `imageHeight` pixels high. The style's `margin` is the
 * space above and below, `stretch` scales the width, and a `gamma` below 1 thickens faint strokes.
 */
export function renderLine(line, imageHeight, { margin, stretch, gamma, blurRadius }) {
  const region = {
    ...locateInRegion(line, 0, (DESCENDER_DEPTH / 2) * line.height),
    width: line.width + 2 * SIDE_MARGIN * line.height,
    height: line.height * (1 + 2 * margin + DESCENDER_DEPTH),
    angle: line.angle,
  };
  const imageWidth = Math.ceil((stretch * imageHeight * region.width) / region.height);
  const sharpInk = extractRegion(line.ink, region, imageWidth, imageHeight);
  const ink = blurRadius > 0 ? blur(sharpInk, blurRadius) : sharpInk;
  const [paper, stroke] = getPixelQuantiles(ink, [PAPER_QUANTILE, STROKE_QUANTILE]);
  const tones = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => 255 - 255 * (Math.max(0, level - paper) / Math.max(1, stroke - paper)) ** gamma,
  );
  return { region, image: mapPixels(ink, (level) => tones[level]) };
}
