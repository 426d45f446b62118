import { describeError } from '../messages/describeError';
import { showMessage } from '../messages/messagesSlice';
import { createDeviceError } from './deviceErrors';
import { selectActiveDeviceId, selectDeviceStatus } from './deviceSelectors';
import {
  readActiveInput,
  refreshStatusFields,
  writeStatusField,
} from './statusThunks';
import { MAX_TONE_LEVEL, selectTone } from './toneSelectors';

const isToneLevel = level =>
  Number.isInteger(level) && Math.abs(level) <= MAX_TONE_LEVEL;

/**
 * Sets the bands in `levels`, such as `{bass: 4}`, each from -10 to +10.
 * Resolves with false, having sent nothing, while tone is locked. A failed write
 * restores the device's values.
 */
export const setToneLevels = levels => async (dispatch, getState, services) => {
  const { target, bands, lockReason } = selectTone(getState());
  const changes = Object.entries(levels);
  const isValid = changes.every(
    ([band, level]) => bands.includes(band) && isToneLevel(level),
  );
  if (lockReason !== null || !isValid) {
    return false;
  }

  const deviceIds = [...new Set([target.id, selectActiveDeviceId(getState())])];

  async function sendLevels(controls) {
    // An input may have been switched on a device since the last poll.
    const inputs = await Promise.all(
      deviceIds.map(deviceId => dispatch(readActiveInput(deviceId))),
    );
    if (inputs.some(input => input?.type === 'bluetooth')) {
      throw createDeviceError(
        'refused',
        `One of deviceIds=${deviceIds} is on a Bluetooth input`,
      );
    }
    for (const [band, level] of changes) {
      await controls.tone.setBand(band, level);
    }
  }

  const tone = { ...selectDeviceStatus(getState(), target.id).tone, ...levels };
  try {
    await dispatch(
      writeStatusField(target.id, 'tone', tone, controls =>
        services.runToneTask(() => sendLevels(controls)),
      ),
    );
    return true;
  } catch (error) {
    const text = `Tone wasn’t changed. ${describeError(error, target.name)}`;
    dispatch(showMessage({ text }));
    return false;
  } finally {
    dispatch(refreshStatusFields(target.id, ['tone']));
  }
};

export const resetTone = () => (dispatch, getState) => {
  const { bands } = selectTone(getState());
  return dispatch(
    setToneLevels(Object.fromEntries(bands.map(band => [band, 0]))),
  );
};
