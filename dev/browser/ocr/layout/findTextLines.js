import {
  getMedian,
  getQuantile,
  getWeightedMedian,
  sum,
} from '../../../../domain/receipt/statistics';
import { isolateStrokes } from '../image/ink';
import { extractRegion, locateInRegion } from '../image/regions';
import { chainGlyphs } from './chainGlyphs';
import { findComponents, measureComponent } from './findComponents';
import { joinBrokenGlyphs } from './joinBrokenGlyphs';

// Lines are found in an upright copy, scaled so that typical text is this many pixels high.
const TEXT_HEIGHT = 14;
const MAX_PIXEL_COUNT = 5_000_000;
const THRESHOLD_BLOCK_SIZE = 7;
// Relative to typical print. The bounds keep paper grain out, and print beside a pen stroke in.
const RELATIVE_THRESHOLD_RANGE = [0.3, 0.75];
const MIN_GLYPH_HEIGHT = 6;
const MAX_GLYPH_HEIGHT = 9 * TEXT_HEIGHT;
const MIN_RULE_LENGTH = 4 * TEXT_HEIGHT;
const MIN_GLYPH_DENSITY = 0.1;
// Shorter lines, in multiples of their height, take the slope of their neighbours.
const MIN_SLOPE_LENGTH = 8;
const MIN_RELATIVE_INK = 0.4;
const MAX_LINE_COUNT = 300;
const MEASURED_LINE_COUNT = 30;
const MAX_HEIGHT_ERROR = 1.3;

function eraseLongRuns(source, target, { start, step, length }) {
  let runLength = 0;
  for (let position = 0, index = start; position <= length; position++, index += step) {
    if (position < length && source[index] > 0) {
      runLength++;
      continue;
    }
    if (runLength >= MIN_RULE_LENGTH) {
      for (let offset = 1; offset <= runLength; offset++) target[index - offset * step] = 0;
    }
    runLength = 0;
  }
}

// Underlines and table borders would join the letters that they touch into one component.
function eraseRules({ width, height, data: source }) {
  const data = source.slice();
  for (let y = 0; y < height; y++)
    eraseLongRuns(source, data, { start: y * width, step: 1, length: width });
  for (let x = 0; x < width; x++)
    eraseLongRuns(source, data, { start: x, step: width, length: height });
  return { width, height, data };
}

// The median over pairs half a line apart ignores descenders and punctuation.
function measureSlope({ glyphs, left, right }) {
  const height = getMedian(glyphs.map((glyph) => glyph.height));
  if (glyphs.length < 6 || right - left < MIN_SLOPE_LENGTH * height) return null;
  const slopes = glyphs.slice(Math.floor(glyphs.length / 2)).flatMap((glyph, index) => {
    const distance = Math.max(1, glyph.centerX - glyphs[index].centerX);
    return ['top', 'bottom'].map((edge) => (glyph[edge] - glyphs[index][edge]) / distance);
  });
  return getMedian(slopes);
}

function addSlopes(chains) {
  const slopedChains = chains.map((chain) => ({ ...chain, slope: measureSlope(chain) }));
  const longChains = slopedChains.filter(({ slope }) => slope !== null);
  const interpolateSlope = ({ top, right }) =>
    getWeightedMedian(
      longChains,
      ({ slope }) => slope,
      (other) =>
        other.glyphs.length /
        (MIN_RULE_LENGTH + Math.hypot(other.top - top, (other.right - right) / 3)) ** 2,
    );
  return slopedChains.map((chain) => ({
    ...chain,
    slope: chain.slope ?? interpolateSlope(chain) ?? 0,
  }));
}

// A line's band runs from the top of its capitals to its baseline.
function fitLine({ glyphs, left, right, slope }) {
  const centerX = (left + right) / 2;
  const listEdges = (edge) =>
    glyphs.map((glyph) => glyph[edge] - slope * (glyph.centerX - centerX));
  const top = getQuantile(listEdges('top'), 0.15);
  const bottom = getQuantile(listEdges('bottom'), 0.6);
  const ink = getMedian(glyphs.map((glyph) => glyph.ink));
  return {
    glyphs,
    left,
    right,
    slope,
    centerX,
    centerY: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
    ink,
  };
}

function isPartOf(line, fragment) {
  const gap = Math.max(line.left - fragment.right, fragment.left - line.right);
  const offset = fragment.centerY - line.centerY - line.slope * (fragment.centerX - line.centerX);
  const maxHeightRatio = gap < 0 ? 2.5 : 1.5;
  return (
    gap < 1.2 * line.height &&
    Math.abs(offset) < 0.55 * line.height &&
    fragment.height < maxHeightRatio * line.height
  );
}

// Broken letters start chains of their own, inside or beside the line that they belong to.
function mergeFragments(fragments) {
  const lines = [];
  for (const fragment of fragments.sort((first, second) => second.width - first.width)) {
    const line = lines.find((longerLine) => isPartOf(longerLine, fragment));
    if (!line) {
      lines.push(fragment);
      continue;
    }
    Object.assign(
      line,
      fitLine({
        glyphs: [...line.glyphs, ...fragment.glyphs],
        left: Math.min(line.left, fragment.left),
        right: Math.max(line.right, fragment.right),
        slope: line.slope,
      }),
    );
  }
  return lines;
}

const isTextShaped = ({ glyphs, height }) =>
  height >= MIN_GLYPH_HEIGHT &&
  sum(glyphs.map((glyph) => glyph.width)) >= Math.max(height, 0.8 * TEXT_HEIGHT);

function selectTextLines(lines) {
  const getProminence = ({ ink, glyphs }) => ink ** 2 * glyphs.length;
  const typicalInk = getWeightedMedian(lines, ({ ink }) => ink, getProminence);
  return lines
    .filter((line) => isTextShaped(line) && line.ink >= MIN_RELATIVE_INK * typicalInk)
    .sort((first, second) => getProminence(second) - getProminence(first))
    .slice(0, MAX_LINE_COUNT);
}

/**
 * Returns the lines of print within `textArea` as regions of `ink`, the most prominent first.
 * A wide gap ends a line, so a label and its figure are separate lines.
 */
export function findTextLines(ink, textArea) {
  const thresholdRange = RELATIVE_THRESHOLD_RANGE.map((share) => share * textArea.textInk);
  const scale = Math.min(
    TEXT_HEIGHT / textArea.textHeight,
    Math.sqrt(MAX_PIXEL_COUNT / (textArea.width * textArea.height)),
  );
  const width = Math.ceil(textArea.width * scale);
  const height = Math.ceil(textArea.height * scale);
  const upright = extractRegion(
    ink,
    { ...textArea, width: width / scale, height: height / scale },
    width,
    height,
  );
  const components = findComponents(
    eraseRules(isolateStrokes(upright, THRESHOLD_BLOCK_SIZE, thresholdRange)),
  )
    .map((runs) => measureComponent(runs))
    .filter(
      (box) =>
        box.height <= MAX_GLYPH_HEIGHT &&
        box.area > Math.max(2, MIN_GLYPH_DENSITY * box.width * box.height),
    );
  const fragments = addSlopes(
    chainGlyphs(joinBrokenGlyphs(components, TEXT_HEIGHT), MIN_GLYPH_HEIGHT),
  ).map(fitLine);
  return selectTextLines(mergeFragments(mergeFragments(fragments))).map((line) => ({
    ...locateInRegion(
      textArea,
      (line.centerX - width / 2) / scale,
      (line.centerY - height / 2) / scale,
    ),
    width: line.width / scale,
    height: line.height / scale,
    angle: textArea.angle + Math.atan(line.slope),
    strength: line.ink,
    glyphCount: line.glyphs.length,
    ink,
  }));
}

/** Like findTextLines, but corrects a `textHeight` that dotted or faded print made too low. */
export function findTextLinesAtOwnHeight(ink, textArea) {
  const lines = findTextLines(ink, textArea);
  const longLines = lines
    .slice(0, MEASURED_LINE_COUNT)
    .filter(({ width, height }) => width > MIN_SLOPE_LENGTH * height);
  const textHeight = getQuantile(
    longLines.map(({ height }) => height),
    0.7,
  );
  const isTooLow = textHeight > MAX_HEIGHT_ERROR * textArea.textHeight;
  return isTooLow ? findTextLines(ink, { ...textArea, textHeight }) : lines;
}
