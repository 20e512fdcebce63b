import { createFileResult, createImageResult } from '../support/mockPickers';
import { createTestStore } from '../support/createTestStore';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import Toast from 'react-native-toast-message';
import { createDeviceImages } from '../../device/images';
import { createDevicePickers } from '../../device/pickers';
import { PermissionDeniedError } from '../../domain/errors';
import { createRotatedDraft, pickDrafts } from '../../services/drafts.service';
import { unreleasedObjects } from '../support/fakeExpoImageManipulator';

jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));

let platform;
let disk;
beforeEach(async () => {
  const device = await createTestStore();
  disk = device.disk;
  platform = {
    files: device.files,
    images: createDeviceImages(),
    pickers: createDevicePickers(),
    keyValueStore: { setItem: async () => {} },
  };
  Toast.show.mockClear();
});

const pickFrom = (source, purpose) => pickDrafts(platform, { source, target: { purpose } });
const readImage = async (draft) => JSON.parse(await new File(draft.uri).text());

async function pickImage(purpose, image) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(createImageResult(image));
  const [draft] = await pickFrom('library', purpose);
  return draft;
}

test.each(['camera', 'library', 'files'])(
  'cancelling the source "%s" gives no draft',
  async (source) => {
    expect(await pickFrom(source, 'paper')).toEqual([]);
  },
);

test('case 3: a sideways photo becomes upright and smaller, without GPS data', async () => {
  const draft = await pickImage('photo', { orientation: 6, hasGps: true });
  expect(await readImage(draft)).toEqual({ width: 1800, height: 2400 });
});

test('an image that needs no resizing also loses its GPS data', async () => {
  const draft = await pickImage('paper', { width: 640, height: 480, hasGps: true });
  expect(await readImage(draft)).toEqual({ width: 640, height: 480 });
});

test.each([
  ['photo', 'image/heic', 'image/jpeg'],
  ['paper', 'image/heic', 'image/jpeg'],
  ['paper', 'image/png', 'image/png'],
])('a %s of type %s becomes %s', async (purpose, mimeType, expectedType) => {
  expect((await pickImage(purpose, { mimeType })).mimeType).toBe(expectedType);
});

test('a long receipt keeps its width', async () => {
  const size = { width: 1100, height: 9000 };
  expect(await readImage(await pickImage('paper', size))).toEqual(size);
});

test('a very long receipt is reduced to 24 megapixels', async () => {
  const draft = await pickImage('paper', { width: 2400, height: 14_400 });
  expect(await readImage(draft)).toEqual({ width: 2000, height: 12_000 });
});

test('a photo is dated from its EXIF data', async () => {
  const exif = { DateTimeOriginal: '2024:03:14 10:22:01', OffsetTimeOriginal: '+01:00' };
  expect((await pickImage('photo', { exif })).takenAt).toBe('2024-03-14T09:22:01.000Z');
});

test("the picker's copy, which has the GPS data, is removed", async () => {
  await pickImage('photo', { hasGps: true });
  expect(disk.listChildPaths(`${disk.cachePath}/ImagePicker`)).toEqual([]);
});

test('every decoded image is released', async () => {
  await createRotatedDraft(platform, await pickImage('photo'));
  expect(unreleasedObjects.size).toBe(0);
});

test('a rotated draft keeps the hash of the picked file', async () => {
  const draft = await pickImage('paper', { width: 600, height: 800 });
  const rotatedDraft = await createRotatedDraft(platform, draft);

  expect(await readImage(rotatedDraft)).toEqual({ width: 800, height: 600 });
  expect(rotatedDraft.fileHash).toBe(draft.fileHash);
});

test('a PDF with a generic type is recognised and kept byte for byte', async () => {
  const file = { name: 'Invoice.PDF', mimeType: 'application/octet-stream', content: '%PDF-1.7' };
  getDocumentAsync.mockResolvedValue(createFileResult(file));
  const [draft] = await pickFrom('files', 'paper');

  expect(draft).toMatchObject({ fileName: 'Invoice.PDF', mimeType: 'application/pdf' });
  expect(await new File(draft.uri).text()).toBe('%PDF-1.7');
});

test('on a nearly full disk there is no draft, and a toast says why', async () => {
  disk.freeBytes = 1000;

  expect(await pickImage('photo')).toBeUndefined();
  expect(Toast.show.mock.lastCall[0].props.messageKey).toBe('common.errors.storageFull');
});

test('a storage permission denied on Android 9 counts as a denied camera', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await expect(pickFrom('camera', 'photo')).rejects.toThrow(PermissionDeniedError);
});
