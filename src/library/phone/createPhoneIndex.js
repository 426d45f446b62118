import { createSerialQueue } from '../../lib/async';
import { phoneIndexSetting } from '../../storage/phoneLibrarySettings';
import {
  musicPermissionChanged,
  scanEnded,
  scanProgressed,
  scanStarted,
} from './phoneLibrarySlice';
import { scanMusicFiles } from './scanMusicFiles';

const PROGRESS_INTERVAL_MS = 200;
const NO_ENTRIES = Object.freeze([]);

/**
 * Owns the stored index and the scans that update it. Nothing is read before
 * the first `whenReady` or `refresh`, so the index costs nothing at launch.
 * `onChange(entries)` receives the playable entries: none without permission.
 */
export function createPhoneIndex({
  files,
  artStore,
  settingsStorage,
  dispatch,
  onChange,
}) {
  const enqueueScan = createSerialQueue();
  let abortController = new AbortController();
  let publishedEntries = NO_ENTRIES;
  let readyPromise = null;
  let queuedScan = null;
  let lastScan = null;

  function publishEntries(entries) {
    const hasChanged =
      entries !== publishedEntries &&
      entries.length + publishedEntries.length > 0;
    publishedEntries = entries;
    if (hasChanged) {
      onChange(entries);
    }
  }

  function storeEntries(entries) {
    settingsStorage.write(phoneIndexSetting, entries);
  }

  /** Publishes what is known without a scan; resolves to false if forbidden. */
  async function loadEntries() {
    const permission = await files.getMusicPermission();
    if (permission !== 'granted') {
      publishEntries(NO_ENTRIES);
    } else if (publishedEntries === NO_ENTRIES) {
      publishEntries(settingsStorage.read(phoneIndexSetting));
    }
    dispatch(musicPermissionChanged({ permission }));
    return permission === 'granted';
  }

  async function updateEntries(signal) {
    let reportedAtMs = -Infinity;
    const entries = await scanMusicFiles({
      files,
      artStore,
      signal,
      previousEntries: publishedEntries,
      onCheckpoint: storeEntries,
      onProgress(progress) {
        if (Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
          reportedAtMs = Date.now();
          dispatch(scanProgressed(progress));
        }
      },
    });
    if (entries !== publishedEntries) {
      publishEntries(entries);
      storeEntries(entries);
      await artStore.deleteUnusedCovers(entries);
    }
  }

  async function runScan(signal) {
    dispatch(scanStarted());
    try {
      if (await loadEntries()) {
        await updateEntries(signal);
      }
      dispatch(scanEnded({ scanStatus: 'finished' }));
    } catch {
      dispatch(scanEnded({ scanStatus: 'failed' }));
    }
  }

  /**
   * Resolves after a scan that starts after this call. Calls made before that
   * scan starts share it. Never rejects.
   */
  function refresh() {
    const { signal } = abortController;
    queuedScan ??= enqueueScan(() => {
      queuedScan = null;
      return runScan(signal);
    });
    lastScan = queuedScan;
    return queuedScan;
  }

  async function openIndex() {
    // A failure here recurs in the scan, which reports it.
    await loadEntries().catch(() => {});
    const scan = lastScan ?? refresh();
    if (publishedEntries.length === 0) {
      await scan;
    }
  }

  /**
   * Resolves once there are entries to show: the stored ones, while a rescan
   * runs in the background, or else those of the first scan.
   */
  function whenReady() {
    readyPromise ??= openIndex();
    return readyPromise;
  }

  function abortScan() {
    abortController.abort();
    abortController = new AbortController();
    return lastScan;
  }

  return {
    whenReady,
    refresh,
    abortScan,
    waitForScan: () => lastScan,
    isOpen: () => lastScan !== null,
  };
}
