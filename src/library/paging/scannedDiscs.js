// Gerbera 1.1 can neither number nor sort discs. Its object IDs follow the scan:
// one directory after another, and for each file first the file's own object,
// then its copies in the artist, album and genre views.
import { ignoreFault } from '../../upnp/errors';
import { getFileKey } from '../getFileKey';
import { compareByDiscAndTrack } from './albumOrder';

const MAX_COPY_COUNT = 10;
const MAX_NAMED_DISC_COUNT = 20;

/**
 * Returns the discs of `tracks` in scan order, or null unless that order splits
 * them into complete discs.
 */
function groupDiscsByObjectId(tracks) {
  if (!tracks.every(({ objectId }) => /^\d+$/.test(objectId))) {
    return null;
  }
  const discs = [];
  for (const track of [...tracks].sort(
    (left, right) => left.objectId - right.objectId,
  )) {
    const disc = discs[discs.length - 1];
    if (disc?.every(({ trackNumber }) => trackNumber !== track.trackNumber)) {
      disc.push(track);
    } else {
      discs.push([track]);
    }
  }
  const isComplete = disc =>
    disc.every(({ trackNumber }) => trackNumber <= disc.length);
  return discs.every(isComplete) ? discs : null;
}

/** Returns the last number in the name of the directory of `track`, or null. */
async function readDirectoryNumber(source, track, { signal }) {
  const getObject = objectId =>
    ignoreFault(source.getObject(String(objectId), { signal }));
  let file = track;
  for (let offset = 1; offset <= MAX_COPY_COUNT; offset += 1) {
    const object = await getObject(track.objectId - offset);
    if (object?.kind !== 'track' || getFileKey(object) !== getFileKey(track)) {
      break;
    }
    file = object;
  }
  const directory = await getObject(file.parentId);
  const digits = directory?.title.match(/\d+/g)?.pop();
  return digits ? Number(digits) : null;
}

/** Returns the numbers in directory names such as "CD2", or null unless each disc has its own. */
async function readDiscNumbers(source, discs, options) {
  if (!source.getObject || discs.length > MAX_NAMED_DISC_COUNT) {
    return null;
  }
  // New containers interrupt the copies of a directory's first file, not its last.
  const discNumbers = await Promise.all(
    discs.map(disc =>
      readDirectoryNumber(source, disc[disc.length - 1], options),
    ),
  );
  const isUsable =
    !discNumbers.includes(null) && new Set(discNumbers).size === discs.length;
  return isUsable ? discNumbers : null;
}

/**
 * Returns the interleaved `tracks` disc by disc, or null if their object IDs do
 * not separate them. Discs without numbered directories stay in scan order.
 */
export async function orderByScannedDiscs(source, tracks, options) {
  const discs = groupDiscsByObjectId(tracks);
  if (!discs) {
    return null;
  }
  const discNumbers = await readDiscNumbers(source, discs, options);
  if (!discNumbers) {
    return discs.flatMap(disc => disc.sort(compareByDiscAndTrack));
  }
  return discs
    .flatMap((disc, index) =>
      disc.map(track => ({ ...track, discNumber: discNumbers[index] })),
    )
    .sort(compareByDiscAndTrack);
}
