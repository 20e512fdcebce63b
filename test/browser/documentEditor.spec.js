import { buildPdf } from '../support/buildPdf';
import { buildJpeg, inspectImage } from '../support/images';
import { addPages, applyScannedFrameNumber, chooseFiles, toPdfFile } from './support/documentSteps';
import { expect, test } from './support/fixtures';
import { exportPdf } from './support/printedPdf';
import { listStoredFiles } from './support/storedFiles';

const NO_FILES = { attachments: [], thumbnails: [] };
const MANUAL = toPdfFile('Motor_manual.pdf', buildPdf(Array(8).fill({ lines: ['Motor'] })));

const buildImages = (widths) => Promise.all(widths.map((width) => buildJpeg({ width })));

async function saveAndReopen(app, title) {
  await app.getButton('View full screen').waitFor();
  await app.waitUntilSettled();
  await app.tapSave();
  await app.tapRow(title);
}

async function inspectSharedPage(app, pageLabel) {
  await app.tapButton('Share');
  const { content } = await app.captureSharedFile(() => app.tapButton(pageLabel));
  return inspectImage(content);
}

const expectRenderedPage = (app, pageLabel, expectedWidth) =>
  expect(app.getByRole('img', pageLabel)).toHaveJSProperty('naturalWidth', expectedWidth);

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.addBike({ name: 'Commuter', frameNumber: 'AB12345' });
  await app.openSection('Documents');
  await app.tapButton('Add document');
});

test('a document is there after a restart', async ({ app }) => {
  await chooseFiles(app, await buildJpeg());
  await app.tapButton('Category: Invoice');
  await app.selectOption('Receipt');
  await app.fillFields({
    Date: '16.9.2020',
    Amount: '13,98',
    Vendor: 'Müller',
    Notes: 'Two tubes',
  });
  await saveAndReopen(app, 'Receipt from Müller');
  await app.restart();
  await app.openTab('DocumentsHub');
  await app.tapRow('Receipt from Müller €13.98 Receipt · 16 Sept 2020');

  await expect(app.getField('Notes')).toHaveValue('Two tubes');
});

test('a document needs a page', async ({ app }) => {
  await app.fillFields({ Title: 'Lock' });
  await app.tapSave();

  await expect(app.getText('Add a photo or file before saving.')).toBeVisible();
  await expect(app.getField('Title')).toHaveValue('Lock');
});

test('pages are saved in their new order', async ({ app }) => {
  const [firstImage, ...otherImages] = await buildImages([400, 500, 600]);
  await chooseFiles(app, firstImage);
  await addPages(app, otherImages);
  await app.selectOption('Page 3');
  await app.tapButton('Move page earlier');
  await app.tapButton('Move page earlier');
  await saveAndReopen(app, 'Invoice');

  expect((await inspectSharedPage(app, 'Page 1')).width).toBe(600);
  expect((await inspectSharedPage(app, 'Page 3')).width).toBe(500);
});

test('a page rotated just before saving replaces its stored file', async ({ app, page }) => {
  await chooseFiles(app, await buildImages([800, 400]));
  await saveAndReopen(app, 'Invoice');
  await app.tapButton('Rotate page');
  await app.tapSave();
  await app.tapRow('Invoice');

  expect(await inspectSharedPage(app, 'Page 1')).toMatchObject({
    height: 800,
    markedCorner: 'topRight',
  });
  expect((await listStoredFiles(page)).attachments).toHaveLength(2);
});

test('discarding a new document leaves no file', async ({ app, page }) => {
  await chooseFiles(app, [await buildJpeg(), MANUAL]);
  await app.tapButton('Rotate page');
  await app.waitUntilSettled();
  await app.goBack();
  await app.tapButton('Discard');

  await expect(app.getText('No documents yet')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual(NO_FILES);
});

test('discarding an edit keeps a page that was removed', async ({ app }) => {
  await chooseFiles(app, await buildImages([400, 500]));
  await saveAndReopen(app, 'Invoice');
  await app.tapButton('Remove page');
  await app.goBack();
  await app.tapButton('Discard');
  await app.tapRow('Invoice');

  expect((await inspectSharedPage(app, 'Page 1')).width).toBe(400);
});

test('deleting a document leaves no file', async ({ app, page }) => {
  await chooseFiles(app, [await buildJpeg(), MANUAL]);
  await saveAndReopen(app, 'Invoice');
  await app.waitUntilSettled();
  await app.tapButton('Delete document');
  await app.tapButton('Delete');

  await expect(app.getText('No documents yet')).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual(NO_FILES);
});

test('adding the same file again names the document that has it', async ({ app }) => {
  const image = await buildJpeg();
  await chooseFiles(app, image);
  await app.fillFields({ Title: 'Lock receipt' });
  await saveAndReopen(app, 'Lock receipt');
  await app.goBack();
  await app.tapButton('Add document');
  await chooseFiles(app, { ...image, name: 'copy.jpg' });

  await expect(app.getText('This file is already in “Lock receipt” (Commuter).')).toBeVisible();
});

test('the viewer pages through an unsaved image and PDF', async ({ app }) => {
  await chooseFiles(app, [await buildJpeg(), MANUAL]);
  await app.tapButton('View full screen');
  await expectRenderedPage(app, 'Page 1', 800);
  await app.tapButton('Next');

  await expect(app.getText('2 of 9')).toBeVisible();
  await expectRenderedPage(app, 'Page 2', 1800);
});

test('the viewer jumps to a page of a saved PDF', async ({ app }) => {
  await chooseFiles(app, MANUAL);
  await saveAndReopen(app, 'Motor manual');
  await app.tapButton('View full screen');
  await app.tapButton('Go to page');
  await app.fillFields({ 'Page number': '7' });
  await app.tapButton('Go');

  await expectRenderedPage(app, 'Page 7', 1800);
  await expect(app.getByRole('img', 'Page 7')).toBeInViewport();
});

test('a PDF is shared byte for byte under a readable name', async ({ app }) => {
  await chooseFiles(app, MANUAL);
  await app.fillFields({ Title: 'Motor 2024/25' });
  await saveAndReopen(app, 'Motor');
  const { fileName, content } = await app.captureSharedFile(() => app.tapButton('Share'));

  expect(fileName).toBe('Motor 2024 25 - Commuter.pdf');
  expect(content).toEqual(MANUAL.buffer);
});

test('several images are shared as one PDF with a page each', async ({ app }) => {
  await chooseFiles(app, [await buildJpeg(), await buildJpeg({ width: 400, height: 3000 })]);
  await app.tapButton('Share');
  const { fileName, pages } = await exportPdf(app, 'All pages as one PDF');

  expect(fileName).toBe('Invoice - Commuter.pdf');
  expect(pages.map(({ images }) => images)).toEqual([
    [{ width: 800, height: 600 }],
    [{ width: 400, height: 3000 }],
  ]);
});

const UNVIEWABLE_FILES = [
  [toPdfFile('locked.pdf', buildPdf([{}], { isLocked: true })), /^This PDF is locked/],
  [toPdfFile('broken.pdf', Buffer.from('%PDF-1.7 truncated')), /^This PDF cannot be read/],
  [
    { name: 'parts.csv', mimeType: 'text/csv', buffer: Buffer.from('chain;1') },
    /^This kind of file/,
  ],
];

for (const [file, expectedMessage] of UNVIEWABLE_FILES) {
  test(`${file.name} cannot be shown, but is kept and can be shared`, async ({ app }) => {
    const [title, extension] = file.name.split('.');
    await chooseFiles(app, file);
    await saveAndReopen(app, title);
    await app.tapButton('View full screen');
    await expect(app.getText(expectedMessage)).toBeVisible();

    expect(await app.captureSharedFile(() => app.tapButton('Share'))).toMatchObject({
      fileName: `${title} - Commuter.${extension}`,
      content: file.buffer,
    });
  });
}

test.describe('a scanned frame number', () => {
  test.beforeEach(({ app }) => applyScannedFrameNumber(app, 'GZ61204733'));

  async function saveAndOpenBike(app) {
    await app.tapSave();
    await app.getRow('R-10482').waitFor();
    await app.goBack();
    await app.getByRole('heading', 'Commuter').waitFor();
  }

  test('is shown beside the old one, and goes to the bike on save', async ({ app }) => {
    await expect(app.getText('AB12345')).toBeVisible();
    await expect(app.getText('GZ61204733')).toBeVisible();
    await saveAndOpenBike(app);

    await expect(app.getText('GZ61204733').first()).toBeVisible();
  });

  test('can be left out before saving', async ({ app }) => {
    await app.tapButton('Leave frame number unchanged');
    await saveAndOpenBike(app);

    await expect(app.getText('AB12345').first()).toBeVisible();
  });
});
