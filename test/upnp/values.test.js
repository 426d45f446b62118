import { buildCondition } from '../../src/upnp/searchCriteria';
import {
  formatUpnpDuration,
  parseDuration,
  parseInteger,
  parseSampleRate,
} from '../../src/upnp/values';

test.each([
  ['0:01:49.440', 109.44],
  ['00:02:46', 166],
  ['100:00:00', 360000],
  ['0:00:05.1/3', 5],
  ['34680', null],
  ['NOT_IMPLEMENTED', null],
  [undefined, null],
])('parses the duration %s as %s', (text, expectedSec) => {
  expect(parseDuration(text)).toBe(expectedSec);
});

test('formats a duration in whole seconds', () => {
  expect(formatUpnpDuration(4805.9)).toBe('1:20:05');
});

test('parses the unimplemented counter as null', () => {
  expect(parseInteger('2147483647')).toBeNull();
});

test.each([
  ['44100', 44100],
  ['176.4 kHz', 176400],
  ['---', null],
])('parses the sample rate %s as %s', (text, expectedHz) => {
  expect(parseSampleRate(text)).toBe(expectedHz);
});

test('escapes quotes and backslashes in search criteria', () => {
  expect(buildCondition('dc:title', 'contains', 'a" or \\')).toBe(
    'dc:title contains "a\\" or \\\\"',
  );
});
