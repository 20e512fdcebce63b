import { z } from 'zod';
import { RECORD_TYPES } from '../../domain/recordTypes';
import { documentSchema, scannedTextSchema } from '../../domain/schemas/document';
import { allowNull, timestamp } from '../../domain/schemas/fields';
import { settingsSchema } from '../../domain/schemas/settings';
import { InvalidBackupError } from './backupErrors';

export const BACKUP_FORMAT = 'bike-dossier-backup';
export const BACKUP_VERSION = 1;

/** The record arrays of a backup. Scanned text travels inside its document, as `ocrText`. */
export const BACKUP_TYPES = Object.keys(RECORD_TYPES).filter((type) => type !== 'scannedTexts');

export const mapBackupTypes = (getValue) =>
  Object.fromEntries(BACKUP_TYPES.map((type) => [type, getValue(type)]));

const VALUE_EXAMPLES = { date: '2026-03-31', datetime: '2026-03-31T09:30:00Z', number: '49.9' };

const fileEntrySchema = z.object({
  id: allowNull(z.string()),
  name: allowNull(z.string()),
  size: allowNull(z.int()),
  base64: z.object({ contentIndex: z.int() }),
});

const recordArraySchemas = mapBackupTypes((type) => z.array(RECORD_TYPES[type].schema));

const outlineSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestamp,
  ...recordArraySchemas,
  documents: z.array(
    documentSchema.extend({ ocrText: allowNull(scannedTextSchema.shape.ocrText) }),
  ),
  readings: recordArraySchemas.readings.default([]),
  settings: settingsSchema,
  files: z.array(fileEntrySchema),
});

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError('notJson');
  }
}

function createIssueError(issue) {
  const path = z.core.toDotPath(issue.path);
  if (issue.input === undefined) return new InvalidBackupError('missingValue', { path });
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return new InvalidBackupError('valueTooLong', { path });
  }
  const examples = issue.values?.join(', ') ?? VALUE_EXAMPLES[issue.format ?? issue.expected];
  return new InvalidBackupError(examples ? 'wrongForm' : 'invalidValue', { path, examples });
}

/** Parses the outline text from createBackupScanner, or throws its first problem. */
export function parseOutline(outlineText) {
  const outline = parseJson(outlineText);
  if (outline.format !== BACKUP_FORMAT) throw new InvalidBackupError('notBackup');
  if (outline.version > BACKUP_VERSION) throw new InvalidBackupError('newerVersion');

  const { data, error } = outlineSchema.safeParse(outline, { reportInput: true });
  if (error) throw createIssueError(error.issues[0]);
  return data;
}
