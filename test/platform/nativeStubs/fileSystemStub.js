import { Buffer } from 'buffer';
import { installNativeModule } from './installNativeModule';

const MODIFIED_AT_SEC = 1700000000.75;

/** File contents by path. */
export const storedFiles = new Map();

function getBytes(path) {
  if (!storedFiles.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return Buffer.from(storedFiles.get(path));
}

/** Combines the strictest behaviour of ReactNativeFsModule.kt and ReactNativeFs.mm. */
installNativeModule('ReactNativeFs', {
  getConstants: () => ({
    CachesDirectoryPath: '/app/Caches',
    DocumentDirectoryPath: '/app/Documents',
    LibraryDirectoryPath: '/app/Library',
    ExternalStorageDirectoryPath: '/storage/emulated/0',
    DownloadDirectoryPath: '/storage/emulated/0/Download',
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: async path => storedFiles.has(path),
  stat: async path => ({
    size: getBytes(path).length,
    mtime: Math.floor(MODIFIED_AT_SEC),
    type: '0',
  }),
  readDir: async directory =>
    [...storedFiles.keys()]
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => ({
        path,
        size: getBytes(path).length,
        mtime: MODIFIED_AT_SEC,
        type: '0',
      })),
  async read(path, length, position) {
    const bytes = getBytes(path);
    if (position >= bytes.length) {
      throw new Error('ArrayIndexOutOfBoundsException');
    }
    return bytes.toString(
      'base64',
      position,
      length ? position + length : undefined,
    );
  },
  async writeFile(path, base64) {
    storedFiles.set(path, Buffer.from(base64, 'base64').toString());
  },
  async moveFile(sourcePath, destinationPath) {
    if (storedFiles.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    storedFiles.set(destinationPath, getBytes(sourcePath).toString());
    storedFiles.delete(sourcePath);
  },
  async unlink(path) {
    getBytes(path);
    storedFiles.delete(path);
  },
  mkdir: async () => {},
});
