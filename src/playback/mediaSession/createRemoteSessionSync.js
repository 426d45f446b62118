import { remoteSessionFailed, remoteSessionShown } from './mediaSessionSlice';

/**
 * How long a shown session outlives each status. Android does not let a
 * background app start the service again, so it has to bridge the stop between
 * two tracks and a short outage.
 */
export const HIDE_DELAY_MS_BY_STATUS = {
  stopped: 10000,
  error: 10000,
  unknown: 120000,
};

function convertToSessionState({ status, track, deviceName, position }) {
  const elapsedMs = position.isAdvancing
    ? Date.now() - position.measuredAtMs
    : 0;
  return {
    title: track.title,
    artist: [track.artist, deviceName].filter(Boolean).join(' · '),
    album: track.album,
    artUrl: track.artUrl,
    durationSec: position.durationSec ?? track.durationSec,
    positionSec: position.positionSec + elapsedMs / 1000,
    isPlaying: status !== 'paused',
  };
}

/** Keeps `remoteSession` in step with the results of `selectRemoteSession`. */
export function createRemoteSessionSync({ remoteSession, dispatch }) {
  let isShown = false;
  let hideTimer = null;
  let hideTimerStatus = null;

  function cancelHide() {
    clearTimeout(hideTimer);
    hideTimerStatus = null;
  }

  function scheduleHide(status) {
    if (status !== hideTimerStatus) {
      cancelHide();
      hideTimerStatus = status;
      hideTimer = setTimeout(hide, HIDE_DELAY_MS_BY_STATUS[status]);
    }
  }

  async function hide() {
    cancelHide();
    if (isShown) {
      isShown = false;
      await remoteSession.hide().catch(() => dispatch(remoteSessionFailed()));
    }
  }

  async function show(session) {
    cancelHide();
    isShown = true;
    try {
      await remoteSession.show(convertToSessionState(session));
      dispatch(remoteSessionShown());
    } catch {
      dispatch(remoteSessionFailed());
    }
  }

  function update(session) {
    if (session === null) {
      hide();
    } else if (!isShown) {
      if (session.status === 'playing' || session.status === 'transitioning') {
        show(session);
      }
    } else if (session.status in HIDE_DELAY_MS_BY_STATUS) {
      scheduleHide(session.status);
    } else {
      show(session);
    }
  }

  return { update, hide };
}
