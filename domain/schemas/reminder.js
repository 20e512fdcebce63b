import { z } from 'zod';
import { MAX_LEAD_DAYS, MAX_REPEAT_MONTHS } from '../../constants/limits';
import {
  allowNull,
  bikeChildFields,
  calendarDate,
  distanceKm,
  id,
  shortText,
  timestamp,
} from './fields';
import { SERVICE_TYPES } from './serviceEntry';

export const NO_NOTIFICATION = { notificationId: null, notificationAt: null };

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
  repeatsFromCompletion: z.boolean().default(false),
  // The day of the month that repeats return to after a shorter month. Null means that of dueDate.
  repeatDay: allowNull(z.int().min(1).max(31)),
  // Shared by all repeats, so that a second export updates the calendar event. Null means `id`.
  calendarUid: allowNull(id),
  // When the notification `notificationId` fires or has fired.
  notificationAt: allowNull(timestamp),
});
