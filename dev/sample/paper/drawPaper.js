// A page is `{ format, color, rows }`. A row is `[styleName, leftText, rightText]`.

const INK = '#1F2328';
const FADED_INK = '#565D66';

const FORMATS = {
  sheet: { width: 1000, height: 1414, margin: 84, paper: '#FDFDFB', font: 'Arial, sans-serif' },
  tillRoll: { width: 720, height: 1120, margin: 48, paper: '#F6F3EA', font: 'monospace' },
};

// `advance` is the distance from the baseline of the row above.
const ROW_STYLES = {
  letterhead: { size: 52, advance: 130, isBold: true, isColored: true },
  title: { size: 38, advance: 110, isBold: true },
  heading: { size: 25, advance: 88, isBold: true, isColored: true, ruleOffset: 16 },
  paragraph: { size: 25, advance: 68 },
  line: { size: 25, advance: 40 },
  item: { size: 25, advance: 56 },
  detail: { size: 22, advance: 36, ink: FADED_INK },
  total: { size: 32, advance: 72, isBold: true, ruleOffset: -46 },
};

/** Returns the page as a JPEG data uri. */
export function drawPaper({ format, color = INK, rows }) {
  const { width, height, margin, paper, font } = FORMATS[format];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  context.fillStyle = paper;
  context.fillRect(0, 0, width, height);
  context.fillStyle = color;
  if (format === 'sheet') context.fillRect(0, 0, width, 36);

  let baseline = 0;
  for (const [styleName, leftText, rightText = ''] of rows) {
    const { size, advance, isBold, isColored, ruleOffset, ink = INK } = ROW_STYLES[styleName];
    baseline += advance;
    context.font = `${isBold ? 'bold' : 'normal'} ${size}px ${font}`;
    context.fillStyle = isColored ? color : ink;
    context.textAlign = 'left';
    context.fillText(leftText, margin, baseline);
    context.textAlign = 'right';
    context.fillText(rightText, width - margin, baseline);
    if (ruleOffset) context.fillRect(margin, baseline + ruleOffset, width - 2 * margin, 2);
  }
  return canvas.toDataURL('image/jpeg', 0.85);
}
