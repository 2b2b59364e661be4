export const meetingsRoutes = [];
