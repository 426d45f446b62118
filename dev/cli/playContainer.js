import { addListener } from '@reduxjs/toolkit';
import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { showMessage } from '../../src/messages/messagesSlice';
import {
  nowPlayingVisibilityChanged,
  queueEnded,
  trackStarted,
} from '../../src/playback/playbackActions';
import {
  selectIsQueueSuspended,
  selectNowPlayingTrack,
  selectPlaybackStatus,
} from '../../src/playback/playbackSelectors';
import { playTracks } from '../../src/playback/queueThunks';

function findFailure(state, isStopExpected) {
  if (selectIsQueueSuspended(state)) {
    return 'Another controller took over the renderer';
  }
  return {
    stopped: isStopExpected ? null : 'Playback did not start',
    error: 'Playback failed',
    unknown: 'The renderer stopped answering',
  }[selectPlaybackStatus(state)];
}

/** Calls `printRecord` when `{status, title}` differs from the previous record. */
function createStatusPrinter(printRecord) {
  let previousRecord = null;
  return state => {
    const status = selectPlaybackStatus(state);
    // A finished queue rewinds, but it was the last track that stopped.
    const title =
      status === 'stopped'
        ? previousRecord?.title
        : selectNowPlayingTrack(state)?.title;
    if (status !== previousRecord?.status || title !== previousRecord?.title) {
      previousRecord = { status, title };
      printRecord({ status, title: title ?? null });
    }
  };
}

function waitForQueueEnd(store, printStatus) {
  const listen = (matcher, effect) =>
    store.dispatch(addListener({ matcher, effect }));
  return new Promise((resolve, reject) => {
    let hasTrackStarted = false;
    let hasQueueEnded = false;
    listen(showMessage.match, ({ payload }) => console.error(payload.text));
    listen(trackStarted.match, () => (hasTrackStarted = true));
    listen(queueEnded.match, () => (hasQueueEnded = true));
    listen(
      () => true,
      async (action, { delay, cancelActiveListeners }) => {
        // One change can take several actions; read the state after the last.
        cancelActiveListeners();
        await delay(0);
        printStatus(store.getState());
        const failure = findFailure(
          store.getState(),
          hasTrackStarted || hasQueueEnded,
        );
        if (failure) {
          reject(new Error(failure));
        } else if (hasQueueEnded) {
          resolve();
        }
      },
    );
  });
}

/** Plays `container` to its end and prints `{status, title}` on each change. */
export async function playContainer(store, container, printRecord) {
  const tracks = await store.dispatch(collectContainerTracks(container));
  if (tracks.length === 0) {
    throw new Error(`objectId=${container.objectId} contains no tracks`);
  }
  store.dispatch(nowPlayingVisibilityChanged({ isVisible: true }));
  store.dispatch(playTracks({ tracks, startIndex: 0 }));
  await waitForQueueEnd(store, createStatusPrinter(printRecord));
}
