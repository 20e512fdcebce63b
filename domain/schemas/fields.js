import { z } from 'zod';
import {
  MAX_AMOUNT,
  MAX_DISTANCE_KM,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '../../constants/limits';

/** Reads a missing value as null, so that stored records always have every field. */
export const allowNull = (schema) => schema.nullable().default(null);

export const id = z.string().min(1).max(200);
export const shortText = z.string().max(MAX_SHORT_TEXT_LENGTH);
export const longText = z.string().max(MAX_LONG_TEXT_LENGTH);
export const calendarDate = z.iso.date();
export const timestamp = z.iso.datetime({ offset: true, local: true });
export const amount = z.number().min(-MAX_AMOUNT).max(MAX_AMOUNT);
export const currencyCode = z.string().regex(/^[A-Z]{3}$/);
export const distanceKm = z.number().min(0).max(MAX_DISTANCE_KM);
export const filePath = shortText.min(1);
export const updatedAt = allowNull(timestamp);

export const bikeChildFields = { id, bikeId: id, updatedAt };
