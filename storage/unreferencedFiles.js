import { RECORD_TYPES } from '../domain/recordTypes';
import { ATTACHMENTS_DIRECTORY, DAMAGED_DIRECTORY, getThumbnailPath, listPaths } from './paths';

export const listReferencedPaths = (type, records) =>
  records.flatMap((record) => RECORD_TYPES[type].listFilePaths(record));

async function findUnreferencedPaths(tables, candidatePaths) {
  const paths = new Set(candidatePaths);
  for (const type of Object.keys(RECORD_TYPES)) {
    // Stopping early leaves the remaining tables unloaded.
    if (paths.size === 0) break;
    for (const path of listReferencedPaths(type, await tables.getAll(type))) paths.delete(path);
  }
  return [...paths];
}

async function removeAttachments(files, paths) {
  for (const path of paths) {
    await files.remove(getThumbnailPath(path));
    await files.remove(path);
  }
}

/** Removes those of `candidatePaths` that no committed record names, with their thumbnails. */
export async function removeUnreferencedFiles(files, tables, candidatePaths) {
  await removeAttachments(files, await findUnreferencedPaths(tables, candidatePaths));
}

/** Removes the attachments that an interrupted transaction left behind. */
export async function removeOrphanFiles(files, tables) {
  const paths = await findUnreferencedPaths(tables, await listPaths(files, ATTACHMENTS_DIRECTORY));
  // After a rollback, an unreferenced file may belong to a record that was lost.
  if (!(await files.exists(DAMAGED_DIRECTORY))) await removeAttachments(files, paths);
}
