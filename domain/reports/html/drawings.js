import { BADGE_PATH, BIKE_DRAWING, buildSpokesPath } from '../../../constants/bikeDrawing';
import { printColors } from '../../../constants/printTheme';
import { markup } from './markup';

const { accent, navy, paper, textSecondary } = printColors;
const { width, height, wheelCenters, wheelRadius, chainring } = BIKE_DRAWING;

export const BADGE = markup`<svg width="16" height="19" viewBox="0 0 100 120" aria-hidden="true">
<path d="${BADGE_PATH}" fill="${accent}"/>
<circle cx="50" cy="58" r="21" fill="none" stroke="${navy}" stroke-width="9"/></svg>`;

const drawWheel = (center) => markup`
<path d="${buildSpokesPath(center, wheelRadius)}" stroke-width="0.6" stroke-opacity="0.25"/>
<circle cx="${center.x}" cy="${center.y}" r="${wheelRadius}" stroke-width="4"/>`;

export const drawBike = (kind) => markup`<svg viewBox="0 0 ${width} ${height}" aria-hidden="true"
fill="none" stroke="${paper}" stroke-linecap="round" stroke-linejoin="round">
${wheelCenters.map(drawWheel)}
<path d="${BIKE_DRAWING.chainPath}" stroke-width="1.2" stroke-opacity="0.5"/>
<path d="${BIKE_DRAWING.partsPath}" stroke-width="4.5"/>
<path d="${BIKE_DRAWING.framePath}" stroke="${accent}" stroke-width="6"/>
${kind === 'ebike' && markup`<path d="${BIKE_DRAWING.batteryPath}" stroke="${accent}" stroke-width="13"/>`}
<circle cx="${chainring.x}" cy="${chainring.y}" r="${chainring.radius}" fill="${navy}" stroke-width="3"/>
<path d="${BIKE_DRAWING.crankPath}" stroke-width="3"/></svg>`;

const CHECKED_BOX = markup`<rect width="14" height="14" rx="3" fill="${accent}"/>
<path d="M3.5 7.2L6 9.7L10.5 4.5" stroke="${navy}" stroke-width="1.8"/>`;
const EMPTY_BOX = markup`<rect x="0.5" y="0.5" width="13" height="13" rx="3" stroke="${textSecondary}"/>`;

export const drawCheckbox = (isChecked, label) =>
  markup`<svg width="14" height="14" fill="none" role="img" aria-label="${label}">
${isChecked ? CHECKED_BOX : EMPTY_BOX}</svg>`;
