import { z } from 'zod';
import { bikeChildFields, id, shortText, updatedAt } from './fields';

export const CHECKLIST_KINDS = ['accessories', 'trailer', 'transport', 'diy', 'custom'];

export const checklistSchema = z.object({
  ...bikeChildFields,
  kind: z.enum(CHECKLIST_KINDS),
  title: shortText,
});

export const checklistItemSchema = z.object({
  id,
  checklistId: id,
  text: shortText,
  done: z.boolean(),
  order: z.int(),
  updatedAt,
});
