export const togetherRoutes = [];
