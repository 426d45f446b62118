import {
  applyTypedText,
  listTrackEdits,
  parseTagTexts,
} from '../../src/serverTools/tagForm';

const TRACK = { title: 'Ebb', genre: 'Jazz', year: 1975, trackNumber: 1 };

test.each([
  ['title', ''],
  ['title', '   '],
  ['year', '19a5'],
  ['year', '999'],
  ['year', '0999'],
  ['year', '10000'],
  ['trackNumber', ''],
  ['trackNumber', '0'],
  ['trackNumber', '1000'],
  ['trackNumber', '1.5'],
  ['trackNumber', '-1'],
])('rejects %s="%s"', (tagName, text) => {
  const { errors } = parseTagTexts({ [tagName]: text });

  expect(Object.keys(errors)).toEqual([tagName]);
});

test.each([
  ['title', ' 007 ', '007'],
  ['year', '1000', 1000],
  ['year', '9999', 9999],
  ['year', '', null],
  ['genre', '', null],
  ['trackNumber', '1', 1],
  ['trackNumber', '999', 999],
])('parses %s="%s"', (tagName, text, expectedValue) => {
  expect(parseTagTexts({ [tagName]: text })).toEqual({
    tags: { [tagName]: expectedValue },
    errors: {},
  });
});

test('a track without a number need not get one', () => {
  const track = { ...TRACK, trackNumber: null };
  const change = { tracks: [track], tagName: 'trackNumber', text: '' };

  expect(applyTypedText({ trackNumber: '4' }, change)).toEqual({});
});

test('a blank field leaves values that differ by track alone', () => {
  const tracks = [TRACK, { ...TRACK, genre: 'Folk' }];
  const change = { tracks, tagName: 'genre', text: ' ' };

  expect(applyTypedText({ genre: 'P' }, change)).toEqual({});
});

test('an edit holds only the tags that change its track', () => {
  const folkTrack = { ...TRACK, genre: 'Folk' };

  expect(
    listTrackEdits([TRACK, folkTrack], { genre: 'Folk', year: 1975 }),
  ).toEqual([{ track: TRACK, tags: { genre: 'Folk' } }]);
});

test('restoring an out-of-range value of the server is not an edit', () => {
  const tracks = [{ ...TRACK, trackNumber: 2001 }];
  const change = { tracks, tagName: 'trackNumber', text: '2001' };

  expect(applyTypedText({ trackNumber: '200' }, change)).toEqual({});
});
