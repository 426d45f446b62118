import { isHttpUrl } from '../urls';
import { formatUpnpDuration } from '../values';
import { escapeXml } from '../xml/escaping';

const NAMESPACES = {
  xmlns: 'urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/',
  'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
  'xmlns:upnp': 'urn:schemas-upnp-org:metadata-1-0/upnp/',
};
// Some renderers refuse a resource that has no protocolInfo.
const WILDCARD_PROTOCOL_INFO = 'http-get:*:*:*';

function isPresent(value) {
  return value !== null && value !== undefined;
}

function buildAttributes(attributes) {
  return Object.entries(attributes)
    .filter(([, value]) => isPresent(value))
    .map(([name, value]) => ` ${name}="${escapeXml(String(value))}"`)
    .join('');
}

function buildProperty(name, value, attributes = {}) {
  return isPresent(value)
    ? `<${name}${buildAttributes(attributes)}>${escapeXml(String(value))}</${name}>`
    : '';
}

/** Builds the DIDL-Lite document that describes `resource` of `track` to a renderer. */
export function buildTrackMetadata(track, resource) {
  const itemAttributes = {
    id: track.objectId,
    parentID: track.parentId ?? '-1',
    restricted: 1,
  };
  return [
    `<DIDL-Lite${buildAttributes(NAMESPACES)}>`,
    `<item${buildAttributes(itemAttributes)}>`,
    buildProperty('dc:title', track.title),
    buildProperty('upnp:class', 'object.item.audioItem.musicTrack'),
    buildProperty('dc:creator', track.artist),
    buildProperty('upnp:artist', track.artist),
    buildProperty('upnp:artist', track.albumArtist, { role: 'AlbumArtist' }),
    buildProperty('upnp:author', track.composer, { role: 'Composer' }),
    buildProperty('upnp:album', track.album),
    buildProperty('upnp:genre', track.genre),
    buildProperty('dc:date', track.year ? `${track.year}-01-01` : null),
    buildProperty('upnp:originalTrackNumber', track.trackNumber),
    buildProperty(
      'upnp:albumArtURI',
      isHttpUrl(track.artUrl) ? track.artUrl : null,
    ),
    buildProperty('res', resource.uri, {
      protocolInfo: resource.protocolInfo ?? WILDCARD_PROTOCOL_INFO,
      duration: resource.durationSec
        ? formatUpnpDuration(resource.durationSec)
        : null,
      size: resource.sizeBytes,
      sampleFrequency: resource.sampleRateHz,
      bitsPerSample: resource.bitDepth,
    }),
    '</item></DIDL-Lite>',
  ].join('');
}
