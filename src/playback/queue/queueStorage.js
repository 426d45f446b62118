import {
  QUEUE_CURSOR_SETTING,
  QUEUE_ORDER_SETTING,
  createQueueChunkSetting,
} from '../../storage/playbackSettings';
import { MAX_QUEUE_LENGTH, getCurrentEntry } from './queueModel';
import { decodeTracks, encodeTracks } from './trackEncoding';

const CHUNK_SIZE = 200;
const SAVE_DELAY_MS = 300;

const getChunkIndex = entryId => Math.floor(Number(entryId) / CHUNK_SIZE);

function groupByChunk(entries) {
  const entriesByChunk = new Map();
  for (const entry of entries) {
    const chunkIndex = getChunkIndex(entry.id);
    if (!entriesByChunk.has(chunkIndex)) {
      entriesByChunk.set(chunkIndex, []);
    }
    entriesByChunk.get(chunkIndex).push(entry);
  }
  return entriesByChunk;
}

/**
 * Stores the queue in three parts: its tracks in chunks by entry ID, their
 * order, and the cursor. A reorder rewrites no track, and each chunk is written
 * in a timer task of its own, so a save never blocks a gesture.
 */
export function createQueueStorage(settingsStorage) {
  // The entries that each stored chunk holds.
  const storedChunks = new Map();
  let unsavedQueue = null;
  let steps = null;
  let timer = null;

  function readEntries(entryIds) {
    const chunks = new Map();
    const entries = [];
    for (const id of new Set(entryIds)) {
      const chunkIndex = getChunkIndex(id);
      if (!chunks.has(chunkIndex)) {
        const setting = createQueueChunkSetting(chunkIndex);
        chunks.set(chunkIndex, decodeTracks(settingsStorage.read(setting)));
      }
      const track = chunks.get(chunkIndex).get(id);
      if (track && entries.length < MAX_QUEUE_LENGTH) {
        entries.push({ id, track, browsedAtMs: null });
      }
    }
    groupByChunk(entries).forEach((chunkEntries, chunkIndex) =>
      storedChunks.set(chunkIndex, new Set(chunkEntries)),
    );
    return entries;
  }

  /** Returns `{queue, positionSec, sleepTimer}`. Unreadable parts are left out. */
  function read() {
    const order = settingsStorage.read(QUEUE_ORDER_SETTING);
    const cursor = settingsStorage.read(QUEUE_CURSOR_SETTING);
    const entries = readEntries(order?.entryIds ?? []);
    const entryIds = new Set(entries.map(entry => entry.id));
    const index = entries.findIndex(({ id }) => id === cursor.currentEntryId);
    const unshuffledIds = order?.unshuffledIds && [
      ...new Set([...order.unshuffledIds, ...entryIds]),
    ];
    const queue = {
      id: order?.id ?? 0,
      entries,
      unshuffledIds: unshuffledIds?.filter(id => entryIds.has(id)) ?? null,
      currentIndex: entries.length > 0 ? Math.max(index, 0) : -1,
      repeat: cursor.repeat,
      nextId: entries.reduce(
        (nextId, entry) => Math.max(nextId, Number(entry.id) + 1),
        cursor.nextId,
      ),
    };
    const positionSec = index === -1 ? 0 : cursor.positionSec;
    return { queue, positionSec, sleepTimer: cursor.sleepTimer };
  }

  /** The order is written after its tracks, so an interrupted save keeps the old queue. */
  function* createSaveSteps({ id, entries, unshuffledIds }) {
    const entriesByChunk = groupByChunk(entries);
    for (const [chunkIndex, chunkEntries] of entriesByChunk) {
      const storedEntries = storedChunks.get(chunkIndex);
      if (!chunkEntries.every(entry => storedEntries?.has(entry))) {
        const entriesById = new Map(
          [...(storedEntries ?? []), ...chunkEntries].map(entry => [
            entry.id,
            entry,
          ]),
        );
        settingsStorage.write(
          createQueueChunkSetting(chunkIndex),
          encodeTracks([...entriesById.values()]),
        );
        storedChunks.set(chunkIndex, new Set(entriesById.values()));
        yield;
      }
    }
    const entryIds = entries.map(entry => entry.id);
    settingsStorage.write(QUEUE_ORDER_SETTING, { id, entryIds, unshuffledIds });
    for (const chunkIndex of [...storedChunks.keys()]) {
      if (!entriesByChunk.has(chunkIndex)) {
        settingsStorage.remove(createQueueChunkSetting(chunkIndex));
        storedChunks.delete(chunkIndex);
      }
    }
  }

  /** Returns false when nothing is left to write. */
  function runSaveStep() {
    if (steps === null && unsavedQueue !== null) {
      steps = createSaveSteps(unsavedQueue);
      unsavedQueue = null;
    }
    if (steps?.next().done) {
      steps = null;
    }
    return steps !== null || unsavedQueue !== null;
  }

  function scheduleSaveStep(delayMs) {
    timer = setTimeout(() => {
      timer = null;
      if (runSaveStep()) {
        scheduleSaveStep(steps ? 0 : SAVE_DELAY_MS);
      }
    }, delayMs);
  }

  function saveEntries(queue) {
    unsavedQueue = queue;
    if (timer === null) {
      scheduleSaveStep(SAVE_DELAY_MS);
    }
  }

  function saveCursor(queue, positionSec, sleepTimer) {
    settingsStorage.write(QUEUE_CURSOR_SETTING, {
      currentEntryId: getCurrentEntry(queue)?.id ?? null,
      positionSec,
      repeat: queue.repeat,
      nextId: queue.nextId,
      sleepTimer,
    });
  }

  /** Completes the pending writes now, before the app is suspended. */
  function flush() {
    clearTimeout(timer);
    timer = null;
    let hasMoreSteps = true;
    while (hasMoreSteps) {
      hasMoreSteps = runSaveStep();
    }
  }

  return { read, saveEntries, saveCursor, flush };
}
