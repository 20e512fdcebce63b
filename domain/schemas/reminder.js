import { z } from 'zod';
import { MAX_LEAD_DAYS, MAX_REPEAT_MONTHS } from '../../constants/limits';
import {
  allowNull,
  bikeChildFields,
  calendarDate,
  distanceKm,
  shortText,
  timestamp,
} from './fields';
import { SERVICE_TYPES } from './serviceEntry';

export const reminderSchema = z.object({
  ...bikeChildFields,
  title: shortText,
  dueDate: allowNull(calendarDate),
  dueKm: allowNull(distanceKm),
  repeatMonths: allowNull(z.int().min(0).max(MAX_REPEAT_MONTHS)),
  // Fractional when entered in miles, because distances are stored unrounded.
  repeatKm: allowNull(distanceKm),
  notify: z.boolean(),
  leadDays: z.int().min(0).max(MAX_LEAD_DAYS),
  notificationId: allowNull(shortText),
  state: z.enum(['open', 'done']),
  doneAt: allowNull(timestamp),
  serviceType: allowNull(z.enum(SERVICE_TYPES)),
});
