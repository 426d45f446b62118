import { AboutScreen } from './AboutScreen';
import { LicencesScreen } from './LicencesScreen';

export const aboutRoutes = { About: AboutScreen, Licences: LicencesScreen };
