import { collectContainerTracks } from '../../library/collectContainerTracks';
import { MAX_COLLECTED_TRACK_COUNT } from '../../library/libraryLimits';
import { forEachRange } from '../../library/paging/forEachRange';
import { getRangeTracks, readRange } from '../../library/paging/readRange';
import { selectSourceHostName } from '../../library/sourceSelectors';
import { traverseInOrder } from '../../library/traversal/traverseInOrder';
import { traverseRandomly } from '../../library/traversal/traverseRandomly';
import { describeError } from '../../messages/describeError';
import { showMessage } from '../../messages/messagesSlice';
import {
  addTracksToQueue,
  playTracksNext,
  QUEUE_LIMIT_TEXT,
} from '../queueThunks';
import { createQueueFiller } from './createQueueFiller';

const PRECEDING_RANGE_SIZE = 200;

function reportError(error, container) {
  return (dispatch, getState) => {
    const hostName = selectSourceHostName(getState(), container);
    dispatch(showMessage({ text: describeError(error, hostName) }));
  };
}

const reportNoTracks = ({ title }) =>
  showMessage({ text: `There’s nothing to play in “${title}”.` });

/** Runs `fillQueue({filler, services, signal})` and reports how the fill ended. */
function runQueueFill(container, fillerOptions, fillQueue) {
  return async (dispatch, getState, services) => {
    const { signal, onStart } = services.queueFillRequests.beginRequest();
    const filler = createQueueFiller(
      { dispatch, getState, signal, onStart },
      fillerOptions,
    );
    try {
      await fillQueue({ filler, services, signal });
      filler.flush();
    } catch (error) {
      filler.flush();
      // Browse explains a container that has moved.
      const hasMoved = filler.hasStarted() && error.code === 'notFound';
      if (filler.isCurrent() && !hasMoved) {
        dispatch(reportError(error, container));
      }
      return;
    }
    if (!filler.isCurrent()) {
      return;
    }
    if (!filler.hasStarted()) {
      dispatch(reportNoTracks(container));
    } else if (filler.hasOverflowed()) {
      const outcome = fillerOptions.shuffle
        ? `They were picked from all of “${container.title}”.`
        : 'The rest were left out.';
      dispatch(showMessage({ text: `${QUEUE_LIMIT_TEXT} ${outcome}` }));
    }
  };
}

/**
 * Replaces the queue with every track below `container`. Playback starts with
 * the first page, and the queue fills behind it.
 */
export function playContainer(container, { shuffle = false } = {}) {
  const traverse = shuffle ? traverseRandomly : traverseInOrder;
  return runQueueFill(container, { shuffle }, ({ filler, services, signal }) =>
    traverse(services, container, { signal, onTracks: filler.append }),
  );
}

async function prependEarlierTracks(
  source,
  container,
  { endIndex, filler, signal },
) {
  let hasCapacity = filler.flush();
  for (
    let index = endIndex;
    index > 0 && hasCapacity;
    index -= PRECEDING_RANGE_SIZE
  ) {
    const startingIndex = Math.max(0, index - PRECEDING_RANGE_SIZE);
    const range = await readRange(source, container, {
      startingIndex,
      count: index - startingIndex,
      signal,
    });
    hasCapacity = filler.prepend(getRangeTracks(range));
  }
}

/**
 * Plays `track` of the loaded `page` at once, then queues the other tracks
 * that `container` holds directly: those after it first. The tracks of a stale
 * page are resolved before they play, like those of a playlist.
 */
export function playFromRow({ container, page, track }) {
  return (dispatch, getState, { librarySources, pageStore }) => {
    const source = librarySources.getSource(container);
    const isStale = pageStore.isPageStale(container, page);

    async function fillQueue({ filler, signal }) {
      await forEachRange(source, container, {
        firstRange: page,
        signal,
        async onRange(range) {
          const hasCapacity = filler.append(getRangeTracks(range));
          if (isStale && range === page) {
            await source.verifyContainer?.(container);
          }
          return hasCapacity;
        },
      });
      const endIndex = page.startingIndex;
      await prependEarlierTracks(source, container, {
        endIndex,
        filler,
        signal,
      });
    }

    const startIndex = getRangeTracks(page).indexOf(track);
    return dispatch(
      runQueueFill(container, { startIndex, isSaved: isStale }, fillQueue),
    );
  };
}

/**
 * Thunk that resolves with the tracks of `objects`, which are Tracks and
 * Containers, or with none after a message that says why.
 */
export function collectTracks(objects) {
  return async dispatch => {
    let tracks = [];
    for (const object of objects) {
      if (tracks.length >= MAX_COLLECTED_TRACK_COUNT) {
        break;
      }
      try {
        tracks = tracks.concat(
          object.kind === 'track'
            ? object
            : await dispatch(collectContainerTracks(object)),
        );
      } catch (error) {
        dispatch(reportError(error, object));
        return [];
      }
    }
    if (tracks.length === 0) {
      dispatch(reportNoTracks(objects[0]));
    }
    return tracks;
  };
}

export const playObjectsNext = objects => async dispatch =>
  dispatch(playTracksNext({ tracks: await dispatch(collectTracks(objects)) }));

export const addObjectsToQueue = objects => async dispatch =>
  dispatch(
    addTracksToQueue({ tracks: await dispatch(collectTracks(objects)) }),
  );
