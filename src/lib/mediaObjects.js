/**
 * @typedef {'networkServer'|'phone'|'usb'|'cd'|'streaming'} SourceType
 */

/**
 * One encoding of a track. A server may offer the original and transcodes.
 *
 * @typedef {object} Resource
 * @property {string} uri
 * @property {?string} protocolInfo
 * @property {?number} durationSec
 * @property {?number} sampleRateHz
 * @property {?number} bitDepth
 * @property {?number} sizeBytes
 */

/**
 * A playable item from any source. Unknown values are null.
 *
 * @typedef {object} Track
 * @property {'track'} kind
 * @property {string} id Unique across sources; see `buildMediaObjectId`.
 * @property {SourceType} sourceType
 * @property {?string} serverId Server UDN, device ID for USB and CD, null for the phone.
 * @property {string} objectId Unique within the source.
 * @property {?string} parentId
 * @property {?string} uri
 * @property {string} title
 * @property {?string} artist
 * @property {?string} album
 * @property {?string} albumArtist
 * @property {?string} composer
 * @property {?string} genre
 * @property {?number} year
 * @property {?number} trackNumber
 * @property {?number} discNumber
 * @property {?number} durationSec
 * @property {?string} format Display name of the codec, such as "FLAC".
 * @property {?number} sampleRateHz
 * @property {?number} bitDepth
 * @property {?string} protocolInfo
 * @property {?number} sizeBytes
 * @property {?string} artUrl The largest image.
 * @property {?string} thumbnailUrl The smallest image that fills a list row.
 * @property {?Resource[]} resources Every encoding, when there is more than one.
 * @property {string[]} containerTitlePath Container titles from the root to the parent.
 * @property {boolean} isRestricted False when the server accepts tag edits.
 */

/**
 * A browsable node from any source. Unknown values are null.
 *
 * @typedef {object} Container
 * @property {'container'} kind
 * @property {string} id
 * @property {SourceType} sourceType
 * @property {?string} serverId
 * @property {string} objectId
 * @property {?string} parentId
 * @property {string} title
 * @property {'album'|'artist'|'genre'|'playlist'|'directory'} containerType
 * @property {?number} childCount
 * @property {?string} artist
 * @property {?number} year
 * @property {?string} genre
 * @property {?string} artUrl
 * @property {?string} thumbnailUrl
 * @property {string[]} containerTitlePath
 * @property {boolean} isRestricted
 */

export const ROOT_OBJECT_ID = '0';

function buildMediaObjectId(sourceType, serverId, objectId) {
  return `${sourceType}:${serverId}:${objectId}`;
}

/**
 * Builds a complete Track from `fields`. `sourceType` and `objectId` are
 * required; properties that Track does not define are dropped.
 *
 * @param {Partial<Track>} fields
 * @returns {Track}
 */
export function createTrack(fields) {
  const serverId = fields.serverId ?? null;
  return {
    kind: 'track',
    id: buildMediaObjectId(fields.sourceType, serverId, fields.objectId),
    sourceType: fields.sourceType,
    serverId,
    objectId: fields.objectId,
    parentId: fields.parentId ?? null,
    uri: fields.uri ?? null,
    title: fields.title ?? '',
    artist: fields.artist ?? null,
    album: fields.album ?? null,
    albumArtist: fields.albumArtist ?? null,
    composer: fields.composer ?? null,
    genre: fields.genre ?? null,
    year: fields.year ?? null,
    trackNumber: fields.trackNumber ?? null,
    discNumber: fields.discNumber ?? null,
    durationSec: fields.durationSec ?? null,
    format: fields.format ?? null,
    sampleRateHz: fields.sampleRateHz ?? null,
    bitDepth: fields.bitDepth ?? null,
    protocolInfo: fields.protocolInfo ?? null,
    sizeBytes: fields.sizeBytes ?? null,
    artUrl: fields.artUrl ?? null,
    thumbnailUrl: fields.thumbnailUrl ?? fields.artUrl ?? null,
    resources: fields.resources ?? null,
    containerTitlePath: fields.containerTitlePath ?? [],
    isRestricted: fields.isRestricted ?? true,
  };
}

/**
 * Builds a complete Container from `fields`. `sourceType` and `objectId` are
 * required; properties that Container does not define are dropped.
 *
 * @param {Partial<Container>} fields
 * @returns {Container}
 */
export function createContainer(fields) {
  const serverId = fields.serverId ?? null;
  return {
    kind: 'container',
    id: buildMediaObjectId(fields.sourceType, serverId, fields.objectId),
    sourceType: fields.sourceType,
    serverId,
    objectId: fields.objectId,
    parentId: fields.parentId ?? null,
    title: fields.title ?? '',
    containerType: fields.containerType ?? 'directory',
    childCount: fields.childCount ?? null,
    artist: fields.artist ?? null,
    year: fields.year ?? null,
    genre: fields.genre ?? null,
    artUrl: fields.artUrl ?? null,
    thumbnailUrl: fields.thumbnailUrl ?? fields.artUrl ?? null,
    containerTitlePath: fields.containerTitlePath ?? [],
    isRestricted: fields.isRestricted ?? true,
  };
}
