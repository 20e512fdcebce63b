export const createLocalNotifier = () => ({});
