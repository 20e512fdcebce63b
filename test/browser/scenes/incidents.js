export const incidentScenes = {};
