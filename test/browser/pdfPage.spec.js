import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { createPageConnection } from '../../context/pdfReader/createPageConnection';
import { createPdfReader } from '../../context/pdfReader/createPdfReader';
import { ROOT_DIRECTORY } from '../../scripts/support/directories';
import { buildPdf } from '../support/buildPdf';
import { openAsWebView } from '../support/openAsWebView';

const PAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/pdfPage.html');
const PDF_URI = 'file:///document.pdf';

// Each image is 16 by 16 pixels, black on the left half and white on the right.
const GRAY_IMAGE = '/Width 16 /Height 16 /ColorSpace /DeviceGray';
const GROUP_4_HEX = '26a2fffffffffffe002002';
const JBIG2_PAGE_HEX = '0000000030000100000013 00000010000000100000000000000000000000';
const JBIG2_REGION_HEX = `000000012600010000001d 000000100000001000000000000000000001 ${GROUP_4_HEX}`;
const SCANNED_IMAGES = {
  'CCITT fax': {
    entries: `${GRAY_IMAGE} /BitsPerComponent 1 /Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns 16 >>`,
    bytes: Buffer.from(GROUP_4_HEX, 'hex'),
  },
  JBIG2: {
    entries: `${GRAY_IMAGE} /BitsPerComponent 1 /Filter /JBIG2Decode`,
    bytes: Buffer.from(`${JBIG2_PAGE_HEX}${JBIG2_REGION_HEX}`.replaceAll(' ', ''), 'hex'),
  },
  'JPEG 2000': {
    entries: `${GRAY_IMAGE} /BitsPerComponent 8 /Filter /JPXDecode`,
    bytes: readFileSync(path.join(__dirname, '../fixtures/halfBlack.jp2')),
  },
};

/** The reader's renderPage resolves to the JPEG's bytes instead of a uri. */
function createReaderOfPdf(page, pdfBytes) {
  const files = {
    getSize: async () => pdfBytes.length,
    readBase64: async () => pdfBytes.toString('base64'),
    writeTemporaryFile: async (_fileName, content, encoding) => Buffer.from(content, encoding),
  };
  async function openConnection() {
    const connection = createPageConnection(readFileSync(PAGE_PATH, 'utf8'), () => {});
    await Promise.all([connection.waitForReply(), openAsWebView(page, connection.pageProps)]);
    return connection;
  }
  return createPdfReader({ files, openConnection });
}

test('lists page sizes with their rotation applied', async ({ page }) => {
  const reader = createReaderOfPdf(page, buildPdf([{}, { rotation: 90 }]));
  expect(await reader.listPageSizes(PDF_URI)).toEqual([
    { width: 595, height: 842 },
    { width: 842, height: 595 },
  ]);
});

test('reads text boxes from the top left of the requested page', async ({ page }) => {
  const reader = createReaderOfPdf(page, buildPdf([{ lines: ['Cover'] }, { lines: ['Müller'] }]));
  expect(await reader.readTextBoxes(PDF_URI, 1)).toEqual([
    { text: 'Müller', x: 50, y: expect.closeTo(50.4), width: expect.closeTo(32.66), height: 12 },
  ]);
});

test('turns text boxes with a rotated page', async ({ page }) => {
  const reader = createReaderOfPdf(page, buildPdf([{ lines: ['Müller'], rotation: 90 }]));
  expect(await reader.readTextBoxes(PDF_URI, 0)).toEqual([
    { text: 'Müller', x: expect.closeTo(779.6), y: 50, width: 12, height: expect.closeTo(32.66) },
  ]);
});

test('renders a page as a JPEG of the requested width', async ({ page }) => {
  const jpeg = await createReaderOfPdf(page, buildPdf([{}])).renderPage(PDF_URI, 0, 1190);
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 1190, height: 1684 });
});

test('renders a very long page within the canvas limit', async ({ page }) => {
  const reader = createReaderOfPdf(page, buildPdf([{ width: 200, height: 10_000 }]));
  const jpeg = await reader.renderPage(PDF_URI, 0, 2000);
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 320, height: 16_000 });
});

test('renders text whose font is not embedded', async ({ page }) => {
  const reader = createReaderOfPdf(page, buildPdf([{ lines: ['Rechnung'] }]));
  const { channels } = await sharp(await reader.renderPage(PDF_URI, 0, 1190)).stats();
  expect(channels[0].min).toBeLessThan(50);
});

for (const [encoding, image] of Object.entries(SCANNED_IMAGES)) {
  test(`renders a scan in ${encoding}`, async ({ page }) => {
    const jpeg = await createReaderOfPdf(page, buildPdf([{ image }])).renderPage(PDF_URI, 0, 200);
    const halves = await sharp(jpeg).resize(2, 1, { fit: 'fill' }).grayscale().raw().toBuffer();
    expect([...halves].map((gray) => (gray < 128 ? 'black' : 'white'))).toEqual(['black', 'white']);
  });
}

for (const [description, pdfBytes, messageKey] of [
  ['a locked PDF', buildPdf([{}], { isLocked: true }), 'common.errors.pdfLocked'],
  ['a truncated PDF', buildPdf([{}]).subarray(0, 80), 'common.errors.pdfUnreadable'],
  ['an empty file', Buffer.alloc(0), 'common.errors.pdfUnreadable'],
  ['a PDF without pages', buildPdf([]), 'common.errors.pdfUnreadable'],
  ['a PDF of 2,001 pages', buildPdf(Array(2001).fill({})), 'common.errors.pdfTooLarge'],
]) {
  test(`rejects ${description} with ${messageKey}`, async ({ page }) => {
    const reader = createReaderOfPdf(page, pdfBytes);
    await expect(reader.listPageSizes(PDF_URI)).rejects.toMatchObject({ messageKey });
  });
}
