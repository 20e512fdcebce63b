export const checklistScenes = {};
