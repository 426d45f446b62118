import { Buffer } from 'buffer';
import http from 'http';
import https from 'https';
import { parseHttpUrl } from '../../src/lib/url';
import { hasSameHost } from '../../src/platform/createHttpClient';

const MAX_REDIRECT_COUNT = 20;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const METHOD_PRESERVING_STATUSES = [307, 308];

/** Node's transport for `createHttpClient`. Like the phone's, it follows redirects. */
export function startNodeRequest(request, { onProgress, onResponse, onError }) {
  let clientRequest;
  let redirectCount = 0;

  const handleError = error => onError('unreachable', error.message);

  function followRedirect(previous, { statusCode, headers }) {
    const url = parseHttpUrl(headers.location, previous.url)?.href;
    redirectCount += 1;
    if (!url || !hasSameHost(previous.url, url)) {
      onError('redirected', `redirected to another host: ${headers.location}`);
    } else if (redirectCount > MAX_REDIRECT_COUNT) {
      onError('unreachable', `exceeded ${MAX_REDIRECT_COUNT} redirects`);
    } else if (METHOD_PRESERVING_STATUSES.includes(statusCode)) {
      sendRequest({ ...previous, url });
    } else {
      sendRequest({ ...previous, url, method: 'GET', body: undefined });
    }
  }

  function readResponse(url, response) {
    const chunks = [];
    let byteCount = 0;
    response.on('error', handleError);
    response.on('data', chunk => {
      chunks.push(chunk);
      byteCount += chunk.length;
      onProgress(byteCount);
    });
    response.on('end', () => {
      const { statusCode: status, headers } = response;
      onResponse({ status, headers, body: Buffer.concat(chunks) }, url);
    });
  }

  function sendRequest(current) {
    const { url, method, headers, body } = current;
    const client = url.startsWith('https:') ? https : http;
    clientRequest = client.request(url, { method, headers, agent: false });
    clientRequest.on('error', handleError);
    clientRequest.on('response', response => {
      if (
        REDIRECT_STATUSES.includes(response.statusCode) &&
        response.headers.location
      ) {
        response.destroy();
        followRedirect(current, response);
      } else {
        readResponse(url, response);
      }
    });
    clientRequest.end(body);
  }

  sendRequest(request);
  return () => clientRequest.destroy();
}
