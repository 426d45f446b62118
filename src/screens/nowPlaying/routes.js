import { NowPlayingScreen } from './NowPlayingScreen';

export const nowPlayingRoutes = { NowPlaying: NowPlayingScreen };
