// An ink image is 0 on bare paper, whatever the lighting, and higher the stronger the print is.
import { clamp } from '../../../../domain/statistics';
import { expandBlocks, forEachBlockRow, summarizeBlocks } from './blocks';
import { blur, dilate, erode } from './filters';
import { findSurroundings } from './findSurroundings';
import { createImage, getPixelQuantiles, mapPixels } from './grayImage';

const BLOCKS_PER_SIDE = 220;
const MIN_BLOCK_SIZE = 4;
// In blocks. Anything wider than twice this is a shadow or an object, not a stroke.
const STROKE_RADIUS = 4;
const WHITE_QUANTILE = 0.97;
// Keeps sensor noise in dark areas from being amplified into ink.
const MIN_RELATIVE_BRIGHTNESS = 0.6;
const MIN_LIGHT_PRINT_CONTRAST = 50;
const MAX_LIGHT_PRINT_COVERAGE = 0.42;

const MIN_INK = 14;
const NOISE_FACTOR = 3;
const STROKE_EDGE_LEVEL = 0.42;

function measureDarkInk({ width, height, data: levels }, { data: paperLevels }, white) {
  const { data } = createImage(width, height);
  const gains = Int32Array.from(
    { length: 256 },
    (_, level) => 2 ** 16 / Math.max(level, MIN_RELATIVE_BRIGHTNESS * white, 1),
  );
  for (let index = 0; index < data.length; index++) {
    data[index] = ((paperLevels[index] - levels[index]) * gains[paperLevels[index]]) >> 8;
  }
  return { width, height, data };
}

function findDarkInk(gray, { means }, blockSize) {
  const paperBlocks = erode(dilate(means, STROKE_RADIUS), STROKE_RADIUS);
  const paper = expandBlocks(paperBlocks, blockSize, gray);
  const ink = measureDarkInk(gray, paper, ...getPixelQuantiles(paperBlocks, [WHITE_QUANTILE]));
  findSurroundings({ gray, paper, paperBlocks, blockSize }).data.forEach(
    (isOffPaper, blockIndex) => {
      if (isOffPaper) {
        forEachBlockRow(ink, blockSize, blockIndex, (start, end) => ink.data.fill(0, start, end));
      }
    },
  );
  return ink;
}

// Returns each block's ground where that is dark with light strokes on it, and 255 elsewhere.
function findDarkGround({ means, maxima }) {
  const peaks = dilate(maxima, 1);
  const nearbyMeans = blur(means, 1);
  const ground = mapPixels(erode(means, 2), (level, index) => {
    const contrast = peaks.data[index] - level;
    const coverage = (nearbyMeans.data[index] - level) / contrast;
    return contrast > MIN_LIGHT_PRINT_CONTRAST && coverage < MAX_LIGHT_PRINT_COVERAGE ? level : 255;
  });
  return erode(ground, 1);
}

function findLightInk(gray, blocks, blockSize) {
  const ink = createImage(gray.width, gray.height);
  findDarkGround(blocks).data.forEach((ground, blockIndex) => {
    if (blocks.maxima.data[blockIndex] <= ground) return;
    forEachBlockRow(ink, blockSize, blockIndex, (start, end) => {
      for (let index = start; index < end; index++) ink.data[index] = gray.data[index] - ground;
    });
  });
  return ink;
}

/** Returns two ink images: dark print on light paper, and light print on dark bars. */
export function separateInk(gray) {
  const blockSize = Math.max(
    MIN_BLOCK_SIZE,
    Math.round(Math.sqrt(gray.data.length) / BLOCKS_PER_SIDE),
  );
  const blocks = summarizeBlocks(gray, blockSize);
  return {
    darkInk: findDarkInk(gray, blocks, blockSize),
    lightInk: findLightInk(gray, blocks, blockSize),
  };
}

/**
 * Zeroes all but the strokes. The threshold follows the strongest ink and the noise within about
 * `blockSize` pixels, so a faded line survives beside a bold one.
 */
export function isolateStrokes(ink, blockSize, [minThreshold, maxThreshold] = [0, 255]) {
  const { means, maxima } = summarizeBlocks(ink, blockSize);
  const noise = erode(blur(erode(means, 2), 2), 1);
  const strokes = createImage(ink.width, ink.height);
  dilate(maxima, 1).data.forEach((peak, blockIndex) => {
    const threshold = Math.max(
      MIN_INK + NOISE_FACTOR * noise.data[blockIndex],
      clamp(STROKE_EDGE_LEVEL * peak, minThreshold, maxThreshold),
    );
    if (maxima.data[blockIndex] <= threshold) return;
    forEachBlockRow(ink, blockSize, blockIndex, (start, end) => {
      for (let index = start; index < end; index++) {
        if (ink.data[index] > threshold) strokes.data[index] = ink.data[index];
      }
    });
  });
  return strokes;
}
