import { getAudioFileType } from './audioFileTypes';
import { createFileBlob } from './createFileBlob';
import { getAlbumKey } from './getAlbumKey';
import { listAudioFiles } from './listAudioFiles';
import { readCover, readTags } from './readTags';

/**
 * One indexed file: the properties from `readTags`, and these.
 *
 * @typedef {object} IndexEntry
 * @property {string} objectId
 * @property {string} title The file name if the file has no title tag.
 * @property {number} sizeBytes
 * @property {?number} modifiedAtMs Null after an I/O error, so that the next
 *   scan reads the file again.
 * @property {?string} artFileName
 */

// The interval doubles after each checkpoint, so that the total stored is
// linear in the number of files.
const FIRST_CHECKPOINT_FILE_COUNT = 200;

export function isEntryCurrent(entry, fileInfo) {
  return (
    entry.sizeBytes === fileInfo.sizeBytes &&
    entry.modifiedAtMs === fileInfo.modifiedAtMs
  );
}

/**
 * Brings `previousEntries` up to date, reading only new and changed files.
 *
 * @param {object} options
 * @param {IndexEntry[]} options.previousEntries
 * @param {(progress: {completedCount: number, totalCount: number}) => void} options.onProgress
 * @param {(entries: IndexEntry[]) => void} options.onCheckpoint Receives the
 *   entries so far, so that an interrupted scan can resume.
 * @returns {Promise<IndexEntry[]>} `previousEntries` itself if nothing changed
 *   or `signal` aborted.
 */
export async function scanMusicFiles({
  files,
  artStore,
  previousEntries,
  signal,
  onProgress,
  onCheckpoint,
}) {
  const { entries, changedFiles } = partitionFiles({
    audioFiles: await listAudioFiles(files, signal),
    artFileNames: await artStore.listFileNames(),
    previousEntries,
  });
  const totalCount = changedFiles.length;
  if (totalCount === 0 && entries.length === previousEntries.length) {
    return previousEntries;
  }

  const readEntry = createEntryReader(files, artStore, entries);
  let checkpointCount = FIRST_CHECKPOINT_FILE_COUNT;
  for (const [completedCount, file] of changedFiles.entries()) {
    if (signal.aborted) {
      break;
    }
    onProgress({ completedCount, totalCount });
    if (completedCount === checkpointCount) {
      onCheckpoint(entries);
      checkpointCount *= 2;
    }
    entries.push(await readEntry(file));
  }
  return signal.aborted ? previousEntries : entries;
}

function partitionFiles({ audioFiles, artFileNames, previousEntries }) {
  const previousById = new Map(
    previousEntries.map(entry => [entry.objectId, entry]),
  );
  const entries = [];
  const changedFiles = [];
  for (const file of audioFiles) {
    const entry = previousById.get(file.objectId);
    const isArtEvicted =
      entry?.artFileName && !artFileNames.has(entry.artFileName);
    if (entry && isEntryCurrent(entry, file) && !isArtEvicted) {
      entries.push(entry);
    } else {
      changedFiles.push(file);
    }
  }
  return { entries, changedFiles };
}

/** Returns `readEntry(file)`, which extracts one cover per album. */
function createEntryReader(files, artStore, currentEntries) {
  const getArtKey = entry => getAlbumKey(entry) ?? entry.objectId;
  const artFileNames = new Map(
    currentEntries
      .filter(entry => entry.artFileName)
      .map(entry => [getArtKey(entry), entry.artFileName]),
  );

  async function extractCover(entry, blob) {
    const artKey = getArtKey(entry);
    const cover = artFileNames.has(artKey) ? null : await readCover(blob);
    if (cover) {
      artFileNames.set(artKey, await artStore.saveCover(cover));
    }
    return artFileNames.get(artKey) ?? null;
  }

  return async function readEntry(file) {
    const { extension, format, mimeType } = getAudioFileType(file.name);
    const blob = createFileBlob(files, file, mimeType);
    const tags = await readTags(blob).catch(() => null);
    const entry = {
      ...tags,
      objectId: file.objectId,
      title: tags?.title ?? file.name.slice(0, -(extension.length + 1)),
      format: tags?.format ?? format,
      sizeBytes: file.sizeBytes,
    };
    return {
      ...entry,
      artFileName: tags && (await extractCover(entry, blob).catch(() => null)),
      modifiedAtMs: blob.hasReadFailed() ? null : file.modifiedAtMs,
    };
  };
}
