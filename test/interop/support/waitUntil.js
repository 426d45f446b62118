import { setTimeout as sleep } from 'timers/promises';

const POLL_INTERVAL_MS = 50;

/**
 * Polls `getResult` on the real clock until it gives a truthy value, and returns
 * that value. A rejection counts as "not yet" and is reported on timeout.
 */
export async function waitUntil(
  getResult,
  {
    timeoutMs = 30000,
    intervalMs = POLL_INTERVAL_MS,
    description = String(getResult),
  } = {},
) {
  const deadlineMs = Date.now() + timeoutMs;
  let lastError;
  while (Date.now() < deadlineMs) {
    try {
      const result = await getResult();
      if (result) {
        return result;
      }
    } catch (error) {
      lastError = error;
    }
    await sleep(intervalMs);
  }
  throw new Error(
    `Exceeded timeoutMs=${timeoutMs} waiting for: ${description}`,
    { cause: lastError },
  );
}
