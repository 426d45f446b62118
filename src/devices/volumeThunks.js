import { devicePreferencesChanged } from './deviceActions';
import { createDeviceError } from './deviceErrors';
import {
  selectDevicePreferences,
  selectIsDeviceOn,
  selectVolume,
} from './deviceSelectors';
import {
  readStatusField,
  requireControls,
  runCommand,
  writeStatusField,
} from './statusThunks';

const MAX_LEVEL = 100;
const TAP_STEP_SIZE = 2;

const selectLimit = (state, deviceId) =>
  selectDevicePreferences(state, deviceId).volumeLimit;

/** Resolves with a fresh reading, or with null if a newer command supersedes it. */
const readVolume = deviceId => (dispatch, getState, services) =>
  services.volumeWriter.readAfterCommands(() =>
    dispatch(readStatusField(deviceId, 'volume')),
  );

const writeVolume =
  (deviceId, kind, changes, send) => async (dispatch, getState, services) => {
    const { deviceId: targetId, level, isMuted } = selectVolume(getState());
    if (deviceId !== targetId) {
      throw createDeviceError(
        'aborted',
        `deviceId=${deviceId} no longer controls the volume`,
      );
    }
    const value = { level, isMuted, ...changes };
    return dispatch(
      writeStatusField(deviceId, 'volume', value, controls =>
        services.volumeWriter.enqueue(kind, () => send(controls.volume)),
      ),
    );
  };

/** Every level reaches a device through here, within its limit. Rejects on failure. */
const writeVolumeLevel = (deviceId, level) => (dispatch, getState) => {
  const getLimitedLevel = () =>
    Math.min(Math.max(Math.round(level), 0), selectLimit(getState(), deviceId));
  return dispatch(
    writeVolume(deviceId, 'level', { level: getLimitedLevel() }, volume =>
      volume.setLevel(getLimitedLevel()),
    ),
  );
};

/** Runs `task(deviceId)` for the device that controls the volume, if any. */
const runVolumeCommand = task => async (dispatch, getState) => {
  const { deviceId } = selectVolume(getState());
  return (
    deviceId !== null && dispatch(runCommand(deviceId, () => task(deviceId)))
  );
};

/** Sets `level`, 0 to 100. Resolves with whether the device received it. */
export const setVolume = level => async dispatch =>
  Number.isFinite(level) &&
  dispatch(
    runVolumeCommand(deviceId => dispatch(writeVolumeLevel(deviceId, level))),
  );

/**
 * Moves the volume one step in `direction`, +1 or -1, from a fresh reading.
 * Steps requested meanwhile are ignored, so they cannot pile up on a slow device.
 */
export const stepVolume = direction => (dispatch, getState, services) => {
  async function applyStep(deviceId) {
    const volume = await dispatch(readVolume(deviceId));
    // Some devices report a false level while muted.
    if (volume === null || volume.level === null || volume.isMuted) {
      return;
    }
    const { level } = volume;
    if (direction < 0 || level < selectLimit(getState(), deviceId)) {
      const { stepSize } = requireControls(services, deviceId).volume;
      const step = Math.max(TAP_STEP_SIZE, stepSize ?? 1);
      await dispatch(writeVolumeLevel(deviceId, level + direction * step));
    }
  }
  return services.runDeviceTaskOnce('volumeStep', () =>
    dispatch(runVolumeCommand(applyStep)),
  );
};

/** Lowers the volume to the limit if a fresh reading is above it. Rejects on failure. */
export const enforceVolumeLimit = deviceId => async (dispatch, getState) => {
  const limit = selectLimit(getState(), deviceId);
  if (limit === MAX_LEVEL) {
    return;
  }
  const volume = await dispatch(readVolume(deviceId));
  if (volume?.level > limit) {
    await dispatch(writeVolumeLevel(deviceId, limit));
  }
};

const writeMuted = (deviceId, isMuted) =>
  writeVolume(deviceId, 'mute', { isMuted }, volume =>
    volume.setMuted(isMuted),
  );

/** Unmutes, and restores the level on a device whose mute has reset it to 0. */
const unmuteDevice = deviceId => async (dispatch, getState, services) => {
  await dispatch(enforceVolumeLimit(deviceId));
  await dispatch(writeMuted(deviceId, false));
  const { volume } = requireControls(services, deviceId);
  const levelBeforeMute = volume.getLevelBeforeMute?.();
  if (levelBeforeMute && (await dispatch(readVolume(deviceId)))?.level === 0) {
    await dispatch(writeVolumeLevel(deviceId, levelBeforeMute));
  } else {
    // A device that reports level 0 while muted shows its real level only now.
    await dispatch(enforceVolumeLimit(deviceId));
  }
};

export const setMuted = isMuted => dispatch =>
  dispatch(
    runVolumeCommand(deviceId =>
      dispatch(isMuted ? writeMuted(deviceId, true) : unmuteDevice(deviceId)),
    ),
  );

/** Stores the limit of the device that controls the volume, and applies it. */
export const setVolumeLimit = volumeLimit => (dispatch, getState) =>
  dispatch(
    runVolumeCommand(async deviceId => {
      dispatch(
        devicePreferencesChanged({ deviceId, preferences: { volumeLimit } }),
      );
      const { isMuted } = selectVolume(getState());
      if (selectIsDeviceOn(getState(), deviceId) && !isMuted) {
        await dispatch(enforceVolumeLimit(deviceId));
      }
    }),
  );
