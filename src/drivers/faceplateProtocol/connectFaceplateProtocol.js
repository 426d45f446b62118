import { UpnpRefusedError } from '../../upnp/errors';
import { connectTagEditing } from '../upnpAv/connectTagEditing';
import { createFormatControl, createRoomTuningControl } from './deviceControls';
import {
  createImportControl,
  createJobsControl,
  createRipControl,
} from './jobControls';
import {
  createServerSettingsControl,
  createUsbAudioControl,
} from './serverControls';

const SERVICE_TYPE_PREFIX = 'urn:faceplate-app:service:';
const MODEL_CLASSES = [
  'networkPlayer',
  'networkAmp',
  'cdSystem',
  'cdAmp',
  'compactSystem',
  'musicServer',
];
const REFUSAL_REASONS_BY_FAULT = {
  801: 'busy',
  802: 'noMedia',
  803: 'storageFull',
  804: 'unknownJob',
};

/** Returns `invoke(actionName, args)` for service `name`, or null without it. */
function bindService({ description, upnpClient }, name) {
  const service = description.services[name];
  if (!service?.serviceType.startsWith(SERVICE_TYPE_PREFIX)) {
    return null;
  }
  return async function invoke(actionName, args) {
    try {
      return await upnpClient.invokeAction(service, actionName, args);
    } catch (error) {
      const reason = REFUSAL_REASONS_BY_FAULT[error.faultCode];
      throw reason
        ? Object.assign(new UpnpRefusedError(error.message), { reason })
        : error;
    }
  };
}

/**
 * Supplies the services of docs/faceplate-protocol.md, which the description
 * lists.
 *
 * @type {Driver}
 */
export async function connectFaceplateProtocol(context) {
  const { extensions, descriptionUrl } = context.description;
  const createControl = (serviceName, create) => {
    const invoke = bindService(context, serviceName);
    return invoke && create(invoke, descriptionUrl);
  };
  const jobs = createControl('Jobs', createJobsControl);
  // Before its first rip or import, a server has no container to probe.
  const tagEditing =
    jobs && context.description.services.ContentDirectory
      ? await connectTagEditing(context, { isKnownWritable: true })
      : null;
  return {
    modelClass: MODEL_CLASSES.find(
      modelClass => modelClass === extensions.X_faceplateModelClass,
    ),
    controls: {
      roomTuning: createControl('RoomTuning', createRoomTuningControl),
      format: createControl('AudioFormat', createFormatControl),
      jobs,
      tagEditing,
      rip: jobs && createControl('Ripper', createRipControl),
      import: jobs && createControl('Importer', createImportControl),
      usbAudio: createControl('UsbAudio', createUsbAudioControl),
      serverSettings: createControl('Storage', createServerSettingsControl),
    },
  };
}
