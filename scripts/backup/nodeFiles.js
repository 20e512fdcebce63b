import { Buffer } from 'node:buffer';
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { requireContainedPath } from '../../domain/relativePaths';

function createParentDirectory(filePath) {
  fs.mkdirSync(dirname(filePath), { recursive: true });
  return filePath;
}

async function writeFile(filePath, content, encoding) {
  fs.writeFileSync(createParentDirectory(filePath), content, encoding);
  return filePath;
}

async function copyFile(sourcePath, targetPath) {
  fs.copyFileSync(sourcePath, createParentDirectory(targetPath), fs.constants.COPYFILE_EXCL);
  return targetPath;
}

async function readBytes(filePath, offset, byteCount) {
  const descriptor = fs.openSync(filePath);
  try {
    const bytes = Buffer.allocUnsafe(byteCount);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, { position: offset }));
  } finally {
    fs.closeSync(descriptor);
  }
}

async function openWriter(filePath) {
  await writeFile(filePath, '');
  return {
    append: async (content, encoding) => fs.appendFileSync(filePath, content, encoding),
    close: async () => filePath,
    discard: async () => fs.rmSync(filePath),
  };
}

/** The Files interface on Node's file system, below `rootDirectory`. A uri is a file path. */
export function createNodeFiles(rootDirectory) {
  const temporaryDirectory = join(rootDirectory, 'temporary');
  const resolvePath = (path) => join(rootDirectory, requireContainedPath(path));
  const allocateTemporaryPath = (fileName) => join(temporaryDirectory, randomUUID(), fileName);

  return {
    readText: async (path) => fs.readFileSync(resolvePath(path), 'utf8'),
    writeText: async (path, text) => writeFile(resolvePath(path), text),
    exists: async (path) => fs.existsSync(resolvePath(path)),
    listNames: async (path) =>
      fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : [],
    async move(sourcePath, targetPath) {
      if (fs.existsSync(resolvePath(targetPath))) {
        throw new Error(`A file already exists at targetPath "${targetPath}"`);
      }
      fs.renameSync(resolvePath(sourcePath), createParentDirectory(resolvePath(targetPath)));
    },
    remove: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    copyFromUri: async (uri, targetPath) => copyFile(uri, resolvePath(targetPath)),
    resolveUri: async (path) => resolvePath(path),

    getSize: async (uri) => fs.statSync(uri).size,
    computeHash: async (uri) => createHash('md5').update(fs.readFileSync(uri)).digest('hex'),
    readBase64: async (uri) => fs.readFileSync(uri, 'base64'),

    writeTemporaryFile: (fileName, content, encoding) =>
      writeFile(allocateTemporaryPath(fileName), content, encoding),
    copyToTemporaryFile: (uri, fileName) => copyFile(uri, allocateTemporaryPath(fileName)),
    async removeTemporaryFile(uri) {
      if (uri.startsWith(temporaryDirectory)) fs.rmSync(uri, { force: true });
    },
    // The scripts remove `rootDirectory` when they end.
    removeStaleTemporaryFiles: async () => {},
    async getFreeBytes() {
      const { bavail: freeBlockCount, bsize: blockBytes } = fs.statfsSync(rootDirectory);
      return freeBlockCount * blockBytes;
    },

    readBytes,
    convertBytesToText: async (bytes, encoding) =>
      Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString(encoding),
    openWriter: async (path) => openWriter(resolvePath(path)),
    openTemporaryWriter: (fileName) => openWriter(allocateTemporaryPath(fileName)),
  };
}
