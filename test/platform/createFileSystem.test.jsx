import { storedFiles } from './nativeStubs/fileSystemStub';
import { Buffer } from 'buffer';
import { createFileSystem } from '../../src/platform/createFileSystem';

const TRACK_PATH = '/app/Documents/track.flac';
const fileSystem = createFileSystem('ios');

async function readText(position, length) {
  const base64 = await fileSystem.readBase64(TRACK_PATH, { position, length });
  return Buffer.from(base64, 'base64').toString();
}

beforeEach(() => {
  storedFiles.clear();
  storedFiles.set(TRACK_PATH, '0123456789');
});

test.each([
  ['a range inside the file', 2, 3, '234'],
  ['a range that crosses the end of the file', 8, 5, '89'],
  ['nothing at the end of the file', 10, 5, ''],
  ['nothing past the end of the file', 11, 5, ''],
  ['nothing for length 0', 2, 0, ''],
])('reads %s', async (title, position, length, expectedText) => {
  expect(await readText(position, length)).toBe(expectedText);
});

test('rejects a read of a deleted file', async () => {
  storedFiles.clear();
  await expect(readText(0, 1)).rejects.toThrow('ENOENT');
});

test('describes a file identically in a listing and by path', async () => {
  const expectedInfo = {
    name: 'track.flac',
    path: TRACK_PATH,
    isDirectory: false,
    sizeBytes: 10,
    modifiedAtMs: 1700000000000,
  };
  expect(await fileSystem.listDirectory('/app/Documents')).toEqual([
    expectedInfo,
  ]);
  expect(await fileSystem.getFileInfo(TRACK_PATH)).toEqual(expectedInfo);
});

test('returns null as the information of an absent file', async () => {
  expect(await fileSystem.getFileInfo('/app/absent')).toBeNull();
});

test('replaces the destination of a move', async () => {
  await fileSystem.writeFile('/app/new', 'Björk', 'utf8');
  await fileSystem.moveFile('/app/new', TRACK_PATH);
  expect([...storedFiles]).toEqual([[TRACK_PATH, 'Björk']]);
});

test('keeps the destination when the source of a move is absent', async () => {
  await expect(
    fileSystem.moveFile('/app/absent', TRACK_PATH),
  ).rejects.toThrow();
  expect(storedFiles.has(TRACK_PATH)).toBe(true);
});

test('resolves the deletion of an absent file', async () => {
  await expect(fileSystem.deleteFile('/app/absent')).resolves.toBeUndefined();
});

test('escapes URL delimiters in a file URL', () => {
  expect(fileSystem.getFileUrl('/music/#1 100%?.mp3')).toBe(
    'file:///music/%231%20100%25%3F.mp3',
  );
});

test('keeps private data outside Documents on iOS', () => {
  expect(fileSystem.dataDirectory).toBe('/app/Library');
});

test('lists the shared music directories on Android', () => {
  const { musicDirectories } = createFileSystem('android');
  expect(musicDirectories.map(directory => directory.path)).toEqual([
    '/storage/emulated/0/Music',
    '/storage/emulated/0/Download',
  ]);
});
