import { formatTime } from '../upnp/time';
import { formatElement, formatParent } from '../upnp/xml';
import { isContainer } from './contentTree';
import { PROPERTY_READERS } from './properties';

const FILE_EXTENSIONS = {
  'audio/flac': 'flac',
  'audio/x-flac': 'flac',
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
  'audio/wav': 'wav',
  'audio/x-dsf': 'dsf',
};
const DLNA_FEATURES =
  'DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=01700000000000000000000000000000';

export const MEDIA_PATH = '/MediaItems/';

export const getTrackUri = (baseUrl, { mediaId, mimeType }) =>
  `${baseUrl}${MEDIA_PATH}${mediaId}.${FILE_EXTENSIONS[mimeType] ?? 'dat'}`;

/** Returns `select(name, value)`, which yields null for a property outside `filter`. */
export function createPropertySelector(filter) {
  const names = filter.split(',').map(name => name.trim());
  const included = new Set(
    names.flatMap(name => [
      name,
      name.replace(/^(container|item)@/, '@'),
      name.split('@')[0],
    ]),
  );
  return (name, value) =>
    included.has('*') || included.has(name) ? value : null;
}

function formatResource(track, { baseUrl, select }) {
  const { durationSec, sampleRateHz, bitDepth, mimeType } = track;
  const bytesPerSecond = bitDepth ? (sampleRateHz * bitDepth) / 8 : 40000;
  const duration =
    durationSec && formatTime(durationSec, { hasFraction: true });
  const size = track.sizeBytes ?? Math.round(bytesPerSecond * durationSec);
  return formatElement('res', select('res', getTrackUri(baseUrl, track)), {
    size: select('res@size', size || null),
    duration: select('res@duration', duration),
    bitrate: select('res@bitrate', bytesPerSecond),
    sampleFrequency: select('res@sampleFrequency', sampleRateHz),
    bitsPerSample: select('res@bitsPerSample', bitDepth),
    nrAudioChannels: select('res@nrAudioChannels', 2),
    protocolInfo: `http-get:*:${mimeType}:${DLNA_FEATURES}`,
  });
}

/** Formats one DIDL-Lite `container` or `item`. */
export function formatObject(object, context) {
  const { entry } = object;
  const { select, options } = context;
  const readProperty = name => PROPERTY_READERS[name](object);
  const formatProperty = (name, value, attributes) =>
    formatElement(name, select(name, value), attributes);

  const identity = { id: object.id, parentID: readProperty('@parentID') };
  const sharedElements = [
    formatElement('dc:title', entry.title),
    formatElement('upnp:class', readProperty('upnp:class')),
    formatProperty('dc:creator', entry.artist),
    formatProperty('upnp:artist', entry.artist),
    formatProperty('upnp:genre', entry.genre),
    formatProperty('dc:date', readProperty('dc:date')),
    formatProperty('upnp:albumArtURI', entry.artUrl),
  ];
  if (isContainer(entry)) {
    const childCount = options.omitsChildCount
      ? null
      : context.getChildCount(entry);
    return formatParent('container', sharedElements, {
      ...identity,
      // As in Rygel, only the root and its views stay restricted on a writable server.
      restricted:
        options.updateObject === 'works' && entry.parent?.parent ? 0 : 1,
      searchable: select('@searchable', 1),
      childCount: select('@childCount', childCount),
    });
  }
  const discNumber = options.omitsDiscNumbers ? null : entry.discNumber;
  const itemElements = [
    formatProperty('upnp:artist', entry.albumArtist, { role: 'AlbumArtist' }),
    formatProperty('upnp:author', entry.composer, { role: 'Composer' }),
    formatProperty('upnp:album', entry.album),
    formatProperty('upnp:originalTrackNumber', entry.trackNumber),
    formatProperty('upnp:originalDiscNumber', discNumber),
    formatResource(entry, context),
  ];
  const isWritable = options.updateObject === 'works' && !entry.isRestricted;
  return formatParent('item', [...sharedElements, ...itemElements], {
    ...identity,
    restricted: isWritable ? 0 : 1,
    refID: select('@refID', readProperty('@refID')),
  });
}
