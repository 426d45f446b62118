/** `code` is one that `describeError` knows, or 'aborted', which is not shown. */
export function createDeviceError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** True if `error` means that the device sent no response. */
export const isConnectionError = ({ code }) =>
  code === 'timeout' || code === 'unreachable';
