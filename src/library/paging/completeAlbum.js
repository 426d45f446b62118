import { orderAlbumTracks } from './albumOrder';
import { getRangeTracks, readRange } from './readRange';
import { orderByScannedDiscs } from './scannedDiscs';

/** A larger album, such as "Unknown Album", is paged in the source's order. */
const MAX_ALBUM_TRACK_COUNT = 500;
const TRACK_NUMBER_FIELD = 'upnp:originalTrackNumber';

/** MiniDLNA sends no disc number, but sorts this field by disc and then track. */
async function readInServerTrackOrder(source, album, { count, signal }) {
  if (!(await source.canSortBy?.(TRACK_NUMBER_FIELD))) {
    return null;
  }
  const range = await readRange(source, album, {
    startingIndex: 0,
    count,
    sortCriteria: `+${TRACK_NUMBER_FIELD}`,
    signal,
  });
  return orderAlbumTracks(getRangeTracks(range));
}

/**
 * Extends `firstRange` to the whole `album`, in play order. Returns
 * `firstRange` itself for an album that is too large to hold at once.
 */
export async function completeAlbum(source, album, firstRange, { signal }) {
  if (firstRange.totalCount > MAX_ALBUM_TRACK_COUNT) {
    return firstRange;
  }
  let { slots } = firstRange;
  if (!firstRange.isLast) {
    const remainder = await readRange(source, album, {
      startingIndex: slots.length,
      earlierRanges: [firstRange],
      count: MAX_ALBUM_TRACK_COUNT - slots.length + 1,
      signal,
    });
    if (!remainder.isLast) {
      return firstRange;
    }
    slots = [...slots, ...remainder.slots];
  }
  const objects = slots.filter(Boolean);
  const containers = objects.filter(({ kind }) => kind === 'container');
  const tracks = objects.filter(({ kind }) => kind === 'track');
  const orderedTracks =
    orderAlbumTracks(tracks) ??
    (await readInServerTrackOrder(source, album, {
      count: slots.length,
      signal,
    })) ??
    (await orderByScannedDiscs(source, tracks, { signal })) ??
    tracks;
  return {
    ...firstRange,
    slots: [...containers, ...orderedTracks],
    totalCount: containers.length + orderedTracks.length,
    isLast: true,
  };
}
