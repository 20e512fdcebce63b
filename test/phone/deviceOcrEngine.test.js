import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { isSupported, recognizeText } from 'expo-mlkit-ocr';
import { Unavailable } from '../../context/interfaces/OcrEngine';
import { createDeviceOcrEngine } from '../../dev/local/deviceOcrEngine';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-mlkit-ocr', () => ({ isSupported: jest.fn(), recognizeText: jest.fn() }));

const IMAGE_URI = 'file:///receipt.jpg';
const buildLine = (text, x, y) => ({
  text,
  boundingBox: { x, y, width: text.length * 16, height: 30 },
});
const LINES = [
  buildLine('Radhaus am Markt GmbH', 40, 40),
  buildLine('Netto', 40, 400),
  buildLine('Gesamtbetrag', 40, 460),
  buildLine('1.091,60 €', 700, 401),
  buildLine('1.299,00 €', 700, 461),
];
const { recognize } = createDeviceOcrEngine();

beforeEach(() => {
  getLocales.mockReturnValue([{ languageTag: 'de-DE', regionCode: 'DE' }]);
  requireOptionalNativeModule.mockReturnValue({});
  isSupported.mockReturnValue(true);
});

test.each([
  ["ML Kit's block per column", [{ lines: LINES.slice(0, 3) }, { lines: LINES.slice(3) }]],
  ["Vision's single block", [{ lines: LINES }]],
  ['blocks with an unlocated line', [{ lines: [{ text: '9,99', boundingBox: {} }, ...LINES] }]],
])('finds the total in %s', async (_description, blocks) => {
  recognizeText.mockResolvedValue({ blocks });
  const suggestions = await recognize(IMAGE_URI);
  expect(suggestions.find(({ field }) => field === 'amount')).toMatchObject({
    value: '1299.00',
    source: 'device',
  });
});

test.each([
  ['Android', []],
  ['iOS', [{ lines: [] }]],
])('suggests nothing for an image without text on %s', async (_platform, blocks) => {
  recognizeText.mockResolvedValue({ blocks });
  expect(await recognize(IMAGE_URI)).toEqual([]);
});

test.each([
  ['en-US', 'US', '2025-03-04'],
  ['en-PH', 'PH', '2025-03-04'],
  ['en-GB', 'US', '2025-04-03'],
])(
  'locale %s in region %s reads 03/04/2025 as %s',
  async (languageTag, regionCode, expectedDate) => {
    getLocales.mockReturnValue([{ languageTag, regionCode }]);
    recognizeText.mockResolvedValue({
      blocks: [{ lines: [buildLine('Date 03/04/2025', 40, 40)] }],
    });
    const suggestions = await recognize(IMAGE_URI);
    expect(suggestions.find(({ field }) => field === 'date').value).toBe(expectedDate);
  },
);

test('is unavailable where the native module is missing', async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  await expect(recognize(IMAGE_URI)).rejects.toThrow(Unavailable);
});

test('is unavailable on an unsupported OS version', async () => {
  isSupported.mockReturnValue(false);
  await expect(recognize(IMAGE_URI)).rejects.toThrow(Unavailable);
});

test('rejects on abort without waiting for the native call', async () => {
  recognizeText.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const recognition = recognize(IMAGE_URI, { signal: controller.signal });
  controller.abort();
  await expect(recognition).rejects.toMatchObject({ name: 'AbortError' });
});
