export const timelineScenes = {};
