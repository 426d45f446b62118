import {
  hasSameNameAndModel,
  selectRecords,
} from '../connection/deviceRecords';
import { PHONE_DEVICE_ID } from '../phoneDevice';

// A UDN becomes a key in the state, beside the phone's ID.
const isReservedKey = udn => udn === PHONE_DEVICE_ID || udn in Object.prototype;

/**
 * Reads the description URLs of one scan and registers what they describe.
 *
 * Some devices regenerate their UDN. An unknown UDN with the name and model of
 * a known device is therefore deferred until `finish`, and takes over that
 * device's ID only if the device does not answer and the match is unique on both sides.
 */
export function createScanSession({ getState, services, signal, onRegister }) {
  const { deviceRegistry, upnpClient } = services;
  const readsByUrl = new Map();
  const requestedUrls = new Set();
  const answeredUdns = new Set();
  const registrationsById = new Map();
  const deferredEntries = [];
  const abortControllers = [];
  signal?.addEventListener('abort', () =>
    abortControllers.forEach(abortController => abortController.abort()),
  );

  function registerEntry(id, { description, siblings }) {
    registrationsById.set(id, {
      role: description.role,
      whenReady: deviceRegistry.register(id, description, siblings),
    });
    onRegister?.();
  }

  function findUnansweredMatches(description) {
    return selectRecords(getState()).filter(
      record =>
        !answeredUdns.has(record.udn) &&
        hasSameNameAndModel(record, description),
    );
  }

  function acceptDescriptions(siblings) {
    // A device with two network interfaces answers twice; the first one wins.
    const descriptions = siblings.filter(
      ({ role, udn }) =>
        role !== 'neither' && !isReservedKey(udn) && !answeredUdns.has(udn),
    );
    descriptions.forEach(({ udn }) => answeredUdns.add(udn));
    for (const description of descriptions) {
      const entry = { description, siblings };
      const record = selectRecords(getState()).find(
        ({ id, udn }) => udn === description.udn || id === description.udn,
      );
      if (!record && findUnansweredMatches(description).length > 0) {
        deferredEntries.push(entry);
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
      requestedUrls.add(url);
      readsByUrl.set(url, read);
      // A device that is still starting up may answer a later search.
      read.catch(() => readsByUrl.delete(url));
    }
    return readsByUrl.get(url);
  }

  function registerDeferredEntry(entry) {
    const { description } = entry;
    const records = findUnansweredMatches(description);
    const sameNameEntries = deferredEntries.filter(other =>
      hasSameNameAndModel(other.description, description),
    );
    const isUnique = records.length === 1 && sameNameEntries.length === 1;
    registerEntry(isUnique ? records[0].id : description.udn, entry);
  }

  /** Reads the last address of each known device that a deferred entry resembles. */
  const readMatchingLocations = () =>
    deferredEntries
      .flatMap(({ description }) => findUnansweredMatches(description))
      .map(({ descriptionUrl }) => descriptionUrl)
      .filter(url => !requestedUrls.has(url))
      .map(readLocation);

  /**
   * Waits for the pending reads and for the controls of the devices that have
   * one of `awaitedRoles`. Resolves with the registered IDs.
   */
  async function finish({ awaitedRoles = ['renderer', 'server'] } = {}) {
    await Promise.allSettled([...readsByUrl.values()]);
    await Promise.allSettled(readMatchingLocations());
    if (!signal?.aborted) {
      deferredEntries.forEach(registerDeferredEntry);
    }
    await Promise.all(
      [...registrationsById.values()]
        .filter(({ role }) => awaitedRoles.includes(role))
        .map(({ whenReady }) => whenReady),
    );
    return [...registrationsById.keys()];
  }

  return {
    readLocation,
    finish,
    hasAnswered: udn => answeredUdns.has(udn),
  };
}
