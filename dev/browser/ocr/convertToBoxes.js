import { locateInRegion } from './image/regions';
import { getReadingConfidence, getReadingText } from './readings';

// A line's band is as high as its capitals, while a text box is as high as the font.
const FONT_SIZE_RATIO = 1.35;
const MIN_CONFIDENCE = 0.2;
const MEANINGFUL_PATTERN = /\d\d|:$|[A-Z][a-z]{4}/;

// Logos, barcodes and specks come out as letters with next to no confidence.
const isNoise = (words) =>
  getReadingConfidence(words) < MIN_CONFIDENCE && !MEANINGFUL_PATTERN.test(getReadingText(words));

/** Places the `words` of one line as text boxes on a page that is turned upright by `pageAngle`. */
export function convertToBoxes(line, words, pageAngle) {
  if (isNoise(words)) return [];
  const page = { centerX: 0, centerY: 0, angle: -pageAngle };
  const angle = ((line.angle - pageAngle) * 180) / Math.PI;
  return words.map(({ text, confidence, start, end }) => {
    const inImage = locateInRegion(line, (start + end) / 2, 0);
    const { centerX, centerY } = locateInRegion(page, inImage.centerX, inImage.centerY);
    const [width, height] = [end - start, FONT_SIZE_RATIO * line.height];
    return {
      text,
      confidence,
      x: centerX - width / 2,
      y: centerY - height / 2,
      width,
      height,
      angle,
    };
  });
}
