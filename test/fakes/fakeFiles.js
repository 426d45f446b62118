import { Buffer } from 'buffer';

export const FAKE_MUSIC_DIRECTORY = '/music';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

function createFileError(code, path) {
  return Object.assign(new Error(`${code}: path=${path}`), { code });
}

/**
 * An in-memory `platform.files`, with controls for tests.
 *
 * @param {object} [options]
 * @param {'ios'|'android'} [options.os] Only iOS has `addMusicFiles`.
 * @param {Record<string, Uint8Array|string>} [options.initialFiles] Contents by absolute path.
 * @param {'granted'|'denied'} [options.musicPermission]
 * @param {'granted'|'denied'|'blocked'} [options.permissionResponse] The result of the prompt.
 * @param {Function} [options.getFileUrl] Receives `(path, bytes)`, so a preview can return a URL that loads.
 */
export function createFakeFiles({
  os = 'android',
  initialFiles = {},
  musicPermission = 'granted',
  permissionResponse = 'granted',
  getFileUrl = path => `file://${encodeURI(path)}`,
} = {}) {
  const entries = new Map();
  const childPaths = new Map();
  const reads = [];
  let pickedFiles = [];

  function setEntry(path, bytes) {
    entries.set(path, { bytes, modifiedAtMs: Date.now() });
    childPaths.get(getParentPath(path))?.add(path);
  }

  function addDirectory(path) {
    if (path !== '' && !entries.has(path)) {
      addDirectory(getParentPath(path));
      childPaths.set(path, new Set());
      setEntry(path, null);
    }
  }

  function addFile(path, contents) {
    addDirectory(getParentPath(path));
    setEntry(path, Buffer.from(contents));
  }

  function removeEntry(path) {
    childPaths.get(path)?.forEach(removeEntry);
    childPaths.get(getParentPath(path))?.delete(path);
    childPaths.delete(path);
    entries.delete(path);
  }

  function getEntry(path) {
    if (!entries.has(path)) {
      throw createFileError('ENOENT', path);
    }
    return entries.get(path);
  }

  function describeEntry(path) {
    const { bytes, modifiedAtMs } = getEntry(path);
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      path,
      isDirectory: bytes === null,
      sizeBytes: bytes?.length ?? 0,
      modifiedAtMs,
    };
  }

  function assertReadable(path) {
    const isMusicPath = path.startsWith(FAKE_MUSIC_DIRECTORY);
    if (isMusicPath && musicPermission !== 'granted') {
      throw createFileError('EACCES', path);
    }
  }

  async function addMusicFiles() {
    const selection = pickedFiles.splice(0);
    for (const { name, bytes } of selection) {
      addFile(`${FAKE_MUSIC_DIRECTORY}/${name}`, bytes);
    }
    return selection.length;
  }

  [FAKE_MUSIC_DIRECTORY, '/data', '/cache'].forEach(addDirectory);
  for (const [path, contents] of Object.entries(initialFiles)) {
    addFile(path, contents);
  }

  return {
    musicDirectories: [
      { id: 'music', name: 'Music', path: FAKE_MUSIC_DIRECTORY },
    ],
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    ...(os === 'ios' && { addMusicFiles }),

    getMusicPermission: async () => musicPermission,
    async requestMusicPermission() {
      if (musicPermission === 'granted' || permissionResponse === 'granted') {
        musicPermission = 'granted';
        return 'granted';
      }
      return permissionResponse;
    },
    async listDirectory(path) {
      assertReadable(path);
      if (!childPaths.has(path)) {
        throw createFileError('ENOENT', path);
      }
      return Array.from(childPaths.get(path), describeEntry);
    },
    getFileInfo: async path => (entries.has(path) ? describeEntry(path) : null),
    async readBase64(path, { position, length }) {
      assertReadable(path);
      reads.push({ path, position, length });
      return getEntry(path).bytes.toString(
        'base64',
        position,
        position + length,
      );
    },
    async writeFile(path, data, encoding) {
      getEntry(getParentPath(path));
      setEntry(path, Buffer.from(data, encoding));
    },
    async moveFile(sourcePath, destinationPath) {
      getEntry(getParentPath(destinationPath));
      const { bytes } = getEntry(sourcePath);
      removeEntry(sourcePath);
      setEntry(destinationPath, bytes);
    },
    deleteFile: async path => removeEntry(path),
    createDirectory: async path => addDirectory(path),
    getFileUrl: path => getFileUrl(path, entries.get(path)?.bytes),
    async pickFile({ maxBytes }) {
      const [file] = pickedFiles.splice(0);
      if (!file) {
        return null;
      }
      const bytes = Buffer.from(file.bytes);
      if (bytes.length > maxBytes) {
        throw createFileError('fileTooLarge', file.name);
      }
      return { name: file.name, bytes };
    },

    // Test controls.
    reads,
    addFile,
    removeFile: removeEntry,
    getFileBytes: path => getEntry(path).bytes,
    setMusicPermission(permission, response = 'granted') {
      musicPermission = permission;
      permissionResponse = response;
    },
    /** Sets the `{name, bytes}` files that the user picks next. None means Cancel. */
    setPickedFiles(files) {
      pickedFiles = [...files];
    },
  };
}
