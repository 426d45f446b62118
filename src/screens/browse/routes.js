export const browseRoutes = {};
