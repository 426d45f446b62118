import {
  createHttpServer,
  MAX_CONNECTION_COUNT,
} from '../../src/http/createHttpServer';
import { CONNECTION_TIMEOUT_MS } from '../../src/http/serveConnection';
import { createStubTcp } from './support/createStubTcp';

const ADDRESS = '127.0.0.2';
const ABC_BASE64 = 'YWJj';

let tcp;
let server;
let readChunk;

async function sendRequest(text, { isReading = true } = {}) {
  const peer = Object.assign(tcp.connect(), { isReading });
  peer.send(text);
  await jest.advanceTimersByTimeAsync(0);
  return peer;
}

const openStalledStream = () =>
  sendRequest('GET /stream HTTP/1.1\r\n\r\n', { isReading: false });

beforeEach(async () => {
  jest.useFakeTimers();
  tcp = createStubTcp();
  server = createHttpServer({ tcp });
  const chunks = [ABC_BASE64, ABC_BASE64];
  readChunk = jest.fn(async () => chunks.shift() ?? null);
  server.addRoute('/stream', (request, response) =>
    response.stream({ status: 200, contentLength: 6, readChunk }),
  );
  server.addRoute('/echo', ({ body, remoteAddress }, response) =>
    response.send({ status: 200, body: `${remoteAddress} ${body}` }),
  );
  await server.listen(ADDRESS);
});

describe('requests', () => {
  test('passes the body and the peer address to the matching route', async () => {
    const peer = await sendRequest(
      'NOTIFY /echo/1 HTTP/1.1\r\nContent-Length: 2\r\n\r\nö',
    );
    expect(peer.response).toBe(
      'HTTP/1.1 200 OK\r\nContent-Length: 12\r\nConnection: close\r\n\r\n127.0.0.9 ö',
    );
  });

  test('answers 404 after a route is removed', async () => {
    server.addRoute('/removed', jest.fn())();
    const peer = await sendRequest('GET /removed HTTP/1.1\r\n\r\n');
    expect(peer.response).toMatch(/^HTTP\/1.1 404 /);
  });

  test('answers 500 when a handler rejects', async () => {
    server.addRoute('/failing', () => Promise.reject(new Error('Failure')));
    const peer = await sendRequest('GET /failing HTTP/1.1\r\n\r\n');
    expect(peer.response).toMatch(/^HTTP\/1.1 500 /);
  });

  test('answers a malformed request with 400 and ends the connection', async () => {
    const peer = await sendRequest('nonsense\r\n\r\n');
    expect(peer.response).toMatch(/^HTTP\/1.1 400 /);
    expect(peer.isEnded).toBe(true);
  });

  test('sends nothing when a header value has a line break', async () => {
    server.addRoute('/split', (request, response) =>
      response.send({ status: 200, headers: { A: 'b\r\nC: d' } }),
    );
    const peer = await sendRequest('GET /split HTTP/1.1\r\n\r\n');
    expect(peer).toMatchObject({ response: '', isClosed: true });
  });

  test('closes an incomplete request at the timeout, whatever trickles in', async () => {
    const peer = await sendRequest('GET /echo');
    jest.advanceTimersByTime(CONNECTION_TIMEOUT_MS - 1);
    peer.send('a');
    expect(peer.isClosed).toBe(false);
    jest.advanceTimersByTime(1);
    expect(peer.isClosed).toBe(true);
  });

  test('closes an incomplete request when the peer half-closes', async () => {
    const peer = await sendRequest('GET /echo');
    peer.halfClose();
    expect(peer.isClosed).toBe(true);
  });
});

describe('streams', () => {
  test('reach a peer that half-closes after its request', async () => {
    const peer = tcp.connect();
    peer.send('GET /stream HTTP/1.1\r\n\r\n');
    peer.halfClose();
    await jest.advanceTimersByTimeAsync(0);
    expect(peer.response).toMatch(/\r\n\r\nabcabc$/);
  });

  test('read nothing for HEAD', async () => {
    const peer = await sendRequest('HEAD /stream HTTP/1.1\r\n\r\n');
    expect(peer.response).toContain('Content-Length: 6');
    expect(readChunk).not.toHaveBeenCalled();
  });

  test('read one chunk ahead of a stalled peer', async () => {
    await openStalledStream();
    expect(readChunk).toHaveBeenCalledTimes(1);
  });

  test('stay open while a paused renderer reads nothing', async () => {
    const peer = await openStalledStream();
    await jest.advanceTimersByTimeAsync(60 * 60 * 1000);
    expect(peer.isClosed).toBe(false);
  });

  test('stop reading when the peer disconnects', async () => {
    const peer = tcp.connect();
    peer.send('GET /stream HTTP/1.1\r\n\r\n');
    peer.close();
    await jest.advanceTimersByTimeAsync(0);
    expect(readChunk).toHaveBeenCalledTimes(1);
  });

  test('destroy the connection when a read fails', async () => {
    readChunk.mockRejectedValue(new Error('EIO'));
    const peer = await sendRequest('GET /stream HTTP/1.1\r\n\r\n');
    expect(peer.isClosed).toBe(true);
  });

  test('outlive idle connections beyond MAX_CONNECTION_COUNT', async () => {
    const streamPeer = await openStalledStream();
    const idlePeers = Array.from({ length: MAX_CONNECTION_COUNT }, tcp.connect);
    expect(streamPeer.isClosed).toBe(false);
    expect(idlePeers.filter(peer => peer.isClosed)).toEqual([idlePeers[0]]);
  });
});

describe('listening', () => {
  test('keeps the port when it listens again', async () => {
    const baseUrl = server.getBaseUrl();
    expect(await server.listen(ADDRESS)).toBe(baseUrl);
  });

  test('takes another port when the previous one is occupied', async () => {
    tcp.occupiedPorts.add(50000);
    server.listen(ADDRESS);
    await jest.runAllTimersAsync();
    expect(server.getBaseUrl()).toBe(`http://${ADDRESS}:50001`);
  });

  test('keeps the port when the system releases it late', async () => {
    tcp.occupiedPorts.add(50000);
    setTimeout(() => tcp.occupiedPorts.clear(), 50);
    server.listen(ADDRESS);
    await jest.runAllTimersAsync();
    expect(server.getBaseUrl()).toBe(`http://${ADDRESS}:50000`);
  });

  test('announces each base URL', async () => {
    const listener = jest.fn();
    server.onListening(listener);
    await server.listen('127.0.0.3');
    expect(listener.mock.calls).toEqual([['http://127.0.0.3:50000']]);
  });

  test('has no base URL after the socket fails', () => {
    tcp.failServer();
    expect(server.getBaseUrl()).toBeNull();
  });

  test('close destroys the connections and their timers', async () => {
    const peer = tcp.connect();
    await server.close();
    expect(peer.isClosed).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });
});
