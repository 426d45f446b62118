export const playlistsRoutes = {};
