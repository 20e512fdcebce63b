import { ignoreFailure } from './storeErrors';

const getMirrorPath = (path) => `${path}.mirror`;
const getPendingPath = (path) => `${path}.pending`;

export const listCopyPaths = (path) => [path, getMirrorPath(path)];

/** Writes `text` to `path` and to its mirror. Not atomic. */
export async function writeMirroredFile(files, path, text) {
  for (const copyPath of listCopyPaths(path)) await files.writeText(copyPath, text);
}

/** Like writeMirroredFile, but the new file appears at `path` complete or not at all. */
export async function publishMirroredFile(files, path, text) {
  const pendingPath = getPendingPath(path);
  await writeMirroredFile(files, pendingPath, text);
  await files.move(pendingPath, path);
  await ignoreFailure(files.move(getMirrorPath(pendingPath), getMirrorPath(path)));
}

async function readCopy(files, path, isValid) {
  try {
    const text = await files.readText(path);
    const value = JSON.parse(text);
    return isValid(value, text) ? { value, text } : null;
  } catch {
    return null;
  }
}

/**
 * Returns `{ value, wasRepaired }` from the first copy of the JSON file that passes
 * `isValid(value, text)`, or null if neither does. A damaged file is rewritten from its mirror.
 */
export async function readMirroredFile(files, path, isValid) {
  const primary = await readCopy(files, path, isValid);
  if (primary) return { value: primary.value, wasRepaired: false };

  const mirror = await readCopy(files, getMirrorPath(path), isValid);
  if (!mirror) return null;
  await ignoreFailure(files.writeText(path, mirror.text));
  return { value: mirror.value, wasRepaired: true };
}
