import { findTextLines } from './findTextLines';
import { isLightOnDark } from './isLightOnDark';

const TYPICAL_LIGHT_INK = 130;
const MIN_GLYPH_COUNT = 3;
// How far a dark bar reaches beyond the middle of its text, in multiples of the text's height.
const BAR_REACH = 0.9;

// The bar behind light print, and the gaps between its letters, look like dark print.
function isGroundOf(darkLine, lightLine) {
  const [offsetX, offsetY] = [
    darkLine.centerX - lightLine.centerX,
    darkLine.centerY - lightLine.centerY,
  ];
  const [cosine, sine] = [Math.cos(lightLine.angle), Math.sin(lightLine.angle)];
  return (
    Math.abs(offsetX * cosine + offsetY * sine) < (darkLine.width + lightLine.width) / 2 &&
    Math.abs(offsetY * cosine - offsetX * sine) < BAR_REACH * lightLine.height
  );
}

/** Adds the lines that are printed light on dark, as totals and letterheads often are. */
export function addLightLines(darkLines, { gray, lightInk, textArea }) {
  const lightLines = findTextLines(lightInk, {
    ...textArea,
    textInk: TYPICAL_LIGHT_INK,
    isLight: true,
  }).filter((line) => line.glyphCount >= MIN_GLYPH_COUNT && isLightOnDark(line, gray));
  return [
    ...darkLines.filter((line) => !lightLines.some((lightLine) => isGroundOf(line, lightLine))),
    ...lightLines,
  ];
}
