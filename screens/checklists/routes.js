export const checklistRoutes = {};
