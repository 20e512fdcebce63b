export const photoScenes = {};
