const POLL_INTERVAL_MS = 1000;

/** Keeps the queue in localStorage, and shows browser notifications while the page is open. */
export function createBrowserNotifier(namespace) {
  const storageKey = `${namespace}/notifications`;
  const tapListeners = new Set();
  const readQueue = () => JSON.parse(localStorage.getItem(storageKey)) ?? [];
  const writeQueue = (queue) => localStorage.setItem(storageKey, JSON.stringify(queue));
  const listOtherEntries = (notificationId) =>
    readQueue().filter(({ id }) => id !== notificationId);

  function showDueNotifications() {
    const dueEntries = readQueue().filter(({ fireAt }) => new Date(fireAt) <= new Date());
    for (const { id, title, body } of dueEntries) {
      writeQueue(listOtherEntries(id));
      new Notification(title, { body }).addEventListener('click', () => {
        window.focus();
        for (const listener of tapListeners) listener(id);
      });
    }
  }

  setInterval(showDueNotifications, POLL_INTERVAL_MS);

  return {
    async schedule(reminderId, fireAt, title, body) {
      if (Notification.permission !== 'granted') return null;
      writeQueue([...listOtherEntries(reminderId), { id: reminderId, fireAt, title, body }]);
      return reminderId;
    },
    cancel: async (notificationId) => writeQueue(listOtherEntries(notificationId)),
    permissionStatus: async () =>
      Notification.permission === 'default' ? 'undetermined' : Notification.permission,
    requestPermission: () => Notification.requestPermission(),
    listScheduledIds: async () => readQueue().map(({ id }) => id),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
