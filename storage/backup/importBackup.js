import {
  findLatestReading,
  inferImportedReading,
  listReadings,
} from '../../domain/history/odometer';
import { RECORD_TYPES } from '../../domain/recordTypes';
import { NO_NOTIFICATION } from '../../domain/schemas/reminder';
import { loadReadings } from '../odometer';
import { ATTACHMENTS_DIRECTORY, getAttachmentPath, listPaths } from '../paths';
import { BACKUP_TYPES } from './backupSchema';
import { assertFreeSpace } from './freeSpace';
import { planImport } from './planImport';
import { streamBackupFile } from './streamBackupFile';

const UUID_ATTACHMENT_PATH = new RegExp(`^${ATTACHMENTS_DIRECTORY}/[0-9a-f-]{36}\\.[a-z0-9]{1,8}$`);
const EXTENSION = /\.([a-z0-9]{1,8})$/;

/**
 * Chooses where each imported file goes. No path is ever reused for other content: stored files
 * must survive until the commit, and image caches are keyed by path.
 */
async function createPathAllocator(files) {
  const takenPaths = new Set(await listPaths(files, ATTACHMENTS_DIRECTORY));
  const pathsByContentIndex = new Map();
  const namePrefix = Date.now().toString(36);
  let sequenceNumber = 0;

  function generatePath(fileUri) {
    sequenceNumber += 1;
    const extension = EXTENSION.exec(fileUri.toLowerCase())?.[1] ?? 'bin';
    return getAttachmentPath(`${namePrefix}-${sequenceNumber}`, extension);
  }

  function allocatePath(fileUri, { contentIndex }) {
    if (!pathsByContentIndex.has(contentIndex)) {
      let path = UUID_ATTACHMENT_PATH.test(fileUri) ? fileUri : generatePath(fileUri);
      while (takenPaths.has(path)) path = generatePath(fileUri);
      takenPaths.add(path);
      pathsByContentIndex.set(contentIndex, path);
    }
    return pathsByContentIndex.get(contentIndex);
  }

  return { allocatePath, pathsByContentIndex };
}

const mapFileUris = (record, mapFileUri) =>
  JSON.parse(JSON.stringify(record), (key, value) =>
    key === 'fileUri' && value !== null ? mapFileUri(value) : value,
  );

async function restoreDocument(transaction, { ocrText, ...document }) {
  const { id, bikeId, updatedAt } = await transaction.restore('documents', document);
  if (ocrText === null) await transaction.remove('scannedTexts', id);
  else await transaction.restore('scannedTexts', { id, bikeId, updatedAt, ocrText });
}

function restoreRecord(transaction, type, record) {
  if (type === 'documents') return restoreDocument(transaction, record);
  // A notification id only means something on the phone that scheduled it.
  if (type === 'reminders') {
    return transaction.restore(type, { ...record, ...NO_NOTIFICATION });
  }
  return transaction.restore(type, record);
}

// The side whose bike record wins a merge may not be the side with the latest reading.
async function advanceOdometers(transaction, mergedRecords) {
  const bikeIds = new Set([
    ...mergedRecords.bikes.map((bike) => bike.id),
    ...listReadings(mergedRecords).map((reading) => reading.bikeId),
  ]);
  for (const bikeId of bikeIds) {
    const bike = await transaction.get('bikes', bikeId);
    const readings = await loadReadings(transaction, bikeId);
    if (readings.length > 0 && !inferImportedReading(bike, readings)) {
      const { odometerKm } = findLatestReading(readings);
      await transaction.restore('bikes', { ...bike, odometerKm });
    }
  }
}

async function extractFiles({ files, transaction }, uri, pathsByContentIndex, progressOptions) {
  if (pathsByContentIndex.size === 0) return;
  let writer = null;
  async function writeContent({ contentIndex, base64, isLast }) {
    const path = pathsByContentIndex.get(contentIndex);
    if (!path) return;
    if (!writer) {
      await transaction.reservePath(path);
      writer = await files.openWriter(path);
    }
    await writer.append(base64, 'base64');
    if (isLast) {
      await writer.close();
      writer = null;
    }
  }
  await streamBackupFile(files, uri, writeContent, progressOptions);
}

/** Applies a `backup` from inspectBackup in one transaction. `mode` is 'replace' or 'merge'. */
export function importBackup({ store, files }, backup, mode, progressOptions) {
  return store.runTransaction(async (transaction) => {
    const { records, requiredBytes } = (await planImport(transaction, backup))[mode];
    await assertFreeSpace(files, requiredBytes);

    if (mode === 'replace') {
      for (const type of Object.keys(RECORD_TYPES)) await transaction.removeWhere(type, () => true);
    }
    const { allocatePath, pathsByContentIndex } = await createPathAllocator(files);
    function relocateFiles(record) {
      const entries = backup.fileEntriesByRecord.get(record);
      if (!entries) return record;
      return mapFileUris(record, (fileUri) => allocatePath(fileUri, entries.get(fileUri)));
    }
    for (const type of BACKUP_TYPES) {
      for (const record of records[type]) {
        await restoreRecord(transaction, type, relocateFiles(record));
      }
    }
    if (mode === 'merge') await advanceOdometers(transaction, records);
    await extractFiles({ files, transaction }, backup.uri, pathsByContentIndex, progressOptions);
  });
}
