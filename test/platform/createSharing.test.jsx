import { nativeShare } from './nativeStubs/documentStubs';
import { storedFiles } from './nativeStubs/fileSystemStub';
import { createFileSystem } from '../../src/platform/createFileSystem';
import { createSharing } from '../../src/platform/createSharing';

const sharePlaylist = () =>
  createSharing(createFileSystem('ios')).shareTextFile({
    fileName: 'AC/DC #1.m3u8',
    mimeType: 'audio/x-mpegurl',
    text: '#EXTM3U',
  });

test('shares a file that holds the text', async () => {
  await sharePlaylist();
  expect(storedFiles.get('/app/Caches/shared/AC_DC #1.m3u8')).toBe('#EXTM3U');
  expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///app/Caches/shared/AC_DC%20%231.m3u8'],
    type: 'audio/x-mpegurl',
  });
});

test('resolves when the user cancels', async () => {
  nativeShare.open.mockResolvedValueOnce({ success: false });
  await expect(sharePlaylist()).resolves.toBeUndefined();
});
