export const reminderScenes = {};
