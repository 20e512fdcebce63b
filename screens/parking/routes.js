export const parkingRoutes = {};
