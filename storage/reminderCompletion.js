import dayjs from 'dayjs';
import { getTimestamp, getToday } from '../domain/dates';
import { buildNextReminder, isRepeating } from '../domain/reminders/repeats';

// A past day has no time of its own. Noon stays on that day in most other time zones.
const getDoneAt = (completionDate) =>
  completionDate < getToday() ? dayjs(completionDate).hour(12).toISOString() : getTimestamp();

/**
 * Marks a reminder done and stores its repeat as `nextReminderId`. A `service` entry supplies the
 * date and odometer reading. Resolves to false, and changes nothing, if the reminder is not open.
 */
export async function completeReminder(transaction, { reminderId, nextReminderId, service }) {
  const reminder = await transaction.get('reminders', reminderId);
  if (reminder?.state !== 'open') return false;

  const completionDate = service?.date ?? getToday();
  await transaction.update('reminders', reminderId, {
    state: 'done',
    doneAt: getDoneAt(completionDate),
  });
  if (isRepeating(reminder)) {
    const bike = await transaction.get('bikes', reminder.bikeId);
    const completionKm = service?.odometerKm ?? bike.odometerKm;
    await transaction.put(
      'reminders',
      buildNextReminder(reminder, { id: nextReminderId, completionDate, completionKm }),
    );
  }
  return true;
}

/** Undoes completeReminder. */
export async function reopenReminder(transaction, { reminderId, nextReminderId }) {
  await transaction.update('reminders', reminderId, { state: 'open', doneAt: null });
  await transaction.remove('reminders', nextReminderId);
}
