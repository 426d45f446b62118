import { UpnpHttpStatusError, UpnpTransportError } from './errors';
import { MAX_RESPONSE_BYTES, REQUEST_TIMEOUT_MS } from './limits';

/**
 * Sends one request to a device under the timeout and size limits. It is never
 * resent. Resolves to `{status, headers, text}` for any HTTP status.
 */
export async function sendRequest(
  http,
  {
    url,
    method = 'GET',
    headers,
    body,
    timeoutMs = REQUEST_TIMEOUT_MS,
    signal,
  },
) {
  try {
    const response = await http.request({
      url,
      method,
      headers,
      body,
      timeoutMs,
      maxResponseBytes: MAX_RESPONSE_BYTES,
      signal,
    });
    return {
      status: response.status,
      headers: response.headers,
      text: response.body.toString('utf8'),
    };
  } catch (error) {
    throw new UpnpTransportError(error);
  }
}

/** Like `sendRequest`, but rejects unless the status is 200. */
export async function sendCheckedRequest(http, request) {
  const response = await sendRequest(http, request);
  if (response.status !== 200) {
    throw new UpnpHttpStatusError(request.url, response.status);
  }
  return response;
}
