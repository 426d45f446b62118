/**
 * @typedef {object} HistoryEntry What was audible, as opposed to what was requested.
 * @property {string|null} uri
 * @property {string|null} title From the served file when a fake server served it.
 * @property {number} startedAtMs
 * @property {number|null} endedAtMs
 * @property {'completed'|'interrupted'|null} endReason
 */

/**
 * A clock-driven audio output that plays one item, `{durationSec, ...tags}`,
 * at a time. Players of one device can share a `history`.
 */
export function createPlayer({ history, onItemEnd, onChange = () => {} }) {
  let item = null;
  let historyEntry = null;
  let status = 'stopped';
  let startPositionSec = 0;
  let startedAtMs = 0;
  let endTimer = null;

  function getPositionSec() {
    const elapsedMs = status === 'playing' ? Date.now() - startedAtMs : 0;
    return startPositionSec + elapsedMs / 1000;
  }

  function setStatus(newStatus, positionSec) {
    clearTimeout(endTimer);
    status = newStatus;
    startPositionSec = positionSec;
    startedAtMs = Date.now();
    if (status === 'playing' && Number.isFinite(item.durationSec)) {
      endTimer = setTimeout(endItem, (item.durationSec - positionSec) * 1000);
    }
    onChange();
  }

  function closeHistoryEntry(endReason) {
    if (historyEntry) {
      Object.assign(historyEntry, { endedAtMs: Date.now(), endReason });
      historyEntry = null;
    }
  }

  function endItem() {
    closeHistoryEntry('completed');
    onItemEnd(item);
  }

  return {
    getItem: () => item,
    /** @returns {'stopped'|'playing'|'paused'} */
    getStatus: () => status,
    getPositionSec,

    start(newItem) {
      closeHistoryEntry('interrupted');
      item = newItem;
      historyEntry = {
        uri: null,
        ...item,
        startedAtMs: Date.now(),
        endedAtMs: null,
        endReason: null,
      };
      history.push(historyEntry);
      setStatus('playing', 0);
    },
    pause() {
      if (status === 'playing') {
        setStatus('paused', getPositionSec());
      }
    },
    resume() {
      if (status === 'paused') {
        setStatus('playing', startPositionSec);
      }
    },
    seek: positionSec => setStatus(status, positionSec),
    stop() {
      closeHistoryEntry('interrupted');
      setStatus('stopped', 0);
    },
  };
}
