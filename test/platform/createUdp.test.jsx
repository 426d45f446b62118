import { udpSockets } from './nativeStubs/udpSocketsStub';
import { DeviceEventEmitter } from 'react-native';
import dgram from 'react-native-udp';
import { SEND_TIMEOUT_MS, createUdp } from '../../src/platform/createUdp';

const DESTINATION = { address: '127.0.0.2', port: 1900 };

const openSocket = onMessage =>
  createUdp(dgram).openSocket({ localAddress: '127.0.0.1', onMessage });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // react-native-udp logs each call in development builds.
  jest.spyOn(console, 'log').mockImplementation(() => {});
});

test('binds an ephemeral port on the local address', async () => {
  await openSocket();
  expect(udpSockets.bind.mock.lastCall.slice(1, 3)).toEqual([0, '127.0.0.1']);
});

test('rejects and releases the socket when the bind fails', async () => {
  udpSockets.bind.mockImplementationOnce((...args) => args[4]('EADDRNOTAVAIL'));
  await expect(openSocket()).rejects.toThrow('EADDRNOTAVAIL');
  expect(udpSockets.close).toHaveBeenCalledTimes(1);
});

test('sends every byte of non-ASCII text', async () => {
  const socket = await openSocket();
  await socket.send('Björk', DESTINATION);
  expect(udpSockets.send.mock.lastCall.slice(1, 4)).toEqual([
    'QmrDtnJr',
    1900,
    '127.0.0.2',
  ]);
});

test('times out a send that never calls back', async () => {
  udpSockets.send.mockImplementationOnce(() => {});
  const sending = (await openSocket()).send('M-SEARCH', DESTINATION);
  jest.advanceTimersByTime(SEND_TIMEOUT_MS);
  await expect(sending).rejects.toMatchObject({ code: 'timeout' });
});

test('delivers a datagram with its sender', async () => {
  const datagrams = [];
  await openSocket((bytes, sender) =>
    datagrams.push([bytes.toString(), sender]),
  );
  const [id] = udpSockets.createSocket.mock.lastCall;
  DeviceEventEmitter.emit(`udp-${id}-data`, { data: 'T0s=', ...DESTINATION });
  expect(datagrams).toEqual([['OK', DESTINATION]]);
});

test('rejects a send after close', async () => {
  const socket = await openSocket();
  socket.close();
  await expect(socket.send('M-SEARCH', DESTINATION)).rejects.toThrow('closed');
});
