import { ROOT_OBJECT_ID } from '../../lib/mediaObjects';
import { parseDidl } from '../../upnp/didl/parseDidl';
import {
  ignoreFault,
  isPermanentFailure,
  UpnpRefusedError,
} from '../../upnp/errors';
import { unescapeXml } from '../../upnp/xml/escaping';
import { buildTagValueLists } from './tagFragments';

const PROBE_PAGE_SIZE = 10;
const MAX_PROBE_REQUEST_COUNT = 12;
const REFERENCE_ID_PATTERN = /<item\b[^>]*?\srefID="([^"]+)"/;
const REFUSAL_REASONS_BY_FAULT = {
  701: 'notFound',
  702: 'conflict',
  703: 'invalidValue',
  704: 'invalidValue',
  705: 'readOnly',
  711: 'readOnly',
  713: 'readOnly',
};

const createRefusal = (reason, message, currentTrack = null) =>
  Object.assign(new UpnpRefusedError(message), { reason, currentTrack });

/**
 * Descends to the first tracks, looking for a non-empty container with
 * restricted="0". A read-only Rygel restricts its directories but not its items.
 */
async function hasWritableContainer({ description, upnpClient }) {
  const pendingIds = [ROOT_OBJECT_ID];
  let requestCount = 0;
  while (pendingIds.length > 0 && requestCount++ < MAX_PROBE_REQUEST_COUNT) {
    const page = await ignoreFault(
      upnpClient.browse(description, {
        objectId: pendingIds.shift(),
        requestedCount: PROBE_PAGE_SIZE,
      }),
    );
    const objects = page?.objects ?? [];
    const containers = objects.filter(
      ({ kind, childCount }) => kind === 'container' && childCount !== 0,
    );
    if (containers.some(container => !container.isRestricted)) {
      return true;
    }
    if (objects.some(object => object.kind === 'track')) {
      return false;
    }
    pendingIds.unshift(...containers.map(container => container.objectId));
  }
  return false;
}

/** Throws unless `currentTrack` is `track`, with no competing edit to `tags`. */
function assertUnchanged(track, currentTrack, tags) {
  // A rescan can give the object ID to another file.
  if (currentTrack.durationSec !== track.durationSec) {
    throw createRefusal(
      'notFound',
      `objectId=${track.objectId} identifies another track`,
    );
  }
  const conflictingName = ['title', ...Object.keys(tags)].find(
    name => ![track[name], tags[name]].includes(currentTrack[name]),
  );
  if (conflictingName) {
    throw createRefusal(
      'conflict',
      `${conflictingName} of objectId=${track.objectId} has changed`,
      currentTrack,
    );
  }
}

/** @returns {TagEditingControl} */
function createTagEditingControl({ description, upnpClient }) {
  async function invoke(actionName, args) {
    const service = description.services.ContentDirectory;
    try {
      return await upnpClient.invokeAction(service, actionName, args);
    } catch (error) {
      const reason = REFUSAL_REASONS_BY_FAULT[error.faultCode];
      throw reason ? createRefusal(reason, error.message) : error;
    }
  }

  async function readItem(objectId) {
    const { Result: didl = '' } = await invoke('Browse', {
      ObjectID: objectId,
      BrowseFlag: 'BrowseMetadata',
      Filter: '*',
      StartingIndex: 0,
      RequestedCount: 0,
      SortCriteria: '',
    });
    const [track] = parseDidl(didl, {
      serverId: description.udn,
      baseUrl: description.descriptionUrl,
    }).objects;
    if (track?.kind !== 'track') {
      throw createRefusal('notFound', `objectId=${objectId} is not a track`);
    }
    return { didl, track };
  }

  /** An item in an album or artist view refers to the one that can be edited. */
  async function readOriginalItem(objectId) {
    const item = await readItem(objectId);
    const referenceId = REFERENCE_ID_PATTERN.exec(item.didl)?.[1];
    return referenceId ? readItem(unescapeXml(referenceId)) : item;
  }

  async function updateTags(track, tags) {
    const { didl, track: currentTrack } = await readOriginalItem(
      track.objectId,
    );
    assertUnchanged(track, currentTrack, tags);
    // A request that timed out may have been applied.
    const pendingEntries = Object.entries(tags).filter(
      ([name, value]) => currentTrack[name] !== value,
    );
    if (pendingEntries.length > 0) {
      const pendingTags = Object.fromEntries(pendingEntries);
      await invoke('UpdateObject', {
        ObjectID: currentTrack.objectId,
        ...buildTagValueLists(didl, currentTrack, pendingTags),
      });
    }
  }

  return { updateTags };
}

/**
 * Resolves to the tag editing control of a media server, or null. MiniDLNA
 * advertises UpdateObject and refuses it, so the action alone proves nothing.
 */
export async function connectTagEditing(context) {
  const { description, upnpClient } = context;
  try {
    const { actionNames } = await upnpClient.getServiceDescription(
      description.services.ContentDirectory,
    );
    const isSupported =
      actionNames.includes('UpdateObject') &&
      (await hasWritableContainer(context));
    return isSupported ? createTagEditingControl(context) : null;
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    return null;
  }
}
