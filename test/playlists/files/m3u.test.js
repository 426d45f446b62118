import { Buffer } from 'buffer';
import fc from 'fast-check';
import { formatM3u } from '../../../src/playlists/files/formatM3u';
import { MAX_M3U_BYTE_COUNT } from '../../../src/playlists/files/m3uFormat';
import { parseM3u } from '../../../src/playlists/files/parseM3u';
import { PlaylistError } from '../../../src/playlists/PlaylistError';
import { buildEntryHints } from '../../../src/playlists/import/buildEntryHints';
import {
  COMPLETE_TRACK,
  createServerTrack,
  createTitles,
} from '../support/playlistTracks';

const LINES = [
  '#EXTM3U',
  '#EXTINF:305,Björk - Jóga, live',
  'Björk/02 Jóga.flac',
  'Tides/01 Ebb.flac',
];
const ENTRIES = [
  { location: LINES[2], label: 'Björk - Jóga, live', durationSec: 305 },
  { location: LINES[3], label: null, durationSec: null },
];

const parseText = text => parseM3u(Buffer.from(text));
const withCode = code => expect.objectContaining({ code });

test.each([
  ['LF', LINES.join('\n')],
  ['CRLF', `${LINES.join('\r\n')}\r\n`],
  ['CR', LINES.join('\r')],
  ['a byte order mark', `\ufeff${LINES.join('\n')}`],
  ['no header', LINES.slice(1).join('\n')],
  ['blank lines', LINES.join('\n\n  \n')],
  ['indentation', LINES.map(line => `\t${line}  `).join('\n')],
  ['comments', LINES.join('\n# Note: mine\n#EXTVLCOPT:start-time=3\n')],
  ['attributes', LINES.join('\n').replace('305', '305 tvg-name="a,b"')],
  ['lowercase directives', LINES.join('\n').replace('EXTINF:', 'extinf: ')],
])('reads a file with %s', (description, text) => {
  expect(parseText(text).entries).toMatchObject(ENTRIES);
});

test('reads a duration of -1 as unknown', () => {
  expect(parseText('#EXTINF:-1,Ebb\na.mp3').entries[0].durationSec).toBeNull();
});

test.each([
  ['Latin-1', Buffer.from(LINES.join('\n'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${LINES.join('\n')}`, 'utf16le')],
  ['UTF-16 without a mark', Buffer.from('a.mp3', 'utf16le')],
])('rejects %s and names the encoding to use', (description, bytes) => {
  expect(() => parseM3u(bytes)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining('UTF-8') }),
  );
});

test.each([
  '[playlist]\nFile1=a.mp3',
  '<?xml version="1.0"?><playlist/>',
  '{"format":"faceplate-playlists"}',
  '#EXTM3U\n#EXT-X-TARGETDURATION:10\n0.ts',
])('rejects another format: %j', text => {
  expect(() => parseText(text)).toThrow(withCode('unsupportedFormat'));
});

test.each(['', '#EXTM3U\n\n'])('rejects %j, which lists nothing', text => {
  expect(() => parseText(text)).toThrow(withCode('noEntries'));
});

test('reads 20,000 entries and rejects one more', () => {
  expect(parseText('a.mp3\n'.repeat(20000)).entries).toHaveLength(20000);
  expect(() => parseText('a.mp3\n'.repeat(20001))).toThrow(
    withCode('tooManyTracks'),
  );
});

test('reads 10 MiB and rejects one more byte', () => {
  const text = 'a.mp3\n#'.padEnd(MAX_M3U_BYTE_COUNT, 'x');

  expect(parseText(text).entries).toHaveLength(1);
  expect(() => parseText(`${text}x`)).toThrow(withCode('fileTooLarge'));
});

test('exports standard lines for other players', () => {
  const text = formatM3u({ name: 'Evening', tracks: [COMPLETE_TRACK] });

  expect(text.split('\n').filter(line => !line.startsWith('#FACE'))).toEqual([
    '#EXTM3U',
    '#PLAYLIST:Evening',
    '#EXTINF:305,Björk - Jóga "live"; R&B',
    COMPLETE_TRACK.uri,
    '',
  ]);
});

test('an export of 20,000 fully tagged tracks imports back', () => {
  const tracks = createTitles(20000).map(title => ({
    ...COMPLETE_TRACK,
    title,
  }));

  const { entries } = parseText(formatM3u({ name: 'All', tracks }));

  expect(entries.map(({ snapshot }) => snapshot.title)).toEqual(
    createTitles(20000),
  );
});

test('refuses to export a file that is too large to import', () => {
  const tracks = Array(20000).fill(createServerTrack('x'.repeat(300)));

  expect(() => formatM3u({ name: 'All', tracks })).toThrow(
    withCode('fileTooLarge'),
  );
});

const anyText = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 8 }),
      fc.constantFrom(
        ...['\n', '\r', '\0', '\ufeff', '\ufffd', '\u2028', '#', ',', '"'],
        ...['#EXTINF:', '#PLAYLIST:', '#FACEPLATE-TRACK:', '{', '}', 'null'],
        ...['[playlist]', '#EXT-X-STREAM-INF', 'http://', 'file:', '%', '%E2'],
        ...['\\', '/', '..', ' - ', '01 ', '.mp3'],
      ),
    ),
    { maxLength: 30 },
  )
  .map(parts => parts.join(''));

test('any tag text survives an export and adds no entry', () => {
  const property = fc.property(anyText, anyText, (title, objectId) => {
    const tracks = [
      createServerTrack('', { title, artist: title, album: objectId }),
      createServerTrack('', { sourceType: 'phone', objectId, title }),
    ];

    const { entries } = parseText(formatM3u({ name: title, tracks }));

    expect(entries.map(({ snapshot }) => snapshot)).toEqual(tracks);
  });

  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('any input gives usable entries or an explained error', () => {
  const anyBytes = fc
    .oneof(anyText, fc.uint8Array())
    .map(value => Buffer.from(value));
  const property = fc.property(anyBytes, bytes => {
    try {
      return parseM3u(bytes).entries.every(
        entry => entry.location && buildEntryHints(entry).paths.length > 0,
      );
    } catch (error) {
      return error instanceof PlaylistError;
    }
  });

  expect(fc.check(property, { seed: 7, numRuns: 5000 })).toMatchObject({
    counterexample: null,
  });
});
