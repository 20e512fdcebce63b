import { z } from 'zod';
import { RECORD_TYPES } from '../domain/recordTypes';
import { archivePaths } from './archiveDamagedStore';
import {
  listCopyPaths,
  publishMirroredFile,
  readMirroredFile,
  writeMirroredFile,
} from './mirroredFile';
import { ATTACHMENTS_DIRECTORY, listPaths, RECORDS_DIRECTORY } from './paths';
import { DamagedDataError, NewerDataError } from './storeErrors';

// A generation is one committed state: a manifest that names the JSON table of each record type.
// docs/backup-format.md describes the layout.
const FORMAT_VERSION = 1;
const MANIFEST_PATH = /\/manifest-(\d+)\.json(\.mirror)?$/;

export const EMPTY_MANIFEST = { formatVersion: FORMAT_VERSION, generation: 0, tables: {} };

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  generation: z.int(),
  tables: z.record(z.string(), z.object({ generation: z.int(), textLength: z.int() })),
});

const getManifestPath = (generation) => `${RECORDS_DIRECTORY}/manifest-${generation}.json`;
const getTablePath = (type, generation) => `${RECORDS_DIRECTORY}/${type}-${generation}.json`;
const isNewerFormat = (manifest) => manifest.formatVersion > FORMAT_VERSION;

/** Returns the highest generation that has a manifest file, or null. */
export async function findLatestGeneration(files) {
  const paths = await listPaths(files, RECORDS_DIRECTORY);
  const matches = paths.map((path) => MANIFEST_PATH.exec(path)).filter(Boolean);
  return matches.length > 0 ? Math.max(...matches.map((match) => Number(match[1]))) : null;
}

function listManifestPaths({ generation, tables }) {
  const tablePaths = Object.keys(tables).map((type) => getTablePath(type, tables[type].generation));
  return [getManifestPath(generation), ...tablePaths].flatMap(listCopyPaths);
}

async function readManifest(files, generation) {
  const result = await readMirroredFile(
    files,
    getManifestPath(generation),
    (manifest) =>
      isNewerFormat(manifest) ||
      (manifest.generation === generation && manifestSchema.safeParse(manifest).success),
  );
  if (result && isNewerFormat(result.value)) throw new NewerDataError(result.value.formatVersion);
  return result;
}

/** Returns the manifest before `generation`, or null. The initial, empty state is no fallback. */
export async function readPreviousManifest(files, generation) {
  const previousGeneration = generation - 1;
  if (previousGeneration <= EMPTY_MANIFEST.generation) return null;
  return (await readManifest(files, previousGeneration))?.value ?? null;
}

/** Moves the files written by `generation` aside, which makes the one before it current. */
export async function archiveGeneration(files, generation) {
  const paths = await listPaths(files, RECORDS_DIRECTORY);
  await archivePaths(
    files,
    paths.filter((path) => path.includes(`-${generation}.json`)),
  );
}

async function hasStoredData(files) {
  const recordPaths = await listPaths(files, RECORDS_DIRECTORY);
  const initialManifestPath = getManifestPath(EMPTY_MANIFEST.generation);
  return (
    recordPaths.some((path) => !path.startsWith(initialManifestPath)) ||
    (await files.listNames(ATTACHMENTS_DIRECTORY)).length > 0
  );
}

/** Returns `{ manifest, hasRecovered }`. `manifest` is null if nothing was ever stored. */
export async function readCurrentManifest(files) {
  const generation = await findLatestGeneration(files);
  if (generation === null) {
    if (await hasStoredData(files)) throw new DamagedDataError('any manifest');
    return { manifest: null, hasRecovered: false };
  }

  const current = await readManifest(files, generation);
  if (current) return { manifest: current.value, hasRecovered: current.wasRepaired };

  const previousManifest = await readPreviousManifest(files, generation);
  if (!previousManifest) throw new DamagedDataError(`manifest ${generation}`);
  await archiveGeneration(files, generation);
  return { manifest: previousManifest, hasRecovered: true };
}

// A table is always written whole, so its first record shows which fields were added since.
function addMissingFields(type, records) {
  if (records.length === 0) return records;
  const { shape } = RECORD_TYPES[type].schema;
  const missingFields = Object.keys(shape).filter((field) => !(field in records[0]));
  if (missingFields.length === 0) return records;
  const defaults = Object.fromEntries(missingFields.map((field) => [field, shape[field].parse()]));
  return records.map((record) => ({ ...defaults, ...record }));
}

/** Returns `{ value: records, wasRepaired }`, or null if both copies of the table are damaged. */
export async function readTable(files, manifest, type) {
  const table = manifest.tables[type];
  if (!table) return { value: [], wasRepaired: false };
  const result = await readMirroredFile(
    files,
    getTablePath(type, table.generation),
    (records, text) => Array.isArray(records) && text.length === table.textLength,
  );
  return result && { ...result, value: addMissingFields(type, result.value) };
}

export const publishManifest = (files, manifest) =>
  publishMirroredFile(files, getManifestPath(manifest.generation), JSON.stringify(manifest));

/** Commits `changes` ({ type: records }) on top of `baseManifest` and returns the new manifest. */
export async function writeGeneration(files, baseManifest, changes) {
  const generation = baseManifest.generation + 1;
  const tables = { ...baseManifest.tables };
  for (const [type, records] of Object.entries(changes)) {
    const text = JSON.stringify(records);
    await writeMirroredFile(files, getTablePath(type, generation), text);
    tables[type] = { generation, textLength: text.length };
  }
  const manifest = { formatVersion: FORMAT_VERSION, generation, tables };
  await publishManifest(files, manifest);
  return manifest;
}

/** Removes every record file that neither `manifest` nor the manifest before it names. */
export async function pruneGenerations(files, manifest) {
  const previousManifest = await readPreviousManifest(files, manifest.generation);
  const keptPaths = [manifest, previousManifest].filter(Boolean).flatMap(listManifestPaths);
  for (const path of await listPaths(files, RECORDS_DIRECTORY)) {
    if (!keptPaths.includes(path)) await files.remove(path);
  }
}
