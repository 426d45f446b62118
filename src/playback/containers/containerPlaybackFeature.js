/** Lets the latest request to play a container cancel the earlier ones. */
function createQueueFillRequests() {
  let controller = null;
  return {
    /** Aborts the previous request and returns the signal of the new one. */
    begin() {
      controller?.abort();
      controller = new AbortController();
      return controller.signal;
    },
    abort: () => controller?.abort(),
  };
}

export const containerPlaybackFeature = {
  reducers: {},
  createServices: () => ({ queueFillRequests: createQueueFillRequests() }),
  start: ({ services }) => services.queueFillRequests.abort,
};
