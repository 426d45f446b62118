import {
  formatAudioFormat,
  formatCount,
  formatDuration,
  formatTotalDuration,
  isHighResolution,
} from '../../src/lib/formatting';

test.each([
  [0, '0:00'],
  [376.9, '6:16'],
  [3725, '1:02:05'],
  [null, ''],
])('formatDuration(%p) is %p', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [20, '1 min'],
  [3590, '1 hr'],
  [3840, '1 hr 4 min'],
  [0, ''],
])('formatTotalDuration(%p) is %p', (durationSec, expected) => {
  expect(formatTotalDuration(durationSec)).toBe(expected);
});

test.each([
  [1, '1 album'],
  [1284, '1,284 albums'],
])('formatCount(%p) is %p', (count, expected) => {
  expect(formatCount(count, 'album')).toBe(expected);
});

test.each([
  ['FLAC', 44100, 16, 'FLAC 16/44.1'],
  ['FLAC', 96000, null, 'FLAC 96 kHz'],
  ['WAV', null, 24, 'WAV 24-bit'],
  ['DSD', 2822400, 1, 'DSD 2.8 MHz'],
  ['MP3', 44100, 16, 'MP3'],
  [null, null, null, ''],
])(
  'formatAudioFormat shows only what is known of %p %p %p',
  (format, sampleRateHz, bitDepth, expected) => {
    expect(formatAudioFormat({ format, sampleRateHz, bitDepth })).toBe(
      expected,
    );
  },
);

test.each([
  ['FLAC', 96000, null, true],
  ['FLAC', 44100, 24, true],
  ['MQA', null, null, true],
  ['FLAC', 48000, 16, false],
  ['FLAC', null, null, false],
  ['AAC', 96000, 24, false],
])(
  'isHighResolution of %p %p %p is %p',
  (format, sampleRateHz, bitDepth, expected) => {
    expect(isHighResolution({ format, sampleRateHz, bitDepth })).toBe(expected);
  },
);
