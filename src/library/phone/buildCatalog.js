import {
  createContainer,
  createTrack,
  ROOT_OBJECT_ID,
} from '../../lib/mediaObjects';
import { getAlbumKey } from './getAlbumKey';
import { getBaseName, getDirectoryId, isMusicDirectoryId } from './objectIds';
import {
  getTextSortKey,
  groupByKey,
  sortByKey,
  sortByTitle,
  sortByTrackNumber,
} from './ordering';
import { VARIOUS_ARTISTS } from './readTags';

const UNKNOWN_ARTIST = 'Unknown artist';
const UNKNOWN_GENRE = 'Unknown genre';

/**
 * The browsable tree of the phone's music.
 *
 * @typedef {object} Catalog
 * @property {Track[]} tracks In path order.
 * @property {Container[]} albums
 * @property {Container[]} artists
 * @property {Map<string, Track>} tracksById By objectId.
 * @property {Map<string, (Track|Container)[]>} childrenById By objectId.
 */

/**
 * @param {import('./scanMusicFiles').IndexEntry[]} entries
 * @param {object} options
 * @param {{id: string, name: string}[]} options.musicDirectories
 * @param {(artFileName: string) => string} options.getArtUrl
 * @returns {Catalog}
 */
export function buildCatalog(entries, { musicDirectories, getArtUrl }) {
  const childrenById = new Map();

  function addContainer(children, fields) {
    childrenById.set(fields.objectId, children);
    return createContainer({
      sourceType: 'phone',
      childCount: children.length,
      ...fields,
    });
  }

  const tracks = createTracks(entries, getArtUrl);
  const albumsByTrack = groupAlbums(tracks, addContainer);
  const albums = sortByTitle([...new Set(albumsByTrack.values())]);
  const artists = groupByTag(tracks, albumsByTrack, addContainer, {
    containerType: 'artist',
    getTitle: track => track.albumArtist ?? track.artist ?? UNKNOWN_ARTIST,
  });
  const genres = groupByTag(tracks, albumsByTrack, addContainer, {
    containerType: 'genre',
    getTitle: track => track.genre ?? UNKNOWN_GENRE,
  });
  const directories = groupDirectories(tracks, musicDirectories, addContainer);
  childrenById.set(ROOT_OBJECT_ID, [
    addContainer(albums, { objectId: 'albums', title: 'Albums' }),
    addContainer(artists, { objectId: 'artists', title: 'Artists' }),
    addContainer(genres, { objectId: 'genres', title: 'Genres' }),
    addContainer(directories, { objectId: 'directories', title: 'Folders' }),
  ]);

  const tracksById = new Map(tracks.map(track => [track.objectId, track]));
  return { tracks, albums, artists, tracksById, childrenById };
}

function createTracks(entries, getArtUrl) {
  const artFileNames = new Set(entries.map(entry => entry.artFileName));
  const artUrls = new Map(
    [...artFileNames].filter(Boolean).map(name => [name, getArtUrl(name)]),
  );
  return sortByKey(entries, entry => getTextSortKey(entry.objectId)).map(
    entry =>
      createTrack({
        ...entry,
        sourceType: 'phone',
        artUrl: artUrls.get(entry.artFileName),
      }),
  );
}

function findValue(objects, property) {
  return objects.find(object => object[property] !== null)?.[property];
}

function getAlbumArtist(albumTracks) {
  const artists = new Set(albumTracks.map(track => track.artist));
  artists.delete(null);
  return (
    albumTracks[0].albumArtist ??
    (artists.size > 1 ? VARIOUS_ARTISTS : findValue(albumTracks, 'artist'))
  );
}

/** Returns the album container of each track that has an album. */
function groupAlbums(tracks, addContainer) {
  const albumsByTrack = new Map();
  for (const [key, albumTracks] of groupByKey(tracks, getAlbumKey)) {
    const album = addContainer(sortByTrackNumber(albumTracks), {
      objectId: `album:${key}`,
      containerType: 'album',
      title: albumTracks[0].album,
      artist: getAlbumArtist(albumTracks),
      year: findValue(albumTracks, 'year'),
      genre: findValue(albumTracks, 'genre'),
      artUrl: findValue(albumTracks, 'artUrl'),
    });
    albumTracks.forEach(track => albumsByTrack.set(track, album));
  }
  return albumsByTrack;
}

/** Lists the albums that lie wholly within `tracks`, then the other tracks. */
function listAlbumsAndTracks(tracks, albumsByTrack) {
  const groups = groupByKey(tracks, track => albumsByTrack.get(track) ?? null);
  const albums = new Set(
    [...groups.keys()].filter(
      album => groups.get(album).length === album.childCount,
    ),
  );
  return [
    ...sortByTitle([...albums]),
    ...tracks.filter(track => !albums.has(albumsByTrack.get(track))),
  ];
}

function groupByTag(
  tracks,
  albumsByTrack,
  addContainer,
  { containerType, getTitle },
) {
  const groups = groupByKey(tracks, track => getTitle(track).toLowerCase());
  return sortByTitle(
    Array.from(groups, ([key, groupTracks]) =>
      addContainer(listAlbumsAndTracks(groupTracks, albumsByTrack), {
        objectId: `${containerType}:${key}`,
        containerType,
        title: getTitle(groupTracks[0]),
        artUrl: findValue(groupTracks, 'artUrl'),
      }),
    ),
  );
}

/** Returns the music directories, or the children of the only one in use. */
function groupDirectories(tracks, musicDirectories, addContainer) {
  function getTitle(directoryId) {
    return isMusicDirectoryId(directoryId)
      ? musicDirectories.find(({ id }) => id === directoryId)?.name
      : getBaseName(directoryId);
  }

  function listChildren(descendants, pathPrefix) {
    const subdirectories = groupByKey(descendants, ({ objectId }) => {
      const separatorIndex = objectId.indexOf('/', pathPrefix.length);
      return separatorIndex === -1 ? null : objectId.slice(0, separatorIndex);
    });
    const containers = Array.from(subdirectories, ([directoryId, group]) =>
      addContainer(listChildren(group, `${directoryId}/`), {
        objectId: `directory:${directoryId}`,
        title: getTitle(directoryId),
      }),
    );
    return [
      ...sortByTitle(containers),
      ...descendants.filter(
        ({ objectId }) => `${getDirectoryId(objectId)}/` === pathPrefix,
      ),
    ];
  }

  const rootIds = new Set(tracks.map(({ objectId }) => objectId.split('/')[0]));
  return listChildren(tracks, rootIds.size === 1 ? `${[...rootIds][0]}/` : '');
}
