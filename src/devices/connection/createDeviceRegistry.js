import { createSingleFlight } from '../../lib/createSingleFlight';
import { describeControls, hasCapability } from '../capabilities';
import {
  deviceConnected,
  deviceDescribed,
  deviceDisconnected,
  deviceStatusChanged,
  mediaServerDescribed,
  mediaServerStatusChanged,
} from '../deviceActions';
import {
  selectDeviceById,
  selectDeviceStatus,
  selectMediaServerById,
} from '../deviceSelectors';
import { createConnection } from './createConnection';
import {
  createDeviceRecord,
  createServerRecord,
  selectRecordById,
  selectRecords,
} from './deviceRecords';
import { reserveRecord, updateRecordName } from './recordThunks';

// Without this pause, each track of an offline server would wait for a scan.
const SERVER_RESCAN_INTERVAL_MS = 30000;

/**
 * Holds the description and controls of each device and media server whose UDN
 * has been checked at its current address. Nothing else can receive a command.
 */
export function createDeviceRegistry({ dispatch, getState, services }) {
  /** By ID: the result of createConnection, with `{controls, whenReady, isRetryNeeded}`. */
  const connections = new Map();
  const nextScanAtMsById = new Map();
  const runOnce = createSingleFlight();
  let abortController = new AbortController();

  const getControls = id => connections.get(id)?.controls ?? null;
  const getDescription = id => connections.get(id)?.description ?? null;

  function setServerOnline(serverId, online) {
    if (selectMediaServerById(getState(), serverId)?.online === !online) {
      dispatch(mediaServerStatusChanged({ serverId, online }));
    }
  }

  function markUnreachable(deviceId) {
    const { connection } = selectDeviceStatus(getState(), deviceId);
    if (
      selectDeviceById(getState(), deviceId) &&
      connection !== 'unreachable'
    ) {
      dispatch(deviceDisconnected({ deviceId }));
    }
  }

  /** Delays the next command to `id` until its UDN was read at its address. */
  function requireIdentityCheck(id) {
    connections.get(id)?.requireIdentityCheck();
  }

  /** Withdraws the description and controls of `id` until it answers again. */
  function disconnect(id) {
    // A running task may still hold the controls.
    requireIdentityCheck(id);
    connections.delete(id);
    setServerOnline(id, false);
    markUnreachable(id);
  }

  async function loadControls(id, connection, description, siblings) {
    const result = await connection
      .createControls(siblings.filter(other => other !== description))
      .catch(() => null);
    if (connections.get(id) !== connection) {
      return;
    }
    if (!result) {
      connection.isRetryNeeded = true;
      markUnreachable(id);
      return;
    }
    connection.controls = result.controls;
    const device = createDeviceRecord(id, description, result);
    if (
      hasCapability(device, 'output') ||
      hasCapability(device, 'serverTools')
    ) {
      const changes = describeControls(result.controls);
      const previous = selectDeviceById(getState(), id);
      if (previous?.friendlyName === device.friendlyName) {
        // A rename through the device's settings need not reach its description.
        device.name = previous.name;
      }
      dispatch(deviceDescribed({ device }));
      dispatch(deviceStatusChanged({ deviceId: id, changes }));
      dispatch(deviceConnected({ deviceId: id }));
    }
  }

  /**
   * Accepts a freshly read `description` as the device `id`. `siblings` are the
   * descriptions of the same document. Resolves once the controls are built.
   * An unchanged address keeps the existing controls.
   */
  async function register(id, description, siblings) {
    const existing = connections.get(id);
    if (
      existing?.description.descriptionUrl === description.descriptionUrl &&
      !existing.isRetryNeeded
    ) {
      dispatch(updateRecordName(id, description));
      return existing.whenReady;
    }
    if (!dispatch(reserveRecord(id, [...connections.keys()]))) {
      return undefined;
    }
    const connection = createConnection({
      id,
      description,
      services,
      onAddressReused: () =>
        connections.get(id) === connection && disconnect(id),
    });
    connections.set(id, connection);
    connection.whenReady = loadControls(id, connection, description, siblings);
    if (description.role === 'server') {
      const server = createServerRecord(id, description);
      dispatch(mediaServerDescribed({ server }));
      setServerOnline(id, true);
    }
    return connection.whenReady;
  }

  /**
   * Reads the description at the last address of `id`, and registers or
   * disconnects it. Resolves before the controls are built.
   */
  function verifyAddress(id) {
    return runOnce(id, async () => {
      const record = selectRecordById(getState(), id);
      if (!record) {
        return;
      }
      const previousConnection = connections.get(id);
      const { signal } = abortController;
      const descriptions = await services.upnpClient
        .getDescriptions(record.descriptionUrl, { signal })
        .catch(() => []);
      // A scan may have found a newer address meanwhile.
      if (signal.aborted || connections.get(id) !== previousConnection) {
        return;
      }
      const description = descriptions.find(({ udn }) => udn === record.udn);
      if (description) {
        register(id, description, descriptions);
      } else {
        disconnect(id);
      }
    });
  }

  /** Resolves with the controls of a device or server, or null if it is offline. */
  async function connectDevice(id) {
    if (!connections.has(id) || connections.get(id).isRetryNeeded) {
      await verifyAddress(id);
    }
    await connections.get(id)?.whenReady;
    return getControls(id);
  }

  /**
   * Resolves with the description of a media server, or null if it is offline.
   * Tries the last address, then waits for it in a scan.
   */
  async function connectServer(serverId) {
    if (!connections.has(serverId)) {
      await verifyAddress(serverId);
    }
    const canScan = Date.now() >= (nextScanAtMsById.get(serverId) ?? 0);
    if (!connections.has(serverId) && canScan) {
      await services.scanner.scanUntil(() => connections.has(serverId));
      if (!connections.has(serverId)) {
        nextScanAtMsById.set(serverId, Date.now() + SERVER_RESCAN_INTERVAL_MS);
      }
    }
    return getDescription(serverId);
  }

  /** Drops every connection and attempt without a state change, for shutdown. */
  function clear() {
    abortController.abort();
    abortController = new AbortController();
    connections.clear();
  }

  return {
    getControls,
    getDescription,
    register,
    verifyAddress,
    connectDevice,
    connectServer,
    requireIdentityCheck,
    requireAllIdentityChecks: () =>
      [...connections.keys()].forEach(requireIdentityCheck),
    disconnect,
    /** Marks a server offline after a request to it got no answer. */
    reportServerFailure: disconnect,
    disconnectAll: () =>
      selectRecords(getState()).forEach(({ id }) => disconnect(id)),
    clear,
  };
}
