import { drawBlur, drawHills, drawStreet } from './backdrops';
import { BLACK, drawCommuter, drawGravelBike, GRAPHITE, SKY_BLUE, STEEL } from './bikes';
import { buildCirclePath, IMAGE_HEIGHT, IMAGE_WIDTH } from './renderImage';

// Keeps the whole bike inside the 2:1 crop of a Garage card.
const SIDE_VIEW = { x: 160, y: 94, scale: 0.96 };

/** Centres the bike coordinates `x` and `y` in the image. */
function drawCenteredOn(painter, { x, y, scale }, draw) {
  const origin = { x: IMAGE_WIDTH / 2 - x * scale, y: IMAGE_HEIGHT / 2 - y * scale };
  painter.drawTransformed({ ...origin, scale }, draw);
}

export function drawCommuterSide(painter) {
  drawStreet(painter);
  drawCenteredOn(painter, SIDE_VIEW, () => drawCommuter(painter));
}

export function drawCommuterOnTour(painter) {
  drawHills(painter);
  drawCenteredOn(painter, { x: 140, y: 44, scale: 0.7 }, () => drawCommuter(painter));
}

export function drawCommuterBattery(painter) {
  drawBlur(painter, ['#24606e', '#6aa6a4']);
  drawCenteredOn(painter, { x: 180, y: 97, scale: 5 }, () => drawCommuter(painter));
}

export function drawCommuterLock(painter) {
  const joints = [
    [112, 74],
    [126, 67],
    [141, 72],
    [143, 87],
    [129, 95],
    [114, 89],
  ];
  const linksPath = `M${joints.join('L')}Z`;
  const standPath = 'M30 170V70Q30 52 48 52H102Q120 52 120 70V170';
  drawBlur(painter, ['#4d7a4a', '#b4c48a']);
  drawCenteredOn(painter, { x: 128, y: 76, scale: 2.7 }, () => {
    drawCommuter(painter);
    painter.strokePath(standPath, '#8d959d', 6.5);
    painter.strokePath(standPath, STEEL, 3);
    painter.strokePath(linksPath, BLACK, 4.2);
    painter.strokePath(linksPath, GRAPHITE, 1);
    for (const [x, y] of joints) painter.fillPath(buildCirclePath(x, y, 1.5), STEEL);
    painter.strokePath('M130 94.5L136 91', BLACK, 8);
    painter.fillPath(buildCirclePath(130.5, 94.2, 2.2), '#e5392f');
  });
}

export function drawCommuterScratch(painter) {
  drawBlur(painter, ['#5d6670', '#a9a79d']);
  drawCenteredOn(painter, { x: 108, y: 119, scale: 5.4 }, () => {
    drawCommuter(painter);
    const scratchPath = 'M105 121l5 1.2l3-.3l7 1.8M109 123.2l6 .5';
    painter.strokePath(scratchPath, '#6b4a08', 0.7);
    painter.strokePath(scratchPath, '#f4f4f0', 0.35);
  });
}

export function drawCommuterDamage(painter) {
  drawBlur(painter, ['#8a5546', '#d0a489']);
  drawCenteredOn(painter, { x: 226, y: 76, scale: 4.2 }, () => {
    drawCommuter(painter, 'M183 132A50 50 0 0 1 233 70l6-4l4 2l9-8');
    painter.fillPath('M215 82l2.2 1l-.2 2l2 2.4l.2 3.2l1.6 3l-2.6-1l-.6-3l-1.8-2.4Z', '#e4e6e8');
    painter.strokePath('M214.5 85l3.5-1.4M215.6 88.4l3.6-1.4M217 92l3.4-1.3', '#6f7378', 0.3);
    painter.strokePath('M238.6 64.8l.8 1.2l-.6 1.3M243 66.8l-.4 1.2l.6 1.1', STEEL, 0.3);
  });
}

export function drawGravelSide(painter) {
  drawHills(painter);
  drawCenteredOn(painter, SIDE_VIEW, () => drawGravelBike(painter));
}

/** The bottom bracket shell, from below. */
export function drawGravelFrameNumber(painter) {
  const { fillPath, strokePath, fillText, createGradient } = painter;
  const { shade, base, highlight } = SKY_BLUE;
  drawBlur(painter, ['#4a4036', '#9b8668']);
  for (const [path, width] of [
    ['M160-20V90', 84],
    ['M116 150L88 260M204 150L232 260', 42],
  ]) {
    strokePath(path, shade, width);
    strokePath(path, base, width * 0.7);
    strokePath(path, highlight, width * 0.08);
  }
  fillPath('M20 102H300V138H20Z', createGradient(102, 138, [GRAPHITE, STEEL, GRAPHITE]));
  fillPath('M46 84H274V156H46Z', createGradient(84, 156, [BLACK, GRAPHITE, BLACK]));
  strokePath('M22 122L10-20M298 118L310 260', BLACK, 28);
  fillPath('M60 76H260V164H60Z', createGradient(76, 164, [shade, highlight, base, base, shade]));
  const font = 'bold 22px monospace';
  fillText('R095C21A0418', { x: 160.6, y: 130.8, font, fillStyle: highlight });
  fillText('R095C21A0418', { x: 160, y: 130, font, fillStyle: '#14496b' });
}
