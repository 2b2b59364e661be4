export const debtsRoutes = [];
