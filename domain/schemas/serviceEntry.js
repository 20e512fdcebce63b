import { z } from 'zod';
import {
  allowNull,
  amount,
  bikeChildFields,
  calendarDate,
  currencyCode,
  distanceKm,
  id,
  longText,
  shortText,
} from './fields';

export const SERVICE_TYPES = [
  'inspection',
  'repair',
  'tyres',
  'chain',
  'brakes',
  'battery',
  'other',
];

export const serviceEntrySchema = z.object({
  ...bikeChildFields,
  date: calendarDate,
  odometerKm: allowNull(distanceKm),
  type: z.enum(SERVICE_TYPES),
  workshop: allowNull(shortText),
  cost: allowNull(amount),
  currency: allowNull(currencyCode),
  documentId: allowNull(id),
  notes: allowNull(longText),
});

// An odometer reading entered without a service entry.
export const odometerReadingSchema = z.object({
  ...bikeChildFields,
  date: calendarDate,
  odometerKm: distanceKm,
});
