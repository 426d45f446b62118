import { Buffer } from 'buffer';
import {
  discoverDevices,
  MAX_RESPONSE_COUNT,
  MAX_RESPONSE_COUNT_PER_HOST,
  parseSearchResponse,
  SCAN_DURATION_MS,
} from '../../src/upnp/ssdp';

const SENDER = '127.0.0.2';
const LOCATION = `http://${SENDER}:80/device.xml`;

const buildResponse = (...headers) =>
  ['HTTP/1.1 200 OK', ...headers, '\r\n'].join('\r\n');

async function startScan({ send = jest.fn(async () => {}), ...options } = {}) {
  const socket = { send, close: jest.fn() };
  const udp = { openSocket: jest.fn(async () => socket) };
  const onResponse = jest.fn();
  const scan = discoverDevices(udp, {
    localAddress: '127.0.0.1',
    onResponse,
    ...options,
  });
  await jest.advanceTimersByTimeAsync(0);
  const { onMessage } = udp.openSocket.mock.lastCall[0];
  const answerAs = (udn, address = SENDER) =>
    onMessage(
      Buffer.from(buildResponse(`LOCATION: http://${address}/`, `USN: ${udn}`)),
      { address },
    );
  return { scan, socket, onResponse, answerAs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('responses', () => {
  test('ignores the case of header names and of the UDN prefix', () => {
    const text = buildResponse(
      `Location:${LOCATION}`,
      'usn: UUID:a::upnp:rootdevice',
    );
    expect(parseSearchResponse(text, SENDER)).toMatchObject({ udn: 'uuid:a' });
  });

  test("selects the sender's location among duplicates", () => {
    const text = buildResponse(
      'LOCATION: http://localhost/device.xml',
      `LOCATION: ${LOCATION}`,
    );
    expect(parseSearchResponse(text, SENDER).location).toBe(
      `http://${SENDER}/device.xml`,
    );
  });

  test.each([
    'http://127.0.0.3/device.xml',
    `ftp://${SENDER}/device.xml`,
    'nonsense',
  ])('discards LOCATION=%s', location => {
    expect(
      parseSearchResponse(buildResponse(`LOCATION: ${location}`), SENDER),
    ).toBeNull();
  });
});

describe('scan', () => {
  test('reports a device once, as soon as it answers', async () => {
    const { onResponse, answerAs } = await startScan();
    answerAs('uuid:a');
    answerAs('uuid:a::upnp:rootdevice');
    expect(onResponse).toHaveBeenCalledTimes(1);
  });

  test('repeats the search', async () => {
    const { socket } = await startScan();
    socket.send.mockClear();
    await jest.advanceTimersByTimeAsync(1000);
    expect(socket.send).toHaveBeenCalled();
  });

  test('closes the socket after 10 seconds and not before', async () => {
    const { socket } = await startScan();
    await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS - 1);
    expect(socket.close).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(socket.close).toHaveBeenCalled();
  });

  test('leaves no timer after an abort', async () => {
    const controller = new AbortController();
    const { scan } = await startScan({ signal: controller.signal });
    controller.abort();
    await scan;
    expect(jest.getTimerCount()).toBe(0);
  });

  test('rejects if no search could be sent', async () => {
    const { scan } = await startScan({
      send: () => Promise.reject(new Error('no route')),
    });
    jest.advanceTimersByTime(SCAN_DURATION_MS);
    await expect(scan).rejects.toThrow('no route');
  });

  test('searches only targetAddress when given', async () => {
    const { socket } = await startScan({ targetAddress: SENDER });
    expect(
      new Set(socket.send.mock.calls.map(([, { address }]) => address)),
    ).toEqual(new Set([SENDER]));
  });

  test('stops reporting in a flood', async () => {
    const { onResponse, answerAs } = await startScan();
    for (let index = 0; index <= MAX_RESPONSE_COUNT; index += 1) {
      answerAs(`uuid:${index}`, `127.0.0.${2 + (index % 8)}`);
    }
    expect(onResponse).toHaveBeenCalledTimes(MAX_RESPONSE_COUNT);
  });

  test('reports another host after a flood from one', async () => {
    const { onResponse, answerAs } = await startScan();
    for (let index = 0; index <= MAX_RESPONSE_COUNT; index += 1) {
      answerAs(`uuid:${index}`);
    }
    answerAs('uuid:other', '127.0.0.3');
    expect(onResponse).toHaveBeenCalledTimes(MAX_RESPONSE_COUNT_PER_HOST + 1);
  });
});
