import { getQuantile, getWeightedMedian, sum } from '../../../../domain/statistics';
import { blur } from '../image/filters';
import { isolateStrokes } from '../image/ink';
import { extractRegion, locateInRegion } from '../image/regions';
import { assembleLines } from './assembleLines';
import { chainGlyphs } from './chainGlyphs';
import { eraseRules } from './eraseRules';
import { findComponents, measureComponent } from './findComponents';
import { joinBrokenGlyphs } from './joinBrokenGlyphs';

// Lines are found in an upright copy, scaled so that typical text is this many pixels high.
const TEXT_HEIGHT = 14;
const MAX_PIXEL_COUNT = 5_000_000;
const THRESHOLD_BLOCK_SIZE = 7;
// Relative to typical print. The bounds keep paper grain out, and print beside a pen stroke in.
const RELATIVE_THRESHOLD_RANGE = [0.3, 0.75];
// Blurring dotted print spreads the ink of each dot.
const DOTTED_INK_SHARE = 0.5;
const RULE_SIZE = { minLength: 4 * TEXT_HEIGHT, maxThickness: 3 };
// Around light print, the paper beside the dark bar shows as a thick frame.
const BAR_EDGE_SIZE = { ...RULE_SIZE, maxThickness: 3 * TEXT_HEIGHT };

const MIN_GLYPH_HEIGHT = 6;
const MAX_GLYPH_HEIGHT = 9 * TEXT_HEIGHT;
const MIN_GLYPH_AREA = 3;
const MIN_GLYPH_DENSITY = 0.1;
const MAX_COMPONENT_COUNT = 12_000;
const MIN_RELATIVE_INK = 0.35;
const MAX_LINE_COUNT = 300;

const MEASURED_LINE_COUNT = 30;
const MAX_HEIGHT_ERROR = 1.3;
const DOTTED_HEIGHT_ERROR = 2;
const MAX_CORRECTION_COUNT = 2;

// A tall, thin stroke is what remains of a cell border or of the paper's edge.
const isBorder = ({ height, area }) => height > 1.6 * TEXT_HEIGHT && area < 0.09 * height ** 2;

const isGlyph = (box) =>
  box.height <= MAX_GLYPH_HEIGHT &&
  box.area >= Math.max(MIN_GLYPH_AREA, MIN_GLYPH_DENSITY * box.width * box.height) &&
  !isBorder(box);

function findGlyphs(upright, { textInk, isDotted, isLight }) {
  const typicalInk = isDotted ? DOTTED_INK_SHARE * textInk : textInk;
  const thresholdRange = RELATIVE_THRESHOLD_RANGE.map((share) => share * typicalInk);
  const strokes = isolateStrokes(
    isDotted ? blur(upright, 1) : upright,
    THRESHOLD_BLOCK_SIZE,
    thresholdRange,
  );
  const components = findComponents(eraseRules(strokes, isLight ? BAR_EDGE_SIZE : RULE_SIZE))
    .map((runs) => measureComponent(runs))
    .filter(isGlyph)
    .sort((first, second) => second.ink - first.ink)
    .slice(0, MAX_COMPONENT_COUNT);
  return joinBrokenGlyphs(components, TEXT_HEIGHT);
}

const isTextShaped = ({ glyphs, height }) =>
  height >= MIN_GLYPH_HEIGHT &&
  sum(glyphs.map(({ width }) => width)) >= Math.max(height, 0.8 * TEXT_HEIGHT);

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
  const scale = Math.min(
    TEXT_HEIGHT / textArea.textHeight,
    Math.sqrt(MAX_PIXEL_COUNT / (textArea.width * textArea.height)),
  );
  const width = Math.ceil(textArea.width * scale);
  const height = Math.ceil(textArea.height * scale);
  const region = { ...textArea, width: width / scale, height: height / scale };
  const glyphs = findGlyphs(extractRegion(ink, region, width, height), textArea);
  const lines = assembleLines(chainGlyphs(glyphs, MIN_GLYPH_HEIGHT), glyphs);
  return selectTextLines(lines).map((line) => ({
    ...locateInRegion(
      region,
      (line.centerX - width / 2) / scale,
      (line.centerY - height / 2) / scale,
    ),
    width: line.width / scale,
    height: line.height / scale,
    angle: textArea.angle + Math.atan(line.slope),
    glyphCount: line.glyphs.length,
    ink,
  }));
}

function measureTextHeight(lines) {
  const longLines = lines
    .slice(0, MEASURED_LINE_COUNT)
    .filter(({ width, height }) => width > 8 * height);
  return getQuantile(
    longLines.map(({ height }) => height),
    0.7,
  );
}

/** Like findTextLines, but corrects a `textHeight` that dotted or faded print made too low. */
export function findTextLinesAtOwnHeight(ink, textArea, correctionCount = 0) {
  const lines = findTextLines(ink, textArea);
  const textHeight = measureTextHeight(lines);
  const isTooLow = textHeight > MAX_HEIGHT_ERROR * textArea.textHeight;
  if (!isTooLow || correctionCount === MAX_CORRECTION_COUNT) return lines;
  const isDotted = textArea.isDotted || textHeight > DOTTED_HEIGHT_ERROR * textArea.textHeight;
  return findTextLinesAtOwnHeight(ink, { ...textArea, textHeight, isDotted }, correctionCount + 1);
}
