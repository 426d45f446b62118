import { createAction } from '@reduxjs/toolkit';

/** Payload `{sourceType, serverId}`: the cached pages of that source are stale. */
export const libraryChanged = createAction('library/changed');

/**
 * Payload `{serverId, objectId, tags, previousTrack}`: `tags` holds the changed
 * Track fields, and `previousTrack` is the Track before the edit.
 */
export const trackTagsUpdated = createAction('library/trackTagsUpdated');
