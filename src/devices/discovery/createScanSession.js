import {
  hasSameNameAndModel,
  selectRecords,
} from '../connection/deviceRecords';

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
  const abortControllers = [];
  signal?.addEventListener('abort', () =>
    abortControllers.forEach(abortController => abortController.abort()),
  );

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
    const abortController = new AbortController();
    abortControllers.push(abortController);
    const descriptions = await upnpClient.getDescriptions(url, {
      signal: abortController.signal,
    });
    if (!signal?.aborted) {
      acceptDescriptions(descriptions);
    }
  }

  /** Reads `url`, once if that succeeds. Rejects if it holds no description. */
  function readLocation(url) {
    if (!readsByUrl.has(url)) {
      const read = requestDescriptions(url);
      readsByUrl.set(url, read);
      // A device that is still starting up may answer a later search.
      read.catch(() => readsByUrl.delete(url));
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
