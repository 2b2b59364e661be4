export const progressRoutes = [];
