import { parseDidl } from '../../upnp/didl/parseDidl';
import { UpnpRefusedError } from '../../upnp/errors';
import { unescapeXml } from '../../upnp/xml/escaping';
import { buildTagValueLists } from './tagFragments';

const REFERENCE_ID_PATTERN = /<item\b[^>]*?\srefID=(["'])(.+?)\1/;
const AUDIO_FIELD_NAMES = ['durationSec', 'sampleRateHz', 'bitDepth'];
const IDENTIFYING_TAG_NAMES = ['title', 'artist', 'album', 'trackNumber'];
const REFUSAL_REASONS_BY_FAULT = {
  701: 'notFound',
  702: 'conflict',
  703: 'invalidValue',
  704: 'invalidValue',
  705: 'readOnly',
  711: 'readOnly',
  713: 'readOnly',
};

const createRefusal = (reason, message, details) =>
  Object.assign(new UpnpRefusedError(message), { reason, ...details });

/**
 * Throws unless `currentTrack` is the file of `track`, with no competing edit.
 * A rescan can give an object ID to another file of equal duration, so only one
 * identifying difference counts as an edit.
 */
function assertUnchanged(track, currentTrack, tags) {
  const hasChanged = name =>
    ![track[name], tags[name]].includes(currentTrack[name]);
  const differenceCount = [
    ...IDENTIFYING_TAG_NAMES,
    'discNumber',
    'sizeBytes',
  ].filter(hasChanged).length;
  if (AUDIO_FIELD_NAMES.some(hasChanged) || differenceCount > 1) {
    throw createRefusal(
      'notFound',
      `objectId=${track.objectId} identifies another track`,
    );
  }
  const conflictingNames = [
    ...new Set([...IDENTIFYING_TAG_NAMES, ...Object.keys(tags)]),
  ].filter(hasChanged);
  if (conflictingNames.length > 0) {
    throw createRefusal(
      'conflict',
      `${conflictingNames} of objectId=${track.objectId} changed on the server`,
      { currentTrack, conflictingNames },
    );
  }
}

/** @returns {TagEditingControl} */
export function createTagEditingControl({ description, upnpClient }) {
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

  async function getOriginalObjectId({ objectId }) {
    const { didl } = await readItem(objectId);
    const referenceId = REFERENCE_ID_PATTERN.exec(didl)?.[2];
    return referenceId ? unescapeXml(referenceId) : objectId;
  }

  async function updateTags(track, tags) {
    const objectId =
      track.originalObjectId ?? (await getOriginalObjectId(track));
    const { didl, track: currentTrack } = await readItem(objectId);
    assertUnchanged(track, currentTrack, tags);
    // A request that timed out may have been applied.
    const pendingTags = Object.fromEntries(
      Object.entries(tags).filter(
        ([name, value]) => currentTrack[name] !== value,
      ),
    );
    const valueLists = buildTagValueLists(didl, currentTrack, pendingTags);
    if (valueLists) {
      await invoke('UpdateObject', { ObjectID: objectId, ...valueLists });
    }
  }

  return { getOriginalObjectId, updateTags };
}
