import { libraryChanged } from '../libraryActions';
import { createLibraryError } from '../libraryErrors';
import { createQueryMatcher } from '../search/queryMatching';
import { buildCatalog } from './buildCatalog';
import { createArtStore } from './createArtStore';
import { createPhoneIndex } from './createPhoneIndex';
import { resolveFilePath } from './objectIds';
import { trackCountChanged } from './phoneLibrarySlice';
import { isEntryCurrent } from './scanMusicFiles';

const MAX_SEARCH_RESULT_COUNT = 200;

/** The phone's audio files as a library Source. */
export function createPhoneLibrary({ files, settingsStorage, dispatch }) {
  const artStore = createArtStore(files);
  let entriesById = new Map();
  let catalog = null;

  const index = createPhoneIndex({
    files,
    artStore,
    settingsStorage,
    dispatch,
    onChange(entries) {
      entriesById = new Map(entries.map(entry => [entry.objectId, entry]));
      catalog = null;
      dispatch(libraryChanged({ sourceType: 'phone', serverId: null }));
      dispatch(trackCountChanged({ trackCount: entries.length }));
    },
  });

  async function getCatalog() {
    await index.whenReady();
    catalog ??= buildCatalog([...entriesById.values()], {
      musicDirectories: files.musicDirectories,
      getArtUrl: fileName => files.getFileUrl(artStore.getPath(fileName)),
    });
    return catalog;
  }

  async function browse({
    objectId,
    startingIndex = 0,
    requestedCount = Infinity,
    containerTitlePath = [],
  }) {
    const children = (await getCatalog()).childrenById.get(objectId);
    if (!children) {
      throw createLibraryError(
        'notFound',
        `The phone has no container with objectId=${objectId}`,
      );
    }
    const objects = children
      .slice(startingIndex, startingIndex + requestedCount)
      .map(object => ({ ...object, parentId: objectId, containerTitlePath }));
    return {
      objects,
      returnedCount: objects.length,
      totalCount: children.length,
    };
  }

  async function search({ query }) {
    const { artists, albums, tracks } = await getCatalog();
    const matchesQuery = createQueryMatcher(query);
    const listMatches = objects =>
      objects.filter(matchesQuery).slice(0, MAX_SEARCH_RESULT_COUNT);
    return {
      artists: listMatches(artists),
      albums: listMatches(albums),
      tracks: listMatches(tracks),
    };
  }

  /** Returns the absolute path of an indexed track's file, or null. */
  function getFilePath({ objectId }) {
    return entriesById.has(objectId)
      ? resolveFilePath(objectId, files.musicDirectories)
      : null;
  }

  /** Returns the absolute path of an indexed track's cover, or null. */
  function getArtPath({ objectId }) {
    const fileName = entriesById.get(objectId)?.artFileName;
    return fileName ? artStore.getPath(fileName) : null;
  }

  async function hasFileChanged(entry) {
    const path = getFilePath(entry);
    const fileInfo = path && (await files.getFileInfo(path));
    return !fileInfo || !isEntryCurrent(entry, fileInfo);
  }

  /**
   * Resolves to the track as its file is now, or to null. A deleted or changed
   * file starts a scan, which also finds it if it has moved.
   */
  async function getTrack(objectId) {
    await index.whenReady();
    const entry = entriesById.get(objectId);
    if (entry && (await hasFileChanged(entry))) {
      await index.refresh();
    }
    return (await getCatalog()).tracksById.get(objectId) ?? null;
  }

  /** Resolves to every track, after the scan in progress. */
  async function getAllTracks() {
    await index.whenReady();
    await index.waitForScan();
    return (await getCatalog()).tracks;
  }

  return {
    browse,
    search,
    getTrack,
    getAllTracks,
    getFilePath,
    getArtPath,
    whenReady: index.whenReady,
    refresh: index.refresh,
    isOpen: index.isOpen,
    abortScan: index.abortScan,
  };
}
