import { buildFlacFile } from '../../fakes/buildFlacFile';
import { setUpPhoneLibrary } from './support/setUpPhoneLibrary';

function createLibrary(tagsByPath) {
  const entries = Object.entries(tagsByPath).map(([path, tags]) => [
    `${path}.flac`,
    buildFlacFile({ tags, durationSec: 1 }),
  ]);
  return setUpPhoneLibrary(Object.fromEntries(entries)).library;
}

async function browsePath(library, ...titles) {
  let { objects } = await library.browse({ objectId: '0' });
  for (const title of titles) {
    const { objectId } = objects.find(object => object.title === title);
    ({ objects } = await library.browse({ objectId }));
  }
  return objects;
}

const getTitles = objects => objects.map(({ title }) => title);
const listTitles = async (...args) => getTitles(await browsePath(...args));

test('sorts albums ignoring case and accents, with numbers by value', async () => {
  const library = createLibrary({
    a: { album: 'Vol. 10' },
    b: { album: 'Vol. 2' },
    c: { album: 'Études' },
    d: { album: 'eroica' },
  });
  expect(await listTitles(library, 'Albums')).toEqual([
    'eroica',
    'Études',
    'Vol. 2',
    'Vol. 10',
  ]);
});

test('orders an album by disc and track number, across disc directories', async () => {
  const library = createLibrary({
    'Box/CD2/a': { album: 'Box', discnumber: 2, tracknumber: 1 },
    'Box/CD1/b': { album: 'Box', discnumber: 1, tracknumber: 10 },
    'Box/CD1/c': { album: 'Box', discnumber: 1, tracknumber: 2 },
  });
  expect(await listTitles(library, 'Albums', 'Box')).toEqual(['c', 'b', 'a']);
});

test('keeps apart two artists’ albums of one title', async () => {
  const library = createLibrary({
    a: { album: 'Hits', artist: 'Ana' },
    b: { album: 'Hits', artist: 'Ben' },
  });
  const albums = await browsePath(library, 'Albums');
  expect(albums.map(({ artist }) => artist)).toEqual(['Ana', 'Ben']);
});

test('keeps a compilation in one directory together', async () => {
  const library = createLibrary({
    'Mix/a': { album: 'Mix', artist: 'Ana' },
    'Mix/b': { album: 'Mix', artist: 'Ben' },
  });
  expect(await browsePath(library, 'Albums')).toMatchObject([
    { artist: 'Various artists', childCount: 2 },
  ]);
});

test('lists an artist’s albums, then their tracks from elsewhere', async () => {
  const library = createLibrary({
    'Solo/a': { album: 'Solo', artist: 'Ana' },
    'Mix/b': { album: 'Mix', artist: 'Ana' },
    'Mix/c': { album: 'Mix', artist: 'Ben' },
  });
  expect(await listTitles(library, 'Artists', 'Ana')).toEqual(['Solo', 'b']);
});

test('merges genres that differ in case', async () => {
  const library = createLibrary({ a: { genre: 'Jazz' }, b: { genre: 'JAZZ' } });
  expect(await listTitles(library, 'Genres', 'Jazz')).toEqual(['a', 'b']);
});

test('files an untagged track under Unknown artist', async () => {
  const library = createLibrary({ a: {} });
  expect(await listTitles(library, 'Artists', 'Unknown artist')).toEqual(['a']);
});

test('lists a directory’s subdirectories before its files', async () => {
  const library = createLibrary({ 'Live/a': {}, 'Live/Night 1/b': {}, c: {} });
  expect(await listTitles(library, 'Folders', 'Live')).toEqual([
    'Night 1',
    'a',
  ]);
});

test('returns the requested page', async () => {
  const library = createLibrary({ a: {}, b: {}, c: {} });
  const page = await library.browse({
    objectId: 'directories',
    startingIndex: 1,
    requestedCount: 1,
  });
  expect(page).toMatchObject({ objects: [{ title: 'b' }], totalCount: 3 });
});

test('rejects an unknown container with code notFound', async () => {
  const page = createLibrary({ a: {} }).browse({ objectId: 'album:gone' });
  await expect(page).rejects.toMatchObject({ code: 'notFound' });
});

test('searches artists, albums and tracks without regard to accents', async () => {
  const library = createLibrary({
    a: { title: 'Largo', artist: 'Dvořák', album: 'Ninth' },
    b: { title: 'Other', artist: 'Ben', album: 'Tenth' },
  });
  const { artists, albums, tracks } = await library.search({ query: 'dvorak' });
  expect([artists, albums, tracks].map(getTitles)).toEqual([
    ['Dvořák'],
    ['Ninth'],
    ['Largo'],
  ]);
});
