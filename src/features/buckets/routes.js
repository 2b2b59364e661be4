export const bucketsRoutes = [];
