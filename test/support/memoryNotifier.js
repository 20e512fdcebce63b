/** A ReminderNotifier whose `queue`, `permission` and `promptCount` a test can read and change. */
export function createMemoryNotifier() {
  const listOtherEntries = (notificationId) =>
    notifier.queue.filter(({ id }) => id !== notificationId);

  const notifier = {
    queue: [],
    permission: 'granted',
    promptCount: 0,
    async schedule(reminderId, fireAt, title, body) {
      if (notifier.permission !== 'granted') return null;
      const id = `notification-${reminderId}`;
      notifier.queue = [...listOtherEntries(id), { id, reminderId, fireAt, title, body }];
      return id;
    },
    async cancel(notificationId) {
      notifier.queue = listOtherEntries(notificationId);
    },
    permissionStatus: async () => notifier.permission,
    async requestPermission() {
      notifier.promptCount += 1;
    },
    listScheduledIds: async () => notifier.queue.map(({ id }) => id),
    subscribeToTaps: () => () => {},
  };
  return notifier;
}
