import { buildPdf } from '../support/buildPdf';
import { buildJpeg, buildTransparentPng, inspectImage } from '../support/images';
import { openEmptySection } from './scenes/openers';
import { chooseFiles, toPdfFile } from './support/documentSteps';
import { expect, test } from './support/fixtures';
import { listStoredFiles, readStoredFile } from './support/storedFiles';

async function saveAsDocument(app, file) {
  await chooseFiles(app, file);
  await app.getButton(app.t('documents.pages.open')).locator('img').waitFor();
  await app.fillFields({ Title: 'Scan' });
  await app.tapSave();
  await app.getRow('Scan').locator('img').waitFor();
}

/** `fileGroup` is 'attachments' or 'thumbnails'. */
async function inspectStoredImage(page, fileGroup) {
  const [path] = (await listStoredFiles(page))[fileGroup];
  return inspectImage(await readStoredFile(page, path));
}

test.beforeEach(async ({ app }) => {
  await openEmptySection(app, 'Documents');
  await app.tapButton(app.t('documents.add'));
});

test('a long receipt keeps its width and loses its GPS data', async ({ app, page }) => {
  const size = { width: 600, height: 5000 };
  await saveAsDocument(app, await buildJpeg(size));

  expect(await inspectStoredImage(page, 'attachments')).toMatchObject({ ...size, hasGps: false });
});

test('a transparent PNG stays transparent and is drawn on white', async ({ app, page }) => {
  await saveAsDocument(app, await buildTransparentPng());

  expect(await inspectStoredImage(page, 'attachments')).toMatchObject({ isOpaque: false });
  expect(await inspectStoredImage(page, 'thumbnails')).toMatchObject({ isOpaque: false });
  const imageBox = app.getRow('Scan').locator('[data-expoimage]');
  await expect(imageBox).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test("a PDF's thumbnail is its first page", async ({ app, page }) => {
  const pdf = buildPdf([{ width: 400, height: 200 }, {}]);
  await saveAsDocument(app, toPdfFile('scan.pdf', pdf));

  const { width, height } = await inspectStoredImage(page, 'thumbnails');
  expect(width / height).toBe(2);
});
