import { createSingleFlight } from '../../lib/createSingleFlight';

/**
 * Delays the requests to one address while it is uncertain which device has it.
 * `checkIdentity()` resolves if the expected device answers there, else rejects.
 */
export function createIdentityGuard(checkIdentity) {
  const runOnce = createSingleFlight();
  let generation = 0;
  let verifiedGeneration = 0;

  function verifyIdentity() {
    const checkedGeneration = generation;
    return runOnce(checkedGeneration, async () => {
      await checkIdentity();
      verifiedGeneration = Math.max(verifiedGeneration, checkedGeneration);
    });
  }

  /** Returns `sendRequest`, preceded by a check after each `invalidate`. */
  function guardRequest(sendRequest) {
    return (...args) =>
      verifiedGeneration === generation
        ? sendRequest(...args)
        : verifyIdentity().then(() => sendRequest(...args));
  }

  function invalidate() {
    generation += 1;
  }

  return { guardRequest, invalidate };
}
