import { RECORD_TYPES } from '../../domain/recordTypes';
import { listDocumentPages } from '../../domain/schemas/document';
import { ATTACHMENTS_DIRECTORY, listPaths } from '../paths';
import { indexByKey } from '../transaction';
import { BACKUP_TYPES, mapBackupTypes } from './backupSchema';
import { clearBrokenLinks } from './recordLinks';

async function readRecords(source) {
  const records = {};
  for (const type of BACKUP_TYPES) records[type] = await source.getAll(type);
  const textsById = indexByKey('scannedTexts', await source.getAll('scannedTexts'));
  const addText = (document) => ({
    ...document,
    ocrText: textsById.get(document.id)?.ocrText ?? null,
  });
  return { ...records, documents: records.documents.map(addText) };
}

/** Returns a Map of path → file id: the record's id for its first file, then `<id>-2` and so on. */
function assignFileIds(records) {
  const idsByPath = new Map();
  for (const type of BACKUP_TYPES) {
    const { keyField, listFilePaths } = RECORD_TYPES[type];
    for (const record of records[type]) {
      listFilePaths(record).forEach((path, index) => {
        idsByPath.set(path, index === 0 ? record[keyField] : `${record[keyField]}-${index + 1}`);
      });
    }
  }
  return idsByPath;
}

// One lost attachment must not stand between the owner and a backup of everything else.
function omitMissingFiles(records, isStored) {
  const documents = records.documents.map((document) => {
    const pages = listDocumentPages(document).filter((page) => isStored(page.fileUri));
    return { ...document, ...pages[0], extraPages: pages.slice(1) };
  });
  return mapBackupTypes((type) =>
    (type === 'documents' ? documents : records[type]).filter((record) =>
      RECORD_TYPES[type].listFilePaths(record).every(isStored),
    ),
  );
}

/** Returns what a backup of `source`, a store or transaction, holds. It always imports again. */
export async function collectBackupContent(source, files) {
  const storedRecords = await readRecords(source);
  const storedPaths = new Set(await listPaths(files, ATTACHMENTS_DIRECTORY));
  const records = clearBrokenLinks(
    omitMissingFiles(storedRecords, (path) => storedPaths.has(path)),
  );

  const attachments = [];
  for (const [name, id] of assignFileIds(records)) {
    const uri = await files.resolveUri(name);
    attachments.push({ id, name, size: await files.getSize(uri), uri });
  }
  const missingFileCount = assignFileIds(storedRecords).size - attachments.length;
  return { records, attachments, missingFileCount };
}
