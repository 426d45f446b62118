import { formatWithinLimit } from './formatWithinLimit';
import { MAX_M3U_BYTE_COUNT, SNAPSHOT_DIRECTIVE } from './m3uFormat';
import { serializeSnapshot } from './trackSnapshot';

// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u0085\u2028\u2029]+/g;

function formatLine(text) {
  return text.replace(CONTROL_CHARACTERS, ' ').trim();
}

function formatLocation(track) {
  if (track.sourceType === 'networkServer' && track.uri) {
    return track.uri;
  }
  // The prefix keeps a name that starts with "#" from becoming a comment.
  return `./${track.sourceType === 'phone' ? track.objectId : track.title}`;
}

function formatEntry(track, options) {
  const snapshot = JSON.stringify(serializeSnapshot(track, options));
  const durationSec = Math.round(track.durationSec ?? -1);
  const label = [track.artist, track.title].filter(Boolean).join(' - ');
  return [
    `#${SNAPSHOT_DIRECTIVE}:${snapshot}`,
    `#EXTINF:${durationSec},${formatLine(label)}`,
    formatLine(formatLocation(track)),
  ].join('\n');
}

/** Writes an extended M3U8 file. Throws `PlaylistError` above 10 MiB. */
export function formatM3u({ name, tracks }) {
  const format = options =>
    [
      '#EXTM3U',
      `#PLAYLIST:${formatLine(name)}`,
      ...tracks.map(track => formatEntry(track, options)),
      '',
    ].join('\n');
  return formatWithinLimit(format, {
    maxBytes: MAX_M3U_BYTE_COUNT,
    userMessage:
      'This playlist is too large for an M3U file. Use “Back up all playlists” instead.',
  });
}
