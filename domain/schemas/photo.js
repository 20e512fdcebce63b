import { z } from 'zod';
import { allowNull, bikeChildFields, filePath, shortText, timestamp } from './fields';

export const PHOTO_SUBJECTS = [
  'side',
  'frameNumber',
  'battery',
  'marks',
  'lock',
  'damage',
  'theft',
];

export const photoSchema = z.object({
  ...bikeChildFields,
  fileUri: filePath,
  caption: allowNull(shortText),
  takenAt: timestamp,
  subject: allowNull(z.enum(PHOTO_SUBJECTS)),
});
