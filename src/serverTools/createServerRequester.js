import { createDeviceError, isConnectionError } from '../devices/deviceErrors';
import { createSerialQueue } from '../lib/async';

/**
 * Returns `requestServer(serverId, task)`, which calls `task(controls)` once
 * the server's UDN is checked. A server's tasks run one at a time, so that a
 * reading taken before a command cannot overwrite one taken after it.
 */
export function createServerRequester(deviceRegistry) {
  const queuesByServerId = new Map();

  async function connect(serverId) {
    const description = await deviceRegistry.connectServer(serverId);
    const controls =
      description && (await deviceRegistry.connectDevice(serverId));
    if (!controls) {
      throw createDeviceError('unreachable', `serverId=${serverId} is offline`);
    }
    return controls;
  }

  return async function requestServer(serverId, task) {
    const controls = await connect(serverId);
    if (!queuesByServerId.has(serverId)) {
      queuesByServerId.set(serverId, createSerialQueue());
    }
    try {
      return await queuesByServerId.get(serverId)(() => task(controls));
    } catch (error) {
      if (isConnectionError(error)) {
        deviceRegistry.reportServerFailure(serverId);
      }
      throw error;
    }
  };
}
