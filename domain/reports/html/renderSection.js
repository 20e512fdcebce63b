// A section is a head followed by blocks, and a block is a row of cells. pages/report/ relies on
// this structure to distribute the blocks over pages.
import { getImageKey } from '../reportImages';
import { drawBike, drawCheckbox } from './drawings';
import { markup } from './markup';

const FACTS_PER_ROW = 3;
const MAX_SHORT_FACT_LENGTH = 64;
const MAX_DISPLAY_TEXT_LENGTH = 60;
const IMAGE_LAYOUTS = {
  small: { columnCount: 3, className: 'three-columns' },
  large: { columnCount: 2, className: 'two-columns' },
  page: { columnCount: 1, className: 'full-page' },
};

const splitIntoRows = (items, rowLength) =>
  Array.from({ length: Math.ceil(items.length / rowLength) }, (_value, rowIndex) =>
    items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );

const renderBlock = (className, cells) => markup`<div class="block ${className}">${cells}</div>`;

/** Renders nothing for an empty `text`. Line breaks are kept, with at most one blank line. */
function renderText(text, className = '') {
  if (!text) return null;
  const compactText = text.trim().replace(/\n\s*\n/g, '\n\n');
  return markup`<p class="multiline ${className}">${compactText}</p>`;
}

const renderSubheading = (title) =>
  Boolean(title) && renderBlock('subheading', markup`<h3>${title}</h3>`);

const renderImage = (image) =>
  markup`<div class="image"><img data-image="${getImageKey(image)}" alt=""></div>`;

const renderTitledCell = ({ title, detail }) =>
  markup`<div><strong>${title}</strong>${renderText(detail, 'secondary')}</div>`;

const getDisplayClass = (text) => (text.length > MAX_DISPLAY_TEXT_LENGTH ? 'lengthy' : '');

const renderFigure = ({ label, value }) =>
  markup`<div><p class="label">${label}</p><strong class="${getDisplayClass(value)}">${value}</strong></div>`;

function renderCover({ reportTitle, name, subtitle, bikeKind, images, figures, frameNumber }) {
  const heading = markup`<div><p class="cover-kind">${reportTitle}</p>
<h1 class="${getDisplayClass(name)}">${name}</h1><p class="cover-subtitle">${subtitle}</p></div>`;
  const image =
    images.length > 0
      ? renderImage(images[0])
      : markup`<div class="image">${drawBike(bikeKind)}</div>`;
  const figureColumn = markup`<div class="cover-figures">${figures.map(renderFigure)}</div>`;
  return [
    renderBlock('cover-title', heading),
    figures.length > 0
      ? renderBlock('with-figures', [image, figureColumn])
      : renderBlock('', image),
    frameNumber && renderBlock('frame-number', renderFigure(frameNumber)),
  ];
}

const isLongFact = ({ value }) => value.length > MAX_SHORT_FACT_LENGTH;

/** Short facts share a row; a long one has a row to itself. */
function splitFactsIntoRows(facts) {
  const rows = [];
  for (const fact of facts) {
    const lastRow = rows.at(-1);
    const fitsLastRow = lastRow?.length < FACTS_PER_ROW && ![...lastRow, fact].some(isLongFact);
    if (fitsLastRow) lastRow.push(fact);
    else rows.push([fact]);
  }
  return rows;
}

const renderFactRow = (facts) =>
  renderBlock(
    facts.length === 1 ? 'facts ruled' : 'facts ruled three-columns',
    facts.map(
      ({ label, value }) => markup`<div><p class="label">${label}</p>${renderText(value)}</div>`,
    ),
  );

const renderFacts = ({ groups }) =>
  groups.map(({ title, facts }) => [
    renderSubheading(title),
    splitFactsIntoRows(facts).map(renderFactRow),
  ]);

const renderPlainCell = (text, column) =>
  markup`<div class="${column.isNumeric ? 'numeric' : ''}">${text}</div>`;

function renderTable({ columns, rows, total }) {
  const renderCell = (cell, index) =>
    columns[index].isTitled ? renderTitledCell(cell) : renderPlainCell(cell, columns[index]);
  return [
    rows.map(({ cells, note }) =>
      renderBlock('row ruled', [cells.map(renderCell), renderText(note, 'row-note')]),
    ),
    total &&
      renderBlock(
        'row total',
        markup`<strong>${total.label}</strong><strong class="numeric">${total.value}</strong>`,
      ),
  ];
}

function renderImages({ images }) {
  const { columnCount, className } = IMAGE_LAYOUTS[images[0].size];
  const renderCaptionedImage = (image) => markup`<figure>${renderImage(image)}
<figcaption>${image.title}<p class="label">${image.detail}</p></figcaption></figure>`;
  return splitIntoRows(images, columnCount).map((row) =>
    renderBlock(`images ${className}`, row.map(renderCaptionedImage)),
  );
}

const renderChecklistItem = ({ text, isDone, stateLabel }) =>
  markup`<div class="item">${drawCheckbox(isDone, stateLabel)}${text}</div>`;

const renderChecklists = ({ groups }) =>
  groups.map(({ title, items }) => [
    renderSubheading(title),
    splitIntoRows(items, 2).map((row) =>
      renderBlock('row ruled two-columns', row.map(renderChecklistItem)),
    ),
  ]);

const renderEvent = (event) =>
  renderBlock(
    'event',
    markup`<div>${event.dateText}</div>${renderTitledCell(event)}<div class="numeric">${event.amountText}</div>`,
  );

const renderTimeline = ({ groups }) =>
  groups.map(({ title, events }) => [renderSubheading(title), events.map(renderEvent)]);

const renderMessage = ({ message }) => renderBlock('row', renderText(message, 'secondary'));

const RENDERERS_BY_TYPE = {
  cover: renderCover,
  facts: renderFacts,
  table: renderTable,
  images: renderImages,
  checklists: renderChecklists,
  timeline: renderTimeline,
  message: renderMessage,
};

export function renderSection(section, continuedLabel) {
  const { type, title, columns } = section;
  const columnWidths = columns?.map(({ widthPx }) => (widthPx ? `${widthPx}px` : 'minmax(0, 1fr)'));
  return markup`<section class="${type}-section" style="${columns && `--columns: ${columnWidths.join(' ')}`}">
<div class="section-head">
${title && markup`<h2>${title} <span class="label">${continuedLabel}</span></h2>`}
${columns && markup`<div class="column-labels">${columns.map((column) => renderPlainCell(column.label, column))}</div>`}
</div>${RENDERERS_BY_TYPE[type](section)}</section>`;
}
