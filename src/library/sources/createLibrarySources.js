import { createDeviceMediaSource } from './createDeviceMediaSource';
import { createServerSource } from './createServerSource';

/**
 * Servers, the phone, USB memory and CDs behind one interface.
 *
 * @typedef {object} Source
 * @property {Function} browse Takes `{objectId, startingIndex, requestedCount,
 *   sortCriteria, containerTitlePath, signal}` and resolves with `{objects,
 *   returnedCount, totalCount}`.
 * @property {Function} [search] Takes `{query, signal, onResults}` and resolves
 *   with `{artists, albums, tracks}`. `onResults` may receive partial results.
 * @property {() => Promise<boolean>} [canSearch] Absent when `search` always works.
 * @property {(field: string) => Promise<boolean>} [canSortBy]
 * @property {(objectId: string, options: {signal}) => Promise<?object>} [getObject]
 * @property {(container: object) => Promise} [verifyContainer] Rejects with the
 *   code 'notFound' when the object ID no longer identifies that container.
 * @property {() => Promise<*>} [getUpdateId] Changes whenever the content does.
 */

export function createLibrarySources({
  deviceRegistry,
  phoneLibrary,
  upnpClient,
  serverSearchQueue,
}) {
  const serverSources = new Map();

  function getServerSource(serverId) {
    if (!serverSources.has(serverId)) {
      serverSources.set(
        serverId,
        createServerSource({
          serverId,
          deviceRegistry,
          upnpClient,
          serverSearchQueue,
        }),
      );
    }
    return serverSources.get(serverId);
  }

  /** Returns the Source of a Track, a Container or `{sourceType, serverId}`. */
  function getSource({ sourceType, serverId }) {
    switch (sourceType) {
      case 'networkServer':
        return getServerSource(serverId);
      case 'phone':
        return phoneLibrary;
      default:
        return createDeviceMediaSource({
          deviceRegistry,
          deviceId: serverId,
          sourceType,
        });
    }
  }

  return { getSource };
}
