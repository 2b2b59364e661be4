export const agreementsRoutes = [];
