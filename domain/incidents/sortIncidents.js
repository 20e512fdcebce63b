import dayjs from 'dayjs';

/** Newest first. Timestamps with and without an offset do not compare as strings. */
export const sortIncidents = (incidents) =>
  [...incidents].sort((left, right) => dayjs(right.occurredAt).diff(left.occurredAt));
