import { sleep } from '../lib/async';

const ENTRIES_PER_YIELD = 100;

/**
 * Awaits `processEntry(entry, index)` for each of `entries` in order, until
 * `signal` aborts. Work in memory never waits, which would block drawing and
 * Cancel, so this yields to the event loop at intervals.
 */
export async function forEachEntry(entries, signal, processEntry) {
  for (const [index, entry] of entries.entries()) {
    if ((index + 1) % ENTRIES_PER_YIELD === 0) {
      await sleep(0, signal);
    }
    if (signal?.aborted) {
      return;
    }
    await processEntry(entry, index);
  }
}
