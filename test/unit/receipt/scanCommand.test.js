// Runs the real recogniser, once for all files, through the scan command.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { simulateCamera } from '../../../scripts/scan/benchmark/simulateCamera';
import { buildPdf } from '../../support/buildPdf';
import { getTopValues } from '../../support/extractFromText';

const LINES = [
  'Zweirad Hollerbach GmbH',
  'Kirchweg 12, 26122 Oldenburg',
  'Rechnungsdatum 04.01.2024',
  'Trekkingrad Nordkamp 1.091,60',
  'Rahmennummer WTU123C4567K',
  'Mehrwertsteuer 19 % 207,40',
  'Gesamtbetrag EUR 1.299,00',
];
const EXPECTED_VALUES = {
  date: '2024-01-04',
  amount: '1299.00',
  vendor: 'Zweirad Hollerbach GmbH',
  frameNumber: 'WTU123C4567K',
};
const [WIDTH, HEIGHT] = [900, 700];
const FONT_PATH = require.resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf');

const createPaper = () =>
  sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: 'white' } });

async function buildFiles() {
  const text = {
    text: LINES.join('\n'),
    font: 'Liberation Sans 30',
    fontfile: FONT_PATH,
    spacing: 18,
    rgba: true,
  };
  const scan = await createPaper()
    .composite([{ input: { text } }])
    .jpeg()
    .toBuffer();
  const imageEntries = `/Width ${WIDTH} /Height ${HEIGHT} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode`;
  return {
    'upright.jpg': scan,
    'sideways.jpg': await sharp(scan).rotate(90).toBuffer(),
    'upside-down.jpg': await sharp(scan).rotate(180).toBuffer(),
    'tilted.jpg': await sharp(scan).rotate(-33, { background: 'gray' }).toBuffer(),
    'faint.jpg': await sharp(scan).linear(0.2, 190).toBuffer(),
    'white-on-black.jpg': await sharp(scan).negate().toBuffer(),
    'transparent.png': await sharp({ text }).png().toBuffer(),
    'camera.jpg': await simulateCamera(scan, 'test'),
    'text-layer.pdf': buildPdf([{ lines: LINES }]),
    'scanned.pdf': buildPdf([
      { width: WIDTH, height: HEIGHT, image: { entries: imageEntries, bytes: scan } },
    ]),
    'blank.jpg': await simulateCamera(await createPaper().jpeg().toBuffer(), 'test'),
    'one-pixel.png': await createPaper().resize(1, 1).png().toBuffer(),
    'damaged.jpg': Buffer.from('not an image'),
  };
}

let directory;
let exitCode;
let resultsByFile;

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'headbadge-scan-'));
  const files = await buildFiles();
  for (const [name, bytes] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), bytes);
  }
  const { stdout, status } = spawnSync(
    process.execPath,
    [
      require.resolve('tsx/cli'),
      require.resolve('../../../scripts/scan/scanFiles'),
      ...Object.keys(files),
    ],
    { encoding: 'utf8', env: { ...process.env, INIT_CWD: directory } },
  );
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  resultsByFile = Object.fromEntries(results.map((result) => [result.file, result]));
  exitCode = status;
});

afterAll(() => rmSync(directory, { recursive: true }));

test.each([
  'upright.jpg',
  'sideways.jpg',
  'upside-down.jpg',
  'tilted.jpg',
  'faint.jpg',
  'white-on-black.jpg',
  'transparent.png',
  'camera.jpg',
  'text-layer.pdf',
  'scanned.pdf',
])('reads every field of %s', (file) => {
  expect(getTopValues(resultsByFile[file].suggestions)).toEqual(EXPECTED_VALUES);
});

test.each(['blank.jpg', 'one-pixel.png'])('suggests nothing for %s', (file) => {
  expect(resultsByFile[file]).toEqual({ file, ms: expect.any(Number), suggestions: [] });
});

test('reports a damaged file and exits with code 1', () => {
  expect(resultsByFile['damaged.jpg'].error).toMatch(/unsupported image format/);
  expect(exitCode).toBe(1);
});
