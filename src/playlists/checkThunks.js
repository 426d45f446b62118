import { sleep } from '../lib/async';
import { formatCount } from '../lib/formatting';
import {
  findSavedTrack,
  resolveTrack,
} from '../library/resolution/resolveTrack';
import { showMessage } from '../messages/messagesSlice';
import { forEachEntry } from './forEachEntry';
import { selectPlaylistContents } from './playlistSelectors';
import { saveSnapshotUpdates } from './snapshotThunks';

// The first rows, which supply the covers.
const LEADING_ENTRY_COUNT = 10;

// A failed lookup costs up to three searches, and each one blocks the server.
export const MAX_FAILURES_PER_RETRY = 10;
export const FIRST_RETRY_DELAY_MS = 15000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

const isMarked = entry => entry.resolutionStatus !== 'resolved';

const selectEntries = (state, playlistId) =>
  selectPlaylistContents(state, playlistId).entries;

/** Checks phone entries together, so that their changes are one transaction. */
function checkPhoneEntries(entries, signal) {
  return async (dispatch, getState, services) => {
    const updates = [];
    await forEachEntry(entries, signal, async entry => {
      const saved = entry.track;
      const { status, track = saved } = await findSavedTrack(saved, services);
      const isChanged =
        status !== entry.resolutionStatus ||
        JSON.stringify(track) !== JSON.stringify(saved);
      if (isChanged && status !== 'offline') {
        updates.push({ previousTrack: saved, track, resolutionStatus: status });
      }
    });
    await dispatch(saveSnapshotUpdates(updates));
  };
}

/**
 * Checks the `entries` of one server until it is offline or `maxFailureCount`
 * of them have failed. `onFailure(entry)` receives each that failed.
 */
function checkServerEntries(
  entries,
  { signal, maxFailureCount = Infinity, onFailure },
) {
  return async dispatch => {
    let failureCount = 0;
    for (const entry of entries) {
      if (signal?.aborted || failureCount === maxFailureCount) {
        return;
      }
      const { status } = await dispatch(resolveTrack(entry.track));
      if (status === 'offline') {
        return;
      }
      if (status !== 'resolved') {
        failureCount += 1;
        onFailure?.(entry);
      }
    }
  };
}

/** Checks every phone entry, and each server's through `createServerCheck`. */
function checkBySource(entries, signal, createServerCheck) {
  return dispatch => {
    const serverIds = new Set(entries.map(({ track }) => track.serverId));
    const checks = [...serverIds].map(serverId => {
      const sourceEntries = entries.filter(
        ({ track }) => track.serverId === serverId,
      );
      return serverId === null
        ? checkPhoneEntries(sourceEntries, signal)
        : createServerCheck(sourceEntries);
    });
    return Promise.all(checks.map(check => dispatch(check)));
  };
}

/**
 * Keeps the marks of an open playlist current until `signal` aborts. Checks its
 * phone entries and each server's first entries, then retries the marked ones
 * at growing intervals: a server in mid-scan lists only part of its library.
 */
export function monitorPlaylist(playlistId, { signal }) {
  return async (dispatch, getState) => {
    const failedAtMsByEntryId = new Map();
    const getFailedAtMs = entry => failedAtMsByEntryId.get(entry.id) ?? 0;
    const options = {
      signal,
      maxFailureCount: MAX_FAILURES_PER_RETRY,
      onFailure: entry => failedAtMsByEntryId.set(entry.id, Date.now()),
    };
    const checkEntries = (entries, selectServerEntries) =>
      dispatch(
        checkBySource(entries, signal, serverEntries =>
          checkServerEntries(selectServerEntries(serverEntries), options),
        ),
      );

    await checkEntries(selectEntries(getState(), playlistId), entries =>
      entries.filter(
        (entry, index) => index < LEADING_ENTRY_COUNT || isMarked(entry),
      ),
    );
    let delayMs = FIRST_RETRY_DELAY_MS;
    while (!signal.aborted) {
      await sleep(delayMs, signal);
      const markedEntries = selectEntries(getState(), playlistId).filter(
        isMarked,
      );
      // The oldest failure goes first, so that every entry gets its turn.
      await checkEntries(markedEntries, entries =>
        entries.sort(
          (first, second) => getFailedAtMs(first) - getFailedAtMs(second),
        ),
      );
      delayMs =
        markedEntries.length > 0
          ? Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)
          : FIRST_RETRY_DELAY_MS;
    }
  };
}

/** Checks every entry of an open playlist, and says when it has finished. */
export function checkAllEntries(playlistId, { signal } = {}) {
  return async (dispatch, getState) => {
    const entries = selectEntries(getState(), playlistId);
    const text = `Checking ${formatCount(entries.length, 'track')}…`;
    dispatch(showMessage({ text }));
    await dispatch(
      checkBySource(entries, signal, serverEntries =>
        checkServerEntries(serverEntries, { signal }),
      ),
    );
    if (!signal?.aborted) {
      dispatch(showMessage({ text: 'Finished checking this playlist' }));
    }
  };
}
