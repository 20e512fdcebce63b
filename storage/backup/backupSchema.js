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

function classifyIssue({ input, code, origin }) {
  if (input === undefined) return 'missingValue';
  return code === 'too_big' && origin === 'string' ? 'valueTooLong' : 'invalidValue';
}

/** Parses the outline text from createBackupScanner, or throws its first problem. */
export function parseOutline(outlineText) {
  const outline = parseJson(outlineText);
  if (outline.format !== BACKUP_FORMAT) throw new InvalidBackupError('notBackup');
  if (outline.version > BACKUP_VERSION) throw new InvalidBackupError('newerVersion');

  const { data, error } = outlineSchema.safeParse(outline, { reportInput: true });
  if (!error) return data;
  const [issue] = error.issues;
  throw new InvalidBackupError(classifyIssue(issue), { path: z.core.toDotPath(issue.path) });
}
