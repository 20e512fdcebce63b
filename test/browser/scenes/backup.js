export const backupScenes = {};
