export const forecastRoutes = [];
