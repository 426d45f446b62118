/**
 * Identifies a file, which a server lists under another object ID in each
 * view. Gerbera and Rygel change the URI too, and Gerbera the title.
 */
export function getFileKey(track) {
  const { serverId, sizeBytes, durationSec, album, trackNumber, title } = track;
  return sizeBytes
    ? [serverId, sizeBytes, durationSec, album, trackNumber ?? title].join('\n')
    : (track.uri ?? track.id);
}
