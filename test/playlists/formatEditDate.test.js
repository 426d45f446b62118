import { formatEditDate } from '../../src/playlists/formatEditDate';

const NOW_MS = new Date(2027, 0, 1, 0, 30).getTime();

test.each([
  [new Date(2027, 0, 1, 0, 1), 'today'],
  [new Date(2026, 11, 31, 23, 59), 'yesterday'],
  [new Date(2026, 11, 28), '28 Dec'],
  [new Date(2026, 0, 4), '4 Jan 2026'],
])('formats %s as "%s"', (date, expectedText) => {
  expect(formatEditDate(date.getTime(), NOW_MS)).toBe(expectedText);
});
