import { z } from 'zod';
import { allowNull, bikeChildFields, calendarDate, longText, shortText } from './fields';

export const NOTE_KINDS = ['insurance', 'leasing', 'contact', 'membership', 'assistance'];

export const noteSchema = z.object({
  ...bikeChildFields,
  kind: z.enum(NOTE_KINDS),
  fields: z.record(shortText, longText),
  validUntil: allowNull(calendarDate),
});
