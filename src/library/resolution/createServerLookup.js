import { ROOT_OBJECT_ID } from '../../lib/mediaObjects';
import { ignoreRejection } from '../../upnp/errors';
import { hasCapability } from '../../upnp/searchCriteria';
import { assertNotAborted } from '../libraryErrors';
import { readAllRanges } from '../paging/readAllRanges';
import { getRangeObjects, getRangeTracks } from '../paging/readRange';
import { buildSearchCriteria } from './buildSearchCriteria';
import { hasSameText } from './recordingIdentity';

const MAX_SEARCH_RESULT_COUNT = 1000;
const MAX_PATH_DEPTH = 32;
const MAX_LISTED_TRACK_COUNT = 100000;
const MAX_LISTED_CONTAINER_COUNT = 10000;

const isTrack = object => object?.kind === 'track';

/**
 * The reads that track resolution and playlist import make on one server. Each
 * rejects when the server stops answering. A lookup remembers what it has read,
 * so create one for each task.
 */
export function createServerLookup(description, services) {
  const { upnpClient, serverSearchQueue, containerListingCache } = services;
  const objectsById = new Map();
  let listingsPromise = null;

  function getObject(objectId) {
    if (!objectsById.has(objectId)) {
      const request = upnpClient.getObject(description, objectId);
      objectsById.set(objectId, ignoreRejection(request));
    }
    return objectsById.get(objectId);
  }

  async function getTrack(objectId) {
    const object = await getObject(objectId);
    return isTrack(object) ? object : null;
  }

  /** Adds `containerTitlePath`, which is empty if a parent is unreadable. */
  async function locateTrack(track) {
    const containerTitlePath = [];
    let { parentId } = track;
    while (parentId !== ROOT_OBJECT_ID) {
      const parent = parentId && (await getObject(parentId));
      if (!parent || containerTitlePath.length === MAX_PATH_DEPTH) {
        return { ...track, containerTitlePath: [] };
      }
      containerTitlePath.unshift(parent.title);
      parentId = parent.parentId;
    }
    return { ...track, containerTitlePath };
  }

  async function browseChildren(objectId, containerTitlePath) {
    const children = [];
    const fetchPage = range =>
      upnpClient.browse(description, {
        objectId,
        containerTitlePath,
        ...range,
      });
    const request = readAllRanges(fetchPage, {
      onRange(range) {
        children.push(...getRangeObjects(range));
      },
    });
    // A server that rejects its own root is failing; its tracks are not gone.
    await (objectId === ROOT_OBJECT_ID ? request : ignoreRejection(request));
    return children;
  }

  async function listChildren(objectId, containerTitlePath) {
    listingsPromise ??= ignoreRejection(
      upnpClient.getSystemUpdateId(description),
    ).then(updateId =>
      containerListingCache.getListings(description, updateId),
    );
    const listings = await listingsPromise;
    if (!listings.has(objectId)) {
      listings.set(
        objectId,
        await browseChildren(objectId, containerTitlePath),
      );
    }
    return listings.get(objectId);
  }

  /** Follows every container of each title, since titles can repeat. */
  async function listTracksAtPath(containerTitlePath) {
    let objects = await listChildren(ROOT_OBJECT_ID, []);
    for (const [depth, title] of containerTitlePath.entries()) {
      const containers = objects.filter(
        object => !isTrack(object) && hasSameText(object.title, title),
      );
      const path = containerTitlePath.slice(0, depth + 1);
      objects = [];
      for (const { objectId } of containers) {
        objects = objects.concat(await listChildren(objectId, path));
      }
    }
    return objects.filter(isTrack);
  }

  /** Browses the server breadth first, up to the limits above. */
  async function listAllTracks(signal) {
    const pathsByObjectId = new Map([[ROOT_OBJECT_ID, []]]);
    const tracks = [];
    for (const [objectId, path] of pathsByObjectId) {
      assertNotAborted(signal);
      if (tracks.length >= MAX_LISTED_TRACK_COUNT) {
        break;
      }
      for (const child of await browseChildren(objectId, path)) {
        if (isTrack(child)) {
          tracks.push(child);
        } else if (
          pathsByObjectId.size < MAX_LISTED_CONTAINER_COUNT &&
          !pathsByObjectId.has(child.objectId)
        ) {
          pathsByObjectId.set(child.objectId, [...path, child.title]);
        }
      }
    }
    return tracks;
  }

  async function search(criteria) {
    const tracks = [];
    const fetchPage = range =>
      serverSearchQueue.run(description.udn, () =>
        upnpClient.search(description, { criteria, ...range }),
      );
    await ignoreRejection(
      readAllRanges(fetchPage, {
        onRange(range) {
          tracks.push(...getRangeTracks(range));
          return tracks.length < MAX_SEARCH_RESULT_COUNT;
        },
      }),
    );
    return tracks;
  }

  async function canSearch() {
    const capabilities = await upnpClient.getSearchCapabilities(description);
    return hasCapability(capabilities, 'dc:title');
  }

  /** Runs ever wider queries for `tags` until a result satisfies `isMatch`. */
  async function searchTracks(tags, isMatch) {
    const capabilities = await upnpClient.getSearchCapabilities(description);
    const tracksById = new Map();
    for (const criteria of buildSearchCriteria(tags, capabilities)) {
      const tracks = await search(criteria);
      tracks.forEach(track => tracksById.set(track.objectId, track));
      if (tracks.some(isMatch)) {
        break;
      }
    }
    return [...tracksById.values()];
  }

  return {
    description,
    getTrack,
    locateTrack,
    listTracksAtPath,
    listAllTracks,
    canSearch,
    searchTracks,
  };
}

/** Resolves with a lookup for the server `serverId`, or null if it is offline. */
export async function connectServerLookup(serverId, services) {
  const description = await services.deviceRegistry.connectServer(serverId);
  return description && createServerLookup(description, services);
}
