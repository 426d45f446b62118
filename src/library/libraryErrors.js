/**
 * Creates an error with a string `code`: 'aborted', 'unreachable',
 * 'notFound', or the media status of a USB or CD source ('noMedia', 'trayOpen', 'reading').
 */
export function createLibraryError(code, message) {
  return Object.assign(new Error(message), { code });
}

export function assertNotAborted(signal) {
  if (signal?.aborted) {
    throw createLibraryError('aborted', 'signal aborted the library request');
  }
}
