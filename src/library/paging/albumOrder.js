const hasTrackNumber = track => track.trackNumber !== null;
const hasDiscNumber = track => track.discNumber !== null;

export function compareByDiscAndTrack(left, right) {
  return (
    (left.discNumber ?? 1) - (right.discNumber ?? 1) ||
    left.trackNumber - right.trackNumber
  );
}

function getMaxRepeatCount(tracks) {
  const counts = new Map();
  for (const { trackNumber } of tracks) {
    counts.set(trackNumber, (counts.get(trackNumber) ?? 0) + 1);
  }
  return Math.max(...counts.values());
}

/** Starts a new disc wherever the track number does not increase. */
function inferDiscNumbers(tracks) {
  let discNumber = 1;
  return tracks.map((track, index) => {
    if (index > 0 && track.trackNumber <= tracks[index - 1].trackNumber) {
      discNumber += 1;
    }
    return { ...track, discNumber };
  });
}

/**
 * Returns the `tracks` of one album in play order, with disc numbers where
 * their order implies several discs. Returns null when the discs are
 * interleaved (1, 1, 2, 2) and no field tells them apart.
 */
export function orderAlbumTracks(tracks) {
  if (tracks.length < 2 || !tracks.every(hasTrackNumber)) {
    return tracks;
  }
  const discCount = getMaxRepeatCount(tracks);
  if (discCount === 1 || tracks.some(hasDiscNumber)) {
    return [...tracks].sort(compareByDiscAndTrack);
  }
  if (discCount > tracks.length / 2) {
    // Most tracks share one number, so the numbers carry no order.
    return tracks;
  }
  const numberedTracks = inferDiscNumbers(tracks);
  const lastTrack = numberedTracks[numberedTracks.length - 1];
  return lastTrack.discNumber === discCount ? numberedTracks : null;
}
