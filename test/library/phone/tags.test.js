import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { MAX_READ_BYTES } from '../../../src/library/phone/createFileBlob';
import { buildFlacFile } from '../../fakes/buildFlacFile';
import {
  buildAacFile,
  buildRiffChunk,
  buildWavFile,
} from './support/buildId3Files';
import { buildDsfFile } from './support/buildDsfFile';
import { setUpPhoneLibrary } from './support/setUpPhoneLibrary';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const readFixture = name => fs.readFileSync(path.join(FIXTURE_DIRECTORY, name));

const FILES = {
  ...Object.fromEntries(
    fs
      .readdirSync(FIXTURE_DIRECTORY)
      .filter(name => name.startsWith('tagged'))
      .map(name => [name, readFixture(name)]),
  ),
  'tagged-id3.wav': buildWavFile(
    readFixture('tagged.wav'),
    readFixture('tagged.mp3'),
  ),
  'tagged.dsf': buildDsfFile(readFixture('tagged.mp3')),
};

async function indexFile(name, contents = FILES[name]) {
  const { library, files } = setUpPhoneLibrary({ [name]: contents });
  const [track] = await library.getAllTracks();
  const readByteCount = files.reads.reduce((sum, read) => sum + read.length, 0);
  return { track, library, files, readByteCount };
}

test.each([
  ['tagged.flac', 'FLAC', 16],
  ['tagged.mp3', 'MP3', null],
  ['tagged-aac.m4a', 'AAC', null],
  ['tagged-alac.m4a', 'ALAC', 16],
  ['tagged.wav', 'WAV', 8],
  ['tagged.aiff', 'AIFF', 8],
  ['tagged.ogg', 'OGG', null],
  ['tagged.opus', 'Opus', null],
  ['tagged.dsf', 'DSF', 1],
])('reads the tags of %s', async (name, format, bitDepth) => {
  const { track } = await indexFile(name);
  expect(track).toMatchObject({
    title: 'Jóga',
    artist: 'AC/DC',
    album: 'R&B <Live>',
    genre: 'Jazz',
    year: 1997,
    trackNumber: 2,
    durationSec: expect.closeTo(1, 0),
    format,
    bitDepth,
  });
});

test.each([
  'tagged.flac',
  'tagged.mp3',
  'tagged-alac.m4a',
  'tagged-aac.m4a',
  'tagged-id3.wav',
  'tagged.aiff',
  'tagged.ogg',
  'tagged.opus',
  'tagged.dsf',
])('extracts the embedded cover of %s', async name => {
  const { track, library, files } = await indexFile(name);
  const cover = files.getFileBytes(library.getArtPath(track));
  expect(cover.equals(readFixture('cover.jpg'))).toBe(true);
});

test('reads only the start of a large FLAC file', async () => {
  const contents = Buffer.concat([FILES['tagged.flac'], Buffer.alloc(30e6)]);
  const { readByteCount } = await indexFile('large.flac', contents);
  expect(readByteCount).toBeLessThan(100e3);
});

test('keeps the tags of an AAC file that is too long to measure', async () => {
  const contents = buildAacFile(FILES['tagged.mp3'], MAX_READ_BYTES * 1.5);
  const { track } = await indexFile('long.aac', contents);
  expect(track).toMatchObject({ title: 'Jóga', durationSec: null });
});

test('stops caching widely spaced reads at MAX_READ_BYTES', async () => {
  const chunk = buildRiffChunk('JUNK', Buffer.alloc(16000));
  const body = Buffer.concat([Buffer.from('WAVE'), ...Array(4000).fill(chunk)]);
  const { readByteCount } = await indexFile(
    'junk.wav',
    buildRiffChunk('RIFF', body),
  );
  expect(readByteCount).toBeLessThan(MAX_READ_BYTES * 1.1);
});

test('stops searching a damaged file at MAX_READ_BYTES', async () => {
  const contents = Buffer.alloc(MAX_READ_BYTES * 2);
  const { readByteCount } = await indexFile('zeros.mp3', contents);
  expect(readByteCount).toBeLessThan(MAX_READ_BYTES * 1.1);
});

test.each([
  ['untagged', buildFlacFile()],
  ['blank-titled', buildFlacFile({ tags: { title: '  ' } })],
  ['empty', ''],
  ['damaged', 'fLaC, then text'],
])('lists a file that is %s under its file name', async (state, contents) => {
  const { track } = await indexFile('Take 1.5.FLAC', contents);
  expect(track).toMatchObject({ title: 'Take 1.5', format: 'FLAC' });
});

test('indexes a file however it is truncated or corrupted', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(FILES)),
      fc.array(fc.tuple(fc.nat(600), fc.nat(255)), { maxLength: 8 }),
      fc.nat(10000),
      async (name, mutations, length) => {
        const contents = Buffer.from(FILES[name].subarray(0, length));
        mutations.forEach(([index, byte]) => (contents[index] = byte));
        const { track } = await indexFile(name, contents);
        expect(track.title).toMatch(/\S/);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
