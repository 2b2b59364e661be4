export const questionsRoutes = [];
