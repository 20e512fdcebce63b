import { getMedian, getQuantile, getWeightedMedian } from '../../../../domain/statistics';

// Distances are in multiples of the line's height.
const MIN_LENGTH_FOR_OWN_SLOPE = 8;
const MAX_MERGE_GAP = 1.2;
const MAX_MERGE_OFFSET = 0.55;
const MAX_MERGE_HEIGHT = { inside: 2.5, beside: 1.5 };
const MAX_EXTENSION = 1.2;
const MIN_GLYPH_COUNT_FOR_OWN_SLOPE = 6;
const MIN_EXTENSION_INK = 0.55;
const CAPITAL_QUANTILE = 0.15;
const BASELINE_QUANTILE = 0.6;

// The median over pairs half a line apart ignores descenders and punctuation.
function measureSlope({ glyphs, left, right }) {
  const minLength = MIN_LENGTH_FOR_OWN_SLOPE * getMedian(glyphs.map(({ height }) => height));
  if (glyphs.length < MIN_GLYPH_COUNT_FOR_OWN_SLOPE || right - left < minLength) return null;
  const slopes = glyphs.slice(Math.floor(glyphs.length / 2)).flatMap((glyph, index) => {
    const distance = Math.max(1, glyph.centerX - glyphs[index].centerX);
    return ['top', 'bottom'].map((edge) => (glyph[edge] - glyphs[index][edge]) / distance);
  });
  return getMedian(slopes);
}

// A short chain takes the slope of the long ones near it, above all of those in its own row.
function addSlopes(chains) {
  const slopedChains = chains.map((chain) => ({ ...chain, slope: measureSlope(chain) }));
  const longChains = slopedChains.filter(({ slope }) => slope !== null);
  function interpolateSlope({ top, bottom, right }) {
    const getDistance = (other) =>
      4 * (bottom - top) + Math.hypot(other.top - top, (other.right - right) / 3);
    const getWeight = (other) => other.glyphs.length / getDistance(other) ** 2;
    return getWeightedMedian(longChains, ({ slope }) => slope, getWeight) ?? 0;
  }
  return slopedChains.map((chain) => ({ ...chain, slope: chain.slope ?? interpolateSlope(chain) }));
}

// A line's band runs from the top of its capitals to its baseline.
function fitLine({ glyphs, left, right, slope }) {
  const centerX = (left + right) / 2;
  const listEdges = (edge) =>
    glyphs.map((glyph) => glyph[edge] - slope * (glyph.centerX - centerX));
  const top = getQuantile(listEdges('top'), CAPITAL_QUANTILE);
  const bottom = getQuantile(listEdges('bottom'), BASELINE_QUANTILE);
  const band = { centerX, centerY: (top + bottom) / 2, width: right - left, height: bottom - top };
  return { ...band, glyphs, left, right, slope, ink: getMedian(glyphs.map(({ ink }) => ink)) };
}

const widenLine = (line, boxes) => ({
  ...line,
  left: Math.min(line.left, ...boxes.map(({ left }) => left)),
  right: Math.max(line.right, ...boxes.map(({ right }) => right)),
});

function isPartOf(line, box) {
  const gap = Math.max(line.left - box.right, box.left - line.right);
  const offset = box.centerY - line.centerY - line.slope * (box.centerX - line.centerX);
  return (
    gap < MAX_MERGE_GAP * line.height &&
    Math.abs(offset) < MAX_MERGE_OFFSET * line.height &&
    box.height < MAX_MERGE_HEIGHT[gap < 0 ? 'inside' : 'beside'] * line.height
  );
}

// Broken letters start chains of their own, inside or beside the line that they belong to.
function mergeFragments(fragments) {
  const lines = [];
  for (const fragment of fragments.sort((first, second) => second.width - first.width)) {
    const line = lines.find((longerLine) => isPartOf(longerLine, fragment));
    if (line) {
      line.glyphs.push(...fragment.glyphs);
      Object.assign(line, fitLine(widenLine(line, [fragment])));
    } else {
      lines.push(fragment);
    }
  }
  return lines;
}

// A minus sign, a decimal point or a faded first letter may lie just outside the chain.
function includeLooseEnds(line, components) {
  const reach = MAX_EXTENSION * line.height;
  const looseEnds = components.filter(
    (box) =>
      box.left > line.left - reach &&
      box.right < line.right + reach &&
      box.ink > MIN_EXTENSION_INK * line.ink &&
      isPartOf(line, box),
  );
  return fitLine(widenLine(line, looseEnds));
}

/** Turns chains of glyphs into straight bands with a centre, a size, a `slope` and a mean `ink`. */
export const assembleLines = (chains, components) =>
  // The second pass joins the lines that grew towards each other in the first.
  mergeFragments(mergeFragments(addSlopes(chains).map(fitLine))).map((line) =>
    includeLooseEnds(line, components),
  );
