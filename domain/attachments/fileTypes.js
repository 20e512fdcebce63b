// An attachment is a draft, `{ uri, mimeType, fileName, fileHash }`, which is a temporary file,
// or a stored attachment, which has a relative `fileUri` in place of `uri`.

const MIME_TYPES_BY_EXTENSION = new Map([
  ['jpg', 'image/jpeg'],
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['gif', 'image/gif'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
  ['pdf', 'application/pdf'],
]);
const GENERIC_MIME_TYPE = 'application/octet-stream';
// Phones cannot decode these as one image: a TIFF can hold several pages.
const UNSUPPORTED_IMAGE_TYPES = ['image/svg+xml', 'image/tiff'];
const TRANSPARENT_IMAGE_TYPES = ['image/png', 'image/webp', 'image/gif'];

const parseExtension = (name) => /\.([a-z0-9]{1,8})$/i.exec(name ?? '')?.[1].toLowerCase();

export const isDraft = (attachment) => !attachment.fileUri;

/** Mail and cloud apps often report no type or a generic one. The extension then decides. */
export function detectMimeType({ fileName, mimeType }) {
  if (mimeType?.startsWith('image/')) return mimeType;
  return MIME_TYPES_BY_EXTENSION.get(parseExtension(fileName)) ?? mimeType ?? GENERIC_MIME_TYPE;
}

/** Also takes a photo record, which has no `mimeType`. */
export const getMimeType = ({ mimeType, fileUri }) =>
  mimeType ?? MIME_TYPES_BY_EXTENSION.get(parseExtension(fileUri)) ?? 'image/jpeg';

/** Returns 'image', 'pdf' or 'other'. */
export function getFileKind(attachment) {
  const mimeType = getMimeType(attachment);
  if (mimeType === 'application/pdf') return 'pdf';
  const isImage = mimeType.startsWith('image/') && !UNSUPPORTED_IMAGE_TYPES.includes(mimeType);
  return isImage ? 'image' : 'other';
}

/** The extension of the content. That of `fileName` is outdated once an image is converted. */
export function getFileExtension(attachment) {
  const mimeType = getMimeType(attachment);
  const [knownExtension] = [...MIME_TYPES_BY_EXTENSION].find(([, type]) => type === mimeType) ?? [];
  return knownExtension ?? parseExtension(attachment.fileUri ?? attachment.fileName) ?? 'bin';
}

/** The format to re-encode an image in. JPEG would turn transparent areas black. */
export const getOutputFormat = (attachment) =>
  TRANSPARENT_IMAGE_TYPES.includes(getMimeType(attachment)) ? 'png' : 'jpeg';
