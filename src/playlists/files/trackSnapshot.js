import { createTrack } from '../../lib/mediaObjects';
import { canSaveInPlaylist } from '../playlistRules';

/** The fields that display and resolution need, with their JSON types. */
const ESSENTIAL_FIELD_TYPES = {
  sourceType: 'string',
  serverId: 'string',
  objectId: 'string',
  title: 'string',
  artist: 'string',
  album: 'string',
  year: 'number',
  trackNumber: 'number',
  discNumber: 'number',
  durationSec: 'number',
  format: 'string',
  sampleRateHz: 'number',
  sizeBytes: 'number',
};

const ALL_FIELD_TYPES = {
  ...ESSENTIAL_FIELD_TYPES,
  parentId: 'string',
  uri: 'string',
  albumArtist: 'string',
  composer: 'string',
  genre: 'string',
  bitDepth: 'number',
  protocolInfo: 'string',
  artUrl: 'string',
  thumbnailUrl: 'string',
};

function hasType(value, type) {
  return type === 'number' ? Number.isFinite(value) : typeof value === type;
}

function pickFields(source, fieldTypes) {
  return Object.fromEntries(
    Object.entries(fieldTypes)
      .filter(([field, type]) => hasType(source[field], type))
      .map(([field]) => [field, source[field]]),
  );
}

/** Returns the JSON value that stands for `track` in an exported file. */
export function serializeSnapshot(track, { isCompact }) {
  return {
    ...pickFields(track, isCompact ? ESSENTIAL_FIELD_TYPES : ALL_FIELD_TYPES),
    containerTitlePath: track.containerTitlePath,
  };
}

/** Returns the Track for an untrusted JSON `value`, or null if it is invalid. */
export function parseSnapshot(value) {
  const fields = pickFields(value ?? {}, ALL_FIELD_TYPES);
  const path = value?.containerTitlePath;
  const isValid =
    canSaveInPlaylist(fields) &&
    fields.objectId !== undefined &&
    Array.isArray(path) &&
    path.every(title => typeof title === 'string');
  return isValid ? createTrack({ ...fields, containerTitlePath: path }) : null;
}
