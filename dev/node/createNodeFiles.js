import { Buffer } from 'buffer';
import fs from 'fs/promises';
import { basename, join } from 'path';
import { pathToFileURL } from 'url';

async function getFileInfo(path) {
  try {
    const stats = await fs.stat(path);
    return {
      name: basename(path),
      path,
      isDirectory: stats.isDirectory(),
      sizeBytes: stats.size,
      modifiedAtMs: Math.floor(stats.mtimeMs),
    };
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

async function listDirectory(path) {
  const names = await fs.readdir(path);
  const entries = await Promise.all(
    names.map(name => getFileInfo(join(path, name))),
  );
  return entries.filter(Boolean);
}

async function readBase64(path, { position, length }) {
  const file = await fs.open(path);
  try {
    const bytes = Buffer.allocUnsafe(length);
    const { bytesRead } = await file.read(bytes, 0, length, position);
    return bytes.toString('base64', 0, bytesRead);
  } finally {
    await file.close();
  }
}

/** @returns {import('../../src/platform/platformTypes').Files} */
export function createNodeFiles({ musicDirectory, dataDirectory }) {
  return {
    musicDirectories: musicDirectory
      ? [{ id: 'music', name: 'Music', path: musicDirectory }]
      : [],
    dataDirectory,
    cacheDirectory: join(dataDirectory, 'cache'),
    getMusicPermission: async () => 'granted',
    requestMusicPermission: async () => 'granted',
    listDirectory,
    getFileInfo,
    readBase64,
    writeFile: fs.writeFile,
    moveFile: fs.rename,
    deleteFile: path => fs.rm(path, { recursive: true, force: true }),
    createDirectory: path => fs.mkdir(path, { recursive: true }),
    getFileUrl: path => pathToFileURL(path).href,
    pickFile: async () => null,
  };
}
