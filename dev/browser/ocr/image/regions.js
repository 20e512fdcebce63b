import { summarizeBlocks } from './blocks';
import { createImage } from './grayImage';

/** Converts an offset from the centre of `region`, along and across it, to image coordinates. */
export const locateInRegion = ({ centerX, centerY, angle }, along, across) => ({
  centerX: centerX + along * Math.cos(angle) - across * Math.sin(angle),
  centerY: centerY + along * Math.sin(angle) + across * Math.cos(angle),
});

function sampleBilinear({ width, height, data }, region, outputWidth, outputHeight) {
  const output = createImage(outputWidth, outputHeight);
  const step = region.width / outputWidth;
  const stepX = step * Math.cos(region.angle);
  const stepY = step * Math.sin(region.angle);
  for (let row = 0; row < outputHeight; row++) {
    const across = ((row + 0.5) / outputHeight - 0.5) * region.height;
    const start = locateInRegion(region, (step - region.width) / 2, across);
    let x = start.centerX - 0.5;
    let y = start.centerY - 0.5;
    for (let column = 0; column < outputWidth; column++, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
      const index = (y | 0) * width + (x | 0);
      const fractionX = x - (x | 0);
      const upper = data[index] + (data[index + 1] - data[index]) * fractionX;
      const lower =
        data[index + width] + (data[index + width + 1] - data[index + width]) * fractionX;
      output.data[row * outputWidth + column] = upper + (lower - upper) * (y - (y | 0));
    }
  }
  return output;
}

/**
 * Cuts the rotated rectangle `{ centerX, centerY, width, height, angle }` out of `image`, at the
 * given size. `angle` is in radians, clockwise. Pixels outside the image are 0.
 */
export function extractRegion(image, region, outputWidth, outputHeight) {
  const oversampling = Math.round(region.height / outputHeight);
  if (oversampling <= 1) return sampleBilinear(image, region, outputWidth, outputHeight);
  const samples = sampleBilinear(
    image,
    region,
    oversampling * outputWidth,
    oversampling * outputHeight,
  );
  return summarizeBlocks(samples, oversampling).means;
}
