import { escapeHtml } from '../escapeHtml';

/** An HTML document that prints each of `imageUris` on a sheet of its own, sized in points. */
export function renderPagesHtml(title, imageUris, { width, height }) {
  // Sized from the page's width, since print engines differ in pixels per point. A page that
  // filled the sheet exactly could spill onto a blank one.
  const pageHeightPercent = Math.floor((100 * height) / width) - 1;
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${width}pt ${height}pt; margin: 0; }
body { margin: 0; }
section { position: relative; padding-top: ${pageHeightPercent}%; page-break-inside: avoid; }
section + section { page-break-before: always; }
img { position: absolute; top: 0; width: 100%; height: 100%; object-fit: contain; }
</style>
</head>
<body>${imageUris.map((uri) => `<section><img alt="" src="${uri}"></section>`).join('')}</body>
</html>`;
}
