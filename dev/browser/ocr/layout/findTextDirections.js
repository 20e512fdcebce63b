import { groupBy } from '../../../../domain/collections';
import { getWeightedMedian, maxBy } from '../../../../domain/statistics';
import { isolateStrokes } from '../image/ink';
import { locateInRegion } from '../image/regions';
import { findComponents, measureComponent } from './findComponents';

const DEGREE = Math.PI / 180;
const THRESHOLD_BLOCK_SIZE = 12;
const MIN_GLYPH_AREA = 10;
const MAX_GLYPH_ASPECT_RATIO = 6;
const MIN_GLYPH_DENSITY = 0.15;
const MIN_GLYPH_COUNT = 4;
const MAX_GLYPH_COUNT = 2500;
const MIN_RELATIVE_INK = 0.55;
// In glyph sizes.
const NEIGHBOR_RADIUS = 3;
const AREA_MARGIN = 6;
const DIRECTION_WINDOW_DEGREES = 6;
const REFINEMENT_STEP_DEGREES = 0.25;

const getSize = ({ width, height }) => Math.max(width, height);

// Print outweighs the texture of a table, which has more specks but far weaker ones.
const getWeight = (glyph) => glyph.ink ** 2 * Math.sqrt(glyph.area);

const isGlyphShaped = ({ width, height, area }) =>
  area >= Math.max(MIN_GLYPH_AREA, MIN_GLYPH_DENSITY * width * height) &&
  Math.max(width / height, height / width) <= MAX_GLYPH_ASPECT_RATIO;

const listOffsets = (radius, step) =>
  Array.from({ length: (2 * radius) / step + 1 }, (_, index) => index * step - radius);

function selectTypicalGlyphs(glyphs) {
  const typicalInk = getWeightedMedian(glyphs, (glyph) => glyph.ink, getWeight);
  const typicalSize = getWeightedMedian(glyphs, getSize, getWeight);
  return glyphs
    .filter(
      (glyph) => glyph.ink >= MIN_RELATIVE_INK * typicalInk && getSize(glyph) >= typicalSize / 2,
    )
    .sort((left, right) => right.ink - left.ink)
    .slice(0, MAX_GLYPH_COUNT);
}

// Letters stand closer within a line than between lines, so most neighbours lie along the text.
function estimateRoughAngle(glyphs, glyphSize) {
  const radius = NEIGHBOR_RADIUS * glyphSize;
  const votes = new Float64Array(180);
  const sortedGlyphs = [...glyphs].sort((upper, lower) => upper.centerY - lower.centerY);
  sortedGlyphs.forEach((glyph, glyphIndex) => {
    for (let index = glyphIndex + 1; index < sortedGlyphs.length; index++) {
      const offsetY = sortedGlyphs[index].centerY - glyph.centerY;
      if (offsetY > radius) break;
      const offsetX = sortedGlyphs[index].centerX - glyph.centerX;
      const distance = Math.sqrt(offsetX ** 2 + offsetY ** 2);
      if (distance > radius) continue;
      votes[Math.round(Math.atan2(offsetY, offsetX) / DEGREE) % 180] += 1 / (distance + glyphSize);
    }
  });
  const window = listOffsets(DIRECTION_WINDOW_DEGREES, 1);
  const countVotes = (degrees) =>
    window.reduce((total, offset) => total + votes[(degrees + offset + 180) % 180], 0);
  return maxBy(listOffsets(90, 1), countVotes) * DEGREE;
}

function refineAngle(glyphs, glyphSize, roughAngle) {
  const measureAlignment = (angle) => {
    const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
    const bands = groupBy(glyphs, ({ centerX, centerY }) =>
      Math.round((3 * (centerY * cosine - centerX * sine)) / glyphSize),
    );
    return [...bands.values()].reduce((total, band) => total + band.length ** 2, 0);
  };
  const offsets = listOffsets(DIRECTION_WINDOW_DEGREES, REFINEMENT_STEP_DEGREES);
  return maxBy(
    offsets.map((offset) => roughAngle + offset * DEGREE),
    measureAlignment,
  );
}

function measureTextArea(glyphs, angle) {
  const turnedGlyphs = glyphs.map(({ runs }) => measureComponent(runs, angle));
  const textHeight = getWeightedMedian(turnedGlyphs, (glyph) => glyph.height, getWeight);
  const { left } = maxBy(turnedGlyphs, (glyph) => -glyph.left);
  const { right } = maxBy(turnedGlyphs, (glyph) => glyph.right);
  const { top } = maxBy(turnedGlyphs, (glyph) => -glyph.top);
  const { bottom } = maxBy(turnedGlyphs, (glyph) => glyph.bottom);
  return {
    ...locateInRegion({ centerX: 0, centerY: 0, angle }, (left + right) / 2, (top + bottom) / 2),
    width: right - left + AREA_MARGIN * textHeight,
    height: bottom - top + AREA_MARGIN * textHeight,
    angle,
    textHeight,
    textInk: getWeightedMedian(glyphs, (glyph) => glyph.ink, getWeight),
  };
}

/**
 * Yields the region of `ink` that holds print, with its `textHeight`: first turned the way the
 * lines most likely run, then at right angles to that. Either may still be upside down.
 */
export function* findTextDirections(ink) {
  const glyphs = findComponents(isolateStrokes(ink, THRESHOLD_BLOCK_SIZE))
    .filter((runs) => runs.length > 2)
    .map((runs) => Object.assign(measureComponent(runs), { runs }))
    .filter(isGlyphShaped);
  if (glyphs.length < MIN_GLYPH_COUNT) return;
  const typicalGlyphs = selectTypicalGlyphs(glyphs);
  const glyphSize = getWeightedMedian(typicalGlyphs, getSize, getWeight);
  const angle = refineAngle(typicalGlyphs, glyphSize, estimateRoughAngle(typicalGlyphs, glyphSize));
  yield measureTextArea(glyphs, angle);
  yield measureTextArea(glyphs, refineAngle(typicalGlyphs, glyphSize, angle + Math.PI / 2));
}
