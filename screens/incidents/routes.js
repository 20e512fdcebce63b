export const incidentRoutes = {};
