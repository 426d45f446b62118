import { PlaylistDetailScreen } from './PlaylistDetailScreen';
import { PlaylistsScreen } from './PlaylistsScreen';

export const playlistsRoutes = {
  Playlists: PlaylistsScreen,
  PlaylistDetail: PlaylistDetailScreen,
};
