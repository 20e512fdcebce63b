import dayjs from 'dayjs';
import { joinTimestamp } from './incidentForm';

/** Returns the key of the plausibility hint for one timestamp `field` of form `values`, or null. */
export function getTimeHint(values, field, now) {
  const timestamp = joinTimestamp(values, field);
  if (!timestamp) return null;
  const leftAt = joinTimestamp(values, 'leftAt');
  const foundMissingAt = joinTimestamp(values, 'foundMissingAt');
  if (dayjs(timestamp).isAfter(now)) return 'future';
  if (leftAt && timestamp < leftAt) return 'beforeLeft';
  if (field === 'occurredAt' && foundMissingAt && timestamp > foundMissingAt) return 'afterFound';
  return null;
}
