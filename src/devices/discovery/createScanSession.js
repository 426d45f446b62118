import {
  hasSameNameAndModel,
  MAX_DEVICE_COUNT,
  selectRecords,
} from '../connection/deviceRecords';

// Routers, lamps and printers answer too, so this exceeds the device limit.
const MAX_LOCATION_COUNT = MAX_DEVICE_COUNT * 4;

/**
 * Reads the description URLs of one scan and registers what they describe.
 *
 * Some devices regenerate their UDN. An unknown UDN with the name and model of
 * a known device is therefore held until `finish`, and takes over that device's
 * ID only if the device stayed silent and the match is unique on both sides.
 */
export function createScanSession({ getState, services, signal, onRegister }) {
  const { deviceRegistry, upnpClient } = services;
  const readsByUrl = new Map();
  const answeredUdns = new Set();
  const registrationsById = new Map();
  const heldEntries = [];

  function registerEntry(id, { description, siblings }) {
    registrationsById.set(
      id,
      deviceRegistry.register(id, description, siblings),
    );
    onRegister?.();
  }

  function findSilentMatches(description) {
    return selectRecords(getState()).filter(
      record =>
        !answeredUdns.has(record.udn) &&
        hasSameNameAndModel(record, description),
    );
  }

  function acceptDescriptions(siblings) {
    // A device with two network interfaces answers twice; the first one wins.
    const descriptions = siblings.filter(
      ({ role, udn }) => role !== 'neither' && !answeredUdns.has(udn),
    );
    descriptions.forEach(({ udn }) => answeredUdns.add(udn));
    for (const description of descriptions) {
      const entry = { description, siblings };
      const record = selectRecords(getState()).find(
        ({ id, udn }) => udn === description.udn || id === description.udn,
      );
      if (!record && findSilentMatches(description).length > 0) {
        heldEntries.push(entry);
      } else {
        registerEntry(record?.id ?? description.udn, entry);
      }
    }
  }

  async function requestDescriptions(url) {
    const descriptions = await upnpClient.getDescriptions(url, { signal });
    if (!signal?.aborted) {
      acceptDescriptions(descriptions);
    }
  }

  /** Reads `url` once. Rejects if no description can be read there. */
  async function readLocation(url) {
    if (!readsByUrl.has(url) && readsByUrl.size < MAX_LOCATION_COUNT) {
      readsByUrl.set(url, requestDescriptions(url));
    }
    return readsByUrl.get(url);
  }

  function registerHeldEntry(entry) {
    const { description } = entry;
    const records = findSilentMatches(description);
    const rivals = heldEntries.filter(other =>
      hasSameNameAndModel(other.description, description),
    );
    const isUnique = records.length === 1 && rivals.length === 1;
    registerEntry(isUnique ? records[0].id : description.udn, entry);
  }

  /** Waits for the pending reads and resolves with the registered IDs. */
  async function finish() {
    await Promise.allSettled([...readsByUrl.values()]);
    if (!signal?.aborted) {
      heldEntries.forEach(registerHeldEntry);
    }
    await Promise.all([...registrationsById.values()]);
    return [...registrationsById.keys()];
  }

  return {
    readLocation,
    finish,
    hasAnswered: udn => answeredUdns.has(udn),
  };
}
