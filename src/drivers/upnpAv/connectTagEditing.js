import { ROOT_OBJECT_ID } from '../../lib/mediaObjects';
import { ignoreFault, isPermanentFailure } from '../../upnp/errors';
import { createTagEditingControl } from './createTagEditingControl';

const PROBE_PAGE_SIZE = 10;
const MAX_PROBE_REQUEST_COUNT = 12;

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

/**
 * Resolves to the tag editing control of a media server, or null. MiniDLNA
 * advertises UpdateObject and refuses it, so the action alone proves nothing
 * unless `isKnownWritable`.
 */
export async function connectTagEditing(context, { isKnownWritable } = {}) {
  const { description, upnpClient } = context;
  try {
    const { actionNames } = await upnpClient.getServiceDescription(
      description.services.ContentDirectory,
    );
    const isSupported =
      actionNames.includes('UpdateObject') &&
      (isKnownWritable || (await hasWritableContainer(context)));
    return isSupported ? createTagEditingControl(context) : null;
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    return null;
  }
}
