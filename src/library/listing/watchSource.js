import { sleep } from '../../lib/async';
import { isRemovable } from '../containerKinds';

const SERVER_POLL_INTERVAL_MS = 10000;
const REMOVABLE_POLL_INTERVAL_MS = 3000;

/** Polls the update ID of the source of `container` until `signal` aborts. */
export async function watchSource({ source, pageStore, container, signal }) {
  const intervalMs = isRemovable(container)
    ? REMOVABLE_POLL_INTERVAL_MS
    : SERVER_POLL_INTERVAL_MS;
  while (source.getUpdateId && !signal.aborted) {
    const updateId = await source.getUpdateId().catch(() => null);
    pageStore.recordUpdateId(container, updateId);
    await sleep(intervalMs, signal);
  }
}
