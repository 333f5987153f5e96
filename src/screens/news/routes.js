export const newsRoutes = {};
