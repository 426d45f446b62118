import {
  buildAlbumRows,
  summarizeAlbum,
} from '../../../src/screens/browse/albumRows';
import { buildTrack, DIRECTORY } from '../../library/support/memorySource';

function buildRows(trackFields) {
  const tracks = trackFields.map((fields, index) => buildTrack(index, fields));
  return buildAlbumRows(summarizeAlbum(DIRECTORY, tracks), tracks);
}

const describeRows = rows => rows.map(({ type, title }) => `${type}: ${title}`);

test('groups the movements of a work under its name', () => {
  const rows = buildRows([
    { title: 'Symphony No. 5, Op. 67: I. Allegro' },
    { title: 'Symphony No. 5, Op. 67: II. Andante' },
    { title: 'Overture: Egmont' },
  ]);

  expect(describeRows(rows)).toEqual([
    'work: Symphony No. 5, Op. 67',
    'track: I. Allegro',
    'track: II. Andante',
    'track: Overture: Egmont',
  ]);
});

test('heads each disc of a set', () => {
  const rows = buildRows([
    { title: 'Dawn', discNumber: 1 },
    { title: 'Dusk', discNumber: 2 },
  ]);

  expect(describeRows(rows)).toEqual([
    'disc: Disc 1',
    'track: Dawn',
    'disc: Disc 2',
    'track: Dusk',
  ]);
});

test('names the composer on a row only where composers differ', () => {
  const rows = buildRows([{ composer: 'Bach' }, { composer: 'Ravel' }]);

  expect(rows.map(({ subtitle }) => subtitle)).toEqual(['Bach', 'Ravel']);
});

test('claims no format detail that the tracks do not share', () => {
  const tracks = [44100, 96000].map((sampleRateHz, index) =>
    buildTrack(index, { format: 'FLAC', sampleRateHz }),
  );

  expect(summarizeAlbum(DIRECTORY, tracks).audioFormat).toEqual({
    format: 'FLAC',
    sampleRateHz: null,
    bitDepth: null,
  });
});
