import { z } from 'zod';
import { MAX_SCANNED_TEXT_LENGTH } from '../../constants/limits';
import {
  allowNull,
  amount,
  bikeChildFields,
  calendarDate,
  currencyCode,
  filePath,
  longText,
  shortText,
} from './fields';

export const DOCUMENT_CATEGORIES = [
  'invoice',
  'receipt',
  'warranty',
  'insurance',
  'leasing',
  'manual',
  'other',
];

const pageFields = {
  fileUri: filePath,
  mimeType: shortText.min(1),
  fileName: allowNull(shortText),
  fileHash: allowNull(shortText),
};

export const documentSchema = z.object({
  ...bikeChildFields,
  category: z.enum(DOCUMENT_CATEGORIES),
  title: shortText,
  date: allowNull(calendarDate),
  amount: allowNull(amount),
  currency: allowNull(currencyCode),
  vendor: allowNull(shortText),
  notes: allowNull(longText),
  ...pageFields,
  extraPages: z.array(z.object(pageFields)).default([]),
});

// Stored apart from its document, under the document's id, so that lists load without it.
export const scannedTextSchema = z.object({
  ...bikeChildFields,
  ocrText: z.string().max(MAX_SCANNED_TEXT_LENGTH),
});

/** Returns every page of `document`: its own file fields are page one. */
export function listDocumentPages({ fileUri, mimeType, fileName, fileHash, extraPages }) {
  return [{ fileUri, mimeType, fileName, fileHash }, ...extraPages];
}
