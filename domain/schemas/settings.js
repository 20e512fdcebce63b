import { z } from 'zod';
import { currencyCode } from './fields';

export const LANGUAGE_SETTINGS = ['system', 'en', 'de'];
export const DISTANCE_UNITS = ['km', 'mi'];

export const settingsSchema = z.object({
  language: z.enum(LANGUAGE_SETTINGS),
  currency: currencyCode,
  unit: z.enum(DISTANCE_UNITS),
  cloudOcrEnabled: z.boolean(),
});
