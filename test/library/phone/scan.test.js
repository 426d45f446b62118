import {
  selectPhoneLibraryStatus,
  selectPhoneScanProgress,
} from '../../../src/library/phone/phoneLibrarySlice';
import { buildFlacFile } from '../../fakes/buildFlacFile';
import { setUpPhoneLibrary } from './support/setUpPhoneLibrary';

const COVER = Buffer.from('\x89PNG cover', 'latin1');

const buildSong = title =>
  buildFlacFile({ tags: { title, album: 'A' }, cover: COVER, durationSec: 1 });

const listTitles = async library =>
  (await library.getAllTracks()).map(({ title }) => title);

const listReadPaths = files => [
  ...new Set(files.reads.map(({ path }) => path)),
];

async function setUpScannedLibrary() {
  const context = setUpPhoneLibrary({
    'a/1.flac': buildSong('One'),
    'a/2.flac': buildSong('Two'),
  });
  await context.library.whenReady();
  context.files.reads.length = 0;
  return context;
}

beforeEach(() => jest.useFakeTimers());

test('skips hidden entries and files that are not audio', async () => {
  const { library } = setUpPhoneLibrary({
    'a/1.flac': buildSong('One'),
    'a/._1.flac': 'resource fork',
    'a/notes.txt': 'text',
    '.Trash/2.flac': buildSong('Two'),
  });
  expect(await listTitles(library)).toEqual(['One']);
});

test('reads no file when nothing changed since the previous launch', async () => {
  const { files, restart } = await setUpScannedLibrary();
  expect(await listTitles(restart())).toEqual(['One', 'Two']);
  expect(files.reads).toEqual([]);
});

test('rereads only a changed file', async () => {
  const { library, files } = await setUpScannedLibrary();
  jest.advanceTimersByTime(1000);
  files.addFile('/music/a/2.flac', buildSong('Due'));
  await library.refresh();
  expect(await listTitles(library)).toEqual(['One', 'Due']);
  expect(listReadPaths(files)).toEqual(['/music/a/2.flac']);
});

test('getTrack drops a file that was deleted since the scan', async () => {
  const { library, files } = await setUpScannedLibrary();
  files.removeFile('/music/a/1.flac');
  expect(await library.getTrack('music/a/1.flac')).toBeNull();
  expect(await listTitles(library)).toEqual(['Two']);
});

test('stores one cover per album', async () => {
  const { files } = await setUpScannedLibrary();
  expect(await files.listDirectory('/cache/phone-art')).toHaveLength(1);
});

test('deletes the cover of a deleted album', async () => {
  const { library, files } = await setUpScannedLibrary();
  files.removeFile('/music/a');
  await library.refresh();
  expect(await files.listDirectory('/cache/phone-art')).toEqual([]);
});

test('extracts a cover again after the system empties the cache', async () => {
  const { library, files } = await setUpScannedLibrary();
  files.removeFile('/cache/phone-art');
  await library.refresh();
  const artPath = library.getArtPath({ objectId: 'music/a/2.flac' });
  expect(files.getFileBytes(artPath).equals(COVER)).toBe(true);
});

test('rereads a file whose read failed', async () => {
  const { library, files } = setUpPhoneLibrary({ '1.flac': buildSong('One') });
  jest.spyOn(files, 'readBase64').mockRejectedValueOnce(new Error('EIO'));
  expect(await listTitles(library)).toEqual(['1']);
  await library.refresh();
  expect(await listTitles(library)).toEqual(['One']);
});

test('rebuilds a corrupt stored index', async () => {
  const { settings, restart } = await setUpScannedLibrary();
  settings.set('phoneLibrary.index', '{"version":1,"value":[null]}');
  expect(await listTitles(restart())).toEqual(['One', 'Two']);
});

test('resumes an aborted scan from its checkpoint', async () => {
  const song = buildSong('Song');
  const { library, files, restart } = setUpPhoneLibrary(
    Object.fromEntries(
      Array.from({ length: 250 }, (_, index) => [`${index}.flac`, song]),
    ),
  );
  const { readBase64 } = files;
  files.readBase64 = (path, range) => {
    if (path === '/music/210.flac') {
      library.abortScan();
    }
    return readBase64(path, range);
  };
  await library.whenReady();
  files.reads.length = 0;

  expect(await restart().getAllTracks()).toHaveLength(250);
  expect(listReadPaths(files)).toHaveLength(50);
});

test('reports progress while it reads files', async () => {
  const { library, files, store } = setUpPhoneLibrary({
    '1.flac': buildSong('One'),
    '2.flac': buildSong('Two'),
  });
  const reports = [];
  const { readBase64 } = files;
  files.readBase64 = (path, range) => {
    reports.push(selectPhoneScanProgress(store.getState()));
    jest.advanceTimersByTime(1000);
    return readBase64(path, range);
  };
  await library.whenReady();
  expect(reports).toEqual([
    { completedCount: 0, totalCount: 2 },
    { completedCount: 1, totalCount: 2 },
  ]);
});

test('lists nothing once the permission is revoked', async () => {
  const { library, files, store } = await setUpScannedLibrary();
  files.setMusicPermission('denied');
  await library.refresh();
  expect(await listTitles(library)).toEqual([]);
  expect(selectPhoneLibraryStatus(store.getState())).toBe('permissionRequired');
});

test('keeps the stored index while the permission is revoked', async () => {
  const { library, files } = await setUpScannedLibrary();
  files.setMusicPermission('denied');
  await library.refresh();
  files.setMusicPermission('granted');
  await library.refresh();
  expect(await listTitles(library)).toEqual(['One', 'Two']);
  expect(files.reads).toEqual([]);
});
