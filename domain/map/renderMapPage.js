import { colors } from '../../constants/theme';
import { escapeHtml } from '../escapeHtml';
import { getScaleBar, MAX_SCALE_BAR_WIDTH_PX } from './getScaleBar';
import { layOutLabels } from './layOutLabels';

// A town glows over roughly the area that its population would cover.
const GLOW_INHABITANTS_PER_KM2 = 2500;
const MIN_GLOW_RADIUS_PX = 4;
const SCALE_BAR_MARGIN_PX = 14;
// The tip of the pin is at the origin.
const PIN_PATH = 'M0 0C-4-9-12-14-12-23a12 12 0 0 1 24 0C12-14 4-9 0 0z';
const PIN_BOX = { x: -14, y: -37, width: 28, height: 44 };

const STYLES = `
body { margin: 0; background: ${colors.navy}; }
svg { position: fixed; width: 100%; height: 100%; font-family: -apple-system, Roboto, sans-serif; }
path { fill: none; fill-rule: evenodd; clip-rule: evenodd; stroke-linejoin: round; vector-effect: non-scaling-stroke; }
text { fill: ${colors.textSecondary}; stroke: ${colors.card}; stroke-width: 2.5; stroke-linejoin: round; paint-order: stroke; }
.land { fill: ${colors.card}; }
.sea, .lakes { fill: ${colors.navyLight}; }
.rivers { stroke: ${colors.navyLight}; stroke-width: 2; }
.borders { stroke: ${colors.textSecondary}; stroke-opacity: 0.5; stroke-dasharray: 4 3; }
.dot { fill: ${colors.textSecondary}; }
.city { fill: ${colors.text}; font-weight: 700; }
.scale { stroke: ${colors.text}; stroke-width: 1.5; }
.halo { fill: ${colors.accentTint}; stroke: ${colors.accentOutline}; }
.pin { fill: ${colors.accent}; stroke: ${colors.onAccent}; stroke-width: 1.5; }`;

function renderLayer({ tiles, pixelsPerUnit }, layer) {
  const renderPath = ({ paths, x, y }) =>
    `<path class="${layer}" transform="translate(${x} ${y}) scale(${pixelsPerUnit})" d="${paths[layer]}"/>`;
  return tiles
    .filter((tile) => tile.paths[layer])
    .map(renderPath)
    .join('');
}

function renderGlow({ x, y, population }, pixelsPerKm) {
  const radiusKm = Math.sqrt(population / GLOW_INHABITANTS_PER_KM2 / Math.PI);
  const radius = Math.max(MIN_GLOW_RADIUS_PX, radiusKm * pixelsPerKm);
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow)"/>`;
}

const renderLabel = ({ town, box, isCity }) => `
<circle class="dot" cx="${town.x}" cy="${town.y}" r="2"/>
<text class="${isCity ? 'city' : 'town'}" x="${box.anchorX}" y="${box.y}" dy="0.85em" font-size="${box.height}" text-anchor="${box.anchor}">${escapeHtml(town.name)}</text>`;

const renderPin = ({ x, y }) => `
<g transform="translate(${x} ${y})">
  <ellipse class="halo" rx="13" ry="5"/>
  <path class="pin" d="${PIN_PATH}"/>
  <circle cy="-23" r="4.5" fill="${colors.onAccent}"/>
</g>`;

const renderScaleBar = ({ label, width }, box) => `
<g transform="translate(${box.x} ${box.y + box.height})">
  <path class="scale" d="M0-5V0H${width}V-5"/>
  <text class="city" x="6" y="-6" font-size="11">${label}</text>
</g>`;

/** Draws a view from loadMapView as an HTML page, with a pin at its centre and a scale in `unit`. */
export function renderMapPage(view, unit) {
  const { width, height, towns, pixelsPerKm } = view;
  const center = { x: width / 2, y: height / 2 };
  const pinBox = { ...PIN_BOX, x: center.x + PIN_BOX.x, y: center.y + PIN_BOX.y };
  const scaleBarBox = {
    x: SCALE_BAR_MARGIN_PX,
    y: height - SCALE_BAR_MARGIN_PX - 24,
    width: MAX_SCALE_BAR_WIDTH_PX,
    height: 24,
  };
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${STYLES}</style>
<svg viewBox="0 0 ${width} ${height}" aria-hidden="true">
  <radialGradient id="glow">
    <stop stop-color="${colors.accent}" stop-opacity="0.9"/>
    <stop stop-color="${colors.accent}" stop-opacity="0" offset="1"/>
  </radialGradient>
  <rect class="sea" width="100%" height="100%"/>
  ${renderLayer(view, 'land')}
  <clipPath id="land">${renderLayer(view, 'land')}</clipPath>
  <g clip-path="url(#land)" opacity="0.22">
    ${towns.map((town) => renderGlow(town, pixelsPerKm)).join('')}
  </g>
  ${renderLayer(view, 'lakes')}
  ${renderLayer(view, 'rivers')}
  ${renderLayer(view, 'borders')}
  ${layOutLabels(view, [pinBox, scaleBarBox]).map(renderLabel).join('')}
  ${renderScaleBar(getScaleBar(pixelsPerKm, unit), scaleBarBox)}
  ${renderPin(center)}
</svg>`;
}
