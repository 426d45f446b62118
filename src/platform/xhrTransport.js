import { Buffer } from 'buffer';

function parseResponseHeaders(headerText) {
  const headers = {};
  for (const line of headerText.split('\r\n')) {
    const colonIndex = line.indexOf(':');
    if (colonIndex > 0) {
      const name = line.slice(0, colonIndex).toLowerCase();
      headers[name] = line.slice(colonIndex + 1).trim();
    }
  }
  return headers;
}

/**
 * The phone's transport for `createHttpClient`. It avoids `fetch`, which
 * resolves through a timer and so stalls while Android pauses timers.
 */
export function startXhrRequest(
  { url, method, headers, body, timeoutMs },
  { onProgress, onResponse, onError },
) {
  const xhr = new XMLHttpRequest();
  xhr.open(method, url);
  // The text decoder of React Native ignores the declared charset.
  xhr.responseType = 'arraybuffer';
  xhr.withCredentials = false;
  xhr.timeout = timeoutMs;
  for (const [name, value] of Object.entries(headers)) {
    xhr.setRequestHeader(name, value);
  }
  xhr.onprogress = event => onProgress(event.loaded);
  xhr.ontimeout = () => onError('timeout', `exceeded timeoutMs=${timeoutMs}`);
  xhr.onerror = () => onError('unreachable', 'network error');
  xhr.onload = () =>
    onResponse(
      {
        status: xhr.status,
        headers: parseResponseHeaders(xhr.getAllResponseHeaders()),
        body: Buffer.from(xhr.response),
      },
      xhr.responseURL,
    );
  xhr.send(body);
  return () => xhr.abort();
}
