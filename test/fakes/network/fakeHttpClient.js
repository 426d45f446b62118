import { createHttpError } from '../fakeNetwork';

/** A `platform.http` over a fake network, with the real adapters' limits and error codes. */
export function createFakeHttpClient({ network, getLocalAddress }) {
  const requests = [];

  async function sendRequest({ url, method, headers, body, maxResponseBytes }) {
    const localAddress = getLocalAddress();
    if (!localAddress) {
      throw createHttpError('unreachable', url);
    }
    const response = await network.request({
      url,
      method,
      headers,
      body,
      localAddress,
    });
    if (response.body.length > maxResponseBytes) {
      throw createHttpError('responseTooLarge', url);
    }
    return response;
  }

  async function request(options) {
    const { url, method = 'GET', timeoutMs, signal } = options;
    if (signal?.aborted) {
      throw createHttpError('aborted', url);
    }
    requests.push({ url, method });
    let timer;
    let handleAbort;
    const interruption = new Promise((resolve, reject) => {
      handleAbort = () => reject(createHttpError('aborted', url));
      timer = setTimeout(
        () => reject(createHttpError('timeout', url)),
        timeoutMs,
      );
      signal?.addEventListener('abort', handleAbort);
    });
    try {
      return await Promise.race([sendRequest(options), interruption]);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    }
  }

  return { request, requests };
}
