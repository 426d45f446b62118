import { getListingSortCriteria } from '../../src/library/containerKinds';
import { DIRECTORY } from './support/memorySource';

const ALL_MUSIC = {
  ...DIRECTORY,
  title: 'All Music',
  containerTitlePath: ['Music'],
  childCount: 20000,
};

test('asks the server to sort All Music by title', () => {
  expect(getListingSortCriteria(ALL_MUSIC)).toBe('+dc:title');
});

test.each([
  ['a larger list', { childCount: 20001 }],
  ['a list of unknown size', { childCount: null }],
  ['the tracks of an artist', { containerTitlePath: ['Artist', 'Ines'] }],
  ['a directory', { title: 'Concerts' }],
])('keeps the order of the server for %s', (_, fields) => {
  expect(getListingSortCriteria({ ...ALL_MUSIC, ...fields })).toBeUndefined();
});
