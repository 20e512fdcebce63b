import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { BYTES_PER_MEGABYTE } from '../constants/limits';
import { StorageFullError } from '../domain/errors';
import { requireContainedPath } from '../domain/relativePaths';

const HOUR_MS = 60 * 60 * 1000;
const TEMPORARY_DIRECTORY = 'Headbadge';
const LOW_DISK_BYTES = 10 * BYTES_PER_MEGABYTE;

// Cache directory → minimum age of a stale file. Another app may still be reading a shared file,
// and getPendingResultAsync recovers an image that was taken before this run.
const STALE_AGES_MS = {
  [TEMPORARY_DIRECTORY]: HOUR_MS,
  DocumentPicker: 0,
  ImageManipulator: 0,
  ImagePicker: 24 * HOUR_MS,
  Print: 0,
};

// A full disk has no error code. Android names ENOSPC, and iOS gives a localised sentence.
function isDiskFull(error, byteCount) {
  const freeBytes = Paths.availableDiskSpace ?? Infinity;
  return /ENOSPC|No space left/.test(error.message) || freeBytes < byteCount + LOW_DISK_BYTES;
}

async function detectFullDisk(file, byteCount, operation) {
  try {
    return await operation();
  } catch (error) {
    throw isDiskFull(error, byteCount) ? new StorageFullError(file.uri, error) : error;
  }
}

/** Creates the parent directory of `file`, calls `write`, and returns the file's uri. */
const runWrite = (file, byteCount, write) =>
  detectFullDisk(file, byteCount, async () => {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await write();
    return file.uri;
  });

const writeFile = (file, content, encoding) =>
  runWrite(file, content.length, () => file.write(content, { encoding }));

function copyFile(sourceUri, target) {
  const source = new File(sourceUri);
  return runWrite(target, source.size ?? 0, () => source.copy(target));
}

function runWithHandle(file, mode, operation) {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

// On a full disk, write() with `append` raises an uncatchable exception on iOS, and write() with
// bytes stops short silently on Android. A handle throws on both.
const appendBytes = (file, bytes) =>
  runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));

const readBytes = async (uri, offset, byteCount) =>
  runWithHandle(new File(uri), FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  });

// `size` and `md5` are null, not errors, for a file that cannot be read.
function readProperty(uri, property) {
  const value = new File(uri)[property];
  if (value === null) throw new Error(`Cannot read ${property} of uri "${uri}"`);
  return value;
}

function removeEntriesBefore(directory, cutoffTime) {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (entry.info().modificationTime < cutoffTime) entry.delete();
  }
}

/** The Files interface on expo-file-system. */
export function createDeviceFiles() {
  const { document: documentDirectory, cache: cacheDirectory } = Paths;
  const scratchFile = new File(cacheDirectory, 'scratch');
  const launchTime = Date.now();
  let temporaryFileCount = 0;

  const getFile = (path) => new File(documentDirectory, requireContainedPath(path));
  const getDirectory = (path) => new Directory(documentDirectory, requireContainedPath(path));
  const findEntry = (path) => [getFile(path), getDirectory(path)].find((entry) => entry.exists);

  // Each file gets its own directory, because the share sheet shows the file's real name.
  function allocateTemporaryFile(fileName) {
    temporaryFileCount += 1;
    const path = `${TEMPORARY_DIRECTORY}/${launchTime}-${temporaryFileCount}/${fileName}`;
    return new File(cacheDirectory, requireContainedPath(path));
  }

  // Expo's TextDecoder is a per-byte JavaScript loop, and atob and btoa only take strings.
  // Writing a file in one encoding and reading it in another keeps the conversion native.
  // `convert` is synchronous, so calls cannot overlap on the one file.
  const convertInScratchFile = (byteCount, convert) =>
    detectFullDisk(scratchFile, byteCount, () => {
      try {
        return convert();
      } finally {
        if (scratchFile.exists) scratchFile.delete();
      }
    });

  const convertBytesToText = (bytes, encoding) =>
    convertInScratchFile(bytes.length, () => {
      scratchFile.write('');
      appendBytes(scratchFile, bytes);
      return encoding === 'base64' ? scratchFile.base64Sync() : scratchFile.textSync();
    });

  const decodeBase64 = (base64) =>
    convertInScratchFile(base64.length, () => {
      scratchFile.write(base64, { encoding: 'base64' });
      return scratchFile.bytesSync();
    });

  async function openWriter(file) {
    await writeFile(file, '', 'utf8');
    let byteCount = 0;
    return {
      async append(content, encoding) {
        const bytes =
          encoding === 'base64' ? await decodeBase64(content) : new TextEncoder().encode(content);
        await detectFullDisk(file, bytes.length, () => appendBytes(file, bytes));
        byteCount += bytes.length;
      },
      async close() {
        // Android may clear the cache at any time, and the next append starts a new file.
        if (file.size !== byteCount) throw new Error(`File "${file.uri}" lost appended content`);
        return file.uri;
      },
      discard: async () => file.delete(),
    };
  }

  return {
    readText: async (path) => getFile(path).text(),
    writeText: async (path, text) => writeFile(getFile(path), text, 'utf8'),
    exists: async (path) => findEntry(path) !== undefined,
    async listNames(directoryPath) {
      const directory = getDirectory(directoryPath);
      // Unlike list(), info() does not construct a native object for each entry.
      return directory.exists ? directory.info().files : [];
    },
    async move(sourcePath, targetPath) {
      const target = getFile(targetPath);
      await runWrite(target, 0, () => getFile(sourcePath).move(target));
    },
    remove: async (path) => findEntry(path)?.delete(),
    copyFromUri: async (uri, targetPath) => copyFile(uri, getFile(targetPath)),
    resolveUri: async (path) => getFile(path).uri,

    getSize: async (uri) => readProperty(uri, 'size'),
    computeHash: async (uri) => readProperty(uri, 'md5'),
    readBase64: async (uri) => new File(uri).base64(),

    writeTemporaryFile: async (fileName, content, encoding) =>
      writeFile(allocateTemporaryFile(fileName), content, encoding),
    copyToTemporaryFile: async (uri, fileName) => copyFile(uri, allocateTemporaryFile(fileName)),
    async removeTemporaryFile(uri) {
      if (!uri.startsWith(cacheDirectory.uri)) return;
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    async removeStaleTemporaryFiles() {
      for (const [name, staleAgeMs] of Object.entries(STALE_AGES_MS)) {
        removeEntriesBefore(new Directory(cacheDirectory, name), launchTime - staleAgeMs);
      }
    },
    getFreeBytes: async () => Paths.availableDiskSpace,

    readBytes,
    convertBytesToText,
    openWriter: async (path) => openWriter(getFile(path)),
    openTemporaryWriter: async (fileName) => openWriter(allocateTemporaryFile(fileName)),
  };
}
