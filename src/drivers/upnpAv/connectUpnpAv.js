import { findOpenHomeService } from '../../upnp/deviceDescription';
import { isPermanentFailure } from '../../upnp/errors';
import { parseSinkMimeTypes } from '../selectResource';
import { connectTagEditing } from './connectTagEditing';
import { createAvTransportOutput } from './createAvTransportOutput';
import { createToneControl, createVolumeControl } from './renderingControl';

// Assumed for a service whose description is missing or unreadable.
const COMMON_SERVICE_DESCRIPTION = {
  actionNames: [
    'Pause',
    'Seek',
    'GetVolume',
    'SetVolume',
    'GetMute',
    'SetMute',
  ],
  ranges: {},
};

/** Binds `service` to its description and to transport instance 0. */
async function connectService(upnpClient, service) {
  const { actionNames, ranges } = await upnpClient
    .getServiceDescription(service)
    .catch(error => {
      if (!isPermanentFailure(error)) {
        throw error;
      }
      return COMMON_SERVICE_DESCRIPTION;
    });
  return {
    upnpClient,
    service,
    ranges,
    hasAction: actionName => actionNames.includes(actionName),
    invoke: (actionName, args) =>
      upnpClient.invokeAction(service, actionName, { InstanceID: 0, ...args }),
  };
}

async function readSinkMimeTypes(upnpClient, connectionManager) {
  // The list only refines the choice of resource, so a failure is tolerated.
  const outputs = await upnpClient
    .invokeAction(connectionManager, 'GetProtocolInfo')
    .catch(() => null);
  return parseSinkMimeTypes(outputs?.Sink);
}

/** @type {Driver} */
export async function connectUpnpAv({ description, upnpClient }) {
  if (description.role === 'server') {
    const tagEditing = await connectTagEditing({ description, upnpClient });
    return { controls: { tagEditing } };
  }
  if (description.role !== 'renderer') {
    return null;
  }
  const { AVTransport, RenderingControl, ConnectionManager } =
    description.services;
  const needsOutput =
    AVTransport && !findOpenHomeService(description.services, 'Playlist');
  const [transport, rendering, sinkMimeTypes] = await Promise.all([
    needsOutput && connectService(upnpClient, AVTransport),
    RenderingControl && connectService(upnpClient, RenderingControl),
    needsOutput && ConnectionManager
      ? readSinkMimeTypes(upnpClient, ConnectionManager)
      : [],
  ]);
  const tone = rendering && createToneControl(rendering);
  return {
    modelClass: tone ? 'networkAmp' : null,
    controls: {
      output: transport && createAvTransportOutput(transport, sinkMimeTypes),
      volume: rendering && createVolumeControl(rendering),
      tone,
    },
  };
}
