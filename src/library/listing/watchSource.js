import { sleep } from '../../lib/async';
import { isRemovable } from '../containerKinds';

const SERVER_POLL_INTERVAL_MS = 10000;
const REMOVABLE_POLL_INTERVAL_MS = 3000;

/** Invalidates the cached pages of the source of `container` if it has changed. */
export async function checkUpdateId({ source, pageStore, container }) {
  const updateId = await source.getUpdateId?.().catch(() => null);
  pageStore.recordUpdateId(container, updateId);
}

/** Polls the update ID of the source of `container` until `signal` aborts. */
export async function watchSource({ source, pageStore, container, signal }) {
  const intervalMs = isRemovable(container)
    ? REMOVABLE_POLL_INTERVAL_MS
    : SERVER_POLL_INTERVAL_MS;
  while (source.getUpdateId && !signal.aborted) {
    await checkUpdateId({ source, pageStore, container });
    await sleep(intervalMs, signal);
  }
}
