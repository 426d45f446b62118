import { Buffer } from 'buffer';
import { createTrack } from '../../lib/mediaObjects';
import { buildTrackMetadata } from '../../upnp/didl/buildDidl';
import { parseTrackMetadata } from '../../upnp/didl/parseDidl';
import { UpnpInvalidResponseError } from '../../upnp/errors';
import { parsePositiveInteger } from '../../upnp/values';
import { findChild, findChildren, getChildText } from '../../upnp/xml/elements';
import { parseXml } from '../../upnp/xml/parseXml';
import { selectResource } from '../selectResource';

const ID_BYTE_COUNT = 4;
const READ_BATCH_SIZE = 50;
const QUEUE_START_ID = 0;
const UNKNOWN_ID_FAULT = 800;

/** Decodes base64 of big-endian 32-bit integers. */
function parseIdArray(base64 = '') {
  const bytes = Buffer.from(base64, 'base64');
  const length = Math.floor(bytes.length / ID_BYTE_COUNT);
  return Array.from({ length }, (_, index) =>
    bytes.readUInt32BE(index * ID_BYTE_COUNT),
  );
}

function parseRequiredInteger(name, text) {
  const value = parsePositiveInteger(text);
  if (value === null) {
    throw new UpnpInvalidResponseError(
      `${name}=${text} is not a positive integer`,
    );
  }
  return value;
}

function parseEntry(entry, baseUrl) {
  const id = parsePositiveInteger(getChildText(entry, 'Id'));
  const uri = getChildText(entry, 'Uri');
  const fields = parseTrackMetadata(getChildText(entry, 'Metadata'), baseUrl);
  const track = createTrack({
    title: 'Unknown track',
    ...fields,
    sourceType: 'networkServer',
    objectId: fields?.objectId || uri || String(id),
    uri,
  });
  return { id, uri, track };
}

/** @returns {DeviceQueue} */
export function createDeviceQueue(playlist, sinkMimeTypes) {
  async function readEntries(ids) {
    const entries = [];
    for (let index = 0; index < ids.length; index += READ_BATCH_SIZE) {
      const outputs = await playlist.invoke('ReadList', {
        IdList: ids.slice(index, index + READ_BATCH_SIZE).join(' '),
      });
      const trackList = findChild(
        parseXml(outputs.TrackList ?? ''),
        'TrackList',
      );
      for (const entry of findChildren(trackList, 'Entry')) {
        entries.push(parseEntry(entry, playlist.baseUrl));
      }
    }
    return entries;
  }

  async function insertTrack({ afterId, track }) {
    const resource = selectResource(track, sinkMimeTypes);
    const outputs = await playlist.invoke('Insert', {
      AfterId: afterId ?? QUEUE_START_ID,
      Uri: resource.uri,
      Metadata: buildTrackMetadata(track, resource),
    });
    return {
      id: parseRequiredInteger('NewId', outputs.NewId),
      uri: resource.uri,
    };
  }

  async function deleteEntry(id) {
    try {
      await playlist.writeValue('DeleteId', id);
    } catch (error) {
      // Another controller has already deleted it.
      if (error.faultCode !== UNKNOWN_ID_FAULT) {
        throw error;
      }
    }
  }

  return {
    getMaxTrackCount: async () =>
      parseRequiredInteger('TracksMax', await playlist.readValue('TracksMax')),
    getEntryIds: async () =>
      parseIdArray((await playlist.invoke('IdArray')).Array),
    readEntries,
    insertTrack,
    deleteEntry,
    deleteAll: () => playlist.invoke('DeleteAll'),
    playEntry: id => playlist.writeValue('SeekId', id),
    getCurrentEntryId: async () =>
      parsePositiveInteger(await playlist.readValue('Id')),
    setRepeat: isEnabled => playlist.writeValue('SetRepeat', isEnabled),
    setShuffle: isEnabled => playlist.writeValue('SetShuffle', isEnabled),
  };
}
