import { createAvTransportService } from './renderer/avTransportService';
import {
  DEFAULT_RENDERER_OPTIONS,
  RENDERER_PROFILES,
} from './renderer/rendererOptions';
import { createRenderingControlService } from './renderer/renderingControlService';
import { createTransport } from './renderer/transport';
import { createConnectionManager } from './upnp/connectionManager';
import { formatTrackMetadata } from './upnp/didl';
import { createUpnpDevice } from './upnp/upnpDevice';

/** The commands of a second control point. They bypass the request log. */
function createOtherController(transport) {
  return {
    /** `track` needs a `uri`; `server.getTracks()` returns suitable ones. */
    async playTrack(track) {
      transport.stop();
      await transport.setUri(track.uri, formatTrackMetadata(track));
      await transport.play();
    },
    setNextTrack: track =>
      transport.setNextUri(track.uri, formatTrackMetadata(track)),
    play: transport.play,
    pause: transport.pause,
    stop: transport.stop,
    seek: transport.seek,
  };
}

/** Adds AVTransport, RenderingControl and ConnectionManager to `device`. */
export function addRendererServices(device, { history, audio }) {
  const { options } = device;
  const transport = createTransport({
    device,
    history,
    onChange: () => avTransport.notifyChange(),
  });
  const avTransport = device.addService(
    createAvTransportService({ options, transport }),
  );
  const renderingControl = createRenderingControlService({ options, audio });
  device.addService(renderingControl.service);
  device.addService(
    createConnectionManager({ sinkMimeTypes: options.sinkMimeTypes }),
  );

  return Object.assign(device, {
    history,
    audio,
    transport,
    otherController: createOtherController(transport),
    addTransportListener: avTransport.addChangeListener,
    /** Changes `audio` as the front panel does, and sends an event. */
    updateAudio: renderingControl.updateAudio,
    getPlayedTitles: () => history.map(entry => entry.title),

    getState() {
      const { state, media, nextMedia, positionSec } = transport.getSnapshot();
      return {
        transportState: state,
        uri: media?.uri ?? null,
        title: media?.item?.title ?? null,
        nextUri: nextMedia?.uri ?? null,
        positionSec,
        ...audio,
      };
    },
  });
}

/**
 * A clock-driven UPnP AV renderer that downloads what it plays. `history` lists
 * what was audible. See `renderer/rendererOptions.js` for the options.
 *
 * @param {object} [options]
 * @param {'gmediarender'|'rygel'} [options.profile] A set of measured quirks.
 */
export function createFakeRenderer({ profile, ...options } = {}) {
  const device = createUpnpDevice({
    ...DEFAULT_RENDERER_OPTIONS,
    ...RENDERER_PROFILES[profile],
    ...options,
  });
  return addRendererServices(device, {
    history: [],
    audio: {
      volume: device.options.volume,
      isMuted: false,
      bass: 0,
      treble: 0,
    },
  });
}
