export const devicePickerRoutes = {};
