import { createImage } from './grayImage';

const createBlockGrid = ({ width, height }, blockSize) =>
  createImage(Math.ceil(width / blockSize), Math.ceil(height / blockSize));

/** Returns the mean and the maximum of each square block, as two smaller images. */
export function summarizeBlocks(image, blockSize) {
  const { width, height, data } = image;
  const means = createBlockGrid(image, blockSize);
  const maxima = createBlockGrid(image, blockSize);
  let blockIndex = 0;
  for (let top = 0; top < height; top += blockSize) {
    const bottom = Math.min(height, top + blockSize);
    for (let left = 0; left < width; left += blockSize) {
      const right = Math.min(width, left + blockSize);
      let total = 0;
      let maximum = 0;
      for (let y = top; y < bottom; y++) {
        for (let index = y * width + left; index < y * width + right; index++) {
          total += data[index];
          if (data[index] > maximum) maximum = data[index];
        }
      }
      means.data[blockIndex] = total / ((bottom - top) * (right - left));
      maxima.data[blockIndex++] = maximum;
    }
  }
  return { means, maxima };
}

// For each pixel along one axis: the two nearest blocks, and the second one's weight out of 256.
function listBlockNeighbors(pixelCount, blockSize, blockCount) {
  const [before, after, weights] = [0, 1, 2].map(() => new Int32Array(pixelCount));
  for (let pixel = 0; pixel < pixelCount; pixel++) {
    const position = Math.max(0, (pixel + 0.5) / blockSize - 0.5);
    before[pixel] = position;
    after[pixel] = Math.min(blockCount - 1, before[pixel] + 1);
    weights[pixel] = 256 * (position - before[pixel]);
  }
  return { before, after, weights };
}

function expandRow(row, { before, after, weights }, output) {
  for (let x = 0; x < output.length; x++) {
    const left = row[before[x]];
    output[x] = (256 * left + (row[after[x]] - left) * weights[x]) >> 16;
  }
}

/** Interpolates a grid from summarizeBlocks back to the size of the original image. */
export function expandBlocks(grid, blockSize, { width, height }) {
  const output = createImage(width, height);
  const columns = listBlockNeighbors(width, blockSize, grid.width);
  const rows = listBlockNeighbors(height, blockSize, grid.height);
  const row = new Int32Array(grid.width);
  for (let y = 0; y < height; y++) {
    for (let column = 0; column < grid.width; column++) {
      const upper = grid.data[rows.before[y] * grid.width + column];
      const lower = grid.data[rows.after[y] * grid.width + column];
      row[column] = 256 * upper + (lower - upper) * rows.weights[y];
    }
    expandRow(row, columns, output.data.subarray(y * width, (y + 1) * width));
  }
  return output;
}

/** Calls `visitRange(start, end)` with the range of pixel indices in each row of one block. */
export function forEachBlockRow({ width, height }, blockSize, blockIndex, visitRange) {
  const columnCount = Math.ceil(width / blockSize);
  const left = (blockIndex % columnCount) * blockSize;
  const top = Math.floor(blockIndex / columnCount) * blockSize;
  const right = Math.min(width, left + blockSize);
  const bottom = Math.min(height, top + blockSize);
  for (let y = top; y < bottom; y++) visitRange(y * width + left, y * width + right);
}
