// An in-memory expo-file-system that follows the library's Kotlin and Swift source:
//   jest.mock('expo-file-system', () => require('../support/fakeExpoFileSystem'));
import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { FakeDisk } from './fakeDisk';

const disksByRootName = new Map();
let currentDisk;

/** Points `Paths` at a new, empty disk, as a fresh installation does. Older disks stay usable. */
export function mountNewDisk() {
  const rootName = `installation-${disksByRootName.size + 1}`;
  currentDisk = new FakeDisk(`/${rootName}`);
  disksByRootName.set(rootName, currentDisk);
  return currentDisk;
}
mountNewDisk();

/** Writes a file into the cache, as a picker or the printer does, and returns its uri. */
export function writeCacheFile(path, content) {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(content);
  return file.uri;
}

const convertToUri = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

class Entry {
  constructor(base, ...segments) {
    const baseUri = base.uri ?? base;
    if (!baseUri.startsWith('file:///')) throw new Error(`URI "${baseUri}" is not a file URI`);
    this.path = posix.resolve(decodeURIComponent(baseUri.slice('file://'.length)), ...segments);
    this.disk = disksByRootName.get(this.path.split('/')[1]) ?? currentDisk;
  }

  get parentDirectory() {
    return new Directory(convertToUri(posix.dirname(this.path)));
  }

  info() {
    return { modificationTime: this.disk.entries.get(this.path).modificationTime };
  }

  delete() {
    if (!this.disk.entries.has(this.path)) throw new Error(`uri '${this.uri}' does not exist`);
    this.disk.deleteEntry(this.path);
  }

  assertMissing() {
    if (this.disk.entries.has(this.path)) throw new Error(`uri '${this.uri}' already exists`);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${convertToUri(this.path)}/`;
  }

  get exists() {
    return this.disk.isDirectory(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (idempotent && this.exists) return;
    this.assertMissing();
    if (!intermediates) this.disk.assertParentExists(this.path);
    this.disk.createDirectory(this.path);
  }

  info() {
    const files = this.disk.listChildPaths(this.path).map((path) => posix.basename(path));
    return { ...super.info(), files };
  }

  list() {
    return this.disk.listChildPaths(this.path).map((path) => {
      const EntryClass = this.disk.isFile(path) ? File : Directory;
      return new EntryClass(convertToUri(path));
    });
  }
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

class FileHandle {
  isOpen = true;

  constructor({ disk, path }, mode) {
    // iOS cannot open a missing file in any mode.
    const byteCount = disk.readFile(path).length;
    Object.assign(this, { disk, path, mode, offset: mode === FileMode.Append ? byteCount : 0 });
  }

  readBytes(length) {
    if (!this.isOpen || this.mode !== FileMode.ReadOnly) throw new Error('Cannot read handle');
    const bytes = this.disk.readFile(this.path).subarray(this.offset, this.offset + length);
    this.offset += bytes.length;
    return new Uint8Array(bytes);
  }

  writeBytes(bytes) {
    if (!this.isOpen || this.mode === FileMode.ReadOnly) throw new Error('Cannot write handle');
    this.disk.writeFile(this.path, Buffer.from(bytes), this.offset);
    this.offset += bytes.length;
  }

  close() {
    this.isOpen = false;
  }
}

export class File extends Entry {
  get uri() {
    return convertToUri(this.path);
  }

  get exists() {
    return this.disk.isFile(this.path);
  }

  get size() {
    return this.exists ? this.disk.readFile(this.path).length : null;
  }

  get md5() {
    if (!this.exists) return null;
    return createHash('md5').update(this.disk.readFile(this.path)).digest('hex');
  }

  write(content, { encoding = 'utf8' } = {}) {
    this.disk.writeFile(this.path, Buffer.from(content, encoding));
  }

  open(mode) {
    return new FileHandle(this, mode);
  }

  async text() {
    return this.textSync();
  }

  async base64() {
    return this.base64Sync();
  }

  textSync() {
    return this.disk.readFile(this.path).toString('utf8');
  }

  base64Sync() {
    return this.disk.readFile(this.path).toString('base64');
  }

  bytesSync() {
    return new Uint8Array(this.disk.readFile(this.path));
  }

  async copy(target) {
    target.assertMissing();
    target.disk.writeFile(target.path, this.disk.readFile(this.path));
  }

  async move(target) {
    target.assertMissing();
    this.disk.moveFile(this.path, target.path);
    this.path = target.path;
  }
}

export const Paths = {
  get document() {
    return new Directory(convertToUri(currentDisk.documentPath));
  },
  get cache() {
    return new Directory(convertToUri(currentDisk.cachePath));
  },
  get availableDiskSpace() {
    return currentDisk.freeBytes;
  },
};
