import { selectMatch } from '../../../src/library/resolution/selectMatch';
import { createServerTrack } from '../../playlists/support/playlistTracks';

const SAVED = createServerTrack('Ebb', {
  objectId: '7',
  artist: 'Ines',
  album: 'Tides',
  year: 1999,
  trackNumber: 1,
  discNumber: 1,
  durationSec: 200,
  sizeBytes: 1000,
  format: 'FLAC',
  containerTitlePath: ['Album', 'Tides'],
});
const MOVED = { containerTitlePath: ['Album', 'Spring Tides'] };
const NEW_NAMES = { artist: 'Ines Marlowe', album: 'Spring Tides' };
const NEW_SONG = { title: 'Flood', trackNumber: 2 };
const EQUAL_SIZE_NEIGHBOR = { objectId: '8', uri: '8', title: 'Slack' };

/** Matches `SAVED` with `savedFields` against one variant of it per change. */
function matchVariants(savedFields, ...changes) {
  const saved = { ...SAVED, ...savedFields };
  return selectMatch(
    saved,
    changes.map(change => ({ ...saved, ...change })),
  );
}

describe('the saved object with the same size and duration', () => {
  test.each([
    ['FLAC', 'title and track number', NEW_SONG],
    ['FLAC', 'title, number, artist and album', { ...NEW_SONG, ...NEW_NAMES }],
    ['FLAC', 'artist and album that moved it', { ...NEW_NAMES, ...MOVED }],
    ['MP3', 'title', { title: 'Ebb Tide' }],
    ['WAV', 'track number', { trackNumber: 2 }],
    ['WAV', 'year', { year: 2000 }],
  ])('is the recording: %s with a corrected %s', (format, _, change) => {
    expect(matchVariants({ format }, change).status).toBe('resolved');
  });

  test.each([
    ['MP3', 'song and number', NEW_SONG],
    ['MP3', 'song on another disc', { title: 'Flood', discNumber: 2 }],
    ['MP3', 'song in another container', { title: 'Flood', ...MOVED }],
    ['WAV', 'album in another container', { album: 'Remaster', ...MOVED }],
    ['FLAC', 'song on another album', { ...NEW_SONG, ...NEW_NAMES, ...MOVED }],
  ])('needs a choice: %s that may be another %s', (format, _, change) => {
    expect(matchVariants({ format }, change).status).toBe('ambiguous');
  });

  test('needs a choice without a track number when a neighbor has that size', () => {
    const { status } = matchVariants(
      { format: 'WAV', trackNumber: null },
      { title: 'Flood' },
      EQUAL_SIZE_NEIGHBOR,
    );

    expect(status).toBe('ambiguous');
  });
});

test.each(['WAV', 'MP3'])(
  'the year tells apart %s editions of equal size in one album container',
  format => {
    const { track } = matchVariants(
      { format },
      { year: 2011 },
      { objectId: '8', uri: '8' },
    );

    expect(track.year).toBe(1999);
  },
);
