export const RECORDS_DIRECTORY = 'records';
export const ATTACHMENTS_DIRECTORY = 'attachments';
export const THUMBNAILS_DIRECTORY = 'thumbnails';
export const DAMAGED_DIRECTORY = 'damaged';

export const getAttachmentPath = (id, extension) => `${ATTACHMENTS_DIRECTORY}/${id}.${extension}`;

export const getThumbnailPath = (fileUri) =>
  `${THUMBNAILS_DIRECTORY}/${fileUri.split('/').pop()}.jpg`;

export async function listPaths(files, directoryPath) {
  const names = await files.listNames(directoryPath);
  return names.map((name) => `${directoryPath}/${name}`);
}
