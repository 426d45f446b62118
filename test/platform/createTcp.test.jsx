import {
  LISTEN_PORT,
  connectPeer,
  failServer,
  tcpSockets,
} from './nativeStubs/tcpSocketsStub';
import { DeviceEventEmitter } from 'react-native';
import net from 'react-native-tcp-socket';
import { createTcp } from '../../src/platform/createTcp';
import { flushPromises } from './nativeStubs/installNativeModule';

const listen = options =>
  createTcp(net).listen({ host: '127.0.0.1', port: 0, ...options });

async function acceptConnection() {
  const onConnection = jest.fn();
  const server = await listen({ onConnection });
  const peer = connectPeer();
  return { server, peer, connection: onConnection.mock.lastCall[0] };
}

const getWrittenChunks = () => tcpSockets.write.mock.calls.map(call => call[1]);

beforeEach(() => jest.clearAllMocks());

describe('server', () => {
  test('reports the port that the system selected', async () => {
    expect((await listen()).port).toBe(LISTEN_PORT);
  });

  test('rejects when the address cannot be bound', async () => {
    tcpSockets.listen.mockImplementationOnce(() => {});
    const listening = listen();
    failServer('EADDRINUSE');
    await expect(listening).rejects.toThrow('EADDRINUSE');
  });

  test('reports an error that occurs while it listens', async () => {
    const onError = jest.fn();
    await listen({ onError });
    failServer('Software caused connection abort');
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('does not close the native server again after an error closed it', async () => {
    const onConnection = jest.fn();
    const server = await listen({ onConnection });
    connectPeer();
    failServer('Software caused connection abort');
    await server.close();
    expect(tcpSockets.close).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['close', server => server.close()],
    ['an error', () => failServer('Software caused connection abort')],
  ])('removes its native event listeners after %s', async (title, end) => {
    const initialCount = DeviceEventEmitter.listenerCount('connection');
    await end(await listen());
    await flushPromises();
    expect(DeviceEventEmitter.listenerCount('connection')).toBe(initialCount);
  });

  test('keeps an open connection writable after close', async () => {
    const { server, peer, connection } = await acceptConnection();
    await server.close();
    const writing = connection.write('AAAA', 'base64');
    peer.completeWrite();
    await expect(writing).resolves.toBeUndefined();
  });
});

describe('connection', () => {
  test('delivers received bytes', async () => {
    const { peer, connection } = await acceptConnection();
    const onData = jest.fn();
    connection.onData(onData);
    peer.emit('data', { data: 'R0VU' });
    expect(onData.mock.lastCall[0].toString()).toBe('GET');
  });

  test('passes base64 to the native module unchanged', async () => {
    const { connection } = await acceptConnection();
    connection.write('ZkxhQw==', 'base64');
    expect(getWrittenChunks()).toEqual(['ZkxhQw==']);
  });

  test('keeps one write in flight', async () => {
    const { peer, connection } = await acceptConnection();
    for (const chunk of ['AAAA', 'BBBB', 'CCCC']) {
      connection.write(chunk, 'base64');
    }
    peer.completeWrite();
    expect(getWrittenChunks()).toEqual(['AAAA', 'BBBB']);
  });

  test('completes an empty write without the native module', async () => {
    const { connection } = await acceptConnection();
    await connection.write('', 'utf8');
    expect(tcpSockets.write).not.toHaveBeenCalled();
  });

  test('stays open after the peer half-closes', async () => {
    const { peer } = await acceptConnection();
    peer.emit('end');
    expect(tcpSockets.end).not.toHaveBeenCalled();
  });

  test('rejects a write after the peer closed, without a native call', async () => {
    const { peer, connection } = await acceptConnection();
    peer.emit('close');
    await expect(connection.write('AAAA', 'base64')).rejects.toMatchObject({
      code: 'connectionClosed',
    });
    expect(tcpSockets.write).not.toHaveBeenCalled();
  });

  test('rejects the queued writes when the peer closes', async () => {
    const { peer, connection } = await acceptConnection();
    const writes = ['AAAA', 'BBBB'].map(chunk =>
      connection.write(chunk, 'base64'),
    );
    peer.emit('close');
    const results = await Promise.allSettled(writes);
    expect(results.map(result => result.status)).toEqual([
      'rejected',
      'rejected',
    ]);
  });

  test('sends no further chunk after a write fails', async () => {
    const { peer, connection } = await acceptConnection();
    const writes = ['AAAA', 'BBBB'].map(chunk =>
      connection.write(chunk, 'base64'),
    );
    peer.completeWrite('Broken pipe');
    await Promise.allSettled(writes);
    expect(getWrittenChunks()).toEqual(['AAAA']);
  });

  test('ends only after the queued writes complete', async () => {
    const { peer, connection } = await acceptConnection();
    connection.write('AAAA', 'base64');
    connection.write('BBBB', 'base64');
    connection.end();
    peer.completeWrite();
    expect(tcpSockets.end).not.toHaveBeenCalled();
    peer.completeWrite();
    expect(tcpSockets.end).toHaveBeenCalledTimes(1);
  });

  test('reports a close once when an error precedes it', async () => {
    const { peer, connection } = await acceptConnection();
    const onClose = jest.fn();
    connection.onClose(onClose);
    peer.emit('error', { error: 'Connection reset' });
    await flushPromises();
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
