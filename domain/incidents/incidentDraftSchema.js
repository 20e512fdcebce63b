import { z } from 'zod';
import { timestamp } from '../schemas/fields';
import { INCIDENT_KINDS } from '../schemas/incident';
import { ASSISTANT_STEPS } from './incidentForm';

export const incidentDraftSchema = z.object({
  startedAt: timestamp,
  step: z.enum(ASSISTANT_STEPS),
  values: z
    .object({ kind: z.enum(INCIDENT_KINDS), photoIds: z.array(z.string()) })
    .catchall(z.string().nullable()),
});
