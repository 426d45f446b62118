/**
 * Wraps `readValue(service)` so that it succeeds at most once per Service
 * object. Reloading a device description creates new objects and so starts
 * afresh. A failure is not cached.
 */
export function cacheByService(readValue) {
  const requestsByService = new WeakMap();
  return service => {
    if (!requestsByService.has(service)) {
      const request = readValue(service);
      requestsByService.set(service, request);
      request.catch(() => requestsByService.delete(service));
    }
    return requestsByService.get(service);
  };
}
