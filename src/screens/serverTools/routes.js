export const serverToolsRoutes = {};
