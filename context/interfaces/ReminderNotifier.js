/** The system's queue of local notifications. All methods but subscribeToTaps return a promise. */
export const ReminderNotifier = [
  // Replaces the reminder's queued notification and keeps its id. It never asks for permission.
  'schedule', // (reminderId, fireAt, title, body) → notificationId, or null without permission
  'cancel', // (notificationId)
  'permissionStatus', // () → 'granted', 'denied' or 'undetermined'
  'requestPermission', // () shows the system prompt
  'listScheduledIds', // () → the ids of the queued notifications
  // The listener also receives the tap that launched the app, once.
  'subscribeToTaps', // (listener) → unsubscribe. Calls listener(reminderId).
];
