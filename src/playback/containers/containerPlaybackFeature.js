/**
 * Arbitrates requests to play a container. A new request aborts one that is
 * still waiting for its first tracks. It aborts the fill of the playing queue
 * only once it has tracks itself, so a request that fails leaves that queue whole.
 */
function createQueueFillRequests() {
  let waitingController = null;
  let fillingController = null;

  /** Returns the new request's `signal`, and `onStart` for its first tracks. */
  function beginRequest() {
    const controller = new AbortController();
    waitingController?.abort();
    waitingController = controller;
    return {
      signal: controller.signal,
      onStart() {
        fillingController?.abort();
        fillingController = controller;
        waitingController = null;
      },
    };
  }

  function abortRequests() {
    waitingController?.abort();
    fillingController?.abort();
  }

  return { beginRequest, abortRequests };
}

export const containerPlaybackFeature = {
  reducers: {},
  createServices: () => ({ queueFillRequests: createQueueFillRequests() }),
  start: ({ services }) => services.queueFillRequests.abortRequests,
};
