import { createReducer } from '@reduxjs/toolkit';
import {
  activeDeviceChanged,
  amplifierPromptChanged,
  deviceDescribed,
  deviceForgotten,
  devicePreferencesChanged,
  deviceRenamed,
  devicesRestored,
  isRecordDeleted,
  scanStatusChanged,
} from '../deviceActions';

/**
 * @typedef {object} Device
 * @property {string} id The first UDN under which the device was seen.
 * @property {string} udn Its current UDN. Some devices regenerate it.
 * @property {string} name
 * @property {string} friendlyName The name in its description.
 * @property {string} modelClass
 * @property {?string} manufacturer
 * @property {?string} modelName
 * @property {string} ipAddress
 * @property {string} descriptionUrl
 * @property {string[]} capabilities
 * @property {number} lastSeen Epoch milliseconds.
 */

const initialState = {
  byId: {},
  activeDeviceId: null,
  preferencesById: {},
  scanStatus: 'idle',
  amplifierPrompt: null,
};

export const devicesReducer = createReducer(initialState, builder =>
  builder
    .addCase(devicesRestored, (state, { payload }) => {
      state.byId = Object.fromEntries(
        payload.devices.map(device => [device.id, device]),
      );
      state.activeDeviceId = payload.activeDeviceId;
      state.preferencesById = payload.preferencesById;
    })
    .addCase(deviceDescribed, (state, { payload: { device } }) => {
      state.byId[device.id] = device;
    })
    .addCase(deviceRenamed, (state, { payload: { deviceId, name } }) => {
      if (state.byId[deviceId]) {
        state.byId[deviceId].name = name;
      }
    })
    .addCase(deviceForgotten, ({ preferencesById }, { payload: { id } }) => {
      delete preferencesById[id];
      for (const preferences of Object.values(preferencesById)) {
        if (preferences.pairedAmpId === id) {
          preferences.pairedAmpId = null;
          preferences.pairedAmpInputId = null;
        }
      }
    })
    .addCase(activeDeviceChanged, (state, { payload: { deviceId } }) => {
      state.activeDeviceId = deviceId;
    })
    .addCase(devicePreferencesChanged, (state, { payload }) => {
      state.preferencesById[payload.deviceId] = {
        ...state.preferencesById[payload.deviceId],
        ...payload.preferences,
      };
    })
    .addCase(scanStatusChanged, (state, { payload: { status } }) => {
      state.scanStatus = status;
    })
    .addCase(amplifierPromptChanged, (state, { payload }) => {
      state.amplifierPrompt = payload;
    })
    .addMatcher(isRecordDeleted, (state, { payload: { id } }) => {
      delete state.byId[id];
    }),
);
