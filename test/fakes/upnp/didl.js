import { parseTime } from './time';
import { formatElement, formatParent, readAttribute, readText } from './xml';

export const formatDidl = elements =>
  formatParent('DIDL-Lite', elements, {
    xmlns: 'urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/',
    'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
    'xmlns:upnp': 'urn:schemas-upnp-org:metadata-1-0/upnp/',
    'xmlns:dlna': 'urn:schemas-dlna-org:metadata-1-0/',
  });

/** Formats the metadata that another control point would send with a URI. */
export function formatTrackMetadata({ uri, title, artist, album, artUrl }) {
  const properties = [
    formatElement('dc:title', title),
    formatElement('upnp:class', 'object.item.audioItem.musicTrack'),
    formatElement('upnp:artist', artist),
    formatElement('upnp:album', album),
    formatElement('upnp:albumArtURI', artUrl),
    formatElement('res', uri, { protocolInfo: 'http-get:*:audio/flac:*' }),
  ];
  return formatDidl(
    formatParent('item', properties, { id: 1, parentID: 0, restricted: 1 }),
  );
}

export const parseTrackMetadata = metadata => ({
  title: readText(metadata, 'dc:title'),
  artist: readText(metadata, 'upnp:artist'),
  album: readText(metadata, 'upnp:album'),
  durationSec: parseTime(readAttribute(metadata, 'res', 'duration')),
  protocolInfo: readAttribute(metadata, 'res', 'protocolInfo'),
});
