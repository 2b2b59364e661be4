export const syncStatusRoutes = [];
