import { getPixelQuantiles } from '../image/grayImage';
import { extractRegion, locateInRegion } from '../image/regions';

const SAMPLE_COUNT = 96;
// In multiples of the line's height, from its middle.
const GROUND_OFFSETS = [-0.7, 0.7];
const MIN_CONTRAST = 50;
// The ground may be this much of the way from the darkest to the lightest pixel of the line.
const MAX_GROUND_LEVEL = 0.35;

function sampleRow(gray, line, offset) {
  const row = { ...line, ...locateInRegion(line, 0, offset * line.height), height: 1 };
  return extractRegion(gray, row, SAMPLE_COUNT, 1);
}

/** Tells whether `line` has light strokes, with dark ground just above and below it. */
export function isLightOnDark(line, gray) {
  const [darkest, lightest] = getPixelQuantiles(sampleRow(gray, line, 0), [0.05, 0.95]);
  const maxGround = darkest + MAX_GROUND_LEVEL * (lightest - darkest);
  return (
    lightest - darkest >= MIN_CONTRAST &&
    GROUND_OFFSETS.every(
      (offset) => getPixelQuantiles(sampleRow(gray, line, offset), [0.7])[0] < maxGround,
    )
  );
}
