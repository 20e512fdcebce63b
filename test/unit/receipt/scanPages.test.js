import { extractSuggestions } from '../../../domain/receipt/extractSuggestions';
import { MAX_SCANNED_PAGE_COUNT, scanPages } from '../../../domain/receipt/scanPages';
import { EXTRACTION_OPTIONS, getTopValues } from '../../support/extractFromText';
import { layOutText } from '../../support/layOutText';

const FIRST_PAGE = 'Zweirad Hollerbach\nKirchweg 12\nRechnungsdatum 04.01.2027\nÜbertrag 999,00';
const LAST_PAGE =
  'Nordkamp Bikes GmbH Trekkingrad\nEndmontage und Einstellung 300,00\nGesamtbetrag 1.299,00';

const createPhotoPage = (text) => ({
  recognize: jest.fn(async ({ onProgress }) => {
    onProgress(0.5);
    return extractSuggestions([layOutText(text)], EXTRACTION_OPTIONS);
  }),
});

const createPdfPage = (textLayer, printedText = textLayer) => ({
  ...createPhotoPage(printedText),
  readTextBoxes: jest.fn(async () => layOutText(textLayer)),
});

const scan = (pages, options) => scanPages(pages, { ...EXTRACTION_OPTIONS, ...options });

test('reads a text layer without recognition', async () => {
  const page = createPdfPage(FIRST_PAGE);
  expect(getTopValues(await scan([page])).date).toBe('2027-01-04');
  expect(page.recognize).not.toHaveBeenCalled();
});

test.each([
  ['is empty', ''],
  ['is only a stamp', 'Scanned with an app'],
  ['has no readable characters', '\ue001\ue002#$%'.repeat(40)],
])('recognises a page whose text layer %s', async (_title, textLayer) => {
  expect(getTopValues(await scan([createPdfPage(textLayer, FIRST_PAGE)])).date).toBe('2027-01-04');
});

test('takes the seller from the first photo and the total from the last', async () => {
  expect(getTopValues(await scan([FIRST_PAGE, LAST_PAGE].map(createPhotoPage)))).toEqual({
    date: '2027-01-04',
    amount: '1299.00',
    vendor: 'Zweirad Hollerbach',
  });
});

test('joins the text of all pages in their order', async () => {
  const suggestions = await scan([createPdfPage(FIRST_PAGE), createPhotoPage(LAST_PAGE)]);
  expect(suggestions.filter(({ field }) => field === 'text').map(({ value }) => value)).toEqual([
    `${FIRST_PAGE}\n${LAST_PAGE}`,
  ]);
});

test('suggests a value once, however many pages repeat it', async () => {
  const suggestions = await scan([FIRST_PAGE, FIRST_PAGE].map(createPhotoPage));
  expect(suggestions.filter(({ field }) => field === 'date')).toHaveLength(1);
});

test('returns nothing for pages without text', async () => {
  expect(await scan([createPhotoPage('')])).toEqual([]);
});

test('stops at the page limit', async () => {
  const page = createPdfPage(FIRST_PAGE);
  await scan(Array(200).fill(page));
  expect(page.readTextBoxes).toHaveBeenCalledTimes(MAX_SCANNED_PAGE_COUNT);
});

test('reports progress across pages', async () => {
  const onProgress = jest.fn();
  await scan([FIRST_PAGE, LAST_PAGE].map(createPhotoPage), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('reads no further page after an abort', async () => {
  const controller = new AbortController();
  const pages = [FIRST_PAGE, LAST_PAGE].map(createPhotoPage);
  await expect(
    scan(pages, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  expect(pages[1].recognize).not.toHaveBeenCalled();
});
