import { buildPdf } from '../../support/buildPdf';

export const toPdfFile = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });

/** Picks `files` with the "Choose file" button, which an editor without pages shows. */
export const chooseFiles = (app, files) =>
  app.pickFiles(() => app.tapButton(app.t('photos.sources.files')), files);

/** Adds `files` in a document editor that already has a page. */
export async function addPages(app, files) {
  await app.tapButton(app.t('documents.pages.add'));
  await chooseFiles(app, files);
}

export const searchDocuments = (app, query) =>
  app.getByRole('searchbox', app.t('documents.search')).fill(query);

/** In an editor without pages: adds and scans an invoice, and ticks only its `frameNumber`. */
export async function applyScannedFrameNumber(app, frameNumber) {
  const lines = ['Radhaus am Markt', 'Rechnung vom 04.01.2024', `Rahmennummer: ${frameNumber}`];
  await chooseFiles(app, toPdfFile('R-10482.pdf', buildPdf([{ lines }])));
  await app.tapButton(app.t('scan.scanText'));
  await app.getByRole('checkbox', new RegExp(frameNumber)).click();
  await app.tapButton(app.t('scan.review.apply'));
}
