import { createImage } from './grayImage';

// Each row filter writes its output transposed, so applying it twice filters both axes.

function dilateRows({ width, height, data }, radius) {
  const output = createImage(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const end = y * width + Math.min(width - 1, x + radius);
      let maximum = 0;
      for (let index = y * width + Math.max(0, x - radius); index <= end; index++) {
        if (data[index] > maximum) maximum = data[index];
      }
      output.data[x * height + y] = maximum;
    }
  }
  return output;
}

function blurRows({ width, height, data }, radius) {
  const output = createImage(height, width);
  const weight = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const start = y * width;
    let total = radius * data[start];
    for (let x = 0; x < radius; x++) total += data[start + Math.min(x, width - 1)];
    for (let x = 0; x < width; x++) {
      total += data[start + Math.min(x + radius, width - 1)];
      output.data[x * height + y] = total * weight;
      total -= data[start + Math.max(x - radius, 0)];
    }
  }
  return output;
}

export function invert({ width, height, data }) {
  const output = createImage(width, height);
  for (let index = 0; index < data.length; index++) output.data[index] = 255 - data[index];
  return output;
}

export const dilate = (image, radius) => dilateRows(dilateRows(image, radius), radius);

export const erode = (image, radius) => invert(dilate(invert(image), radius));

export const blur = (image, radius) => blurRows(blurRows(image, radius), radius);
