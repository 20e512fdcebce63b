import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { BYTES_PER_MEGABYTE } from '../../constants/limits';
import { buildList, LARGE_GARAGE, LONG_NOTE_WORDS } from '../support/reportGarages';
import { openExport } from './scenes/exports';
import { expect, test } from './support/fixtures';
import { openGarage } from './support/openGarage';
import { exportPdf } from './support/printedPdf';

const NOISE_FORMAT = { width: 800, height: 600, channels: 3 };

/** Noise stands in for a photograph with the most detail, since it compresses badly. */
async function writeNoiseJpeg(seed) {
  const outputLength = NOISE_FORMAT.width * NOISE_FORMAT.height * NOISE_FORMAT.channels;
  const pixels = createHash('shake128', { outputLength }).update(String(seed)).digest();
  const filePath = test.info().outputPath(`${seed}.jpg`);
  await sharp(pixels, { raw: NOISE_FORMAT }).toFile(filePath);
  return filePath;
}

async function addNoisePhotos(app, photoCount) {
  const filePaths = await Promise.all(buildList(photoCount, writeNoiseJpeg));
  await app.openSection('Photos');
  await app.pickFiles(() => app.tapButton('Library'), filePaths);
  await app.getRow('Photo').first().waitFor({ timeout: 120_000 });
  await app.goBack();
}

test('the Full Dossier of 200 services, a very long note and 40 photos', async ({ app }) => {
  test.slow();
  await openGarage(app, LARGE_GARAGE);
  await addNoisePhotos(app, 40);
  await openExport(app, 'full');
  const { content, text, pages, overflows } = await exportPdf(app);

  await test.step('stays under 10 MB', () => {
    expect(content.length).toBeLessThan(10 * BYTES_PER_MEGABYTE);
  });
  await test.step('has the disclaimer and the page number on every page', () => {
    for (const [index, page] of pages.entries()) {
      expect(page.text).toContain(app.t('common.disclaimer'));
      expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
    }
  });
  await test.step('overflows no page', () => {
    expect(overflows).toEqual([]);
  });
  await test.step('has every service, the cover and every photo', () => {
    expect(text.match(/Workshop\d+/g)).toHaveLength(200);
    expect(pages.flatMap((page) => page.images)).toHaveLength(41);
  });
  await test.step('keeps a short note on the page of its row', () => {
    for (const page of pages) {
      for (const [, index] of page.text.matchAll(/Note(\d+)/g)) {
        expect(page.text).toContain(`Workshop${index} `);
      }
    }
  });
  await test.step('has each word of the long note once, in order', () => {
    expect(text.match(/word\d+/g)).toEqual(LONG_NOTE_WORDS);
  });
});
