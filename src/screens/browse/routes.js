import { BrowseScreen } from './BrowseScreen';
import { ServersScreen } from './ServersScreen';

export const browseRoutes = { Servers: ServersScreen, Browse: BrowseScreen };
