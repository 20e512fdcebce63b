import { clamp, getMean, getMedian, getQuantile, maxBy, sum } from '../../statistics';

const MAX_SLOPE = 0.5;
const SLOPE_STEP = 0.004;
// How much perspective may change the slope between the middle of a page and its ends.
const MAX_SLOPE_DRIFT = 0.06;
const MAX_SAMPLE_SIZE = 200;
const NEIGHBOR_COUNT = 14;
// In multiples of the character width.
const ALIGNMENT_TOLERANCE = 0.8;
const MIN_TEXT_HEIGHT = 0.9;

const getCharacterWidth = (box) => box.width / box.text.length;

// Ordered by magnitude, so that a tie goes to the smallest tilt.
function listSlopes(limit) {
  const slopes = [0];
  for (let slope = SLOPE_STEP; slope <= limit; slope += SLOPE_STEP) slopes.push(slope, -slope);
  return slopes;
}

function measureAlignment(positions, tolerance) {
  const sortedPositions = Float64Array.from(positions).sort();
  let alignment = 0;
  for (let index = 1; index < sortedPositions.length; index++) {
    alignment += Math.max(0, 1 - (sortedPositions[index] - sortedPositions[index - 1]) / tolerance);
  }
  return alignment;
}

// Tilt shows in three ways: rows line up, margins line up, and long lines get taller boxes.
function searchSlopes(boxes) {
  const sample = [...boxes]
    .sort((upper, lower) => upper.centerY - lower.centerY)
    .slice(0, MAX_SAMPLE_SIZE);
  const tolerance = ALIGNMENT_TOLERANCE * getMedian(sample.map(getCharacterWidth));
  const align = (getPosition, scale = 1) =>
    measureAlignment(sample.map(getPosition), scale * tolerance);
  const slopeBounds = sample.map(
    (box) => (box.height - MIN_TEXT_HEIGHT * getCharacterWidth(box)) / box.width,
  );
  const slopeLimit = Math.min(MAX_SLOPE, getQuantile(slopeBounds, 0.1));

  const measureHeightAgreement = (slope) => {
    const heights = sample.map((box) => box.height - Math.abs(slope) * box.width);
    const medianHeight = getMedian(heights);
    return sum(
      heights.map((height) => Math.max(0, 1 - Math.abs(height - medianHeight) / (2 * tolerance))),
    );
  };
  const measureMargins = (slope) =>
    sum(
      [-0.5, 0, 0.5].map((edge) =>
        align(
          (box) =>
            box.centerX + edge * box.width + slope * (box.centerY + edge * slope * box.width),
          0.5,
        ),
      ),
    );
  const pageSlope = maxBy(
    listSlopes(slopeLimit),
    (slope) =>
      2 * align((box) => box.centerY - slope * box.centerX) +
      measureMargins(slope) +
      measureHeightAgreement(slope),
  );

  const middleX = getMean(sample.map((box) => box.centerX));
  const [top, bottom] = [sample[0].centerY, sample[sample.length - 1].centerY];
  const getSlope = (box, drift) =>
    pageSlope + drift * clamp((2 * box.centerY - top - bottom) / (bottom - top || 1), -1, 1);
  const pageDrift = maxBy(
    listSlopes(Math.min(MAX_SLOPE_DRIFT, slopeLimit)),
    (drift) =>
      align((box) => box.centerY - getSlope(box, drift) * (box.centerX - middleX)) -
      Math.abs(drift) / MAX_SLOPE_DRIFT,
  );
  return boxes.map((box) => ({ ...box, slope: getSlope(box, pageDrift) }));
}

// Averaging over the boxes at about the same height follows paper that is curled or in perspective.
function smoothSlopes(boxes) {
  const getOwnSlope = (box) => Math.tan((box.angle * Math.PI) / 180);
  const pageSlope = getMedian(boxes.map(getOwnSlope));
  const getLevel = (box) => box.centerY - pageSlope * box.centerX;
  const sortedBoxes = [...boxes].sort((upper, lower) => getLevel(upper) - getLevel(lower));
  const widths = sortedBoxes.map((box) => box.width);
  const rises = sortedBoxes.map((box) => box.width * getOwnSlope(box));
  return sortedBoxes.map((box, index) => {
    const range = [Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1];
    return { ...box, slope: sum(rises.slice(...range)) / sum(widths.slice(...range)) };
  });
}

/** Adds to each box the `slope` of its printed row: from the boxes' angles, else their layout. */
export const estimateSlopes = (boxes) =>
  boxes.every((box) => box.angle !== undefined) ? smoothSlopes(boxes) : searchSlopes(boxes);
