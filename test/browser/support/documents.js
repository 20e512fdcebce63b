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
