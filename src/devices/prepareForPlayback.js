import { showMessage } from '../messages/messagesSlice';
import { amplifierPromptChanged } from './deviceActions';
import {
  selectActiveDeviceId,
  selectActiveDevicePreferences,
  selectDevicePreferences,
  selectDeviceStatus,
  selectPairedAmplifier,
  selectSources,
} from './deviceSelectors';
import { rememberSource, wakeDevice, wakeOnInput } from './deviceThunks';
import { PHONE_DEVICE_ID } from './phoneDevice';
import { getInputType } from './sources';
import { readStatusField, runCommand } from './statusThunks';
import { writeVolumeLevel } from './volumeThunks';

/** Holds the one open question about the amplifier's volume. */
export function createAmplifierPrompt({ dispatch }) {
  let resolveAnswer = null;

  /** Closes the question with 'lower', 'keep' or 'cancel'. */
  function answer(choice) {
    if (resolveAnswer) {
      resolveAnswer(choice);
      resolveAnswer = null;
      dispatch(amplifierPromptChanged(null));
    }
  }

  function ask(prompt) {
    answer('cancel');
    return new Promise(resolve => {
      resolveAnswer = resolve;
      dispatch(amplifierPromptChanged(prompt));
    });
  }

  return { ask, answer };
}

/** `choice` is 'lower' (to the limit, then play), 'keep' or 'cancel'. */
export const answerAmplifierPrompt = choice => (dispatch, getState, services) =>
  services.amplifierPrompt.answer(choice);

const readAmplifierLevel = amplifierId => async dispatch => {
  const readLevel = async () =>
    (await dispatch(readStatusField(amplifierId, 'volume')))?.level ?? null;
  // The level is read before waking, except where standby hides it.
  const level = await readLevel();
  if (level !== null) {
    return level;
  }
  await dispatch(wakeDevice(amplifierId));
  return readLevel();
};

/** Resolves with whether playback may start. */
const prepareAmplifier =
  (amplifier, inputId) => async (dispatch, getState, services) => {
    const limit = selectDevicePreferences(getState(), amplifier.id).volumeLimit;
    const level = await dispatch(readAmplifierLevel(amplifier.id)).catch(
      () => undefined,
    );
    if (level === undefined) {
      const text = `${amplifier.name} isn’t answering. Switch it on to hear the music.`;
      dispatch(showMessage({ text }));
      return true;
    }
    const choice =
      level > limit
        ? await services.amplifierPrompt.ask({
            amplifierName: amplifier.name,
            level,
            limit,
          })
        : 'keep';
    if (choice === 'cancel') {
      return false;
    }
    const isPrepared = await dispatch(
      runCommand(amplifier.id, async () => {
        if (choice === 'lower') {
          await dispatch(wakeDevice(amplifier.id));
          await dispatch(writeVolumeLevel(amplifier.id, limit));
        }
        await dispatch(wakeOnInput(amplifier.id, ({ id }) => id === inputId));
      }),
    );
    // An amplifier that could not be turned down must not receive music.
    return isPrepared || choice === 'keep';
  };

/**
 * Readies the active device for the user's Play of a `sourceType` track: wakes
 * it and its paired amplifier and selects their inputs. Resolves with false if
 * the user cancels or the device refuses; the reason has been shown.
 */
export const prepareForPlayback =
  ({ sourceType }) =>
  async (dispatch, getState, services) => {
    const deviceId = selectActiveDeviceId(getState());
    const amplifier = selectPairedAmplifier(getState());
    const isStillActive = () => selectActiveDeviceId(getState()) === deviceId;
    if (deviceId === null) {
      dispatch(showMessage({ text: 'Choose equipment to play on first.' }));
      return false;
    }
    if (amplifier) {
      const { pairedAmpInputId } = selectActiveDevicePreferences(getState());
      if (
        selectDeviceStatus(getState(), amplifier.id).connection === 'connecting'
      ) {
        await services.deviceRegistry.connectDevice(amplifier.id);
      }
      if (!(await dispatch(prepareAmplifier(amplifier, pairedAmpInputId)))) {
        return false;
      }
    }
    const wakePlayer = async () => {
      const inputType = getInputType(sourceType);
      await services.deviceRegistry.connectDevice(deviceId);
      await dispatch(wakeOnInput(deviceId, ({ type }) => type === inputType));
    };
    const isReady =
      isStillActive() &&
      (deviceId === PHONE_DEVICE_ID ||
        (await dispatch(runCommand(deviceId, wakePlayer))));
    if (!isReady || !isStillActive()) {
      return false;
    }
    const source = selectSources(getState()).find(
      ({ type }) => type === sourceType,
    );
    dispatch(rememberSource(deviceId, source?.id ?? null));
    return true;
  };
