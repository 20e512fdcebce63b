// The sample bikes, in the coordinates of BIKE_DRAWING.
import { BIKE_DRAWING, buildSpokesPath } from '../../../constants/bikeDrawing';
import { buildCirclePath } from './renderImage';

export const BLACK = '#1c1e22';
export const GRAPHITE = '#3a3f46';
export const STEEL = '#c9ced4';
export const SKY_BLUE = { shade: '#2b84b8', base: '#55b7ea', highlight: '#b9e6fb' };
const MUSTARD = { shade: '#a9740a', base: '#e3a81c', highlight: '#f8d878' };
const LEATHER = '#7a4526';
const FRONT_MUDGUARD_PATH = 'M183 132A50 50 0 0 1 252 74';

function drawWheel({ fillPath, strokePath, drawTransformed }, center, sidewallColor) {
  drawTransformed(center, () => {
    for (const degrees of [0, 9]) {
      drawTransformed({ x: 0, y: 0, degrees }, () =>
        strokePath(buildSpokesPath({ x: 0, y: 0 }, 40), '#aeb5bc', 0.35),
      );
    }
    strokePath(buildCirclePath(0, 0, 44.5), BLACK, 5);
    strokePath(buildCirclePath(0, 0, 43), sidewallColor, 1.6);
    strokePath(buildCirclePath(0, 0, 40.8), GRAPHITE, 2.8);
    strokePath(buildCirclePath(0, 0, 9), STEEL, 2);
    fillPath(buildCirclePath(0, 0, 5), GRAPHITE);
  });
}

function drawTubes({ strokePath, drawTransformed }, path, paint, width) {
  strokePath(path, paint.shade, width);
  drawTransformed({ x: -width * 0.05, y: -width * 0.1 }, () =>
    strokePath(path, paint.base, width * 0.76),
  );
  drawTransformed({ x: -width * 0.12, y: -width * 0.24 }, () =>
    strokePath(path, paint.highlight, width * 0.1),
  );
}

function drawChassis(painter, paint, sidewallColor) {
  painter.fillPath('M36 167a124 3 0 1 0 248 0a124 3 0 1 0-248 0', '#00000038');
  for (const center of BIKE_DRAWING.wheelCenters) drawWheel(painter, center, sidewallColor);
  painter.strokePath('M127 57L122 41M205 48L202 36', GRAPHITE, 3.5);
  drawTubes(painter, BIKE_DRAWING.framePath, paint, 6);
}

function drawDrivetrain({ fillPath, strokePath }) {
  const { chainring, chainPath, wheelCenters } = BIKE_DRAWING;
  strokePath(chainPath, BLACK, 1.1);
  fillPath(buildCirclePath(chainring.x, chainring.y, chainring.radius), BLACK);
  strokePath(buildCirclePath(chainring.x, chainring.y, 8), GRAPHITE, 1.2);
  strokePath('M148 126L158 143', STEEL, 3);
  strokePath('M153 143H164', BLACK, 3);
  for (const { x, y } of wheelCenters) fillPath(buildCirclePath(x, y, 1.6), STEEL);
}

function drawBattery({ fillPath, strokePath, fillText, drawTransformed }) {
  drawTransformed({ x: 181, y: 96.6, degrees: -41.7 }, () => {
    strokePath('M-21 0H21', BLACK, 9);
    fillPath('M-20-2.8h25v5.6h-25Z', '#f3f1ea');
    fillText('36 V · 625 Wh', { x: -7.5, y: -0.7, font: '1.8px sans-serif', fillStyle: GRAPHITE });
    const serialFont = 'bold 2.4px monospace';
    fillText('PT625-0448-2217', { x: -7.5, y: 1.9, font: serialFont, fillStyle: BLACK });
    strokePath('M9-1v2m2-2v2m2-2v2m2-2v2', '#6fe08a', 1);
    fillPath(buildCirclePath(20.5, 0, 1.8), STEEL);
    strokePath('M20.5-.9v1.8', BLACK, 0.4);
  });
}

export function drawCommuter(painter, frontMudguardPath = FRONT_MUDGUARD_PATH) {
  const { fillPath, strokePath } = painter;
  strokePath(`M38 124A50 50 0 0 1 138 121${frontMudguardPath}`, GRAPHITE, 2.6);
  drawChassis(painter, MUSTARD, '#d9d4c5');
  strokePath('M52 64H122M60 64L86 116M98 64L88 116', BLACK, 1.8);
  strokePath('M50 66v3', '#e5392f', 3);
  drawTubes(painter, 'M156 118.9L204 76.1', MUSTARD, 13);
  drawBattery(painter);
  strokePath('M147 125L154 121', GRAPHITE, 19);
  drawDrivetrain(painter);
  fillPath('M108 36Q112 32 122 35Q131 37 140 36Q142 39 136 40L118 43Q108 43 108 36Z', LEATHER);
  strokePath('M202 36L209 29Q208 25 196 26', STEEL, 2.6);
  strokePath('M197 26L187 27', LEATHER, 4);
  fillPath('M201 24.5a3 3 0 0 1 6 0Z', '#e8c15a');
  strokePath('M211.5 68L216 63', BLACK, 1.4);
  fillPath('M214 61l8-2v7l-8-2Z', BLACK);
  strokePath('M222.5 60v5', '#fff6d6', 1.6);
}

export function drawGravelBike(painter) {
  const { fillPath, strokePath } = painter;
  fillPath('M132 62L203 57L205 70L137 77Z', '#33413a');
  strokePath('M142 69L196 64', '#e8843c', 0.9);
  strokePath('M162 104L176 91.5', '#f3f1ea', 8);
  strokePath('M179 89L181 87', BLACK, 4);
  drawChassis(painter, SKY_BLUE, '#c79a62');
  drawDrivetrain(painter);
  fillPath('M109 37Q122 39 140 38Q141 40 136 41L118 43Q110 42 109 37Z', BLACK);
  strokePath('M202 37L226 35Q237 37 235 48Q233 56 221 56', BLACK, 3.6);
  strokePath('M233 36L239 34Q242 44 238 53', GRAPHITE, 2);
}
