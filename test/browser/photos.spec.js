import { open } from 'node:fs/promises';
import { MAX_ATTACHMENT_BYTES } from '../../constants/limits';
import { buildJpeg, inspectImage } from '../support/images';
import { openEmptySection } from './scenes/openers';
import { expect, test } from './support/fixtures';
import { listStoredFiles, readStoredFile } from './support/storedFiles';

const pickFromLibrary = (app, files) => app.pickFiles(() => app.tapButton('Library'), files);

const listShownImageSizes = (page) =>
  page
    .locator('img')
    .filter({ visible: true })
    .evaluateAll((images) => images.map((image) => [image.naturalWidth, image.naturalHeight]));

test.beforeEach(({ app }) => openEmptySection(app, 'Photos'));

test.describe('a 4032×3024 JPEG with orientation 6 and GPS data', () => {
  test.beforeEach(async ({ app }) => {
    await pickFromLibrary(app, await buildJpeg({ width: 4032, height: 3024, orientation: 6 }));
    await app.getRow('Photo').waitFor();
  });

  test('case 3: it is stored upright, downsized and without GPS data', async ({ page }) => {
    const { attachments } = await listStoredFiles(page);

    expect(await inspectImage(await readStoredFile(page, attachments[0]))).toMatchObject({
      format: 'jpeg',
      width: 1800,
      height: 2400,
      markedCorner: 'topRight',
      hasGps: false,
    });
  });

  test('case 3: the grid and the Garage card draw an upright thumbnail', async ({ app, page }) => {
    await expect.poll(() => listShownImageSizes(page)).toEqual([[720, 960]]);

    await app.restart();

    await expect.poll(() => listShownImageSizes(page)).toEqual([[720, 960]]);
  });
});

test('the camera adds a photo that is there after a restart', async ({ app }) => {
  await app.pickFiles(() => app.tapButton('Camera'), await buildJpeg());
  await app.getRow('Photo').waitFor();

  await app.restart();
  await app.tapRow('Brompton');
  await app.openSection('Photos');

  await expect(app.getRow('Photo')).toHaveCount(1);
});

test('of several photos added at once, the first becomes the cover', async ({ app }) => {
  await pickFromLibrary(app, [await buildJpeg(), await buildJpeg(), await buildJpeg()]);

  await expect(app.getRow('Photo')).toHaveText([/Cover$/, /\d$/, /\d$/]);
});

test('a damaged image is reported, and the others are kept', async ({ app }) => {
  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

  await pickFromLibrary(app, [await buildJpeg(), damagedFile, await buildJpeg()]);

  await expect(app.getRow('Photo')).toHaveCount(2);
  await expect(app.getText(/One picture cannot be read/)).toBeVisible();
});

test('a file past the size limit is refused with the limit named', async ({ app }, testInfo) => {
  const path = testInfo.outputPath('huge.jpg');
  const file = await open(path, 'w');
  await file.truncate(MAX_ATTACHMENT_BYTES + 1);
  await file.close();

  await pickFromLibrary(app, path);

  await expect(app.getText(/it is larger than 100 MB/)).toBeVisible();
});

test('deleting the last photo returns to the empty grid and leaves no file', async ({
  app,
  page,
}) => {
  await pickFromLibrary(app, await buildJpeg());
  await expect.poll(async () => (await listStoredFiles(page)).thumbnails).toHaveLength(1);

  await app.tapRow('Photo');
  await app.tapButton('Delete photo');
  await app.tapButton('Delete');

  await expect(app.getText('No photos yet')).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual({ attachments: [], thumbnails: [] });
});

test('the grid mounts only the photos near the screen', async ({ app }) => {
  const image = await buildJpeg({ width: 40, height: 30 });

  await pickFromLibrary(app, Array(30).fill(image));
  await app.getByRole('radio', 'All · 30').waitFor({ timeout: 90_000 });
  await app.waitUntilSettled();

  expect(await app.getRow('Photo').count()).toBeLessThan(20);
});
