import { z } from 'zod';
import { getTimestamp } from '../dates';
import { timestamp } from '../schemas/fields';
import { INCIDENT_KINDS } from '../schemas/incident';
import { ASSISTANT_STEPS, buildInitialValues } from './incidentForm';

export const incidentDraftSchema = z.object({
  startedAt: timestamp,
  step: z.enum(ASSISTANT_STEPS),
  values: z
    .object({ kind: z.enum(INCIDENT_KINDS), photoIds: z.array(z.string()) })
    .catchall(z.string().nullable()),
});

export const [FIRST_STEP] = ASSISTANT_STEPS;

export function createIncidentDraft(bike, photos) {
  const now = getTimestamp();
  return { startedAt: now, step: FIRST_STEP, values: buildInitialValues({ bike, photos, now }) };
}

// A step that was opened from the checklist leads back to it.
export const getNextStep = ({ step, returnStep }) =>
  returnStep ?? ASSISTANT_STEPS[ASSISTANT_STEPS.indexOf(step) + 1];
