// A location is `{ row, start, end }`: a range of characters in one row.
import { getMean, maxBy } from '../../statistics';

// In multiples of the text height.
const MAX_NEIGHBOR_DISTANCE = 3.2;
const MAX_SKIPPED_ROW_COUNT = 3;

const listSpans = ({ row, start, end }) =>
  row.spans.filter((span) => span.start < end && span.end > start);

function getExtent(location) {
  const spans = listSpans(location);
  const interpolate = (span, offset) =>
    span.left + ((span.right - span.left) * (offset - span.start)) / (span.end - span.start);
  return {
    left: interpolate(spans[0], location.start),
    right: interpolate(spans[spans.length - 1], location.end),
  };
}

function findNeighborCell(location, direction) {
  const { left, right } = getExtent(location);
  let row = location.row[direction];
  for (let skippedCount = 0; row && skippedCount <= MAX_SKIPPED_ROW_COUNT; skippedCount++) {
    const distance = Math.abs(row.centerY - location.row.centerY);
    if (distance > MAX_NEIGHBOR_DISTANCE * Math.max(row.height, location.row.height)) break;
    const getOverlap = (cell) => Math.min(cell.right, right) - Math.max(cell.left, left);
    const cell = maxBy(row.cells, getOverlap);
    if (getOverlap(cell) > 0) return { ...cell, row };
    row = row[direction];
  }
  return null;
}

/** Returns the cell directly above `location`, such as its column heading, or null. */
export const findCellAbove = (location) => findNeighborCell(location, 'previous');

export const findCellBelow = (location) => findNeighborCell(location, 'next');

/** Follows `findNext` (findCellAbove or findCellBelow) through up to `maxCount` cells. */
export function listColumnCells(location, findNext, maxCount) {
  const cell = maxCount > 0 && findNext(location);
  return cell ? [cell, ...listColumnCells(cell, findNext, maxCount - 1)] : [];
}

/** Returns the recogniser's mean confidence in the text at `location`, or 1 if it gave none. */
export const getTextConfidence = (location) =>
  getMean(listSpans(location).map((span) => span.confidence ?? 1));
