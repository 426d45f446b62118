import { DeviceEventEmitter } from 'react-native';
import { installNativeModule } from './installNativeModule';

export const LISTEN_PORT = 49152;

const emitEvent = (name, event) => DeviceEventEmitter.emit(name, event);
const emitLater = (name, event) =>
  Promise.resolve().then(() => emitEvent(name, event));

/** Follows TcpSocketModule.java: a write completes only when the test says so. */
export const tcpSockets = installNativeModule('TcpSockets', {
  listen: jest.fn((id, { host }) =>
    emitLater('listening', {
      id,
      connection: { localAddress: host, localPort: LISTEN_PORT },
    }),
  ),
  write: jest.fn(),
  end: jest.fn(id => emitLater('close', { id })),
  destroy: jest.fn(id => emitLater('close', { id })),
  close: jest.fn(id => emitLater('close', { id })),
});

/** Connects a peer to the most recent server and returns its controls. */
export function connectPeer() {
  const [serverId] = tcpSockets.listen.mock.lastCall;
  const id = -1 - serverId;
  emitEvent('connection', {
    id: serverId,
    info: { id, connection: { remoteAddress: '127.0.0.2' } },
  });
  return {
    emit: (name, fields) => emitEvent(name, { id, ...fields }),
    completeWrite(err) {
      const [, , msgId] = tcpSockets.write.mock.lastCall;
      emitEvent('written', { id, msgId, err });
    },
  };
}

export function failServer(error) {
  emitEvent('error', { id: tcpSockets.listen.mock.lastCall[0], error });
}
