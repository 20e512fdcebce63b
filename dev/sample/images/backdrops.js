import { buildCirclePath } from './renderImage';

const FULL_IMAGE_PATH = 'M0 0H320V240H0Z';

const repeatPath = (count, buildPath) =>
  Array.from({ length: count }, (_value, index) => buildPath(index)).join('');

export function drawStreet({ fillPath, strokePath, createGradient }) {
  fillPath(FULL_IMAGE_PATH, createGradient(0, 180, ['#1f5a68', '#3f8a92']));
  const buildBrickRow = (row) =>
    `M0 ${row * 9}H320${repeatPath(14, (column) => `M${column * 24 + (row % 2) * 12} ${row * 9}v9`)}`;
  strokePath(repeatPath(20, buildBrickRow), '#ffffff14', 0.7);

  fillPath('M22 0H88V66H22Z', '#efe8d8');
  fillPath('M26 0H53V28H26ZM57 0H84V28H57ZM26 32H53V62H26ZM57 32H84V62H57Z', '#17323d');
  const buildLeaves = (index) => buildCirclePath(24 + index * 7, 61 - ((index * 5) % 4), 6);
  fillPath(repeatPath(10, buildLeaves), '#4f9253');
  const buildBlossom = (index) => buildCirclePath(22 + index * 5.5, 53 + ((index * 7) % 9), 1.8);
  fillPath(repeatPath(13, buildBlossom), '#f2705f');
  fillPath('M18 64H92L89 75H21Z', '#b65f3a');

  fillPath('M0 168H320V180H0Z', '#7d8486');
  fillPath('M0 180H320V240H0Z', createGradient(180, 240, ['#b9b2a4', '#d8d1c2']));
  const buildJoint = (index) => `M${index * 32} 180L${(index - 5) * 52 + 160} 240`;
  strokePath(`M0 189H320M0 202H320M0 221H320${repeatPath(11, buildJoint)}`, '#00000018', 0.8);
  fillPath('M190 0H320V180H110Z', '#fff3c41c');
}

export function drawHills({ fillPath, strokePath, createGradient }) {
  fillPath(FULL_IMAGE_PATH, createGradient(0, 140, ['#e9866a', '#f7bf8a', '#fdeac3']));
  fillPath(buildCirclePath(58, 76, 30), '#fff6dd40');
  fillPath(buildCirclePath(58, 76, 17), '#fff6dd');
  fillPath('M0 118L40 96L78 116L128 100L176 120L258 78L292 102L320 90V240H0Z', '#d5a190');
  fillPath('M0 136Q60 116 130 138T320 126V240H0Z', '#a3a273');
  fillPath('M0 160Q90 142 180 160T320 152V240H0Z', '#73874f');
  const buildFir = (x, y) => `M${x} ${y}l9 20h-4l8 18h-5l8 18h-32l8-18h-5l8-18h-4Z`;
  fillPath(`${buildFir(12, 116)}${buildFir(296, 112)}${buildFir(316, 120)}`, '#3c5a3c');
  fillPath('M0 182Q160 174 320 182V240H0Z', createGradient(176, 240, ['#dcc39a', '#b99a70']));
  const buildPebble = (index) => `M${(index * 73) % 320} ${185 + ((index * index * 7) % 53)}h1.5`;
  strokePath(repeatPath(110, buildPebble), '#6f563855', 1.3);
}

/** The out-of-focus background of a close-up. */
export function drawBlur({ fillPath, createGradient }, colors) {
  fillPath(FULL_IMAGE_PATH, createGradient(0, 240, colors));
  for (let index = 0; index < 14; index += 1) {
    const radius = 14 + ((index * 11) % 22);
    fillPath(buildCirclePath((index * 97) % 330, (index * index * 29) % 230, radius), '#ffffff10');
  }
}
