export const exportScenes = {};
