import { completeTrack } from './tracks';

export const CLASSES = {
  directory: 'object.container.storageFolder',
  artist: 'object.container.person.musicArtist',
  album: 'object.container.album.musicAlbum',
  genre: 'object.container.genre.musicGenre',
  track: 'object.item.audioItem.musicTrack',
};

const FIRST_MEDIA_ID = 20;

const createContainer = properties => ({
  upnpClass: CLASSES.directory,
  // Containers and tracks, by the last segment of their ID. Null once removed.
  entries: [],
  containersByKey: new Map(),
  ...properties,
});

export const isContainer = entry => 'entries' in entry;

export const getEntryId = (parent, index) =>
  parent.parent
    ? `${parent.id}$${index.toString(16).toUpperCase()}`
    : String(index + 1);

function getOrAddContainer(parent, key, properties) {
  if (!parent.containersByKey.has(key)) {
    const id = getEntryId(parent, parent.entries.length);
    const container = createContainer({ id, parent, ...properties });
    parent.containersByKey.set(key, container);
    parent.entries.push(container);
  }
  return parent.containersByKey.get(key);
}

const getOrAddNamed = (parent, title, upnpClass = CLASSES.directory) =>
  getOrAddContainer(parent, title, { title, upnpClass });

const getGrouping = track => ({
  artist: track.albumArtist ?? track.artist ?? 'Unknown Artist',
  title: track.album ?? 'Unknown Album',
  genreTitle: track.genre ?? 'Unknown Genre',
});

const rotateLeft = items => [...items.slice(1), ...items.slice(0, 1)];

/** Moves each entry to its neighbor's ID, so that an old ID names another object. */
function reassignIds(container) {
  container.entries = rotateLeft(container.entries.filter(Boolean));
  container.entries.forEach((entry, index) => {
    if (isContainer(entry)) {
      entry.id = getEntryId(container, index);
      reassignIds(entry);
    }
  });
}

function removeEntries(container, removedTracks) {
  container.entries = container.entries.map(entry => {
    if (entry && isContainer(entry)) {
      removeEntries(entry, removedTracks);
      return entry.entries.some(Boolean) ? entry : null;
    }
    return removedTracks.has(entry) ? null : entry;
  });
  for (const [key, child] of container.containersByKey) {
    if (!child.entries.some(Boolean)) {
      container.containersByKey.delete(key);
    }
  }
}

/**
 * A MiniDLNA-like database. The root holds Artist ('1'), Album ('2'), Genre
 * ('3') and Folder ('4'); an ID is the parent's ID, `$` and a hexadecimal index.
 * Adding and removing tracks keeps the other IDs, and `rebuild` changes them.
 */
export function createContentTree() {
  const root = createContainer({ id: '0', parent: null, title: 'root' });
  const views = ['Artist', 'Album', 'Genre', 'Folder'].map(title =>
    getOrAddNamed(root, title),
  );
  const [artists, albums, genres, directories] = views;
  let tracks = [];

  /** Returns the album containers of `track` under Artist, Album and Genre. */
  function getOrAddAlbums(track) {
    const { artist, title, genreTitle } = getGrouping(track);
    const { genre, year, artUrl } = track;
    const album = {
      title,
      upnpClass: CLASSES.album,
      artist,
      genre,
      year,
      artUrl,
    };
    return [
      getOrAddNamed(artists, artist, CLASSES.artist),
      albums,
      getOrAddNamed(genres, genreTitle, CLASSES.genre),
    ].map(parent => getOrAddContainer(parent, `${artist}\n${title}`, album));
  }

  function addTrack(tags) {
    const track = completeTrack(tags);
    track.mediaId = FIRST_MEDIA_ID + tracks.length;
    tracks.push(track);
    getOrAddAlbums(track).forEach(album => album.entries.push(track));

    const { artist, title } = getGrouping(track);
    track.parent = (track.directory?.split('/') ?? [artist, title])
      .filter(Boolean)
      .reduce((parent, name) => getOrAddNamed(parent, name), directories);
    track.index = track.parent.entries.push(track) - 1;
  }

  /** Changes tags and moves `track` between albums. Its Folder ID and URI stay. */
  function retagTrack(track, tags) {
    const previousAlbums = getOrAddAlbums(track);
    Object.assign(track, tags);
    getOrAddAlbums(track).forEach((album, viewIndex) => {
      Object.assign(album, { genre: track.genre, year: track.year });
      const { entries } = previousAlbums[viewIndex];
      if (album !== previousAlbums[viewIndex]) {
        entries[entries.indexOf(track)] = null;
        album.entries.push(track);
        // This also removes the containers that became empty.
        removeEntries(views[viewIndex], new Set());
      }
    });
  }

  /** Returns `{id, parent, entry}`, where `entry` is a container or a track, or null. */
  function findObject(id) {
    if (id === root.id) {
      return { id, parent: null, entry: root };
    }
    const [viewId, ...segments] = id.split('$');
    let parent = root;
    let entry = views.find(view => view.id === viewId);
    for (const segment of segments) {
      parent = entry;
      entry = parent?.entries?.[Number(`0x${segment}`)];
    }
    return entry ? { id, parent, entry } : null;
  }

  function updateTrackIndexes(container) {
    container.entries.forEach((entry, index) => {
      if (isContainer(entry)) {
        updateTrackIndexes(entry);
      } else {
        entry.index = index;
      }
    });
  }

  return {
    root,
    addTrack,
    retagTrack,
    findObject,
    getTracks: () => tracks.filter(Boolean),
    findTrack: mediaId => tracks[mediaId - FIRST_MEDIA_ID] ?? null,

    removeTracks(predicate) {
      const removedTracks = new Set(tracks.filter(Boolean).filter(predicate));
      tracks = tracks.map(track => (removedTracks.has(track) ? null : track));
      views.forEach(view => removeEntries(view, removedTracks));
    },

    rebuild() {
      tracks = rotateLeft(tracks.filter(Boolean));
      tracks.forEach((track, index) => {
        track.mediaId = FIRST_MEDIA_ID + index;
      });
      views.forEach(reassignIds);
      updateTrackIndexes(directories);
    },
  };
}

/** Returns the ID of `track` under Folder, which its other objects refer to. */
export const getCanonicalId = track => getEntryId(track.parent, track.index);

export const listChildren = parent =>
  parent.entries.flatMap((entry, index) =>
    entry ? [{ id: getEntryId(parent, index), parent, entry }] : [],
  );

/** Calls `visit({id, parent, entry})` for every descendant of `container`. */
export function visitDescendants(container, visit) {
  for (const object of listChildren(container)) {
    visit(object);
    if (isContainer(object.entry)) {
      visitDescendants(object.entry, visit);
    }
  }
}
