export const parkingScenes = {};
