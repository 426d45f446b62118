import { createReducer } from '@reduxjs/toolkit';
import {
  deviceConnected,
  deviceDisconnected,
  deviceStatusChanged,
  isRecordDeleted,
  pollFailed,
  pollSucceeded,
  volumeInvalidated,
} from '../deviceActions';

/** What a device last reported. Null means not read yet. */
export const INITIAL_DEVICE_STATUS = Object.freeze({
  connection: 'connecting',
  failedPollCount: 0,
  power: 'unknown',
  inputs: [],
  activeInputId: null,
  volume: null,
  tone: null,
  format: null,
  deviceName: null,
  settings: null,
  roomTuning: null,
  streamingLinkStatus: 'unknown',
  canPreloadTrack: false,
  toneBands: [],
  maxNameBytes: null,
  canRenameDevice: false,
  canRenameInputs: false,
  streamingServiceName: null,
});

function updateStatus(state, deviceId, changes) {
  state[deviceId] ??= { ...INITIAL_DEVICE_STATUS };
  Object.assign(state[deviceId], changes);
}

/** Status by device ID. It is never stored. */
export const deviceStatusReducer = createReducer({}, builder =>
  builder
    .addCase(deviceConnected, (state, { payload: { deviceId } }) =>
      updateStatus(state, deviceId, {
        connection: 'connected',
        failedPollCount: 0,
      }),
    )
    .addCase(deviceDisconnected, (state, { payload: { deviceId } }) =>
      updateStatus(state, deviceId, {
        connection: 'unreachable',
        power: 'unknown',
        format: null,
      }),
    )
    .addCase(deviceStatusChanged, (state, { payload: { deviceId, changes } }) =>
      updateStatus(state, deviceId, changes),
    )
    .addCase(volumeInvalidated, (state, { payload: { deviceId } }) => {
      if (state[deviceId]?.volume) {
        state[deviceId].volume.isStale = true;
      }
    })
    .addCase(pollSucceeded, (state, { payload: { deviceId } }) =>
      updateStatus(state, deviceId, { failedPollCount: 0 }),
    )
    .addCase(pollFailed, (state, { payload: { deviceId } }) =>
      updateStatus(state, deviceId, {
        failedPollCount: (state[deviceId]?.failedPollCount ?? 0) + 1,
      }),
    )
    .addMatcher(isRecordDeleted, (state, { payload: { id } }) => {
      delete state[id];
    }),
);
