import { nativePicker } from './nativeStubs/documentStubs';
import { storedFiles } from './nativeStubs/fileSystemStub';
import { createFilePicker } from '../../src/platform/createFilePicker';
import { createFileSystem } from '../../src/platform/createFileSystem';

const fileSystem = createFileSystem('ios');
const picker = createFilePicker({ os: 'ios', fileSystem });

function selectDocument({ name, text, size = text.length }) {
  const path = `/app/tmp/${name}`;
  const uri = fileSystem.getFileUrl(path);
  storedFiles.set(path, text);
  nativePicker.pick.mockResolvedValue([{ uri, name, size }]);
  nativePicker.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: uri },
  ]);
}

beforeEach(() => storedFiles.clear());

test('returns the name and bytes of a file of exactly maxBytes', async () => {
  selectDocument({ name: 'Late night.m3u', text: '#EXTM3U' });
  const { name, bytes } = await picker.pickFile({ maxBytes: 7 });
  expect([name, bytes.toString()]).toEqual(['Late night.m3u', '#EXTM3U']);
});

test.each([
  ['reports its size', 7],
  ['reports no size', null],
])('rejects a file above maxBytes whose provider %s', async (title, size) => {
  selectDocument({ name: 'Large.m3u', text: '#EXTM3U', size });
  await expect(picker.pickFile({ maxBytes: 6 })).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

test('deletes its copy of the picked file', async () => {
  selectDocument({ name: 'Evening.m3u', text: '#EXTM3U' });
  await picker.pickFile({ maxBytes: 7 });
  expect(storedFiles.size).toBe(0);
});

test('returns null when the user cancels', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await picker.pickFile({ maxBytes: 7 })).toBeNull();
});

test('adds a music file without replacing one of the same name', async () => {
  storedFiles.set('/app/Documents/01 Intro.flac', 'old');
  selectDocument({ name: '01 Intro.flac', text: 'new' });
  await picker.addMusicFiles();
  expect(Object.fromEntries(storedFiles)).toEqual({
    '/app/Documents/01 Intro.flac': 'old',
    '/app/Documents/01 Intro 2.flac': 'new',
  });
});
