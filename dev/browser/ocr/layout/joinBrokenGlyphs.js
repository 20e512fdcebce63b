import { describeBox } from './findComponents';

// In multiples of the text height.
const MAX_PIECE_HEIGHT = 0.8;
const MAX_JOINED_HEIGHT = 1.15;
const MAX_BREAK_HEIGHT = 0.25;

function joinBoxes(first, second) {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.right, second.right);
  const bottom = Math.max(first.bottom, second.bottom);
  const area = first.area + second.area;
  const totalInk = first.ink * first.area + second.ink * second.area;
  return describeBox({ left, top, right, bottom, area, totalInk });
}

/** Joins pieces that stand above each other within one letter's height, as in dotted print. */
export function joinBrokenGlyphs(components, textHeight) {
  const isPiece = ({ height }) => height < MAX_PIECE_HEIGHT * textHeight;
  const belongTogether = (first, second) => {
    const joinedHeight = Math.max(first.bottom, second.bottom) - Math.min(first.top, second.top);
    const breakHeight = joinedHeight - first.height - second.height;
    return (
      joinedHeight <= MAX_JOINED_HEIGHT * textHeight && breakHeight <= MAX_BREAK_HEIGHT * textHeight
    );
  };
  const glyphs = components.filter((component) => !isPiece(component));
  let openGlyphs = [];
  for (const piece of components
    .filter(isPiece)
    .sort((first, second) => first.left - second.left)) {
    openGlyphs = openGlyphs.filter(
      ({ right, width }) => right > piece.left && width < 1.5 * textHeight,
    );
    const glyph = openGlyphs.find((openGlyph) => belongTogether(openGlyph, piece));
    if (glyph) {
      Object.assign(glyph, joinBoxes(glyph, piece));
    } else {
      glyphs.push({ ...piece });
      openGlyphs.push(glyphs.at(-1));
    }
  }
  return glyphs;
}
