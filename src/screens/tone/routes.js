export const toneRoutes = {};
