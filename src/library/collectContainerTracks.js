import { MAX_COLLECTED_TRACK_COUNT } from './libraryLimits';
import { traverseInOrder } from './traversal/traverseInOrder';

/**
 * Thunk that resolves with the tracks below `container` in play order, at most
 * MAX_COLLECTED_TRACK_COUNT. `onTracks` receives each batch as it arrives.
 * Rejects with the source's error.
 */
export function collectContainerTracks(container, { signal, onTracks } = {}) {
  return async (dispatch, getState, services) => {
    const collectedTracks = [];
    await traverseInOrder(services, container, {
      signal,
      onTracks(tracks) {
        const remainingCount =
          MAX_COLLECTED_TRACK_COUNT - collectedTracks.length;
        const batch = tracks.slice(0, remainingCount);
        collectedTracks.push(...batch);
        onTracks?.(batch);
        return collectedTracks.length < MAX_COLLECTED_TRACK_COUNT;
      },
    });
    return collectedTracks;
  };
}
