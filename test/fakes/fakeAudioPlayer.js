const DEFAULT_DURATION_SEC = 180;

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * A silent, clock-driven `platform.audioPlayer`, with controls for tests.
 *
 * @param {object} [options]
 * @param {'ios'|'android'} [options.os] Only Android has `remoteSession`.
 * @param {(url: string) => boolean} [options.canPlayUrl] False puts the player in the 'error' status.
 */
export function createFakeAudioPlayer({
  os = 'android',
  canPlayUrl = () => true,
} = {}) {
  const changeListeners = new Set();
  const commandListeners = new Set();
  const playedUrls = [];
  let item = null;
  let nextItem = null;
  let status = 'stopped';
  let startPositionSec = 0;
  let startedAtMs = 0;
  let endTimer = null;
  let remoteSessionState = null;

  const getDurationSec = () => item.durationSec ?? DEFAULT_DURATION_SEC;

  function getPositionSec() {
    const elapsedMs = status === 'playing' ? Date.now() - startedAtMs : 0;
    return startPositionSec + elapsedMs / 1000;
  }

  function setTransport(newStatus, positionSec) {
    clearTimeout(endTimer);
    status = newStatus;
    startPositionSec = positionSec;
    startedAtMs = Date.now();
    if (status === 'playing') {
      const remainingMs = (getDurationSec() - positionSec) * 1000;
      endTimer = setTimeout(finishItem, remainingMs);
    }
    changeListeners.forEach(listener => listener());
  }

  function startItem(positionSec) {
    if (canPlayUrl(item.url)) {
      playedUrls.push(item.url);
      setTransport('playing', positionSec);
    } else {
      setTransport('error', 0);
    }
  }

  function finishItem() {
    if (nextItem) {
      item = nextItem;
      nextItem = null;
      startItem(0);
    } else {
      setTransport('stopped', 0);
    }
  }

  function replaceItems(newItem) {
    item = newItem;
    nextItem = null;
    setTransport('stopped', 0);
  }

  async function pause() {
    if (status === 'playing') {
      setTransport('paused', getPositionSec());
    }
  }

  const remoteSession = {
    async show(sessionState) {
      remoteSessionState = sessionState;
      if (item) {
        replaceItems(null);
      }
    },
    async hide() {
      remoteSessionState = null;
    },
  };

  return {
    ...(os === 'android' && { remoteSession }),
    async load(newItem) {
      remoteSessionState = null;
      replaceItems(newItem);
    },
    async preload(newItem) {
      nextItem = newItem;
    },
    async play() {
      if (status === 'paused') {
        setTransport('playing', startPositionSec);
      } else if (item && status !== 'playing') {
        startItem(startPositionSec);
      }
    },
    pause,
    stop: async () => setTransport('stopped', 0),
    async seek(positionSec) {
      if (item) {
        setTransport(status, Math.min(positionSec, getDurationSec()));
      }
    },
    unload: async () => replaceItems(null),
    getStatus: async () => ({
      status,
      url: item?.url ?? null,
      positionSec: getPositionSec(),
      durationSec: item ? getDurationSec() : null,
    }),
    subscribe: listener => addListener(changeListeners, listener),
    subscribeToRemoteCommands: listener =>
      addListener(commandListeners, listener),

    // Test controls.
    playedUrls,
    getLoadedItems: () => ({ item, nextItem }),
    getRemoteSessionState: () => remoteSessionState,
    /** Simulates a phone call, which pauses local audio only. */
    interruptAudio: pause,
    sendRemoteCommand(command) {
      commandListeners.forEach(listener => listener(command));
    },
  };
}
