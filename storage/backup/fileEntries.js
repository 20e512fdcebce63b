import { groupBy } from '../../domain/collections';
import { RECORD_TYPES } from '../../domain/recordTypes';
import { isContainedPath } from '../../domain/relativePaths';
import { InvalidBackupError } from './backupErrors';
import { BACKUP_TYPES } from './backupSchema';

function assertSafeName(name) {
  if (name && !isContainedPath(name)) throw new InvalidBackupError('unsafeName', { name });
}

/** `contentSizes` holds the decoded size of each content, NaN where the base64 is invalid. */
export function checkFileEntry({ id, name, size, base64: { contentIndex } }, contentSizes) {
  assertSafeName(name);
  const byteCount = contentSizes[contentIndex];
  const isComplete = size === null ? byteCount > 0 : byteCount === size;
  if (!isComplete) throw new InvalidBackupError('damagedFile', { name: name || id });
  return { id, name, contentIndex, byteCount };
}

/** Returns a Map of record → Map of each of its fileUri values → file entry. */
export function matchFileEntries(records, fileEntries) {
  const entriesByName = groupBy(fileEntries, (entry) => entry.name);
  const entriesById = groupBy(fileEntries, (entry) => entry.id);

  function findEntry(name, ownerId) {
    assertSafeName(name);
    const nameMatches = entriesByName.get(name) ?? [];
    const idMatches = entriesById.get(ownerId) ?? [];
    const fullMatches = nameMatches.filter((entry) => entry.id === ownerId);
    const matches = [fullMatches, nameMatches, idMatches].find((entries) => entries.length > 0);
    if (!matches) throw new InvalidBackupError('missingFile', { name });
    if (matches.length > 1) throw new InvalidBackupError('duplicateFile', { name });
    return matches[0];
  }

  const entriesByRecord = new Map();
  for (const type of BACKUP_TYPES) {
    for (const record of records[type]) {
      const names = RECORD_TYPES[type].listFilePaths(record);
      if (names.length === 0) continue;
      // A record's id can only stand for its first file.
      const getPair = (name, index) => [name, findEntry(name, index === 0 ? record.id : undefined)];
      entriesByRecord.set(record, new Map(names.map(getPair)));
    }
  }
  return entriesByRecord;
}
