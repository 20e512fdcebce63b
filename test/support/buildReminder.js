import { reminderSchema } from '../../domain/schemas/reminder';
import { buildBike } from './buildBike';

/** An open reminder of the bike that buildBike returns by default. */
export const buildReminder = (fields) =>
  reminderSchema.parse({
    id: 'pads',
    bikeId: buildBike().id,
    title: 'Brake pads',
    notify: true,
    leadDays: 0,
    state: 'open',
    ...fields,
  });
