import { RECORD_TYPES } from '../../domain/recordTypes';
import { collectIds, PARENT_LINKS } from '../parentLinks';
import { InvalidBackupError } from './backupErrors';
import { BACKUP_TYPES } from './backupSchema';

// Each `field` holds an id, null, or an array of ids.
const OPTIONAL_LINKS = [
  { type: 'bikes', field: 'coverPhotoId', targetType: 'photos' },
  { type: 'services', field: 'documentId', targetType: 'documents' },
  { type: 'incidents', field: 'photoIds', targetType: 'photos' },
];

export const BACKUP_LINKS = [...PARENT_LINKS, ...OPTIONAL_LINKS].filter(({ type }) =>
  BACKUP_TYPES.includes(type),
);

export function assertUniqueKeys(records) {
  for (const type of BACKUP_TYPES) {
    const { keyField } = RECORD_TYPES[type];
    const seenKeys = new Set();
    records[type].forEach(({ [keyField]: id }, index) => {
      if (seenKeys.has(id)) {
        throw new InvalidBackupError('duplicateId', { path: `${type}[${index}].${keyField}`, id });
      }
      seenKeys.add(id);
    });
  }
}

export function assertLinksResolve(records) {
  for (const { type, field, targetType } of BACKUP_LINKS) {
    const targetIds = collectIds(records[targetType]);
    records[type].forEach((record, index) => {
      const id = [record[field] ?? []].flat().find((linkedId) => !targetIds.has(linkedId));
      if (id) {
        throw new InvalidBackupError('brokenLink', { path: `${type}[${index}].${field}`, id });
      }
    });
  }
}

/** Returns `records` without optional links to missing records, which import would refuse. */
export function clearBrokenLinks(records) {
  const clearedRecords = { ...records };
  for (const { type, field, targetType } of OPTIONAL_LINKS) {
    const targetIds = collectIds(records[targetType]);
    const clearLink = (link) => {
      if (Array.isArray(link)) return link.filter((id) => targetIds.has(id));
      return targetIds.has(link) ? link : null;
    };
    clearedRecords[type] = clearedRecords[type].map((record) => ({
      ...record,
      [field]: clearLink(record[field]),
    }));
  }
  return clearedRecords;
}
