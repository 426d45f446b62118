export const deviceSettingsRoutes = {};
