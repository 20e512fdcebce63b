import { getMedian, maxBy } from '../../../../domain/statistics';

// Distances are in multiples of the chain's text height.
const MAX_GAP = 2;
const MIN_OVERLAP = 0.55;
const MAX_HEIGHT_RATIO = 2.1;
const TAIL_LENGTH = 5;

function appendGlyph(chain, glyph) {
  chain.glyphs.push(glyph);
  const tail = chain.glyphs.slice(-TAIL_LENGTH);
  chain.top = -getMedian(tail.map(({ top }) => -top));
  chain.bottom = getMedian(tail.map(({ bottom }) => bottom));
  chain.right = Math.max(chain.right, glyph.right);
}

// Returns how well `glyph` continues `chain`, or 0 if it does not.
function scoreContinuation(chain, glyph) {
  const chainHeight = chain.bottom - chain.top;
  const smallerHeight = Math.min(chainHeight, glyph.height);
  const largerHeight = Math.max(chainHeight, glyph.height);
  const overlap = Math.min(chain.bottom, glyph.bottom) - Math.max(chain.top, glyph.top);
  const gap = Math.max(0, glyph.left - chain.right);
  const isContinuation =
    overlap >= MIN_OVERLAP * smallerHeight &&
    largerHeight <= MAX_HEIGHT_RATIO * smallerHeight &&
    gap <= MAX_GAP * largerHeight;
  return isContinuation ? overlap / (largerHeight + gap / 4) : 0;
}

const isLevelWith = ({ top, bottom }, mark) => mark.centerY > top && mark.top <= bottom;

// Points, commas and the remains of faded letters lengthen a chain without steering it.
function attachMark(openChains, mark) {
  const chain = openChains.find(({ top, bottom, right, glyphs }) => {
    const reach = glyphs.at(-1).right + MAX_GAP * (bottom - top);
    return (
      isLevelWith({ top, bottom }, mark) && mark.right < reach && mark.left - right < bottom - top
    );
  });
  if (chain) chain.right = Math.max(chain.right, mark.right);
}

/**
 * Links the components of an upright image, left to right, into chains `{ glyphs, left, right }`.
 * A chain follows its last few glyphs, so it tracks a line that slopes or bends.
 */
export function chainGlyphs(components, minGlyphHeight) {
  const chains = [];
  let openChains = [];
  for (const glyph of [...components].sort((first, second) => first.left - second.left)) {
    openChains = openChains.filter(
      ({ right, top, bottom }) => glyph.left - right <= MAX_GAP * MAX_HEIGHT_RATIO * (bottom - top),
    );
    if (glyph.height < minGlyphHeight) {
      attachMark(openChains, glyph);
      continue;
    }
    let chain = maxBy(openChains, (openChain) => scoreContinuation(openChain, glyph));
    if (!chain || scoreContinuation(chain, glyph) === 0) {
      chain = { glyphs: [], left: glyph.left, right: glyph.right, top: 0, bottom: 0 };
      chains.push(chain);
      openChains.push(chain);
    }
    appendGlyph(chain, glyph);
  }
  return chains;
}
