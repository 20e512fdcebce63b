export const scanScenes = {};
