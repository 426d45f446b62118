import { installNativeModule } from './installNativeModule';

export const udpSockets = installNativeModule('UdpSockets', {
  createSocket: jest.fn(),
  bind: jest.fn((id, port, address, options, callback) =>
    callback(null, { address, port: 50000 }),
  ),
  send: jest.fn((id, base64, port, address, callback) => callback()),
  close: jest.fn((id, callback) => callback()),
});
