import { getMedian } from './statistics';

// Distances are in multiples of the text height.
const ROW_TOLERANCE = 0.55;
const MIN_CELL_GAP = 1.4;

function groupIntoRows(boxes) {
  const groups = [];
  for (const box of [...boxes].sort((upper, lower) => upper.centerY - lower.centerY)) {
    const group = groups[groups.length - 1];
    if (group && box.centerY - group.centerY < ROW_TOLERANCE * Math.max(box.height, group.height)) {
      group.boxes.push(box);
      group.centerY += (box.centerY - group.centerY) / group.boxes.length;
    } else {
      groups.push({ boxes: [box], centerY: box.centerY, height: box.height });
    }
  }
  return groups;
}

function buildRow({ boxes, centerY }) {
  const height = getMedian(boxes.map((box) => box.height));
  const cells = [];
  let text = '';
  for (const box of boxes.sort((first, second) => first.left - second.left)) {
    const start = text ? text.length + 1 : 0;
    text += text ? ` ${box.text}` : box.text;
    const cell = cells[cells.length - 1];
    if (cell && box.left - cell.right < MIN_CELL_GAP * height) {
      Object.assign(cell, { text: text.slice(cell.start), right: box.right });
    } else {
      cells.push({ ...box, start });
    }
  }
  return { text, cells, centerY, height };
}

/** Rebuilds the printed rows of one page from its text boxes, top to bottom. */
export function buildRows(boxes) {
  const uprightBoxes = boxes
    .filter((box) => box.text.trim())
    .map(({ text, x, y, width, height }) => ({
      text: text.trim(),
      left: x,
      right: x + width,
      centerY: y + height / 2,
      height,
    }));
  return groupIntoRows(uprightBoxes).map(buildRow);
}
