import { formatCount } from '../../lib/formatting';
import { showMessage } from '../../messages/messagesSlice';
import { createContainerListingCache } from './createContainerListingCache';
import { trackRelinked } from './resolutionActions';

const MESSAGE_DELAY_MS = 1500;

// A rebuilt library relinks every track as it comes up; one message covers it.
const MESSAGE_INTERVAL_MS = 30 * 60 * 1000;

function hasMoved({ previousTrack, track, isUserChoice }) {
  return !isUserChoice && previousTrack.objectId !== track.objectId;
}

function start({ dispatch, startListening }) {
  let relinkedCount = 0;
  let timer = null;
  let lastMessageAtMs = -Infinity;

  function showRelinkedCount() {
    const text = `Found ${formatCount(relinkedCount, 'moved track')} again`;
    dispatch(showMessage({ text }));
    relinkedCount = 0;
    timer = null;
    lastMessageAtMs = Date.now();
  }

  startListening({
    actionCreator: trackRelinked,
    effect({ payload }) {
      const isDue = Date.now() - lastMessageAtMs >= MESSAGE_INTERVAL_MS;
      if (isDue && hasMoved(payload)) {
        relinkedCount += 1;
        timer ??= setTimeout(showRelinkedCount, MESSAGE_DELAY_MS);
      }
    },
  });
  return () => clearTimeout(timer);
}

export const resolutionFeature = {
  reducers: {},
  createServices: () => ({
    containerListingCache: createContainerListingCache(),
  }),
  start,
};
