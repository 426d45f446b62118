import { fetchMedia } from '../renderer/fetchMedia';
import { createPlayer } from '../renderer/player';
import { UpnpFault } from '../upnp/soap';
import { waitForDelay } from '../upnp/time';

const TRANSPORT_STATES = {
  playing: 'Playing',
  paused: 'Paused',
  stopped: 'Stopped',
};

/**
 * The queue of an OpenHome device, which plays on without a control point. It
 * skips unreadable entries, and after the last one it stops on the first.
 */
export function createPlaylist({ device, history, onChange, onStart }) {
  const { options } = device;
  const player = createPlayer({
    history,
    onChange,
    onItemEnd: () => skipBy(1),
  });
  const entries = [];
  const modes = { isRepeatEnabled: false, isShuffleEnabled: false };
  let current = null;
  let lastId = 0;
  let changeToken = 0;
  let startCount = 0;
  // Identifies the entry being buffered, so that a later command cancels it.
  let pendingStart = null;

  function getEntry(id) {
    const entry = entries.find(candidate => candidate.id === Number(id));
    if (!entry) {
      throw new UpnpFault(800, 'Id not found');
    }
    return entry;
  }

  function stop() {
    pendingStart = null;
    player.stop();
  }

  async function startEntry(entry, failureCount = 0) {
    const start = {};
    onStart();
    current = entry;
    pendingStart = start;
    player.stop();
    await waitForDelay(options.transitionMs);
    const item = await fetchMedia(device, entry);
    if (pendingStart !== start) {
      return;
    }
    pendingStart = null;
    if (item) {
      startCount += 1;
      player.start({ ...item, entryId: entry.id });
    } else if (failureCount + 1 < entries.length) {
      skipBy(1, failureCount + 1);
    } else {
      stop();
    }
  }

  function startIndex(index, failureCount) {
    const entry =
      entries[modes.isRepeatEnabled ? index % entries.length : index];
    if (entry) {
      startEntry(entry, failureCount);
    } else {
      current = entries[0] ?? null;
      stop();
    }
  }

  function skipBy(offset, failureCount) {
    startIndex(Math.max(entries.indexOf(current) + offset, 0), failureCount);
  }

  const getTransportState = () =>
    pendingStart ? 'Buffering' : TRANSPORT_STATES[player.getStatus()];

  function markChanged() {
    changeToken += 1;
    onChange();
  }

  return {
    entries,
    modes,
    getEntry,
    getTransportState,
    stop,
    skipBy,
    pause: player.pause,
    getPositionSec: player.getPositionSec,
    getCurrentEntry: () => current,
    getChangeToken: () => changeToken,
    getStartCount: () => startCount,
    getAudibleItem: () =>
      player.getStatus() === 'stopped' ? null : player.getItem(),

    playEntry(id) {
      startEntry(getEntry(id));
    },

    play() {
      if (getTransportState() === 'Stopped' && current) {
        startEntry(current);
      } else {
        player.resume();
      }
    },

    seek(positionSec) {
      if (
        player.getStatus() === 'stopped' ||
        !(positionSec <= player.getItem().durationSec)
      ) {
        throw new UpnpFault(803, 'Seek failed');
      }
      player.seek(positionSec);
    },

    insertEntry({ afterId, uri, metadata }) {
      const index =
        Number(afterId) === 0 ? 0 : entries.indexOf(getEntry(afterId)) + 1;
      if (entries.length >= options.maxTrackCount) {
        throw new UpnpFault(801, 'Playlist full');
      }
      const entry = { id: ++lastId, uri, metadata };
      entries.splice(index, 0, entry);
      current ??= entry;
      markChanged();
      return entry.id;
    },

    /** Deleting the entry that is playing starts the following one. */
    deleteEntry(id) {
      const entry = getEntry(id);
      const index = entries.indexOf(entry);
      entries.splice(index, 1);
      if (entry === current) {
        if (['Playing', 'Buffering'].includes(getTransportState())) {
          startIndex(index);
        } else {
          current = entries[index] ?? entries[0] ?? null;
          stop();
        }
      }
      markChanged();
    },

    deleteAll() {
      entries.length = 0;
      current = null;
      stop();
      markChanged();
    },
  };
}
