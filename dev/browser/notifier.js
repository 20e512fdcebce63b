export const createBrowserNotifier = () => ({});
