import { useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';

const RouteTitlesContext = createContext(null);

/** Holds the title of each mounted route, for back labels and breadcrumbs. */
export function RouteTitlesProvider({ children }) {
  const titlesState = useState({});
  return (
    <RouteTitlesContext value={titlesState}>{children}</RouteTitlesContext>
  );
}

/**
 * Records `title` for the current route and returns the routes beneath it as
 * `{key, title}`, the root first.
 */
export function useParentRoutes(title) {
  const [titlesByKey, setTitlesByKey] = useContext(RouteTitlesContext);
  const routeKey = useRoute().key;
  const routes = useNavigationState(state => state.routes);

  useEffect(() => {
    setTitlesByKey(titles => ({ ...titles, [routeKey]: title }));
    return () =>
      setTitlesByKey(({ [routeKey]: removedTitle, ...titles }) => titles);
  }, [routeKey, setTitlesByKey, title]);

  const routeIndex = routes.findIndex(({ key }) => key === routeKey);
  return routes
    .slice(0, routeIndex === -1 ? routes.length : routeIndex)
    .map(({ key }) => ({ key, title: titlesByKey[key] ?? '' }));
}
