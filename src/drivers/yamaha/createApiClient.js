import { UpnpError, UpnpInvalidResponseError } from '../../upnp/errors';
import { sendCheckedRequest } from '../../upnp/sendRequest';

// Initializing, refused in the current state, and updating firmware.
const REFUSAL_RESPONSE_CODES = [1, 5, 99];

class ResponseCodeError extends UpnpError {
  constructor(path, responseCode) {
    super(
      REFUSAL_RESPONSE_CODES.includes(responseCode) ? 'refused' : 'fault',
      `${path} returned response_code=${responseCode}`,
    );
    this.faultCode = responseCode;
  }
}

function buildQuery(parameters) {
  const pairs = Object.entries(parameters).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A client for Yamaha Extended Control at `baseUrl`, which ends in a slash. */
export function createApiClient(http, baseUrl) {
  const pendingReadsByPath = new Map();

  async function sendApiRequest(path, parameters = {}, options = {}) {
    const url = `${baseUrl}${path}${buildQuery(parameters)}`;
    const { text } = await sendCheckedRequest(http, { url, ...options });
    const result = parseJson(text);
    if (!Number.isInteger(result?.response_code)) {
      throw new UpnpInvalidResponseError(`${path} returned no response_code`);
    }
    if (result.response_code !== 0) {
      throw new ResponseCodeError(path, result.response_code);
    }
    return result;
  }

  /** Concurrent reads of `path` share one request, as the controls in a poll do. */
  function read(path) {
    if (!pendingReadsByPath.has(path)) {
      const request = sendApiRequest(path).finally(() => {
        if (pendingReadsByPath.get(path) === request) {
          pendingReadsByPath.delete(path);
        }
      });
      pendingReadsByPath.set(path, request);
    }
    return pendingReadsByPath.get(path);
  }

  async function write(path, parameters, options) {
    try {
      await sendApiRequest(path, parameters, options);
    } finally {
      // A read that began before the write may return the previous value.
      pendingReadsByPath.clear();
    }
  }

  function writeJson(path, value) {
    return write(
      path,
      {},
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(value),
      },
    );
  }

  return { baseUrl, sendApiRequest, read, write, writeJson };
}
