import { getThumbnailPath, THUMBNAILS_DIRECTORY } from './paths';
import { createTaskQueue } from '../domain/taskQueue';

const PENDING_PATH = `${THUMBNAILS_DIRECTORY}/pending`;

// One at a time, because each thumbnail decodes a full image.
const enqueue = createTaskQueue();

async function writeThumbnail(files, fileUri, renderThumbnail) {
  const path = getThumbnailPath(fileUri);
  const temporaryUri = await renderThumbnail(await files.resolveUri(fileUri));
  try {
    // The rename keeps a half-written file from passing for a thumbnail after a crash.
    await files.remove(PENDING_PATH);
    await files.copyFromUri(temporaryUri, PENDING_PATH);
    await files.move(PENDING_PATH, path);
  } finally {
    await files.removeTemporaryFile(temporaryUri);
  }
  // The attachment may have been deleted in the meantime.
  if (!(await files.exists(fileUri))) await files.remove(path);
}

/**
 * Returns the uri of the thumbnail of `fileUri`. A missing one is made with
 * `renderThumbnail(sourceUri)` → temporary uri, unless `signal` aborts while it is queued.
 */
export async function resolveThumbnailUri(files, fileUri, { renderThumbnail, signal }) {
  const path = getThumbnailPath(fileUri);
  if (!(await files.exists(path))) {
    await enqueue(async () => {
      if (signal.aborted) throw new Error(`The thumbnail of fileUri "${fileUri}" was aborted`);
      if (!(await files.exists(path))) await writeThumbnail(files, fileUri, renderThumbnail);
    });
  }
  return files.resolveUri(path);
}
