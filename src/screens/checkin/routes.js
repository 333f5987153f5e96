export const checkinRoutes = {};
