import { SearchScreen } from './SearchScreen';

export const searchRoutes = { Search: SearchScreen };
