/**
 * The app's private directory and its temporary files. Every method returns a promise.
 * A `path` is relative to the private directory and cannot leave it. A `uri` comes from
 * resolveUri, a picker or a temporary file. Writes create missing parent directories and
 * reject with StorageFullError when the disk is full.
 */
export const Files = [
  'readText', // (path) → string
  'writeText', // (path, text). Not atomic: write under a new name, then move.
  'exists', // (path) → boolean
  'listNames', // (directoryPath) → string[], empty if the directory is missing
  'move', // (sourcePath, targetPath). Rejects if targetPath exists.
  'remove', // (path). Removes a file or directory; a missing path is no error.
  'copyFromUri', // (uri, targetPath)
  'resolveUri', // (path) → uri

  'getSize', // (uri) → byte count
  'computeHash', // (uri) → hex digest of the content
  'readBase64', // (uri) → string

  'writeTemporaryFile', // (fileName, content, encoding: 'utf8' | 'base64') → uri
  'copyToTemporaryFile', // (uri, fileName) → uri
  'removeTemporaryFile', // (uri). Also takes the results of pickers, Images and Printer.
  'removeStaleTemporaryFiles', // (). Removes what earlier runs of the app left behind.
  'getFreeBytes', // () → number, or null if unknown

  // For files too large to hold in memory. A writer starts an empty file, and has
  // append(content, encoding: 'utf8' | 'base64'), close() → uri, and discard().
  'readBytes', // (uri, offset, byteCount) → Uint8Array, shorter at the end of the file
  'convertBytesToText', // (bytes, encoding: 'utf8' | 'base64') → string
  'openWriter', // (path) → writer
  'openTemporaryWriter', // (fileName) → writer
];
