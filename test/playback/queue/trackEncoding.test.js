import fc from 'fast-check';
import {
  decodeTracks,
  encodeTracks,
} from '../../../src/playback/queue/trackEncoding';
import { buildTrack } from '../../library/support/memorySource';

const createEntries = fieldsList =>
  fieldsList.map((fields, index) => ({
    id: String(index),
    track: buildTrack(index, fields),
  }));

test('stores only the fields that differ from the previous track', () => {
  const createFields = () => ({
    album: 'Coast',
    containerTitlePath: ['Coast'],
  });

  const records = encodeTracks(createEntries([createFields(), createFields()]));

  expect(records[1]).toEqual({ entryId: '1', objectId: '1', title: 'Track 1' });
});

test('restores any tracks from their JSON', () => {
  const fieldsArbitrary = fc.record({
    album: fc.constantFrom(null, 'Coast', 'Summit'),
    year: fc.constantFrom(null, 1989),
    containerTitlePath: fc.array(fc.constantFrom('Album', 'Coast', '')),
  });
  fc.assert(
    fc.property(fc.array(fieldsArbitrary), fieldsList => {
      const entries = createEntries(fieldsList);

      const json = JSON.stringify(encodeTracks([...entries].reverse()));

      expect([...decodeTracks(JSON.parse(json))]).toEqual(
        entries.map(({ id, track }) => [id, track]),
      );
    }),
    { seed: 1 },
  );
});
