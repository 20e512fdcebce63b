import { z } from 'zod';
import { allowNull, bikeChildFields, id, longText, shortText, timestamp } from './fields';

export const INCIDENT_KINDS = ['damage', 'theft'];

export const incidentSchema = z.object({
  ...bikeChildFields,
  kind: z.enum(INCIDENT_KINDS),
  occurredAt: timestamp,
  place: longText,
  description: longText,
  policeRef: allowNull(shortText),
  photoIds: z.array(id),
  leftAt: allowNull(timestamp),
  foundMissingAt: allowNull(timestamp),
  lock: allowNull(shortText),
  lockedTo: allowNull(shortText),
  policeStation: allowNull(shortText),
  ownerName: allowNull(shortText),
  ownerPhone: allowNull(shortText),
  ownerEmail: allowNull(shortText),
  ownerAddress: allowNull(shortText),
});
