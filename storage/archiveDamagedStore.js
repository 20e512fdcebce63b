import {
  ATTACHMENTS_DIRECTORY,
  DAMAGED_DIRECTORY,
  listPaths,
  RECORDS_DIRECTORY,
  THUMBNAILS_DIRECTORY,
} from './paths';

/** Moves `paths` into a new numbered directory that the app never reads or deletes. */
export async function archivePaths(files, paths) {
  const archiveNumber = (await files.listNames(DAMAGED_DIRECTORY)).length + 1;
  for (const path of paths) await files.move(path, `${DAMAGED_DIRECTORY}/${archiveNumber}/${path}`);
}

/** Moves all stored data aside, so that an empty store opens and a backup can be restored. */
export async function archiveDamagedStore(files) {
  await files.remove(THUMBNAILS_DIRECTORY);
  await archivePaths(files, [
    ...(await listPaths(files, ATTACHMENTS_DIRECTORY)),
    ...(await listPaths(files, RECORDS_DIRECTORY)),
  ]);
}
