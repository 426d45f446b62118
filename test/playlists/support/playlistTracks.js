import { createTrack } from '../../../src/lib/mediaObjects';

export function createServerTrack(title, fields) {
  return createTrack({
    sourceType: 'networkServer',
    serverId: 'uuid:attic',
    objectId: `id-${title}`,
    uri: `http://127.0.0.9:8200/${encodeURIComponent(title)}.flac`,
    title,
    ...fields,
  });
}

export const createEntries = titles =>
  titles.map(title => ({ track: createServerTrack(title) }));

export const createTitles = count =>
  Array.from({ length: count }, (_, index) => `Track ${index}`);

/** A track with a value in every field. */
export const COMPLETE_TRACK = createTrack({
  sourceType: 'networkServer',
  serverId: 'uuid:attic',
  objectId: '64$1$2',
  parentId: '64$1',
  uri: 'http://127.0.0.9:8200/MediaItems/23.flac',
  title: 'Jóga "live"; R&B',
  artist: 'Björk',
  album: '007',
  albumArtist: 'Various Artists',
  composer: 'Sjón',
  genre: 'Electronic',
  year: 1997,
  trackNumber: 2,
  discNumber: 1,
  durationSec: 305.44,
  format: 'FLAC',
  sampleRateHz: 96000,
  bitDepth: 24,
  protocolInfo: 'http-get:*:audio/x-flac:*',
  sizeBytes: 5368709120,
  artUrl: 'http://127.0.0.9:8200/AlbumArt/23-large.jpg',
  thumbnailUrl: 'http://127.0.0.9:8200/AlbumArt/23.jpg',
  resources: [
    {
      uri: 'http://127.0.0.9:8200/MediaItems/23.mp3',
      protocolInfo: 'http-get:*:audio/mpeg:*',
      durationSec: 305,
      sampleRateHz: 44100,
      bitDepth: null,
      sizeBytes: null,
    },
  ],
  containerTitlePath: ['Folder', 'Björk', '007'],
  isRestricted: false,
});
