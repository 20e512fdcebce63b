export const noteScenes = {};
