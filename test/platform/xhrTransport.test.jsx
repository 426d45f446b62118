import { Buffer } from 'buffer';
import { DeviceEventEmitter, NativeModules } from 'react-native';
// The Jest preset installs no XMLHttpRequest global, and the package does not export the class.
// eslint-disable-next-line @react-native/no-deep-imports
import ReactNativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { createHttpClient } from '../../src/platform/createHttpClient';
import { startXhrRequest } from '../../src/platform/xhrTransport';

const REQUEST_URL = 'http://127.0.0.2:8200/description.xml';
const REQUEST_ID = 1;
const { Networking } = NativeModules;

const sendRequest = options =>
  createHttpClient(startXhrRequest).request({
    url: REQUEST_URL,
    timeoutMs: 5000,
    maxResponseBytes: 4,
    ...options,
  });

const emitEvent = (name, ...values) =>
  DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);

function respond({
  status = 200,
  headers = {},
  bytes = [],
  url = REQUEST_URL,
}) {
  emitEvent('didReceiveNetworkResponse', status, headers, url);
  emitEvent('didReceiveNetworkData', Buffer.from(bytes).toString('base64'));
  emitEvent('didCompleteNetworkResponse', '', false);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  global.XMLHttpRequest = ReactNativeXMLHttpRequest;
  Networking.sendRequest.mockImplementation((query, callback) =>
    callback(REQUEST_ID),
  );
});

test('returns an error status with lowercase headers and undecoded bytes', async () => {
  const response = sendRequest();
  respond({ status: 500, headers: { SID: 'uuid:1' }, bytes: [0xf6, 0xff] });
  expect(await response).toEqual({
    status: 500,
    headers: { sid: 'uuid:1' },
    body: Buffer.from([0xf6, 0xff]),
  });
});

test('passes the request and its timeout to the native module', async () => {
  const headers = { SOAPACTION: '"Play"' };
  const response = sendRequest({ method: 'POST', headers, body: '<a/>' });
  respond({});
  await response;
  expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
    method: 'POST',
    url: REQUEST_URL,
    headers: { soapaction: '"Play"', connection: 'close' },
    data: { string: '<a/>' },
    timeout: 5000,
  });
});

test('accepts a body of exactly maxResponseBytes', async () => {
  const response = sendRequest();
  respond({ bytes: [1, 2, 3, 4] });
  expect((await response).body).toHaveLength(4);
});

test('rejects a complete body above maxResponseBytes', async () => {
  const response = sendRequest();
  respond({ bytes: [1, 2, 3, 4, 5] });
  await expect(response).rejects.toMatchObject({ code: 'responseTooLarge' });
});

test('aborts a download when its progress passes maxResponseBytes', async () => {
  const response = sendRequest();
  emitEvent('didReceiveNetworkDataProgress', 5, -1);
  await expect(response).rejects.toMatchObject({ code: 'responseTooLarge' });
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('accepts a redirect to another port of the host', async () => {
  const response = sendRequest();
  respond({ url: 'http://127.0.0.2:9000/description.xml' });
  expect((await response).status).toBe(200);
});

test('rejects a redirect to another host', async () => {
  const response = sendRequest();
  respond({ url: 'http://127.0.0.3:8200/description.xml' });
  await expect(response).rejects.toMatchObject({ code: 'redirected' });
});

test.each([
  ['timeout', true],
  ['unreachable', false],
])('reports a native failure as %s', async (code, hasTimedOut) => {
  const response = sendRequest();
  emitEvent('didCompleteNetworkResponse', 'The request failed.', hasTimedOut);
  await expect(response).rejects.toMatchObject({ code });
});

test('times out a response that keeps arriving slowly', async () => {
  const response = sendRequest();
  emitEvent('didReceiveNetworkDataProgress', 1, -1);
  jest.advanceTimersByTime(5000);
  await expect(response).rejects.toMatchObject({ code: 'timeout' });
});

test('aborts the native request when the signal aborts', async () => {
  const controller = new AbortController();
  const response = sendRequest({ signal: controller.signal });
  controller.abort();
  await expect(response).rejects.toMatchObject({ code: 'aborted' });
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('sends nothing when the signal has already aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(sendRequest({ signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
  expect(Networking.sendRequest).not.toHaveBeenCalled();
});
