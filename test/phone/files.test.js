import { File } from 'expo-file-system';
import { createDeviceFiles } from '../../device/files';
import { StorageFullError } from '../../domain/errors';
import { mountNewDisk, writeCacheFile } from '../support/fakeExpoFileSystem';
import { FILES_CONTRACT } from '../support/filesContract';

jest.mock('expo-file-system', () => jest.requireActual('../support/fakeExpoFileSystem'));

let disk;
let files;
beforeEach(() => {
  disk = mountNewDisk();
  files = createDeviceFiles();
});

test.each(Object.entries(FILES_CONTRACT))('%s', async (_title, { run, expected }) => {
  expect(await run(files)).toEqual(expected);
});

test('a writer fails to close if its file lost content meanwhile', async () => {
  const writer = await files.openWriter('a.bin');
  await writer.append('head', 'utf8');
  await files.writeText('a.bin', '');
  await writer.append('tail', 'utf8');
  await expect(writer.close()).rejects.toThrow('lost appended content');
});

describe('a failed write', () => {
  const failWritesWith = (message) => {
    disk.onOperation = () => {
      throw new Error(message);
    };
  };

  test('is a StorageFullError when no space is free', async () => {
    disk.freeBytes = 2;
    await expect(files.writeText('a.json', 'text')).rejects.toThrow(StorageFullError);
  });

  test('is a StorageFullError on ENOSPC when the free space is unknown', async () => {
    disk.freeBytes = null;
    failWritesWith('java.io.IOException: write failed: ENOSPC (No space left on device)');
    await expect(files.writeText('a.json', 'text')).rejects.toThrow(StorageFullError);
  });

  test('keeps its own error for any other cause', async () => {
    failWritesWith('EIO');
    await expect(files.writeText('a.json', 'text')).rejects.toThrow('EIO');
  });
});

describe('removeStaleTemporaryFiles', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['Headbadge/1-1/backup.json', 5, true],
    ['Headbadge/1-1/backup.json', 120, false],
    ['Print/report.pdf', 5, false],
    ['ImageManipulator/small.jpg', 5, false],
    ['DocumentPicker/backup.json', 5, false],
    ['ImagePicker/pending.jpg', 120, true],
    ['ImagePicker/abandoned.jpg', 3000, false],
    ['ExponentAsset-font.ttf', 3000, true],
  ])('%s, %i minutes old at launch, is kept: %s', async (path, ageMinutes, isKept) => {
    const uri = writeCacheFile(path, 'content');
    jest.advanceTimersByTime(ageMinutes * 60_000);
    await createDeviceFiles().removeStaleTemporaryFiles();
    expect(new File(uri).exists).toBe(isKept);
  });

  test('keeps files of the current run, however old', async () => {
    const uri = writeCacheFile('Print/report.pdf', 'content');
    jest.advanceTimersByTime(3000 * 60_000);
    await files.removeStaleTemporaryFiles();
    expect(new File(uri).exists).toBe(true);
  });
});
