import { sumBy } from '../../domain/collections';
import { indexByKey } from '../transaction';
import { BACKUP_TYPES, mapBackupTypes } from './backupSchema';

// The store writes each table twice.
const RECORD_COPY_COUNT = 2;

// Both are false if either stamp is missing, because Date.parse(null) is NaN.
const isNewer = (record, localRecord) =>
  Date.parse(record.updatedAt) > Date.parse(localRecord.updatedAt);
const isSameVersion = (record, localRecord) =>
  Date.parse(record.updatedAt) === Date.parse(localRecord.updatedAt);

function compareRecords(type, records, localRecords) {
  const localOnlyByKey = indexByKey(type, localRecords);
  const added = [];
  const newer = [];
  let revertedCount = 0;
  for (const [key, record] of indexByKey(type, records)) {
    const localRecord = localOnlyByKey.get(key);
    localOnlyByKey.delete(key);
    if (!localRecord) added.push(record);
    else if (isNewer(record, localRecord)) newer.push(record);
    else if (!isSameVersion(record, localRecord)) revertedCount += 1;
  }
  return { added, newer, revertedCount, localOnlyCount: localOnlyByKey.size };
}

function planWrites(backup, records) {
  const listEntries = (record) => [...(backup.fileEntriesByRecord.get(record)?.values() ?? [])];
  const fileEntries = [...new Set(Object.values(records).flat().flatMap(listEntries))];
  const fileBytes = sumBy(fileEntries, (entry) => entry.byteCount);
  return { records, requiredBytes: fileBytes + RECORD_COPY_COUNT * backup.recordBytes };
}

/**
 * Returns what each mode would do to `source`, a store or transaction: the `records` to write,
 * the `requiredBytes` of free space, and record counts for the summary.
 */
export async function planImport(source, backup) {
  const comparisons = {};
  for (const type of BACKUP_TYPES) {
    comparisons[type] = compareRecords(type, backup.records[type], await source.getAll(type));
  }
  const countRecords = (getCount) => sumBy(Object.values(comparisons), getCount);
  const mergedRecords = mapBackupTypes((type) => [
    ...comparisons[type].added,
    ...comparisons[type].newer,
  ]);

  return {
    merge: {
      ...planWrites(backup, mergedRecords),
      addedCount: countRecords(({ added }) => added.length),
      updatedCount: countRecords(({ newer }) => newer.length),
    },
    replace: {
      ...planWrites(backup, backup.records),
      removedCount: countRecords(({ localOnlyCount }) => localOnlyCount),
      revertedCount: countRecords(({ revertedCount }) => revertedCount),
    },
  };
}
