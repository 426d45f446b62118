import { addAudioFormat } from '../../test/fakes/faceplateProtocol/addAudioFormat';
import { addRoomTuning } from '../../test/fakes/faceplateProtocol/addRoomTuning';
import { createFakeMediaServer } from '../../test/fakes/fakeMediaServer';
import { createFakeNetwork } from '../../test/fakes/fakeNetwork';
import { createFakeOpenHomeRenderer } from '../../test/fakes/fakeOpenHomeRenderer';
import { createFakeRenderer } from '../../test/fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../../test/fakes/fakeYamahaDevice';
import { addDemoServerTools } from './addDemoServerTools';
import { createDemoMedia } from './demoMedia';
import { addPanelActions } from './panelActions';

const SHARED_OPTIONS = { manufacturer: 'Example Audio', maxRequestCount: 500 };

function createDevices(media) {
  const { usbStick, disc } = media;
  const createSystem = options =>
    createFakeYamahaDevice({ ...SHARED_OPTIONS, ...options });
  const createServer = options =>
    createFakeMediaServer({ ...SHARED_OPTIONS, ...options });
  return {
    livingRoom: createSystem({
      name: 'Living room',
      model: 'networkAmp',
      volume: 38,
      usbStick,
    }),
    bedroom: createSystem({
      name: 'Bedroom',
      model: 'compactSystem',
      volume: 15,
    }),
    kitchen: createSystem({
      name: 'Kitchen',
      model: 'cdSystem',
      power: 'standby',
      disc,
    }),
    library: createSystem({
      name: 'Library',
      model: 'networkPlayer',
      power: 'standby',
    }),
    studio: createSystem({
      name: 'Studio',
      model: 'cdAmp',
      volume: 56,
      usbStick,
      disc,
    }),
    diningRoom: createFakeOpenHomeRenderer({
      ...SHARED_OPTIONS,
      name: 'Dining room',
      hasUpnpAv: true,
    }),
    workshop: createFakeRenderer({ ...SHARED_OPTIONS, name: 'Workshop' }),
    musicServer: createServer({
      name: 'Attic server',
      tracks: media.mainTracks,
      updateObject: 'works',
    }),
    studyServer: createServer({
      name: 'Study server',
      tracks: media.studyTracks,
      supportsSearch: false,
    }),
    archiveServer: createServer({
      name: 'Archive server',
      tracks: media.archiveTracks,
    }),
  };
}

/**
 * The demo home: one device of each model class, an OpenHome player, a plain
 * renderer and three servers.
 *
 * @param {object} [options]
 * @param {string} [options.artBaseUrl] The origin that serves dev/demo/covers.
 * @param {(fileName: string) => string} [options.getArtUrl] Overrides `artBaseUrl`.
 */
export function createDemoNetwork({
  artBaseUrl = 'http://127.0.0.1',
  getArtUrl = fileName => `${artBaseUrl}/dev/demo/covers/${fileName}`,
  latencyMs = 0,
  archiveTrackCount = 12840,
} = {}) {
  const network = createFakeNetwork({ latencyMs });
  const media = createDemoMedia({ getArtUrl, archiveTrackCount });
  const devices = createDevices(media);
  addRoomTuning(devices.bedroom, { mode: 'nearWall' });
  addAudioFormat(devices.library);
  addDemoServerTools(devices.musicServer, media);
  addPanelActions({ network, devices, media });

  /** Removes every device from the network, or puts them all back. */
  function setEmpty(isEmpty) {
    Object.values(devices).forEach(network.removeDevice);
    if (!isEmpty) {
      Object.values(devices).forEach(device => network.addDevice(device));
    }
  }

  setEmpty(false);
  return { network, devices, media, setEmpty };
}
