import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { parseExifTime } from '../domain/attachments/parseExifTime';
import { PermissionDeniedError } from '../domain/errors';

// At quality 1 the picker copies the original, so an image is compressed only once.
const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: true };

const listImages = (result) =>
  (result?.assets ?? []).map(({ uri, fileName, mimeType, exif }) => ({
    uri,
    fileName: fileName ?? null,
    mimeType: mimeType ?? 'image/jpeg',
    takenAt: parseExifTime(exif),
  }));

async function captureImage() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('camera');
  const result = await ImagePicker.launchCameraAsync(IMAGE_OPTIONS).catch((error) => {
    // Up to Android 9, the camera also asks for the storage permission.
    const isDenied = error.code === 'ERR_USER_REJECTED_PERMISSIONS';
    throw isDenied ? new PermissionDeniedError('camera') : error;
  });
  // Android names a new image with a UUID, which is useless as a label.
  return listImages(result).map((image) => ({ ...image, fileName: null }));
}

// The system's picker runs outside the app, so it needs no media library permission.
const pickImages = async ({ allowsMultiple }) =>
  listImages(
    await ImagePicker.launchImageLibraryAsync({
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: true,
    }),
  );

async function pickFiles({ allowsMultiple }) {
  const { assets } = await getDocumentAsync({ multiple: allowsMultiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    fileName: name,
    mimeType: mimeType || null,
  }));
}

const recoverImages = async () => listImages(await ImagePicker.getPendingResultAsync());

/** The Pickers interface on expo-image-picker and expo-document-picker. */
export const createDevicePickers = () => ({
  captureImage,
  pickImages,
  pickFiles,
  recoverImages,
});
