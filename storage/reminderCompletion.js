import dayjs from 'dayjs';
import { getTimestamp, getToday } from '../domain/dates';
import { buildNextReminder, isRepeating } from '../domain/reminders/repeats';

// A past day has no time of its own. Noon stays on that day in most other time zones.
const getDoneAt = (completionDate) =>
  completionDate < getToday() ? dayjs(completionDate).hour(12).toISOString() : getTimestamp();

/**
 * Marks a reminder done and stores its repeat. A `service` entry supplies the date and odometer
 * reading. Resolves to `{ reminderId, nextReminderId? }`, or to null if the reminder is not open.
 */
export async function completeReminder(transaction, { reminderId, service }) {
  const reminder = await transaction.get('reminders', reminderId);
  if (reminder?.state !== 'open') return null;

  const completionDate = service?.date ?? getToday();
  await transaction.update('reminders', reminderId, {
    state: 'done',
    doneAt: getDoneAt(completionDate),
  });
  if (!isRepeating(reminder)) return { reminderId };

  const bike = await transaction.get('bikes', reminder.bikeId);
  const completionKm = service?.odometerKm ?? bike.odometerKm;
  const nextReminder = buildNextReminder(reminder, { completionDate, completionKm });
  // A merged backup may have brought the repeat already, edited or even done.
  if (await transaction.get('reminders', nextReminder.id)) return { reminderId };
  await transaction.put('reminders', nextReminder);
  return { reminderId, nextReminderId: nextReminder.id };
}

/** Undoes completeReminder, given its result. */
export async function reopenReminder(transaction, { reminderId, nextReminderId }) {
  await transaction.update('reminders', reminderId, { state: 'open', doneAt: null });
  await transaction.remove('reminders', nextReminderId);
}
