import { RECORD_TYPES } from '../domain/recordTypes';

const getKey = (type, record) => record[RECORD_TYPES[type].keyField];

export const indexByKey = (type, records) =>
  new Map(records.map((record) => [getKey(type, record), record]));

/**
 * Buffers record writes over `tables`. Returns the `transaction` that callers use, the paths of
 * the files that it added, and `collectChanges()` → { type: records }.
 */
export function createTransaction(tables, files) {
  const drafts = new Map();
  const changedTypes = new Set();
  const addedPaths = [];

  async function getDraft(type) {
    const records = await tables.getAll(type);
    if (!drafts.has(type)) drafts.set(type, indexByKey(type, records));
    return drafts.get(type);
  }

  const listDraftRecords = (type) => [...drafts.get(type).values()];

  const getAll = async (type) =>
    changedTypes.has(type) ? listDraftRecords(type) : tables.getAll(type);

  const get = async (type, key) => (await getDraft(type)).get(key) ?? null;

  const getByBike = async (type, bikeId) =>
    (await getAll(type)).filter((record) => record.bikeId === bikeId);

  /** Stores an already validated record as it is, with its own `updatedAt`. */
  async function restore(type, record) {
    (await getDraft(type)).set(getKey(type, record), record);
    changedTypes.add(type);
    return record;
  }

  async function put(type, record) {
    const updatedAt = new Date().toISOString();
    return restore(type, RECORD_TYPES[type].schema.parse({ ...record, updatedAt }));
  }

  async function update(type, key, changes) {
    const record = await get(type, key);
    if (!record) throw new Error(`No record of type "${type}" has key "${key}"`);
    return put(type, { ...record, ...changes });
  }

  async function remove(type, key) {
    if ((await getDraft(type)).delete(key)) changedTypes.add(type);
  }

  async function removeWhere(type, predicate) {
    for (const record of (await getAll(type)).filter(predicate)) {
      await remove(type, getKey(type, record));
    }
  }

  /** Claims `path` for a new file, which is removed again unless a committed record names it. */
  async function reservePath(path) {
    if (await files.exists(path)) throw new Error(`A file already exists at path "${path}"`);
    addedPaths.push(path);
  }

  async function addFile(sourceUri, path) {
    await reservePath(path);
    await files.copyFromUri(sourceUri, path);
  }

  return {
    transaction: {
      getAll,
      get,
      getByBike,
      put,
      update,
      restore,
      remove,
      removeWhere,
      reservePath,
      addFile,
    },
    addedPaths,
    collectChanges: () =>
      Object.fromEntries([...changedTypes].map((type) => [type, listDraftRecords(type)])),
  };
}
