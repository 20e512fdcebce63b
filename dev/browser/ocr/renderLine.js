import { maxBy, sum } from '../../../domain/statistics';
import { blur } from './image/filters';
import { getPixelQuantiles, mapPixels } from './image/grayImage';
import { extractRegion, locateInRegion } from './image/regions';

// In multiples of the line's height. Tesseract reads a wider side margin as stray punctuation.
const SIDE_MARGIN = 0.18;
const DESCENDER_DEPTH = 0.1;
const MIN_LINE_GAP = 0.1;
// Blurring joins the dots of till print. Small print is blurred enough by enlarging it.
const MAX_BLURRED_SCALE = 1.5;
const PAPER_QUANTILE = 0.6;
const STROKE_QUANTILE = 0.98;
// A margin row with this share of the middle row's ink belongs to another line, not to an umlaut.
const MIN_NEIGHBOR_INK = 0.16;

// Clears a margin from its emptiest row outwards. `rows` run from the text to the image's edge.
function eraseNeighbor(rows, middleRowInk) {
  const gap = maxBy(rows, (row) => -sum(row));
  if (sum(rows.at(-1)) - sum(gap) < MIN_NEIGHBOR_INK * middleRowInk) return;
  for (const row of rows.slice(rows.indexOf(gap))) row.fill(0);
}

function eraseNeighbors({ width, height, data }, marginRowCount) {
  const rows = Array.from({ length: height }, (_, y) => data.subarray(y * width, (y + 1) * width));
  const middleRowInk = sum(rows[Math.floor(height / 2)]);
  eraseNeighbor(rows.slice(0, marginRowCount).reverse(), middleRowInk);
  eraseNeighbor(rows.slice(-marginRowCount), middleRowInk);
}

/**
 * Draws `line` upright, black on white and `imageHeight` pixels high. The style's `margin` is the
 * space above and below, `stretch` scales the width, and a `gain` above 1 thickens faint strokes.
 */
export function renderLine(line, imageHeight, { margin, stretch, gain, blurRadius }) {
  const region = {
    ...locateInRegion(line, 0, (DESCENDER_DEPTH / 2) * line.height),
    width: line.width + 2 * SIDE_MARGIN * line.height,
    height: line.height * (1 + 2 * margin + DESCENDER_DEPTH),
    angle: line.angle,
  };
  const scale = imageHeight / region.height;
  const sharpInk = extractRegion(
    line.ink,
    region,
    Math.ceil(stretch * scale * region.width),
    imageHeight,
  );
  const ink = blurRadius > 0 && scale < MAX_BLURRED_SCALE ? blur(sharpInk, blurRadius) : sharpInk;
  eraseNeighbors(ink, Math.ceil((margin - MIN_LINE_GAP) * line.height * scale));
  const [paper, stroke] = getPixelQuantiles(ink, [PAPER_QUANTILE, STROKE_QUANTILE]);
  const contrast = (255 * gain) / Math.max(1, stroke - paper);
  return { region, image: mapPixels(ink, (level) => 255 - contrast * (level - paper)) };
}
