import {
  selectPlaybackStatus,
  selectTransportCapabilities,
} from '../playbackSelectors';
import {
  seekTo,
  skipToNext,
  skipToPrevious,
  togglePlayPause,
} from '../playbackThunks';

/** Applies a lock-screen or headset `command` under the same conditions as the on-screen controls. */
export const runRemoteCommand = command => (dispatch, getState) => {
  const status = selectPlaybackStatus(getState());
  const isPlaying = status === 'playing' || status === 'transitioning';
  const { canPlayPause, canSeek, canSkipNext, canSkipPrevious } =
    selectTransportCapabilities(getState());

  switch (command.type) {
    case 'play':
      return canPlayPause && !isPlaying && dispatch(togglePlayPause());
    case 'pause':
      return canPlayPause && isPlaying && dispatch(togglePlayPause());
    case 'next':
      return canSkipNext && dispatch(skipToNext());
    case 'previous':
      return canSkipPrevious && dispatch(skipToPrevious());
    case 'seek':
      return canSeek && dispatch(seekTo(command.positionSec));
  }
};
