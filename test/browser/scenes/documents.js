export const documentScenes = {};
