import { ignoreFault, isPermanentFailure } from '../../upnp/errors';
import { replaceHost, resolveHttpUrl } from '../../upnp/urls';
import { createApiClient } from './createApiClient';
import { createCdControl } from './createCdControl';
import { createInputControl } from './createInputControl';
import { createSettingsControl } from './createSettingsControl';
import { createStreamingControl } from './createStreamingControl';
import { createUsbControl } from './createUsbControl';
import { parseFeatures } from './parseFeatures';
import {
  createFormatControl,
  createPowerControl,
  createSleepTimerControl,
  createToneControl,
  createVolumeControl,
} from './zoneControls';

// Values of category_code: AV and stereo receivers; soundbar, mini and desktop systems.
const RECEIVER_CATEGORIES = [1, 3];
const SPEAKER_SYSTEM_CATEGORIES = [2, 5, 6];
const UNSUPPORTED_REQUEST_CODE = 3;

function getApiBaseUrl({ extensions, descriptionUrl, host }) {
  const { X_URLBase: urlBase, X_yxcControlURL: controlPath } = extensions;
  const url =
    controlPath && resolveHttpUrl(controlPath, urlBase || descriptionUrl);
  return url ? replaceHost(url, host).replace(/\/?$/, '/') : null;
}

function getModelClass(categoryCode, features, controls) {
  if (controls.cd) {
    return RECEIVER_CATEGORIES.includes(categoryCode) ? 'cdAmp' : 'cdSystem';
  }
  if (!controls.volume) {
    return 'networkPlayer';
  }
  // Older firmware has no category. Systems with speakers have the equalizer.
  const hasSpeakers = categoryCode
    ? SPEAKER_SYSTEM_CATEGORIES.includes(categoryCode)
    : features.hasFunction('equalizer');
  return hasSpeakers ? 'compactSystem' : 'networkAmp';
}

function createControls(api, features, deviceId) {
  const hasInput = id => features.inputs.some(input => input.id === id);
  // A receiver's "cd" input may be only a pair of sockets.
  const hasCdPlayer = features.inputs.some(
    input => input.playInfoType === 'cd',
  );
  return {
    power: createPowerControl(api, features),
    volume: createVolumeControl(api, features),
    tone: createToneControl(api, features),
    sleepTimer: createSleepTimerControl(api, features),
    format: createFormatControl(api, features),
    inputs: createInputControl(api, features),
    settings: createSettingsControl(api, features),
    usb: hasInput('usb') ? createUsbControl(api, features, deviceId) : null,
    cd: hasCdPlayer ? createCdControl(api, deviceId) : null,
    streaming: hasInput('spotify')
      ? createStreamingControl(api, deviceId)
      : null,
  };
}

/** @type {Driver} */
export async function connectYamaha({ description, http }) {
  const baseUrl = description.role === 'renderer' && getApiBaseUrl(description);
  if (!baseUrl) {
    return null;
  }
  const api = createApiClient(http, baseUrl);
  try {
    const [featureResponse, deviceInfo] = await Promise.all([
      api.read('system/getFeatures'),
      ignoreFault(api.read('system/getDeviceInfo')),
    ]);
    const features = parseFeatures(featureResponse);
    const controls = createControls(api, features, description.udn);
    return {
      modelClass: getModelClass(deviceInfo?.category_code, features, controls),
      controls,
    };
  } catch (error) {
    // A device without a working API is still a plain renderer.
    if (
      isPermanentFailure(error) ||
      error.faultCode === UNSUPPORTED_REQUEST_CODE
    ) {
      return null;
    }
    throw error;
  }
}
