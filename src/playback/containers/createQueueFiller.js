import { selectQueue } from '../playbackSelectors';
import { getFreeCapacity } from '../queue/queueModel';
import { extendQueue, playTracks } from '../queueThunks';

const MAX_BATCH_SIZE = 2000;

/**
 * Starts a queue with the first tracks that it receives and adds the rest.
 * It stops when `signal` aborts or something else replaces the queue, even
 * before its own first track has arrived. `append`, `flush` and `prepend`
 * return false once it has stopped or a track did not fit.
 */
export function createQueueFiller(
  { dispatch, getState, signal, onStart },
  playOptions,
) {
  let queueId = selectQueue(getState()).id;
  let queuedCount = 0;
  let pendingTracks = [];
  let hasOverflowed = false;

  const isCurrent = () =>
    !signal.aborted && selectQueue(getState()).id === queueId;
  const hasStarted = () => queuedCount > 0;

  function addBatch(tracks, position) {
    if (!isCurrent()) {
      return false;
    }
    queuedCount += tracks.length;
    hasOverflowed ||= tracks.length > getFreeCapacity(selectQueue(getState()));
    dispatch(extendQueue({ queueId, tracks, position }));
    return !hasOverflowed;
  }

  function flush() {
    const tracks = pendingTracks;
    pendingTracks = [];
    return hasStarted() && addBatch(tracks, 'end');
  }

  function append(tracks) {
    if (!isCurrent()) {
      return false;
    }
    if (!hasStarted()) {
      onStart();
      queueId = dispatch(playTracks({ ...playOptions, tracks }));
      queuedCount = tracks.length;
      return true;
    }
    pendingTracks.push(...tracks);
    // Each edit copies the queue, so the batches grow with it.
    const batchSize = Math.min(
      queuedCount,
      MAX_BATCH_SIZE,
      getFreeCapacity(selectQueue(getState())),
    );
    return pendingTracks.length < batchSize || flush();
  }

  const prepend = tracks => addBatch(tracks, 'start');

  return {
    append,
    prepend,
    flush,
    isCurrent,
    hasStarted,
    hasOverflowed: () => hasOverflowed,
  };
}
