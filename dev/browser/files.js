import { createStore, get, promisifyRequest } from 'idb-keyval';
import { decodeBase64 } from '../../domain/decodeBase64';
import { StorageFullError } from '../../domain/errors';
import { requireContainedPath } from '../../domain/relativePaths';
import { readBlobAsBase64 } from './readBlobAsBase64';

const getDescendantRange = (path) => IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
const fetchBlob = async (uri) => (await fetch(uri)).blob();

const createBlob = (content, encoding) =>
  new Blob([encoding === 'base64' ? decodeBase64(content) : content]);

async function computeHash(uri) {
  const digest = await crypto.subtle.digest('SHA-256', await (await fetch(uri)).arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function createWriter(saveBlob) {
  const parts = [];
  return {
    async append(content, encoding) {
      parts.push(createBlob(content, encoding));
    },
    close: async () => saveBlob(new Blob(parts)),
    async discard() {
      parts.length = 0;
    },
  };
}

/** The Files interface on IndexedDB. A key is a path, its value a string or Blob. */
export function createBrowserFiles(databaseName) {
  const database = createStore(databaseName, 'files');
  const urisByPath = new Map();
  // A fetch copies the whole blob, so consecutive reads of one uri share it.
  let openFile = null;

  async function readContent(path) {
    const content = await get(requireContainedPath(path), database);
    if (content === undefined) throw new Error(`No file exists at path "${path}"`);
    return content;
  }

  const listKeys = (query) =>
    database('readonly', (objectStore) => promisifyRequest(objectStore.getAllKeys(query)));

  function revokeUris(changedPath) {
    for (const [path, uri] of urisByPath) {
      if (path !== changedPath && !path.startsWith(`${changedPath}/`)) continue;
      URL.revokeObjectURL(uri);
      urisByPath.delete(path);
    }
  }

  async function changePath(path, applyChange) {
    requireContainedPath(path);
    await database('readwrite', (objectStore) => {
      const { transaction } = objectStore;
      applyChange(objectStore);
      return new Promise((resolve, reject) => {
        transaction.oncomplete = resolve;
        transaction.onabort = () => reject(transaction.error);
      });
    }).catch((error) => {
      throw error.name === 'QuotaExceededError' ? new StorageFullError(path, error) : error;
    });
    revokeUris(path);
  }

  const writeContent = (path, content) =>
    changePath(path, (objectStore) => objectStore.put(content, path));

  async function resolveUri(path) {
    if (urisByPath.has(path)) return urisByPath.get(path);
    const content = await get(requireContainedPath(path), database);
    const uri = URL.createObjectURL(new Blob([content], { type: content?.type }));
    // As on a phone, a missing file has a uri that fails to load.
    if (content === undefined) URL.revokeObjectURL(uri);
    urisByPath.set(path, uri);
    return uri;
  }

  return {
    async readText(path) {
      const content = await readContent(path);
      return typeof content === 'string' ? content : content.text();
    },
    writeText: writeContent,
    exists: async (path) =>
      (await listKeys(requireContainedPath(path))).length > 0 ||
      (await listKeys(getDescendantRange(path))).length > 0,
    async listNames(directoryPath) {
      const paths = await listKeys(getDescendantRange(requireContainedPath(directoryPath)));
      return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).split('/')[0]))];
    },
    async move(sourcePath, targetPath) {
      const content = await readContent(sourcePath);
      await changePath(sourcePath, (objectStore) => {
        objectStore.add(content, requireContainedPath(targetPath));
        objectStore.delete(sourcePath);
      });
    },
    remove: (path) =>
      changePath(path, (objectStore) => {
        objectStore.delete(path);
        objectStore.delete(getDescendantRange(path));
      }),
    async copyFromUri(uri, targetPath) {
      const blob = await fetchBlob(uri);
      await changePath(targetPath, (objectStore) => objectStore.add(blob, targetPath));
    },
    resolveUri,

    getSize: async (uri) => (await fetchBlob(uri)).size,
    computeHash,
    readBase64: async (uri) => readBlobAsBase64(await fetchBlob(uri)),

    writeTemporaryFile: async (fileName, content, encoding) =>
      URL.createObjectURL(createBlob(content, encoding)),
    copyToTemporaryFile: async (uri) => URL.createObjectURL(await fetchBlob(uri)),
    async removeTemporaryFile(uri) {
      if (openFile?.uri === uri) openFile = null;
      if (![...urisByPath.values()].includes(uri)) URL.revokeObjectURL(uri);
    },
    // Blob URLs do not outlive the page.
    removeStaleTemporaryFiles: async () => {},
    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    async readBytes(uri, offset, byteCount) {
      if (openFile?.uri !== uri) openFile = { uri, blob: await fetchBlob(uri) };
      return new Uint8Array(await openFile.blob.slice(offset, offset + byteCount).arrayBuffer());
    },
    convertBytesToText: (bytes, encoding) =>
      encoding === 'base64' ? readBlobAsBase64(new Blob([bytes])) : new Blob([bytes]).text(),
    openWriter: async (path) =>
      createWriter(async (blob) => {
        await writeContent(path, blob);
        return resolveUri(path);
      }),
    openTemporaryWriter: async () => createWriter(URL.createObjectURL),
  };
}
