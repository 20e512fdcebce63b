// The line drawing of a bike, as SVG path data on a 320 × 180 canvas.
export const BIKE_DRAWING = {
  width: 320,
  height: 180,
  wheelCenters: [
    { x: 88, y: 120 },
    { x: 232, y: 120 },
  ],
  wheelRadius: 45,
  chainring: { x: 148, y: 126, radius: 10 },
  groundPath: 'M24 167H296',
  framePath: 'M88 120L148 126L128 60ZM128 60L207 54M148 126L212 69M205 48L220 95Q225 112 232 120',
  batteryPath: 'M166 104L195 78',
  partsPath: 'M127 57L122 41M109 39Q120 42 139 38M204 45L201 33L213 29M205 27H228',
  crankPath: 'M148 126L158 143M152 143H165',
  chainPath: 'M88 115L148 116M88 125L147 136',
};

// The outline of a head badge on a 100 × 120 canvas.
export const BADGE_PATH =
  'M50 4C62 13 78 16 93 15V62C93 88 74 106 50 116C26 106 7 88 7 62V15C22 16 38 13 50 4Z';

const SPOKE_COUNT = 16;

export function buildSpokesPath({ x, y }, radius) {
  return Array.from({ length: SPOKE_COUNT }, (_value, index) => {
    const angle = (2 * Math.PI * index) / SPOKE_COUNT;
    return `M${x} ${y}l${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
  }).join('');
}
