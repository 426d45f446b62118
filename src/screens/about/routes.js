import { AboutScreen } from './AboutScreen';

export const aboutRoutes = { About: AboutScreen };
