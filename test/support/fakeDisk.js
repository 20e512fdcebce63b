import { posix } from 'node:path';

const DEFAULT_FREE_BYTES = 64e9;

/** The in-memory disk of one app installation, under fakeExpoFileSystem.js. */
export class FakeDisk {
  /** Absolute path → { bytes, modificationTime }. A directory has no `bytes`. */
  entries = new Map();
  freeBytes = DEFAULT_FREE_BYTES;
  /** Called before each change as `({ name, path, applyPartially })`. Throw to inject a fault. */
  onOperation = () => {};

  constructor(rootPath) {
    this.documentPath = `${rootPath}/Documents`;
    this.cachePath = `${rootPath}/Caches`;
    for (const path of [this.documentPath, this.cachePath]) this.createDirectory(path);
  }

  isFile(path) {
    return this.entries.get(path)?.bytes !== undefined;
  }

  isDirectory(path) {
    return this.entries.has(path) && !this.isFile(path);
  }

  listChildPaths(path) {
    return [...this.entries.keys()].filter((entryPath) => posix.dirname(entryPath) === path);
  }

  readFile(path) {
    if (!this.isFile(path)) throw new Error(`${path}: open failed: ENOENT`);
    return this.entries.get(path).bytes;
  }

  createDirectory(path) {
    if (path === '/' || this.entries.has(path)) return;
    this.createDirectory(posix.dirname(path));
    this.onOperation({ name: 'createDirectory', path, applyPartially: () => {} });
    this.entries.set(path, { modificationTime: Date.now() });
  }

  /** Replaces the content from `offset` on. Not atomic: a full disk keeps the bytes that fitted. */
  writeFile(path, bytes, offset = 0) {
    this.assertParentExists(path);
    const storeBytes = (byteCount) => {
      const oldBytes = this.entries.get(path)?.bytes ?? Buffer.alloc(0);
      const availableBytes = this.freeBytes + oldBytes.length - offset;
      const storedBytes = bytes.subarray(0, Math.min(byteCount, availableBytes));
      this.entries.set(path, {
        bytes: Buffer.concat([oldBytes.subarray(0, offset), storedBytes]),
        modificationTime: Date.now(),
      });
      this.freeBytes = availableBytes - storedBytes.length;
      return storedBytes.length;
    };
    this.onOperation({ name: 'write', path, applyPartially: () => storeBytes(bytes.length >> 1) });
    // iOS reports a full disk in the user's language, with no error code.
    if (storeBytes(bytes.length) < bytes.length) throw new Error('Das Volume ist voll.');
  }

  moveFile(sourcePath, targetPath) {
    this.readFile(sourcePath);
    this.assertParentExists(targetPath);
    this.onOperation({ name: 'move', path: targetPath, applyPartially: () => {} });
    this.entries.set(targetPath, this.entries.get(sourcePath));
    this.entries.delete(sourcePath);
  }

  deleteEntry(path) {
    for (const childPath of this.listChildPaths(path)) this.deleteEntry(childPath);
    this.onOperation({ name: 'delete', path, applyPartially: () => {} });
    this.freeBytes += this.entries.get(path).bytes?.length ?? 0;
    this.entries.delete(path);
  }

  assertParentExists(path) {
    if (!this.isDirectory(posix.dirname(path))) throw new Error(`${path}: open failed: ENOENT`);
  }
}
