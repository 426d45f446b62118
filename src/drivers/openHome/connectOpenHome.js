import { findOpenHomeService } from '../../upnp/deviceDescription';
import { ignoreFault } from '../../upnp/errors';
import { parseSinkMimeTypes } from '../selectResource';
import { subscribeToVariables } from '../subscribeToVariables';
import { connectVolumeControl } from './connectVolumeControl';
import { createDeviceQueue } from './createDeviceQueue';
import {
  createFormatControl,
  createPlaylistOutput,
} from './createPlaylistOutput';
import { createInputControl, createPowerControl } from './productControls';

/** Binds the OpenHome service `name`, or returns null if the device lacks it. */
function bindService({ description, upnpClient }, name) {
  const service = findOpenHomeService(description.services, name);
  if (!service) {
    return null;
  }
  const invoke = (actionName, args) =>
    upnpClient.invokeAction(service, actionName, args);
  return {
    baseUrl: service.controlUrl,
    invoke,
    readValue: async actionName => (await invoke(actionName)).Value,
    writeValue: (actionName, value) => invoke(actionName, { Value: value }),
    subscribe: (variableNames, onChange) =>
      subscribeToVariables(upnpClient, service, variableNames, onChange),
  };
}

/** @type {Driver} */
export async function connectOpenHome(context) {
  const [product, playlist, volume, info, time] = [
    'Product',
    'Playlist',
    'Volume',
    'Info',
    'Time',
  ].map(name => bindService(context, name));
  if (!product && !playlist) {
    return null;
  }
  const [volumeControl, sinkList] = await Promise.all([
    volume && connectVolumeControl(volume),
    playlist && ignoreFault(playlist.readValue('ProtocolInfo')),
  ]);
  const deviceQueue =
    playlist && createDeviceQueue(playlist, parseSinkMimeTypes(sinkList));
  return {
    controls: {
      deviceQueue,
      output:
        playlist && createPlaylistOutput({ playlist, info, time, deviceQueue }),
      volume: volumeControl,
      power: product && createPowerControl(product),
      inputs:
        product &&
        createInputControl(product, playlist ? 'Playlist' : 'UpnpAv'),
      format: info && createFormatControl(info),
    },
  };
}
