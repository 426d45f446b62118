import { showMessage } from '../../messages/messagesSlice';
import {
  selectActiveDeviceId,
  selectDevicePreferences,
  selectDeviceStatus,
} from '../deviceSelectors';
import { wakeDevice, wakeOnInput } from '../deviceThunks';
import { readStatusField, runCommand } from '../statusThunks';
import { enforceVolumeLimit } from '../volumeThunks';

/** `choice` is 'lower' (to the limit, then play), 'keep' or 'cancel'. */
export const answerAmplifierPrompt = choice => (dispatch, getState, services) =>
  services.amplifierPrompt.answer(choice);

/**
 * Resolves with the level at which the amplifier would play. One that already
 * reports a level above `limit` stays in standby.
 */
const readAmplifierLevel =
  (amplifierId, inputId, limit) => async (dispatch, getState, services) => {
    const readField = name => dispatch(readStatusField(amplifierId, name));
    if (
      selectDeviceStatus(getState(), amplifierId).connection === 'connecting'
    ) {
      await services.deviceRegistry.connectDevice(amplifierId);
    }
    const [power, activeInputId, volume] = await Promise.all(
      ['power', 'activeInputId', 'volume'].map(readField),
    );
    if (power === 'standby' || activeInputId !== inputId) {
      // An accepted level holds only while the player stays audible.
      services.amplifierPrompt.reset();
    }
    if (power !== 'standby' || volume?.level > limit) {
      return volume?.level ?? null;
    }
    // Standby may hide the level, and waking may change it.
    await dispatch(wakeDevice(amplifierId));
    return (await readField('volume'))?.level ?? null;
  };

/**
 * Wakes the paired `amplifier` on `inputId`, asking first if it is above its
 * volume limit. Resolves with whether playback may start.
 */
export const prepareAmplifier =
  (amplifier, inputId) => async (dispatch, getState, services) => {
    const playerId = selectActiveDeviceId(getState());
    const limit = selectDevicePreferences(getState(), amplifier.id).volumeLimit;
    let level;
    try {
      level = await dispatch(readAmplifierLevel(amplifier.id, inputId, limit));
    } catch {
      const text = `${amplifier.name} isn’t answering. Switch it on to hear the music.`;
      dispatch(showMessage({ text }));
      return true;
    }
    if (selectActiveDeviceId(getState()) !== playerId) {
      return false;
    }
    const prompt = { amplifierName: amplifier.name, level, limit };
    const choice =
      level > limit ? await services.amplifierPrompt.ask(prompt) : 'keep';
    if (choice === 'cancel') {
      return false;
    }
    const isPrepared = await dispatch(
      runCommand(amplifier.id, async () => {
        if (choice === 'lower') {
          await dispatch(wakeDevice(amplifier.id));
          await dispatch(enforceVolumeLimit(amplifier.id));
        }
        await dispatch(wakeOnInput(amplifier.id, ({ id }) => id === inputId));
      }),
    );
    // An amplifier that could not be turned down must not receive music.
    return isPrepared || choice === 'keep';
  };
