import { printToFileAsync } from 'expo-print';
import { createDeviceFiles } from '../../device/files';
import { createDevicePrinter } from '../../device/printer';
import { mountNewDisk, writeCacheFile } from '../support/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/fakeExpoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PRINT_JOB = {
  html: '<p>Gravel</p>',
  paperSize: { width: 595, height: 842 },
  fileName: 'Gravel.pdf',
};

async function sharePdf() {
  mountNewDisk();
  // Both platforms write to a random name in the cache's Print directory.
  const printedUri = writeCacheFile('Print/0b6c1f.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri: printedUri, numberOfPages: 1 });
  const files = createDeviceFiles();
  const shareFile = jest.fn();
  await createDevicePrinter({ files, sharing: { shareFile } }).sharePdf(PRINT_JOB);
  return { files, printedUri, sharedFile: shareFile.mock.calls[0][0] };
}

test('prints at the paper size, ignoring the system font size', async () => {
  await sharePdf();

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: PRINT_JOB.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('shares the PDF under its readable name', async () => {
  const { files, sharedFile } = await sharePdf();

  expect(sharedFile).toMatchObject({
    uri: expect.stringMatching(/\/Gravel\.pdf$/),
    mimeType: 'application/pdf',
  });
  expect(atob(await files.readBase64(sharedFile.uri))).toBe('%PDF');
});

test('removes the file that expo-print wrote', async () => {
  const { files, printedUri } = await sharePdf();

  await expect(files.readBase64(printedUri)).rejects.toThrow();
});
