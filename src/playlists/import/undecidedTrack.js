import { nanoid } from '@reduxjs/toolkit';
import { createTrack } from '../../lib/mediaObjects';

const OBJECT_ID_PREFIX = 'undecided-';

/**
 * Returns a snapshot that is related to `candidate` but equals no track, so
 * that resolution lets the user choose. Its unique `objectId` keeps that choice
 * from applying to another entry with the same title.
 */
export function createUndecidedTrack(candidate) {
  const { sourceType, serverId, title, artist, containerTitlePath } = candidate;
  return createTrack({
    sourceType,
    serverId,
    objectId: OBJECT_ID_PREFIX + nanoid(),
    title,
    artist,
    containerTitlePath,
  });
}

export function isUndecidedTrack(track) {
  return track.objectId.startsWith(OBJECT_ID_PREFIX);
}
