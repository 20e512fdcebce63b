export const historyScenes = {};
