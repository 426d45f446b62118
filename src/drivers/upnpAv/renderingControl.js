import { ignoreFault } from '../../upnp/errors';
import { parseBoolean, parseInteger } from '../../upnp/values';
import {
  convertFromNativeTone,
  convertFromNativeVolume,
  convertToNativeTone,
  convertToNativeVolume,
  getVolumeStepSize,
} from '../ranges';
import { subscribeToVariables } from '../subscribeToVariables';

const MASTER_CHANNEL = { Channel: 'Master' };
const DEFAULT_VOLUME_RANGE = { min: 0, max: 100, step: 1 };
const DEFAULT_TONE_RANGE = { min: -10, max: 10, step: 1 };
const VARIABLE_NAMES_BY_BAND = { bass: 'Bass', treble: 'Treble' };

/** @returns {?VolumeControl} Null on a device with a fixed output level. */
export function createVolumeControl({
  upnpClient,
  service,
  ranges,
  hasAction,
  invoke,
}) {
  if (!hasAction('GetVolume') || !hasAction('SetVolume')) {
    return null;
  }
  const range = ranges.Volume ?? DEFAULT_VOLUME_RANGE;
  // Set if our mute has reset the level to 0, until another level is known.
  let levelBeforeMute = null;

  async function getVolume() {
    const [volumeOutputs, muteOutputs] = await Promise.all([
      invoke('GetVolume', MASTER_CHANNEL),
      hasAction('GetMute')
        ? ignoreFault(invoke('GetMute', MASTER_CHANNEL))
        : null,
    ]);
    const level = convertFromNativeVolume(
      parseInteger(volumeOutputs.CurrentVolume),
      range,
    );
    const isMuted = parseBoolean(muteOutputs?.CurrentMute);
    if (level > 0) {
      levelBeforeMute = null;
    }
    // A zero read while muted may be the effect of the mute.
    return { level: isMuted && level === 0 ? null : level, isMuted };
  }

  function setLevel(level) {
    levelBeforeMute = null;
    return invoke('SetVolume', {
      ...MASTER_CHANNEL,
      DesiredVolume: convertToNativeVolume(level, range),
    });
  }

  const sendMute = isMuted =>
    invoke('SetMute', { ...MASTER_CHANNEL, DesiredMute: isMuted });

  async function mute() {
    // A failed reading must not fail the mute.
    const readLevel = async () => (await getVolume().catch(() => null))?.level;
    const level = await readLevel();
    await sendMute(true);
    if (level > 0 && (await readLevel()) === null) {
      levelBeforeMute = level;
    }
  }

  return {
    stepSize: getVolumeStepSize(range),
    getVolume,
    getLevelBeforeMute: () => levelBeforeMute,
    setLevel,
    setMuted: isMuted => (isMuted ? mute() : sendMute(false)),
    subscribe: onChange =>
      subscribeToVariables(upnpClient, service, ['Volume', 'Mute'], onChange),
  };
}

/** @returns {?ToneControl} Bass and treble are an extension of the standard. */
export function createToneControl({ ranges, hasAction, invoke }) {
  const bands = Object.keys(VARIABLE_NAMES_BY_BAND).filter(band => {
    const name = VARIABLE_NAMES_BY_BAND[band];
    return hasAction(`Get${name}`) && hasAction(`Set${name}`);
  });
  if (bands.length === 0) {
    return null;
  }

  async function readBand(band) {
    if (!bands.includes(band)) {
      return null;
    }
    const name = VARIABLE_NAMES_BY_BAND[band];
    const outputs = await invoke(`Get${name}`);
    return convertFromNativeTone(
      parseInteger(outputs[`Current${name}`]),
      ranges[name] ?? DEFAULT_TONE_RANGE,
    );
  }

  return {
    bands,
    async getTone() {
      const [bass, treble] = await Promise.all([
        readBand('bass'),
        readBand('treble'),
      ]);
      return { bass, mid: null, treble };
    },
    setBand(band, value) {
      const name = VARIABLE_NAMES_BY_BAND[band];
      return invoke(`Set${name}`, {
        [`Desired${name}`]: convertToNativeTone(
          value,
          ranges[name] ?? DEFAULT_TONE_RANGE,
        ),
      });
    },
  };
}
