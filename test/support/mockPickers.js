// Import this first. It replaces the picker and image libraries, and resets them for each test.
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { writeCacheFile } from './fakeExpoFileSystem';

jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeExpoImageManipulator'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// It has no media library permission methods, so a call to one fails the test.
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const CANCELED_RESULT = { canceled: true, assets: null };

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReset().mockResolvedValue(CANCELED_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  getDocumentAsync.mockResolvedValue(CANCELED_RESULT);
});

/** Writes an image into the cache, as expo-image-picker does, and returns the picker's result. */
export function createImageResult({ mimeType = 'image/jpeg', exif = null, ...image } = {}) {
  const fileName = `IMG_0001.${mimeType.split('/')[1]}`;
  const content = JSON.stringify({ width: 4032, height: 3024, ...image });
  const uri = writeCacheFile(`ImagePicker/${fileName}`, content);
  return { canceled: false, assets: [{ uri, fileName, mimeType, exif }] };
}

/** Writes a file into the cache, as expo-document-picker does, and returns the picker's result. */
export const createFileResult = ({ name, mimeType, content }) => ({
  canceled: false,
  assets: [{ uri: writeCacheFile(`DocumentPicker/${name}`, content), name, mimeType }],
});
