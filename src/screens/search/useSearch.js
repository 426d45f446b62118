import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { NO_RESULTS } from '../../library/search/searchResults';
import { searchSource } from '../../library/search/searchThunks';

const DEBOUNCE_MS = 300;
// A server may have given the IDs in older results to other objects.
const MAX_RESULT_AGE_MS = 60000;
const NO_OUTCOMES = {};

/**
 * @typedef {object} SourceSearch
 * @property {object} container
 * @property {'searching'|'finished'|'failed'|'unsupported'} status
 * @property {import('../../library/search/searchResults').SearchResults} results
 * @property {?Error} error
 */

/**
 * Searches the source of each of `containers` in parallel, once typing pauses.
 * Earlier results stay until newer ones arrive. Old results are renewed when
 * the screen is visible again.
 *
 * @returns {{searches: SourceSearch[], retry: Function}} No searches for a blank `query`.
 */
export function useSearch(containers, query, { canFilter = false } = {}) {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const trimmedQuery = query.trim();
  const [outcomes, setOutcomes] = useState(NO_OUTCOMES);
  const [attemptCount, setAttemptCount] = useState(0);
  const requestKey = `${attemptCount}:${trimmedQuery}`;

  const searches = containers.map(container => {
    const outcome = outcomes[container.id];
    const isCurrent = outcome?.requestKey === requestKey;
    return {
      container,
      status: isCurrent ? outcome.status : 'searching',
      results: outcome?.results ?? NO_RESULTS,
      error: isCurrent ? outcome.error : null,
    };
  });

  const startSearches = useLatestCallback(signal => {
    for (const { container, status } of searches) {
      const ageMs = Date.now() - outcomes[container.id]?.reportedAtMs;
      if (status === 'searching' || ageMs > MAX_RESULT_AGE_MS) {
        runSearch(container, { signal, isRenewal: status === 'finished' });
      }
    }
  });

  async function runSearch(container, { signal, isRenewal }) {
    function reportOutcome(status, results, error = null) {
      if (!signal.aborted) {
        const outcome = {
          requestKey,
          status,
          results,
          error,
          reportedAtMs: Date.now(),
        };
        setOutcomes(current => ({ ...current, [container.id]: outcome }));
      }
    }
    try {
      const results = await dispatch(
        searchSource(container, {
          query: trimmedQuery,
          canFilter,
          signal,
          // Partial results would shorten the list under the user's finger.
          onResults: isRenewal
            ? undefined
            : partialResults => reportOutcome('searching', partialResults),
        }),
      );
      reportOutcome(results ? 'finished' : 'unsupported', results);
    } catch (error) {
      reportOutcome('failed', null, error);
    }
  }

  const containerIds = containers.map(({ id }) => id).join('\n');
  useEffect(() => {
    if (trimmedQuery === '') {
      setOutcomes(NO_OUTCOMES);
    } else if (isOnScreen) {
      const controller = new AbortController();
      const timer = setTimeout(startSearches, DEBOUNCE_MS, controller.signal);
      return () => {
        clearTimeout(timer);
        controller.abort();
      };
    }
  }, [attemptCount, containerIds, isOnScreen, startSearches, trimmedQuery]);

  return {
    searches: trimmedQuery === '' ? [] : searches,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
