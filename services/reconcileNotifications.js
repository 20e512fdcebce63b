import { planNotifications } from '../domain/reminders/notificationPlan';
import { NO_NOTIFICATION } from '../domain/schemas/reminder';

// Android may delay an inexact alarm. One that is still queued after this long was dropped.
const MAX_DELIVERY_DELAY_MS = 3 * 60 * 60 * 1000;

function clearDroppedNotification(reminder, queuedIds, now) {
  const isDropped =
    queuedIds.includes(reminder.notificationId) &&
    now - Date.parse(reminder.notificationAt) > MAX_DELIVERY_DELAY_MS;
  return isDropped ? { ...reminder, ...NO_NOTIFICATION } : reminder;
}

async function scheduleNotification(notifier, { reminder, bike, fireAt }, { t, formatters }) {
  const body = t('reminders.notificationBody', {
    bike: bike.name,
    date: formatters.formatLongDate(reminder.dueDate),
  });
  const notificationId = await notifier.schedule(reminder.id, fireAt, reminder.title, body);
  return notificationId
    ? { notificationId, notificationAt: fireAt.toISOString() }
    : NO_NOTIFICATION;
}

async function storeNotificationFields(store, reminders, fieldsById) {
  const getFields = (reminder) => fieldsById.get(reminder.id) ?? NO_NOTIFICATION;
  const outdatedReminders = reminders.filter((reminder) =>
    Object.entries(getFields(reminder)).some(([field, value]) => reminder[field] !== value),
  );
  if (outdatedReminders.length === 0) return;

  await store.runTransaction(async (transaction) => {
    for (const reminder of outdatedReminders) {
      // A reminder that changed meanwhile is left to the run that its change starts.
      if ((await transaction.get('reminders', reminder.id)) !== reminder) continue;
      // `restore` keeps updatedAt, so that a merge does not mistake this for an edit.
      await transaction.restore('reminders', { ...reminder, ...getFields(reminder) });
    }
  });
}

/** Makes the queue of `notifier` match the records of `store`. It never asks for permission. */
export async function reconcileNotifications({ store, notifier }, localization) {
  const queuedIds = await notifier.listScheduledIds();
  const [reminders, bikes] = await Promise.all([store.getAll('reminders'), store.getAll('bikes')]);
  const now = new Date();
  const { pending, sent } = planNotifications(
    reminders.map((reminder) => clearDroppedNotification(reminder, queuedIds, now)),
    bikes,
    now,
  );

  const expectedIds = new Set([...pending, ...sent].map(({ reminder }) => reminder.notificationId));
  for (const queuedId of queuedIds) {
    if (!expectedIds.has(queuedId)) await notifier.cancel(queuedId);
  }

  // Queued ones are scheduled again too: a force stop on Android drops alarms that stay listed.
  const fieldsById = new Map();
  for (const entry of pending) {
    fieldsById.set(entry.reminder.id, await scheduleNotification(notifier, entry, localization));
  }

  const sentReminderIds = new Set(sent.map(({ reminder }) => reminder.id));
  const unsentReminders = reminders.filter(({ id }) => !sentReminderIds.has(id));
  await storeNotificationFields(store, unsentReminders, fieldsById);
}
