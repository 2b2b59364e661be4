export const paychecksRoutes = [];
