import { addRendererServices, createFakeRenderer } from './fakeRenderer';
import { createPlaylist } from './openHome/playlist';
import {
  createInfoService,
  createPlaylistService,
  createTimeService,
} from './openHome/playlistServices';
import {
  createProductService,
  createVolumeService,
} from './openHome/productServices';
import { DEFAULT_RENDERER_OPTIONS } from './renderer/rendererOptions';
import { formatTrackMetadata, parseTrackMetadata } from './upnp/didl';
import { createUpnpDevice } from './upnp/upnpDevice';

const DEFAULT_OPTIONS = {
  ...DEFAULT_RENDERER_OPTIONS,
  name: 'Streamer',
  modelName: 'Network streamer',
  port: 55178,
  power: 'on',
  maxTrackCount: 1000,
  /** VolumeLimit; higher values are clamped. */
  maxVolume: null,
  sources: [
    { name: 'Playlist', type: 'Playlist' },
    { name: 'UPnP', type: 'UpnpAv', isVisible: false },
    { name: 'Turntable', type: 'Analog' },
    { name: 'Television', type: 'Digital' },
  ],
};

/** The commands of a second control point. They bypass the request log. */
function createOtherController(playlist) {
  const insertTrack = (track, afterId = playlist.entries.at(-1)?.id ?? 0) =>
    playlist.insertEntry({
      afterId,
      uri: track.uri,
      metadata: formatTrackMetadata(track),
    });
  return {
    /** Appends `track` unless `afterId` is given, and returns the new entry's ID. */
    insertTrack,
    /** Replaces the playlist with `track`. */
    playTrack(track) {
      playlist.deleteAll();
      playlist.playEntry(insertTrack(track));
    },
    deleteEntry: playlist.deleteEntry,
    deleteAll: playlist.deleteAll,
    playEntry: playlist.playEntry,
    skipNext: () => playlist.skipBy(1),
    play: playlist.play,
    pause: playlist.pause,
    stop: playlist.stop,
    seek: playlist.seek,
  };
}

/**
 * A renderer with the OpenHome Product, Playlist, Info, Time and Volume services.
 * It stores the shuffle flag but always plays in list order.
 *
 * @param {object} [deviceOptions] Also `DEFAULT_OPTIONS` above.
 * @param {boolean} [deviceOptions.hasUpnpAv] Lists the UPnP AV services in the same description.
 */
export function createFakeOpenHomeRenderer({
  hasUpnpAv = false,
  ...deviceOptions
} = {}) {
  const device = createUpnpDevice({
    ...DEFAULT_OPTIONS,
    ...(!hasUpnpAv && { deviceType: 'urn:av-openhome-org:device:Source:1' }),
    ...deviceOptions,
  });
  const { options } = device;
  const history = [];
  const audio = { volume: options.volume, isMuted: false };
  const state = { power: options.power, sourceIndex: 0 };
  if (hasUpnpAv) {
    addRendererServices(device, { history, audio });
  }

  const playlist = createPlaylist({
    device,
    history,
    onChange: () => playlistServices.forEach(service => service.notifyChange()),
    onStart: () =>
      selectSource(
        options.sources.findIndex(({ type }) => type === 'Playlist'),
      ),
  });
  const playlistServices = [
    createPlaylistService({ options, playlist }),
    createInfoService(playlist),
    createTimeService(playlist),
  ];
  const product = createProductService({
    options,
    state,
    setPower,
    selectSource,
  });
  const volume = createVolumeService({ options, audio, updateAudio });
  [product, ...playlistServices].forEach(device.addService);
  if (options.hasVolume) {
    device.addService(volume);
  }

  function setPower(power) {
    state.power = power;
    if (power === 'standby') {
      playlist.stop();
    }
    product.notifyChange();
  }

  /** As on real devices, selecting a source also leaves standby. */
  function selectSource(sourceIndex) {
    if (sourceIndex !== state.sourceIndex) {
      playlist.stop();
    }
    state.sourceIndex = sourceIndex;
    setPower('on');
  }

  function updateAudio(changes) {
    Object.assign(audio, changes);
    volume.notifyChange();
  }

  const getEntryTitle = entry => parseTrackMetadata(entry.metadata).title;

  return Object.assign(device, {
    history,
    audio,
    state,
    playlist,
    setPower,
    selectSource,
    updateAudio,
    otherController: createOtherController(playlist),
    getPlayedTitles: () => history.map(entry => entry.title),
    getQueuedTitles: () => playlist.entries.map(getEntryTitle),
    getState: () => ({
      transportState: playlist.getTransportState(),
      entryId: playlist.getCurrentEntry()?.id ?? null,
      uri: playlist.getCurrentEntry()?.uri ?? null,
      title: playlist.getAudibleItem()?.title ?? null,
      positionSec: playlist.getPositionSec(),
      ...audio,
    }),
  });
}

/**
 * The second root device that some OpenHome products announce from the same
 * address: a UPnP AV renderer without gapless playback. Add `device` first.
 */
export function createFakeUpnpAvCompanion(device) {
  return createFakeRenderer({
    name: `${device.name}: UPnP AV`,
    manufacturer: device.options.manufacturer,
    modelName: device.options.modelName,
    address: device.address,
    port: device.port + 1,
    supportsNextUri: false,
  });
}
