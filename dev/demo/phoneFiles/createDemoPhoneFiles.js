import { Buffer } from 'buffer';
import { buildFlacFile } from '../../../test/fakes/buildFlacFile';
import {
  createFakeFiles,
  FAKE_MUSIC_DIRECTORY,
} from '../../../test/fakes/fakeFiles';
import { DEMO_PHONE_ALBUMS } from './albums';
import covers from './covers.json';

function listAlbumFiles({ tags, cover, tracks, ...audioFormat }) {
  const coverBytes = Buffer.from(covers[cover], 'base64');
  return tracks.map(([title, durationSec], index) => [
    `${FAKE_MUSIC_DIRECTORY}/${tags.artist}/${tags.album}/0${index + 1} ${title}.flac`,
    buildFlacFile({
      ...audioFormat,
      durationSec,
      cover: coverBytes,
      tags: { ...tags, title, tracknumber: index + 1 },
    }),
  ]);
}

/** Returns the contents of the demo phone's music files, by path. */
function buildDemoMusicFiles() {
  return Object.fromEntries([
    ...DEMO_PHONE_ALBUMS.flatMap(listAlbumFiles),
    [
      `${FAKE_MUSIC_DIRECTORY}/Rehearsal, 12 March.flac`,
      buildFlacFile({ durationSec: 131 }),
    ],
  ]);
}

// The files exist only in memory, so an image view needs a data URL.
function getFileUrl(path, bytes) {
  return bytes && path.endsWith('.png')
    ? `data:image/png;base64,${bytes.toString('base64')}`
    : `file://${encodeURI(path)}`;
}

/** Takes the options of `createFakeFiles` and returns a phone with music. */
export function createDemoPhoneFiles(options) {
  return createFakeFiles({
    initialFiles: buildDemoMusicFiles(),
    getFileUrl,
    ...options,
  });
}
