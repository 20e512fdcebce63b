import { z } from 'zod';
import {
  allowNull,
  amount,
  calendarDate,
  currencyCode,
  distanceKm,
  id,
  longText,
  shortText,
  timestamp,
  updatedAt,
} from './fields';

export const BIKE_KINDS = ['bike', 'ebike'];
export const BIKE_STATUSES = ['active', 'sold', 'stolen'];

export const bikeSchema = z.object({
  id,
  name: shortText.min(1),
  kind: z.enum(BIKE_KINDS),
  brand: shortText.default(''),
  model: shortText.default(''),
  year: allowNull(z.int()),
  colour: allowNull(shortText),
  frameNumber: allowNull(shortText),
  purchaseDate: allowNull(calendarDate),
  purchasePrice: allowNull(amount),
  currency: currencyCode,
  seller: allowNull(shortText),
  batterySerial: allowNull(shortText),
  motor: allowNull(shortText),
  keyNumber: allowNull(shortText),
  odometerKm: allowNull(distanceKm),
  coverPhotoId: allowNull(id),
  status: z.enum(BIKE_STATUSES),
  frameSize: allowNull(shortText),
  wheelSize: allowNull(shortText),
  marks: allowNull(longText),
  registrationNumber: allowNull(shortText),
  lock: allowNull(shortText),
  batteryCapacityWh: allowNull(z.int().min(0)),
  keyCount: allowNull(z.int().min(0)),
  customFields: z.array(z.object({ label: shortText.min(1), value: shortText })).default([]),
  saleDate: allowNull(calendarDate),
  salePrice: allowNull(amount),
  // Null means `currency`.
  saleCurrency: allowNull(currencyCode),
  createdAt: timestamp,
  updatedAt,
});
