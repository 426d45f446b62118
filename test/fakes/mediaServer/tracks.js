/**
 * @typedef {object} FakeTrack Only `title` is required; null omits a tag.
 * @property {string} title
 * @property {string|null} [artist]
 * @property {string|null} [album]
 * @property {string|null} [albumArtist]
 * @property {string|null} [composer]
 * @property {string|null} [genre]
 * @property {number|null} [year]
 * @property {number|null} [trackNumber]
 * @property {number|null} [discNumber]
 * @property {number|null} [durationSec]
 * @property {string} [mimeType]
 * @property {number|null} [sampleRateHz]
 * @property {number|null} [bitDepth]
 * @property {string|null} [artUrl]
 * @property {string} [directory] Its path under Folder; `<artist>/<album>` by default.
 */

const TRACK_DEFAULTS = {
  artist: 'Test Artist',
  album: 'Test Album',
  albumArtist: null,
  composer: null,
  genre: 'Jazz',
  year: 2020,
  trackNumber: null,
  discNumber: null,
  durationSec: 180,
  mimeType: 'audio/flac',
  sampleRateHz: 44100,
  bitDepth: 16,
  artUrl: null,
};

export const completeTrack = track => ({ ...TRACK_DEFAULTS, ...track });

/** Returns one numbered track per title, each with `sharedTags`. */
export const createAlbumTracks = (titles, sharedTags = {}) =>
  titles.map((title, index) => ({
    title,
    trackNumber: index + 1,
    ...sharedTags,
  }));

const ADJECTIVES = (
  'Amber Blue Copper Distant Early Faded Golden Hollow Indigo Jade Kindred Late Midnight ' +
  'Northern Open Pale Quiet Restless Silver Tidal Upper Velvet Winter Xenon Yellow Zinc'
).split(' ');
const NOUNS = (
  'Arcade Bridge Canyon Delta Engine Field Garden Harbour Island Junction Lantern ' +
  'Meadow Orchard Parade River Signal Terrace Valley Window'
).split(' ');
const GENRES = ['Ambient', 'Classical', 'Electronic', 'Folk', 'Jazz', 'Rock'];

/** Returns a name that is unique to `index`; consecutive names cover A to Z. */
function generateName(index) {
  const adjective = ADJECTIVES[index % ADJECTIVES.length];
  const nounIndex = Math.floor(index / ADJECTIVES.length);
  return `${adjective} ${NOUNS[nounIndex % NOUNS.length]} ${index + 1}`;
}

/**
 * Generates a deterministic library with unique titles. With `directory`, every
 * track is in that one directory. `getTags(index, albumIndex)` overrides tags.
 */
export function generateTracks({
  trackCount,
  tracksPerAlbum = 10,
  albumsPerArtist = 4,
  getTags = () => {},
  ...sharedTags
}) {
  return Array.from({ length: trackCount }, (_, index) => {
    const albumIndex = Math.floor(index / tracksPerAlbum);
    const artistIndex = Math.floor(albumIndex / albumsPerArtist);
    return {
      title: generateName(index),
      artist: `${generateName(artistIndex)} Ensemble`,
      album: `${generateName(albumIndex)} Sessions`,
      genre: GENRES[artistIndex % GENRES.length],
      year: 1970 + (albumIndex % 55),
      trackNumber: (index % tracksPerAlbum) + 1,
      durationSec: 150 + ((index * 37) % 180),
      ...sharedTags,
      ...getTags(index, albumIndex),
    };
  });
}
