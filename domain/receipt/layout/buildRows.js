import { estimateSlopes } from './estimateSlopes';
import { getMean, getMedian } from '../../statistics';

// Distances are in multiples of the text height.
const ROW_TOLERANCE = 0.55;
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 1.9;
const PRICE_PATTERN = /^\D{0,4}[\d.,]+[.,]\d\d\D{0,4}$/;
// Recognisers read table borders as these characters.
const RULE_PATTERN = /^[\s|_\\]*$/;
const WORD_PATTERN = /[a-z]{4}/i;

const isUsable = ({ text, x, y, width, height }) =>
  !RULE_PATTERN.test(text) && width > 0 && height > 0 && Number.isFinite(x + y + width + height);

const centerBox = ({ text, x, y, width, height, angle, confidence }) => ({
  text: text.trim().normalize('NFKC').replace(/\s+/g, ' '),
  centerX: x + width / 2,
  centerY: y + height / 2,
  width,
  height,
  angle,
  confidence,
});

const turnQuarter = (box) => ({
  ...box,
  centerX: box.centerY,
  centerY: -box.centerX,
  width: box.height,
  height: box.width,
});

function isSideways(boxes) {
  const wordBoxes = boxes.filter((box) => WORD_PATTERN.test(box.text));
  return wordBoxes.filter((box) => box.height > box.width).length > wordBoxes.length / 2;
}

// Prices end rows. A phone reads an upside-down page correctly, but places them at the start.
function isUpsideDown(rows) {
  const countPrices = (getCell) =>
    rows.filter(
      ({ text, cells }) =>
        cells.length > 1 && WORD_PATTERN.test(text) && PRICE_PATTERN.test(getCell(cells).text),
    ).length;
  return countPrices((cells) => cells[0]) > 1 + 3 * countPrices((cells) => cells[cells.length - 1]);
}

function levelBoxes(boxes) {
  const middleX = getMean(boxes.map((box) => box.centerX));
  const slopedBoxes = estimateSlopes(boxes);
  const pageSlope = getMedian(slopedBoxes.map((box) => box.slope));
  return slopedBoxes.map(({ text, confidence, centerX, centerY, width, height, angle, slope }) => {
    // An axis-aligned box around a tilted line is taller than the text.
    const excessHeight = angle === undefined ? Math.abs(slope) * width : 0;
    const left = centerX + pageSlope * centerY - width / 2;
    return {
      text,
      confidence,
      left,
      right: left + width,
      centerY: centerY - slope * (centerX - middleX),
      height: Math.max(height - excessHeight, Math.min(height, width / text.length)),
    };
  });
}

function groupIntoRows(boxes) {
  const groups = [];
  for (const box of boxes.sort((upper, lower) => upper.centerY - lower.centerY)) {
    const group = groups[groups.length - 1];
    if (
      group &&
      box.centerY - group.centerY < ROW_TOLERANCE * Math.sqrt(box.height * group.height)
    ) {
      group.boxes.push(box);
      group.centerY += (box.centerY - group.centerY) / group.boxes.length;
      group.height += (box.height - group.height) / group.boxes.length;
    } else {
      groups.push({ boxes: [box], centerY: box.centerY, height: box.height });
    }
  }
  return groups;
}

function joinBoxes({ boxes, centerY, height }) {
  const cells = [];
  const spans = [];
  let text = '';
  for (const box of boxes.sort((first, second) => first.left - second.left)) {
    const cell = cells[cells.length - 1];
    const gap = cell ? (box.left - cell.right) / Math.max(box.height, cell.height) : Infinity;
    // A PDF may split a word into touching fragments. Recognisers, which rate their boxes, do not.
    const isFragment = box.confidence === undefined && Math.abs(gap) < MIN_WORD_GAP;
    const separator = cell && !isFragment ? ' ' : '';
    const start = text.length + separator.length;
    text += separator + box.text;
    spans.push({ ...box, start, end: text.length });
    if (gap < MIN_CELL_GAP) {
      Object.assign(cell, {
        text: cell.text + separator + box.text,
        right: box.right,
        end: text.length,
      });
    } else {
      cells.push({ ...box, start, end: text.length });
    }
  }
  return { text, cells, spans, centerY, height };
}

function arrangeBoxes(boxes) {
  const rows = groupIntoRows(levelBoxes(boxes)).map(joinBoxes);
  return rows.map((row, index) =>
    Object.assign(row, { previous: rows[index - 1], next: rows[index + 1] }),
  );
}

/**
 * Rebuilds the printed rows of one page, top to bottom. A row has `text`, the `spans` of its boxes,
 * and `cells`, which wide gaps separate. Spans and cells hold `start` and `end` offsets into `text`.
 * `previous` and `next` link the rows of the page.
 */
export function buildRows(textBoxes) {
  const centeredBoxes = textBoxes.filter(isUsable).map(centerBox);
  if (centeredBoxes.length === 0) return [];
  const boxes = isSideways(centeredBoxes) ? centeredBoxes.map(turnQuarter) : centeredBoxes;
  const rows = arrangeBoxes(boxes);
  return isUpsideDown(rows) ? arrangeBoxes(boxes.map(turnQuarter).map(turnQuarter)) : rows;
}
