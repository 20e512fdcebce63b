import { BADGE } from './drawings';
import { markup, trustHtml } from './markup';
import { renderSection } from './renderSection';
import { buildReportStyles, PREVIEW_STYLES } from './stylesheets';

// Text cannot match this, because "<" in text is always serialised as an entity.
const IMAGE_TAG_PATTERN = /<img data-image="([^"]*)"/g;

function renderDocument({ report, fontHtml }, { head, body }) {
  return markup`<!doctype html><html lang="${report.language}"><head><meta charset="utf-8">
<title>${report.documentTitle}</title>${trustHtml(fontHtml)}
<style>${trustHtml(buildReportStyles(report.paperSize))}</style>${head}
</head><body>${body}</body></html>`.html;
}

const renderEmptyPage = (labels) => markup`<div class="page">
<div class="page-header">${BADGE}<strong>Headbadge</strong><p class="label">${labels.header}</p></div>
<div class="page-content"></div>
<div class="page-footer"><p>${labels.disclaimer}</p>
<strong>${labels.page} <span class="page-number"></span> ${labels.of} <span class="page-count"></span></strong>
</div></div>`;

/**
 * Renders `{ report, imageUrls, fontHtml, scriptHtml }` as a document that lays out its own
 * pages, then posts `{ layout: { pagesHtml, pageCount } }` or `{ error }` to the app.
 */
export function renderPreviewHtml(preparedReport) {
  const { report, imageUrls, scriptHtml } = preparedReport;
  const sections = report.sections.map((section) =>
    renderSection(section, report.labels.continued),
  );
  return renderDocument(preparedReport, {
    head: markup`<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${trustHtml(PREVIEW_STYLES)}</style>`,
    body: markup`<main><div class="pages"></div></main>
<template id="page">${renderEmptyPage(report.labels)}</template>
<template id="sections">${sections}</template>
<script type="application/json" id="image-urls">${trustHtml(JSON.stringify(imageUrls))}</script>
${trustHtml(scriptHtml)}`,
  });
}

/** Renders the `pagesHtml` that the preview posted as a document without scripts. */
export function renderPrintHtml(preparedReport, pagesHtml) {
  const illustratedHtml = pagesHtml.replace(
    IMAGE_TAG_PATTERN,
    (_tag, imageKey) => `<img src="${preparedReport.imageUrls[imageKey]}"`,
  );
  return renderDocument(preparedReport, {
    body: markup`<div class="pages">${trustHtml(illustratedHtml)}</div>`,
  });
}
