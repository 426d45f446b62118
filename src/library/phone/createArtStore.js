import { nanoid } from '@reduxjs/toolkit';
import { Buffer } from 'buffer';

/**
 * Keeps extracted covers as files in the cache directory. Each cover gets a new
 * name, because image views cache by URL.
 */
export function createArtStore(files) {
  const directoryPath = `${files.cacheDirectory}/phone-art`;

  const getPath = fileName => `${directoryPath}/${fileName}`;

  async function listFileNames() {
    const children = await files.listDirectory(directoryPath).catch(() => []);
    return new Set(children.map(({ name }) => name));
  }

  /** Writes a result of `readCover` and returns its file name. */
  async function saveCover({ bytes, extension }) {
    const fileName = `${nanoid()}.${extension}`;
    const base64 = Buffer.from(bytes).toString('base64');
    await files.createDirectory(directoryPath);
    await files.writeFile(getPath(fileName), base64, 'base64');
    return fileName;
  }

  /** Deletes the covers that no index entry in `entries` refers to. */
  async function deleteUnusedCovers(entries) {
    const usedFileNames = new Set(entries.map(entry => entry.artFileName));
    for (const fileName of await listFileNames()) {
      if (!usedFileNames.has(fileName)) {
        await files.deleteFile(getPath(fileName));
      }
    }
  }

  return { getPath, listFileNames, saveCover, deleteUnusedCovers };
}
