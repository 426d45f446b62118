import * as fs from '@dr.pogodin/react-native-fs';

const getFileName = path => path.slice(path.lastIndexOf('/') + 1);

function convertToFileInfo(entry) {
  return {
    name: getFileName(entry.path),
    path: entry.path,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.size,
    // On Android `stat` reports whole seconds and `readDir` milliseconds.
    modifiedAtMs: Math.floor((entry.mtime?.getTime() ?? 0) / 1000) * 1000,
  };
}

async function getFileInfo(path) {
  return (await fs.exists(path))
    ? convertToFileInfo(await fs.stat(path))
    : null;
}

async function readBase64(path, { position, length }) {
  // iOS reads the whole file for length 0.
  if (length === 0) {
    return '';
  }
  try {
    return await fs.read(path, length, position, 'base64');
  } catch (error) {
    // Android rejects a read that starts at or after the end of the file.
    const fileInfo = await getFileInfo(path);
    if (fileInfo && position >= fileInfo.sizeBytes) {
      return '';
    }
    throw error;
  }
}

async function deleteFile(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function moveFile(sourcePath, destinationPath) {
  // iOS refuses to replace a file. The stat rejects first if the source is absent.
  await fs.stat(sourcePath);
  await deleteFile(destinationPath);
  await fs.moveFile(sourcePath, destinationPath);
}

function getDirectories(os) {
  if (os === 'ios') {
    return {
      // The Files app shows Documents, so private data belongs in Library.
      musicDirectories: [
        { id: 'documents', name: 'Files', path: fs.DocumentDirectoryPath },
      ],
      dataDirectory: fs.LibraryDirectoryPath,
    };
  }
  return {
    musicDirectories: [
      {
        id: 'music',
        name: 'Music',
        path: `${fs.ExternalStorageDirectoryPath}/Music`,
      },
      { id: 'download', name: 'Download', path: fs.DownloadDirectoryPath },
    ],
    dataDirectory: fs.DocumentDirectoryPath,
  };
}

/** The directories and file operations of `platform.files`. */
export function createFileSystem(os) {
  return {
    ...getDirectories(os),
    cacheDirectory: fs.CachesDirectoryPath,
    listDirectory: async path =>
      (await fs.readDir(path)).map(convertToFileInfo),
    getFileInfo,
    readBase64,
    writeFile: fs.writeFile,
    moveFile,
    deleteFile,
    createDirectory: path => fs.mkdir(path),
    getFileUrl: path =>
      `file://${path.split('/').map(encodeURIComponent).join('/')}`,
  };
}
