import { forEachRange } from '../paging/forEachRange';
import { getRangeObjects } from '../paging/readRange';
import { createQueryMatcher } from './queryMatching';
import { groupObjects, NO_RESULTS } from './searchResults';

const MAX_FILTER_MATCH_COUNT = 200;

/** Thunk that resolves with whether the source of `container` can search itself. */
export function checkSearchSupport(container) {
  return async (dispatch, getState, { librarySources }) => {
    const { search, canSearch } = librarySources.getSource(container);
    return canSearch ? canSearch() : Boolean(search);
  };
}

async function filterContainer(services, container, options) {
  const { query, signal, onResults } = options;
  const matchesQuery = createQueryMatcher(query);
  const matches = [];
  await forEachRange(services.librarySources.getSource(container), container, {
    firstRange: await services.pageStore.loadPage(container, 0, { signal }),
    signal,
    onRange(range) {
      const newMatches = getRangeObjects(range).filter(matchesQuery);
      if (newMatches.length > 0) {
        matches.push(...newMatches);
        onResults?.(groupObjects(matches));
      }
      return matches.length < MAX_FILTER_MATCH_COUNT;
    },
  });
  return groupObjects(matches);
}

/**
 * Thunk that resolves with the SearchResults of the source of `container`.
 * A source without Search gives the matching children of `container` when
 * `canFilter` is set, and null otherwise. `onResults` receives partial results.
 */
export function searchSource(container, { canFilter, ...options }) {
  return async (dispatch, getState, services) => {
    if (!(await dispatch(checkSearchSupport(container)))) {
      return canFilter ? filterContainer(services, container, options) : null;
    }
    const source = services.librarySources.getSource(container);
    return { ...NO_RESULTS, ...(await source.search(options)) };
  };
}
