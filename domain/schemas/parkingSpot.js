import { z } from 'zod';
import { allowNull, id, longText, timestamp, updatedAt } from './fields';

export const parkingSpotSchema = z.object({
  bikeId: id,
  lat: allowNull(z.number().min(-90).max(90)),
  lng: allowNull(z.number().min(-180).max(180)),
  accuracyM: allowNull(z.number().min(0)),
  note: allowNull(longText),
  savedAt: timestamp,
  updatedAt,
});
