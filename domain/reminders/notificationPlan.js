import dayjs from 'dayjs';
import { indexById } from '../collections';
import { addDays, toCalendarDate } from '../dates';
import { isReminderActive } from './dueStatus';

export const NOTIFICATION_HOUR = 9;
// iOS discards pending notifications beyond this count.
const MAX_PENDING_COUNT = 64;

const getFireTime = (calendarDate) => dayjs(calendarDate).hour(NOTIFICATION_HOUR).toDate();

/** 09:00 on the lead date, or else the next 09:00 up to the due date. */
function findNextFireTime({ dueDate, leadDays }, now) {
  const today = toCalendarDate(now);
  const earliestDate = getFireTime(today) > now ? today : addDays(today, 1);
  if (earliestDate > dueDate) return null;
  const leadDate = addDays(dueDate, -leadDays);
  return getFireTime(leadDate > earliestDate ? leadDate : earliestDate);
}

/**
 * Returns `{ status, fireAt }`. The statuses 'pending' and 'sent' have a `fireAt`; 'off', 'noDate',
 * 'inactive' and 'tooLate' name the reason why there is no notification.
 */
export function planNotification(reminder, bike, now) {
  if (!reminder.notify) return { status: 'off' };
  if (reminder.dueDate === null) return { status: 'noDate' };
  if (!isReminderActive(reminder, bike)) return { status: 'inactive' };

  const { notificationId, notificationAt } = reminder;
  const scheduledAt = notificationId && notificationAt ? new Date(notificationAt) : null;
  // Without this, each launch within the lead time would schedule the next morning again.
  if (scheduledAt && scheduledAt <= now) return { status: 'sent', fireAt: scheduledAt };

  // After travel eastwards, the last local 09:00 can pass before the scheduled time does.
  const fireAt = findNextFireTime(reminder, now) ?? scheduledAt;
  return fireAt ? { status: 'pending', fireAt } : { status: 'tooLate' };
}

/** Returns the `{ reminder, bike, fireAt }` entries that are `pending`, nearest first, or `sent`. */
export function planNotifications(reminders, bikes, now) {
  const bikesById = indexById(bikes);
  const entries = reminders.map((reminder) => {
    const bike = bikesById.get(reminder.bikeId);
    return { reminder, bike, ...planNotification(reminder, bike, now) };
  });
  return {
    pending: entries
      .filter(({ status }) => status === 'pending')
      .sort((left, right) => left.fireAt - right.fireAt)
      .slice(0, MAX_PENDING_COUNT),
    sent: entries.filter(({ status }) => status === 'sent'),
  };
}
