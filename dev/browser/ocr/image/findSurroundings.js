import { forEachBlockRow } from './blocks';
import { blur, dilate, erode } from './filters';
import { createImage, getPixelQuantiles, mapPixels } from './grayImage';

const BLOCKS_PER_TILE = 4;
// Roughness is the spread of a tile's lightest pixels as a share of its contrast, out of 255.
const ROUGH_LEVEL = 48;
const SMOOTH_LEVEL = 28;
const SAMPLE_STEP = 3;
const FLATTENED_PAPER_LEVEL = 200;
const MIN_SPREAD = 5;
// The share of rough tiles nearby, out of 255, from which an area counts as surroundings.
const MIN_ROUGH_SHARE = 135;
const MAX_RELATIVE_TABLE_BRIGHTNESS = 0.75;

// Under print lies smooth paper. Wood, stone and cloth vary in their light parts as in their dark.
function measureRoughness(gray, paper, tileSize) {
  const tiles = createImage(Math.ceil(gray.width / tileSize), Math.ceil(gray.height / tileSize));
  const samples = new Uint8ClampedArray(tileSize ** 2);
  for (let tileIndex = 0; tileIndex < tiles.data.length; tileIndex++) {
    let sampleCount = 0;
    forEachBlockRow(gray, tileSize, tileIndex, (start, end) => {
      for (let index = start; index < end; index += SAMPLE_STEP) {
        samples[sampleCount++] = FLATTENED_PAPER_LEVEL + gray.data[index] - paper.data[index];
      }
    });
    const [dark, middle, light] = getPixelQuantiles(
      { data: samples.subarray(0, sampleCount) },
      [0.02, 0.65, 0.95],
    );
    tiles.data[tileIndex] =
      light - middle < MIN_SPREAD ? 0 : (255 * (light - middle)) / (light - dark);
  }
  return tiles;
}

/**
 * Returns 1 for each block that shows the textured surface on which the paper lies. `paper` and
 * `paperBlocks` hold the brightness of the ground, per pixel and per block.
 */
export function findSurroundings({ gray, paper, paperBlocks, blockSize }) {
  const roughness = measureRoughness(gray, paper, BLOCKS_PER_TILE * blockSize);
  const roughTiles = mapPixels(roughness, (level) => (level >= ROUGH_LEVEL ? 255 : 0));
  // A logo or a barcode is rough too, but only over a few tiles.
  const roughShare = dilate(erode(blur(roughTiles, 1), 1), 1);
  const nearbyRoughShare = dilate(roughShare, 1);
  const nearbyPaper = dilate(paperBlocks, BLOCKS_PER_TILE);

  return mapPixels(paperBlocks, (brightness, index) => {
    const tileRow = Math.floor(index / paperBlocks.width / BLOCKS_PER_TILE);
    const tile =
      tileRow * roughness.width + Math.floor((index % paperBlocks.width) / BLOCKS_PER_TILE);
    const isTextured =
      roughShare.data[tile] >= MIN_ROUGH_SHARE && roughness.data[tile] >= SMOOTH_LEVEL;
    const bordersPaper =
      nearbyRoughShare.data[tile] >= MIN_ROUGH_SHARE &&
      brightness < MAX_RELATIVE_TABLE_BRIGHTNESS * nearbyPaper.data[index];
    return isTextured || bordersPaper ? 1 : 0;
  });
}
