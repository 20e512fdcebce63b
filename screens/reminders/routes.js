export const reminderRoutes = {};
