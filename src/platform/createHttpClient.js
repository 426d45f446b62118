import { parseHttpUrl } from '../lib/url';

// OkHttp resends a POST when a reused connection is stale, and both systems cache GET responses.
const DEFAULT_HEADERS = { connection: 'close', 'cache-control': 'no-cache' };

function lowercaseHeaderNames(headers) {
  return Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );
}

/** True if both are HTTP URLs with the same host name, on any port. */
export function hasSameHost(firstUrl, secondUrl) {
  const hostname = parseHttpUrl(firstUrl)?.hostname;
  return Boolean(hostname) && hostname === parseHttpUrl(secondUrl)?.hostname;
}

/**
 * Adds the timeout, cancellation, size limit and redirect check to a transport.
 *
 * @param {Function} startRequest Receives `{url, method, headers, body, timeoutMs}` and the callbacks
 *   `onProgress(byteCount)`, `onResponse({status, headers, body}, responseUrl)` and `onError(code, detail)`.
 *   Returns a function that cancels the request.
 * @returns {import('./platformTypes').HttpClient}
 */
export function createHttpClient(startRequest) {
  function request({
    url,
    method = 'GET',
    headers = {},
    body,
    timeoutMs,
    maxResponseBytes,
    signal,
  }) {
    return new Promise((resolve, reject) => {
      let cancelRequest = () => {};
      const timer = setTimeout(
        () => fail('timeout', `exceeded timeoutMs=${timeoutMs}`),
        timeoutMs,
      );

      function stopWatching() {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleAbort);
      }

      function fail(code, detail) {
        stopWatching();
        reject(
          Object.assign(new Error(`${method} ${url}: ${detail}`), { code }),
        );
        cancelRequest();
      }

      function handleAbort() {
        fail('aborted', 'aborted by signal');
      }

      function checkSize(byteCount) {
        if (byteCount > maxResponseBytes) {
          fail(
            'responseTooLarge',
            `exceeded maxResponseBytes=${maxResponseBytes}`,
          );
        }
      }

      function handleResponse(response, responseUrl) {
        checkSize(response.body.length);
        if (responseUrl !== url && !hasSameHost(url, responseUrl)) {
          fail('redirected', `redirected to another host: ${responseUrl}`);
        }
        stopWatching();
        resolve(response);
      }

      if (signal?.aborted) {
        handleAbort();
        return;
      }
      signal?.addEventListener('abort', handleAbort);
      try {
        cancelRequest = startRequest(
          {
            url,
            method,
            headers: { ...DEFAULT_HEADERS, ...lowercaseHeaderNames(headers) },
            body,
            timeoutMs,
          },
          { onProgress: checkSize, onResponse: handleResponse, onError: fail },
        );
      } catch (error) {
        fail('unreachable', error.message);
      }
    });
  }

  return { request };
}
