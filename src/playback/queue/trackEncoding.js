import { createTrack } from '../../lib/mediaObjects';

// `createTrack` and resolution supply these again.
const OMITTED_FIELD_NAMES = ['kind', 'id', 'resources'];

const isSameValue = (left, right) =>
  left === right ||
  (Array.isArray(left) &&
    left.length === right?.length &&
    left.every((title, index) => title === right[index]));

/**
 * Returns one record per queue entry, in the order of their IDs: its `entryId`
 * and the fields in which its track differs from the previous one. Neighbours
 * share their server, and mostly their album, so that is less than half of them.
 */
export function encodeTracks(entries) {
  const sortedEntries = [...entries].sort((left, right) => left.id - right.id);
  return sortedEntries.map(({ id, track }, index) => {
    const previousTrack = sortedEntries[index - 1]?.track ?? {};
    const record = { entryId: id };
    for (const name of Object.keys(track)) {
      if (
        !isSameValue(track[name], previousTrack[name]) &&
        !OMITTED_FIELD_NAMES.includes(name)
      ) {
        record[name] = track[name];
      }
    }
    return record;
  });
}

/** Returns the Tracks in the result of `encodeTracks`, by entry ID. */
export function decodeTracks(records) {
  const tracksByEntryId = new Map();
  const fields = {};
  for (const record of records) {
    Object.assign(fields, record);
    tracksByEntryId.set(record.entryId, createTrack(fields));
  }
  return tracksByEntryId;
}
