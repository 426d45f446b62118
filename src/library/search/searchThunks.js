import { checkUpdateId } from '../listing/watchSource';
import { forEachRange } from '../paging/forEachRange';
import { getRangeObjects } from '../paging/readRange';
import { loadSections } from '../sections';
import { getSourceRoot } from '../sourceRoot';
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
  return {
    ...groupObjects(matches),
    isTruncated: matches.length >= MAX_FILTER_MATCH_COUNT,
  };
}

/** Rygel's Search finds an artist's tracks, but never the artist or an album. */
function isMissingContainers({ artists, albums, tracks }, query) {
  const matchesQuery = createQueryMatcher(query);
  return (
    artists.length + albums.length === 0 &&
    tracks.some(({ artist, album }) =>
      [artist, album].some(title => matchesQuery({ title })),
    )
  );
}

/** Thunk that resolves with the matching `artists` and `albums` of the source's sections. */
function filterSections(container, { query, signal }) {
  return async (dispatch, getState, services) => {
    const root = getSourceRoot(container);
    const sections = await dispatch(loadSections(root, { signal }));
    async function filterSection(label) {
      const section = sections.find(candidate => candidate.label === label);
      return section
        ? filterContainer(services, section.container, { query, signal })
        : NO_RESULTS;
    }
    const { artists } = await filterSection('Artist');
    const { albums } = await filterSection('Album');
    return { artists, albums };
  };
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
    // A found album may be played from the page cache without being opened.
    checkUpdateId({ source, pageStore: services.pageStore, container });
    const results = { ...NO_RESULTS, ...(await source.search(options)) };
    return isMissingContainers(results, options.query)
      ? { ...results, ...(await dispatch(filterSections(container, options))) }
      : results;
  };
}
