import { generateTracks } from '../../test/fakes/mediaServer/tracks';
import {
  DISC_ALBUM,
  MAIN_ALBUMS,
  STREAMING_ALBUM,
  STUDY_ALBUMS,
  USB_ALBUM,
} from './albums';

const COVERS_WITHOUT_TEXT = [
  'contours',
  'dots',
  'fields',
  'hills',
  'rings',
  'stairs',
  'stems',
  'tiles',
];
const ENCORE_COUNT = 3;

function parseDuration(text) {
  const [minutes, seconds] = text.split(':').map(Number);
  return minutes * 60 + seconds;
}

/** Returns the tracks of the demo's servers, USB stick, disc and streaming service. */
export function createDemoMedia({ getArtUrl, archiveTrackCount }) {
  const getCoverUrl = cover => (cover ? getArtUrl(`${cover}.png`) : null);

  const listTracks = ({ tracks, cover, ...albumTags }) =>
    tracks.map(([title, duration, trackTags], index) => ({
      ...albumTags,
      title,
      trackNumber: index + 1,
      durationSec: parseDuration(duration),
      artUrl: getCoverUrl(cover),
      ...trackTags,
    }));

  const recitalTracks = listTracks(USB_ALBUM);
  const recital = {
    title: USB_ALBUM.album,
    children: [
      { title: 'Encores', children: recitalTracks.slice(-ENCORE_COUNT) },
      ...recitalTracks.slice(0, -ENCORE_COUNT),
    ],
  };
  const archiveCoverUrls = COVERS_WITHOUT_TEXT.map(getCoverUrl);

  return {
    mainTracks: MAIN_ALBUMS.flatMap(listTracks),
    studyTracks: STUDY_ALBUMS.flatMap(listTracks),
    archiveTracks: generateTracks({
      trackCount: archiveTrackCount,
      getTags: (index, albumIndex) => ({
        artUrl: archiveCoverUrls[albumIndex % archiveCoverUrls.length],
      }),
    }),
    usbStick: [
      { title: 'Concerts', children: [recital] },
      {
        title: 'Road trip',
        children: MAIN_ALBUMS.slice(1, 3).flatMap(listTracks),
      },
      { title: 'Voice memos', children: [] },
    ],
    disc: listTracks(DISC_ALBUM),
    streamingTracks: listTracks(STREAMING_ALBUM),
  };
}
