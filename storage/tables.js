import {
  archiveGeneration,
  EMPTY_MANIFEST,
  findLatestGeneration,
  pruneGenerations,
  publishManifest,
  readCurrentManifest,
  readPreviousManifest,
  readTable,
  writeGeneration,
} from './generations';
import { DamagedDataError, ignoreFailure } from './storeErrors';
import { createTaskQueue } from '../domain/taskQueue';

/**
 * Opens the committed records: one lazily loaded, frozen array per type.
 * Calls `onChange({ type: records })` after each commit and each recovery.
 */
export async function openTables(files, onChange) {
  let { manifest, hasRecovered } = await readCurrentManifest(files);
  const loadedTables = new Map();
  // Loads, rollbacks and commits all depend on `manifest`, so they must not interleave.
  const enqueue = createTaskQueue();

  function publishChanges(changes) {
    for (const [type, records] of Object.entries(changes)) {
      loadedTables.set(type, Object.freeze(records));
    }
    onChange(changes);
  }

  async function rollBack(damagedType) {
    const previousManifest = await readPreviousManifest(files, manifest.generation);
    const changes = {};
    for (const type of [damagedType, ...loadedTables.keys()]) {
      const table = previousManifest && (await readTable(files, previousManifest, type));
      if (!table) throw new DamagedDataError(`table "${type}"`);
      changes[type] = table.value;
    }
    await archiveGeneration(files, manifest.generation);
    manifest = previousManifest;
    hasRecovered = true;
    publishChanges(changes);
  }

  async function loadTable(type) {
    if (loadedTables.has(type)) return;
    const table = await readTable(files, manifest ?? EMPTY_MANIFEST, type);
    if (!table) {
      await rollBack(type);
    } else if (table.wasRepaired) {
      hasRecovered = true;
      publishChanges({ [type]: table.value });
    } else {
      loadedTables.set(type, Object.freeze(table.value));
    }
  }

  async function getAll(type) {
    if (!loadedTables.has(type)) await enqueue(() => loadTable(type));
    return loadedTables.get(type);
  }

  async function beginWrite() {
    // With a manifest in place before any other file, data without a manifest means damage.
    if (!manifest) await publishManifest(files, EMPTY_MANIFEST);
    manifest ??= EMPTY_MANIFEST;
    return manifest.generation;
  }

  async function commitChanges(baseGeneration, changes) {
    if ((await findLatestGeneration(files)) !== baseGeneration) {
      throw new Error(`baseGeneration ${baseGeneration} was rolled back or superseded`);
    }
    try {
      manifest = await writeGeneration(files, manifest, changes);
    } finally {
      await ignoreFailure(pruneGenerations(files, manifest));
    }
    publishChanges(changes);
  }

  return {
    getAll,
    hasRecovered: () => hasRecovered,
    getCommitCount: () => (manifest ?? EMPTY_MANIFEST).generation,
    /** Returns the generation to pass to `commit`. */
    beginWrite: () => enqueue(beginWrite),
    commit: (baseGeneration, changes) => enqueue(() => commitChanges(baseGeneration, changes)),
  };
}
