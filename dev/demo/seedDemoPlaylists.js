import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { connectServerLookup } from '../../src/library/resolution/createServerLookup';
import { loadPlaylists } from '../../src/playlists/playlistThunks';

const DAY_MS = 24 * 60 * 60 * 1000;
const PHONE_TRACK = null;

// A title names a track, or else an album.
const DEMO_PLAYLISTS = [
  {
    name: 'Evening',
    ageDays: 0,
    titles: [
      'Salt Meadow',
      'Shutters Half Open',
      'Pilot Lights',
      'Foxglove',
      PHONE_TRACK,
      'Last Tram Home',
      'Sarabande in Amber',
      PHONE_TRACK,
      'Heron at Dusk',
      'Ember Days',
      PHONE_TRACK,
      'Breakwater',
    ],
  },
  {
    name: 'Sunday kitchen',
    ageDays: 1,
    titles: [
      'Postcards: A Label Sampler',
      'Birch and Ember',
      'Carrier Signal',
      'Noon Terrace',
    ],
  },
  {
    name: 'Speaker test',
    ageDays: 6,
    titles: ['Speaker Test Tones', 'Thin Air', 'Second Set', 'Northern Gigue'],
  },
  {
    name: 'Quiet piano',
    ageDays: 13,
    titles: ['Altitude Studies', 'Ballads at Nine', 'Slack Water', 'Thaw'],
  },
  {
    name: 'Strings for rain',
    ageDays: 29,
    titles: ['Prelude in Grey', 'Slow Allemande'],
  },
  {
    name: 'Dinner with friends',
    ageDays: 41,
    titles: ['Field Notes', 'Test Card', 'Mooring', 'Afternoon Rooms'],
  },
];

/** Thunk that stores playlists of the demo servers' and the phone's tracks. */
export function seedDemoPlaylists({ devices }) {
  return async (dispatch, getState, services) => {
    async function listServerTracks(server) {
      await dispatch(addDeviceByUrl(server.descriptionUrl));
      const lookup = await connectServerLookup(server.udn, services);
      const tracks = await lookup.listAllTracks();
      return tracks.filter(track => track.containerTitlePath[0] === 'Album');
    }

    const serverTracks = [
      ...(await listServerTracks(devices.musicServer)),
      ...(await listServerTracks(devices.studyServer)),
    ];
    const phoneTracks = await services.phoneLibrary.getAllTracks();
    const findTracks = (title, index) =>
      title === PHONE_TRACK
        ? phoneTracks.slice(index, index + 1)
        : serverTracks.filter(track =>
            [track.title, track.album].includes(title),
          );

    await services.playlistRepository.createPlaylists({
      drafts: DEMO_PLAYLISTS.map(({ name, ageDays, titles }) => ({
        name,
        updatedAtMs: Date.now() - ageDays * DAY_MS,
        entries: titles.flatMap(findTracks).map(track => ({ track })),
      })),
    });
    await dispatch(loadPlaylists());
  };
}
