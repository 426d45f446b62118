import { devicePreferencesChanged } from './deviceActions';
import {
  selectDevicePreferences,
  selectDeviceStatus,
  selectVolume,
} from './deviceSelectors';
import {
  readStatusField,
  requireControls,
  runCommand,
  writeStatusField,
} from './statusThunks';

const TAP_STEP_SIZE = 2;

const selectLimit = (state, deviceId) =>
  selectDevicePreferences(state, deviceId).volumeLimit;

const writeVolume =
  (deviceId, kind, changes, send) => (dispatch, getState, services) => {
    const { volume } = selectDeviceStatus(getState(), deviceId);
    const value = { level: null, isMuted: false, ...volume, ...changes };
    return dispatch(
      writeStatusField(deviceId, 'volume', value, controls =>
        services.volumeWriter.enqueue(kind, () => send(controls.volume)),
      ),
    );
  };

/** Every level reaches a device through here, within its limit. Rejects on failure. */
export const writeVolumeLevel = (deviceId, level) => (dispatch, getState) => {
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
    const { level, isMuted } = await dispatch(
      readStatusField(deviceId, 'volume'),
    );
    const { deviceId: currentDeviceId, limit } = selectVolume(getState());
    // Some devices report a false level while muted.
    const isReadingUsable =
      level !== null && !isMuted && currentDeviceId === deviceId;
    if (isReadingUsable && (direction < 0 || level < limit)) {
      const { stepSize } = requireControls(services, deviceId).volume;
      const step = Math.max(TAP_STEP_SIZE, stepSize ?? 1);
      await dispatch(writeVolumeLevel(deviceId, level + direction * step));
    }
  }
  return services.runDeviceTaskOnce('volumeStep', () =>
    dispatch(runVolumeCommand(applyStep)),
  );
};

/** Lowers the volume to the limit if a fresh reading is above it. */
const enforceLimit = deviceId => async (dispatch, getState) => {
  const limit = selectLimit(getState(), deviceId);
  if (limit === 100) {
    return;
  }
  const { level } = await dispatch(readStatusField(deviceId, 'volume'));
  if (level > limit) {
    await dispatch(writeVolumeLevel(deviceId, limit));
  }
};

export const setMuted = isMuted => dispatch =>
  dispatch(
    runVolumeCommand(async deviceId => {
      if (!isMuted) {
        await dispatch(enforceLimit(deviceId));
      }
      await dispatch(
        writeVolume(deviceId, 'mute', { isMuted }, volume =>
          volume.setMuted(isMuted),
        ),
      );
      if (!isMuted) {
        // A device that reports level 0 while muted shows its real level only now.
        await dispatch(enforceLimit(deviceId));
      }
    }),
  );

/** Stores the limit of the device that controls the volume, and applies it. */
export const setVolumeLimit = volumeLimit => (dispatch, getState) =>
  dispatch(
    runVolumeCommand(async deviceId => {
      dispatch(
        devicePreferencesChanged({ deviceId, preferences: { volumeLimit } }),
      );
      const { isAvailable, isMuted } = selectVolume(getState());
      if (isAvailable && !isMuted) {
        await dispatch(enforceLimit(deviceId));
      }
    }),
  );
