import { assertParentsExist } from './parentLinks';
import { ignoreFailure } from './storeErrors';
import { openTables } from './tables';
import { createTaskQueue } from '../domain/taskQueue';
import { createTransaction } from './transaction';
import {
  listReferencedPaths,
  removeOrphanFiles,
  removeUnreferencedFiles,
} from './unreferencedFiles';

/** Opens the record store. Rejects with NewerDataError or DamagedDataError and changes nothing. */
export async function openStore(files) {
  const listeners = new Set();
  const enqueue = createTaskQueue();
  const tables = await openTables(files, (changes) => {
    for (const listener of listeners) listener(changes);
  });

  function subscribe(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  async function executeTransaction(applyChanges) {
    const baseGeneration = await tables.beginWrite();
    const { transaction, addedPaths, collectChanges } = createTransaction(tables, files);
    const affectedPathLists = [addedPaths];
    try {
      const result = await applyChanges(transaction);
      const changes = collectChanges();
      const changedTypes = Object.keys(changes);
      for (const type of changedTypes) {
        affectedPathLists.push(listReferencedPaths(type, await tables.getAll(type)));
      }
      await assertParentsExist(tables, changes);
      if (changedTypes.length > 0) await tables.commit(baseGeneration, changes);
      return result;
    } finally {
      await ignoreFailure(removeUnreferencedFiles(files, tables, affectedPathLists.flat()));
    }
  }

  async function removeStaleFiles() {
    await ignoreFailure(files.removeStaleTemporaryFiles());
    await ignoreFailure(enqueue(() => removeOrphanFiles(files, tables)));
  }

  return {
    /** (type) → frozen array, with the same identity until the type changes. */
    getAll: tables.getAll,
    /** (listener) → unsubscribe. Calls `listener({ type: records })` on commit and recovery. */
    subscribe,
    /** True once a damaged file made the store fall back to a mirror or an earlier state. */
    hasRecovered: tables.hasRecovered,
    /** How many transactions have ever been committed. Loads no records. */
    getCommitCount: tables.getCommitCount,
    /** Runs `applyChanges(transaction)` after all earlier transactions, all or nothing. */
    runTransaction: (applyChanges) => enqueue(() => executeTransaction(applyChanges)),
    /** Removes orphan attachments and stale temporary files. Call it once, after start-up. */
    removeStaleFiles,
  };
}
