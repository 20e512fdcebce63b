// Draws the committed icon files. Run `npx tsx scripts/drawAppIcons.js` after changing the drawing.
import path from 'node:path';
import sharp from 'sharp';
import { BADGE_PATH, BIKE_DRAWING } from '../constants/bikeDrawing';
import { colors } from '../constants/theme';
import { ROOT_DIRECTORY } from './support/directories';

// `badgeShare` is the badge's height as a share of the icon's.
const ICONS = [
  { filePath: 'assets/icon.png', size: 1024, badgeShare: 0.78, background: colors.navy },
  { filePath: 'assets/adaptive-icon.png', size: 1024, badgeShare: 0.5 },
  { filePath: 'assets/splash-icon.png', size: 512, badgeShare: 0.9 },
  { filePath: 'assets/notification-icon.png', size: 96, badgeShare: 1, color: colors.text },
  { filePath: 'dev/public/favicon.png', size: 64, badgeShare: 1 },
];

// The bike and the rivets are cut out of the badge, so a single colour suffices.
function buildIconSvg({ size, badgeShare, color = colors.accent }) {
  const { wheelCenters, wheelRadius, framePath, partsPath } = BIKE_DRAWING;
  const extent = 120 / badgeShare;
  const wheels = wheelCenters.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${wheelRadius}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="${50 - extent / 2} ${60 - extent / 2} ${extent} ${extent}">
    <mask id="cutouts">
      <path d="${BADGE_PATH}" fill="white"/>
      <circle cx="50" cy="20" r="2.6"/><circle cx="50" cy="100" r="2.6"/>
      <g transform="translate(3.6 30) scale(0.29)" fill="none" stroke="black" stroke-width="10"
          stroke-linecap="round" stroke-linejoin="round">
        ${wheels.join('')}<path d="${framePath}${partsPath}"/>
      </g>
    </mask>
    <path d="${BADGE_PATH}" fill="${color}" mask="url(#cutouts)"/>
  </svg>`;
}

async function drawAppIcons() {
  for (const icon of ICONS) {
    const image = sharp(Buffer.from(buildIconSvg(icon)));
    if (icon.background) image.flatten({ background: icon.background });
    await image.png().toFile(path.join(ROOT_DIRECTORY, icon.filePath));
  }
}

drawAppIcons();
