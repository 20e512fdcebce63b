import { printColors } from '../../../constants/printTheme';

const { paper, navy, navyLight, accent, text, textSecondary, textOnNavy, line, tint } = printColors;

// Chromium prints at this ratio. WebKit starts from 1.25 and shrinks a wider page to fit the paper.
const PIXELS_PER_POINT = 4 / 3;
// A page as tall as the paper could round up and spill onto a blank sheet.
const ROUNDING_MARGIN_PX = 3;
// The height of a page's margins, header and footer, and of a section head.
const PAGE_FRAME_HEIGHT_PX = 216;
const CAPTION_HEIGHT_PX = 36;
// At most 4:3 in half the page's width.
const MAX_LARGE_PHOTO_HEIGHT_PX = 255;
const LARGE_PHOTO_ROW_COUNT = 3;

// Android's WebView enlarges text below 8px. Lines are pseudo-elements, because borders snap to
// device pixels and would give rows different heights on the screen and on paper.
const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 12px/18px Inter, sans-serif; color: ${text}; overflow-wrap: anywhere;
  font-variant-ligatures: none; text-rendering: geometricPrecision; }
h1, h2, h3, strong { font-weight: 700; }
img, svg { display: block; }
.label { font-size: 10px; line-height: 16px; color: ${textSecondary}; }
.secondary { color: ${textSecondary}; }
.multiline { white-space: pre-line; }
.numeric { text-align: right; }
.block, .column-labels { display: grid; grid-template-columns: var(--columns, minmax(0, 1fr));
  column-gap: 16px; position: relative; }
.ruled::after, .page-footer::after { content: ''; position: absolute; left: 0; right: 0; bottom: 0;
  height: 1px; background: ${line}; }`;

// The footer's top margin takes up a line or two that the printer may break differently.
const PAGE_STYLES = `
.page { display: flex; flex-direction: column; padding: 36px 48px 30px; background: ${paper};
  overflow: hidden; break-inside: avoid; }
.page + .page { break-before: page; }
.page-header { display: flex; align-items: center; gap: 7px; margin-bottom: 18px; color: ${navy}; }
.page-header .label { flex: 1; text-align: right; }
.page-content { flex: 1; min-height: 0; }
.page-footer { display: flex; gap: 32px; position: relative; margin-top: 30px; padding-top: 9px;
  font-size: 9px; line-height: 13px; color: ${textSecondary}; }
.page-footer::after { top: 0; }
.page-footer p { flex: 1; }
.page-footer strong { width: 104px; text-align: right; color: ${navy}; }`;

const COVER_STYLES = `
.cover-section .block { background: ${navy}; color: ${paper}; padding: 0 24px 20px; }
.cover-section .label { color: ${textOnNavy}; }
.cover-section .cover-title { padding-top: 22px; border-radius: 16px 16px 0 0; margin-bottom: -4px; }
.cover-kind { font-size: 14px; font-weight: 700; color: ${accent}; }
.cover-section h1 { font-size: 36px; line-height: 46px; }
.cover-subtitle { font-size: 15px; line-height: 22px; color: ${textOnNavy}; }
.cover-section .with-figures { --columns: 416px minmax(0, 1fr); column-gap: 32px; }
.cover-section .image { height: 312px; background: ${navyLight}; }
.cover-section .image svg { width: 100%; height: 100%; padding: 16px; }
.cover-figures { display: flex; flex-direction: column; justify-content: center; gap: 22px; }
.cover-section strong { display: block; }
.cover-figures strong { font-size: 18px; line-height: 24px; }
.cover-section .frame-number { padding: 12px 24px; background: ${accent}; color: ${navy}; }
.cover-section .frame-number .label { color: ${navy}; font-size: 11px; }
.frame-number strong { font-size: 36px; line-height: 44px; }
.cover-section .block:last-child { border-radius: 0 0 16px 16px; }
.cover-section .block .lengthy { font-size: 15px; line-height: 22px; }`;

const SECTION_STYLES = `
section + section { margin-top: 26px; }
h2 { position: relative; padding: 0 0 8px 13px; font-size: 17px; line-height: 24px; color: ${navy}; }
h2::before { content: ''; position: absolute; left: 0; top: 3px; width: 4px; height: 18px;
  border-radius: 2px; background: ${accent}; }
h2 .label { display: none; font-weight: 400; line-height: 1; }
.continued h2 .label { display: inline; }
.subheading { padding-top: 14px; --columns: minmax(0, 1fr); }
.section-head + .subheading { padding-top: 2px; }
h3 { padding: 5px 12px; border-radius: 6px; font-size: 12px; background: ${tint}; color: ${navy}; }
.facts { padding: 7px 12px 8px; }
.facts .multiline { font-size: 13px; }
.three-columns { --columns: repeat(3, minmax(0, 1fr)); }
.two-columns { --columns: repeat(2, minmax(0, 1fr)); }
.column-labels { padding: 5px 12px; border-radius: 6px; font-size: 10px; font-weight: 700;
  background: ${navy}; color: ${paper}; }
.row { padding: 7px 12px; }
.row-note { grid-column: 2 / -1; font-size: 11px; line-height: 16px; }
.total { --columns: auto minmax(0, 1fr); border-radius: 0 0 6px 6px; background: ${tint}; }
.total > :first-child { white-space: nowrap; }
.item { position: relative; padding-left: 22px; }
.item svg { position: absolute; left: 0; top: 2px; }
.event { --columns: 96px minmax(0, 1fr) 110px; column-gap: 40px; padding: 8px 12px; }
.event::before { content: ''; position: absolute; left: 127px; top: 0; bottom: 0; width: 2px;
  background: ${line}; }
.event::after { content: ''; position: absolute; left: 123px; top: 12px; width: 10px; height: 10px;
  border-radius: 5px; background: ${accent}; }
.images { padding: 4px 0 10px; }
.image { border-radius: 10px; overflow: hidden; background: ${tint}; }
.image img { width: 100%; height: 100%; object-fit: contain; }
.three-columns .image { height: 166px; }
figcaption { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 12px;
  padding-top: 5px; font-size: 11px; line-height: 16px; }`;

export function buildReportStyles({ width, height }) {
  const widthPx = Math.floor(width * PIXELS_PER_POINT);
  const heightPx = Math.floor(height * PIXELS_PER_POINT) - ROUNDING_MARGIN_PX;
  const blockAreaPx = heightPx - PAGE_FRAME_HEIGHT_PX;
  const largePhotoPx = Math.min(
    MAX_LARGE_PHOTO_HEIGHT_PX,
    Math.floor(blockAreaPx / LARGE_PHOTO_ROW_COUNT) - CAPTION_HEIGHT_PX,
  );
  return `${BASE_STYLES}${PAGE_STYLES}${SECTION_STYLES}${COVER_STYLES}
@page { size: ${width}pt ${height}pt; margin: 0; }
.pages { width: ${widthPx}px; }
.page { width: ${widthPx}px; height: ${heightPx}px; }
.two-columns .image { height: ${largePhotoPx}px; }
.full-page .image { height: ${blockAreaPx - 2 * CAPTION_HEIGHT_PX}px; padding: 10px; }`;
}

export const PREVIEW_STYLES = `
html { background: ${printColors.previewBackground}; scrollbar-width: none; }
main { height: 0; overflow: hidden; }
.pages { transform-origin: 0 0; }
.page { border-radius: 12px; }
.page + .page { margin-top: 24px; }`;
