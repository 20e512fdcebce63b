import {
  detectMimeType,
  getFileExtension,
  getFileKind,
} from '../../../domain/attachments/fileTypes';

test.each([
  ['scan.HEIC', null, 'image/heic'],
  ['invoice.pdf', 'application/x-download', 'application/pdf'],
  ['really-png.jpg', 'image/png', 'image/png'],
  ['notes.txt', 'text/plain', 'text/plain'],
  [null, null, 'application/octet-stream'],
])('a file named %s of type %s is %s', (fileName, mimeType, expected) => {
  expect(detectMimeType({ fileName, mimeType })).toBe(expected);
});

test.each([
  [{ fileUri: 'attachments/imported-photo.bin' }, 'image'],
  [{ mimeType: 'application/pdf' }, 'pdf'],
  [{ mimeType: 'image/tiff' }, 'other'],
  [{ mimeType: 'image/svg+xml' }, 'other'],
])('the kind of %j is %s', (attachment, expected) => {
  expect(getFileKind(attachment)).toBe(expected);
});

test.each([
  ['IMG_1.HEIC', 'image/jpeg', 'jpg'],
  ['Vertrag.DOCX', 'application/octet-stream', 'docx'],
  ['a./../../records', 'text/plain', 'bin'],
])('a draft named %s of type %s is stored as .%s', (fileName, mimeType, expected) => {
  expect(getFileExtension({ fileName, mimeType })).toBe(expected);
});
