import { addServerTools } from '../../fakes/faceplateProtocol/addServerTools';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';

export const READ_MS = 1000;
export const TRACK_MS = 10000;
/** Long enough for the whole disc and the poll after it. */
export const RIP_MS = READ_MS + 3 * TRACK_MS + 5000;

export const LIBRARY_TRACKS = createAlbumTracks(['Ebb', 'Flow', 'Slack'], {
  album: 'Tides',
  artist: 'Ines Marlowe',
  year: 1975,
});
export const DISC_TRACKS = createAlbumTracks(['Pavane', 'Galliard', 'Round'], {
  album: 'Courtyard Dances',
  artist: 'Ensemble Aubrel',
  year: 2009,
});
const BACKUP_SOURCE = {
  id: 'backup-1',
  type: 'backup',
  name: 'Weekly backup',
  tracks: [
    ...createAlbumTracks(['North', 'South'], { album: 'Compass' }),
    LIBRARY_TRACKS[0],
  ],
};

/** A server with every tool, one album, a disc and a backup. */
export function createToolServer(toolOptions, serverOptions) {
  const server = createFakeMediaServer({
    name: 'Attic server',
    tracks: LIBRARY_TRACKS,
    updateObject: 'works',
    ...serverOptions,
  });
  return addServerTools(server, {
    disc: DISC_TRACKS,
    importSources: [BACKUP_SOURCE],
    dacName: 'Walnut DAC',
    readMs: READ_MS,
    ripTrackMs: TRACK_MS,
    ...toolOptions,
  });
}
