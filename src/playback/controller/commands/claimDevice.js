import { selectCanContinuePlayback } from '../../../devices/deviceSelectors';
import { wakeOnInput } from '../../../devices/deviceThunks';
import { prepareForPlayback } from '../../../devices/prepareForPlayback';
import { getInputType } from '../../../devices/sources';
import { readStatusFields } from '../../../devices/statusThunks';
import { getControls } from '../outputs';

/** Reads whether the device is still on, and on the input of `sourceType`. */
export async function canContinueOnDevice(player, sourceType) {
  if (getControls(player)) {
    await player.dispatch(
      readStatusFields(player.deviceId, ['power', 'activeInputId']),
    );
  }
  return selectCanContinuePlayback(player.getState(), sourceType);
}

/**
 * Readies the device for a track of `sourceType` and resolves with whether it
 * may play. Only the user's Play wakes a device or takes it from another input;
 * an automatic start switches between the inputs of our own queue.
 */
export async function claimDevice(player, sourceType, isAutomatic) {
  const { runtime, dispatch, deviceId } = player;
  const previousSourceType = runtime.inputSourceType ?? sourceType;
  const isAllowed = isAutomatic
    ? await canContinueOnDevice(player, previousSourceType)
    : await dispatch(prepareForPlayback({ sourceType }));
  if (!isAllowed) {
    return false;
  }
  const inputType = getInputType(sourceType);
  if (isAutomatic && inputType !== getInputType(previousSourceType)) {
    await dispatch(wakeOnInput(deviceId, ({ type }) => type === inputType));
  }
  runtime.inputSourceType = sourceType;
  return true;
}
