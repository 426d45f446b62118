import { createContentDirectoryService } from './mediaServer/contentDirectoryService';
import {
  createContentTree,
  getCanonicalId,
  listChildren,
} from './mediaServer/contentTree';
import { MEDIA_PATH, getTrackUri } from './mediaServer/formatObject';
import { PROPERTY_READERS } from './mediaServer/properties';
import { generateTracks } from './mediaServer/tracks';
import { FAKE_AUDIO_SIGNATURE } from './renderer/fetchMedia';
import { createConnectionManager } from './upnp/connectionManager';
import { createUpnpDevice } from './upnp/upnpDevice';

const DEFAULT_OPTIONS = {
  name: 'Music server',
  modelName: 'Media server',
  deviceType: 'urn:schemas-upnp-org:device:MediaServer:1',
  serviceVersion: 1,
  port: 8200,
  descriptionPath: '/rootDesc.xml',

  /** False reports no capabilities and answers Search with 501. */
  supportsSearch: true,
  searchCapabilities: Object.keys(PROPERTY_READERS),
  /** False matches case-insensitively only in A to Z. */
  foldsUnicodeCase: true,
  /** Search returns a track once for each of the four views. */
  returnsSearchDuplicates: false,
  /** Any other key gives 709. */
  sortCapabilities: [
    'dc:title',
    'dc:date',
    'upnp:class',
    'upnp:album',
    'upnp:originalTrackNumber',
  ],
  ignoresSort: false,
  /** False lists children in database order when SortCriteria is empty. */
  sortsByDefault: true,
  ignoresFilter: false,
  maxPageSize: Infinity,
  /** Every page repeats the first one. */
  ignoresStartingIndex: false,
  getTotalMatches: matchCount => matchCount,
  omitsChildCount: false,
  /** Also interleaves the discs of an album in the default order. */
  omitsDiscNumbers: false,
  unknownObjectFaultCode: 701,
  changesSystemUpdateId: true,
  /** UpdateObject is 'absent', advertised and 'refused', or 'works'. */
  updateObject: 'absent',
};

/** Behavior measured on MiniDLNA 1.3 and Gerbera 1.1. */
const PROFILES = {
  minidlna: {
    foldsUnicodeCase: false,
    omitsDiscNumbers: true,
    updateObject: 'refused',
  },
  gerbera: {
    supportsSearch: false,
    sortCapabilities: [],
    ignoresSort: true,
    ignoresFilter: true,
    unknownObjectFaultCode: 501,
  },
};

function createMediaResponse(track) {
  if (!track || track.isFileMissing) {
    return { status: 404 };
  }
  const { title, artist, album, sampleRateHz, bitDepth, codec } = track;
  const durationSec = track.durationSec ?? undefined;
  const tags = {
    title,
    artist,
    album,
    durationSec,
    sampleRateHz,
    bitDepth,
    codec,
  };
  return {
    status: 200,
    headers: { 'content-type': track.mimeType },
    body: FAKE_AUDIO_SIGNATURE + JSON.stringify(tags),
  };
}

/**
 * A UPnP media server with the views Artist, Album, Genre and Folder.
 *
 * @param {object} [options] Also `DEFAULT_OPTIONS` above.
 * @param {import('./mediaServer/tracks').FakeTrack[]} [options.tracks]
 *   A track with `isFileMissing` is listed but gives 404; one with `isRestricted` is read-only.
 * @param {object} [options.generatedLibrary] The argument of `generateTracks`.
 * @param {'minidlna'|'gerbera'} [options.profile] A set of measured quirks.
 */
export function createFakeMediaServer({
  tracks = [],
  generatedLibrary = { trackCount: 0 },
  profile,
  ...options
} = {}) {
  const device = createUpnpDevice({
    ...DEFAULT_OPTIONS,
    ...PROFILES[profile],
    ...options,
  });
  const tree = createContentTree();
  tracks.forEach(tree.addTrack);
  generateTracks(generatedLibrary).forEach(tree.addTrack);

  const { service, markChanged } = createContentDirectoryService({
    device,
    tree,
  });
  device.addService(service);
  device.addService(
    createConnectionManager({ sourceMimeTypes: ['audio/flac', 'audio/mpeg'] }),
  );
  device.addRoute(MEDIA_PATH, ({ path }) =>
    createMediaResponse(
      tree.findTrack(parseInt(path.slice(MEDIA_PATH.length), 10)),
    ),
  );

  function describeTrack(track) {
    const { parent, index, mediaId, ...tags } = track;
    return {
      ...tags,
      objectId: getCanonicalId(track),
      parentId: parent.id,
      uri: getTrackUri(device.baseUrl, track),
    };
  }

  function findChild(container, title) {
    const child = listChildren(container).find(
      ({ entry }) => entry.title === title,
    );
    if (!child) {
      throw new Error(`Container ${container.id} has no child title=${title}`);
    }
    return child;
  }

  return Object.assign(device, {
    /** Returns the tags, current `uri` and Folder `objectId` of every track. */
    getTracks: () => tree.getTracks().map(describeTrack),

    getTrack: title =>
      describeTrack(tree.getTracks().find(track => track.title === title)),

    /** Returns the current ID of the object at `titlePath`, such as `['Album', 'Tides']`. */
    getObjectId: titlePath =>
      titlePath.reduce(({ entry }, title) => findChild(entry, title), {
        id: tree.root.id,
        entry: tree.root,
      }).id,

    addTracks(newTracks) {
      newTracks.forEach(tree.addTrack);
      markChanged();
    },

    removeTracks(predicate) {
      tree.removeTracks(predicate);
      markChanged();
    },

    /** Changes tags in place; the tracks stay in their containers. */
    updateTracks(predicate, tags) {
      const matchingTracks = tree.getTracks().filter(predicate);
      matchingTracks.forEach(track => Object.assign(track, tags));
      markChanged();
    },

    /** Reassigns IDs and URIs, so that old ones identify other tracks. */
    rebuildDatabase() {
      tree.rebuild();
      markChanged();
    },
  });
}
