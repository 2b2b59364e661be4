export const householdRoutes = [];
