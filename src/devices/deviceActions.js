import { createAction, isAnyOf } from '@reduxjs/toolkit';

/** `{devices, mediaServers, activeDeviceId, preferencesById}` from storage. */
export const devicesRestored = createAction('devices/restored');

/** `{deviceId, previousDeviceId}` */
export const activeDeviceChanged = createAction('devices/activeDeviceChanged');

/** `{deviceId, preferences}`, merged into the stored preferences. */
export const devicePreferencesChanged = createAction(
  'devices/preferencesChanged',
);

/** `{device}`: a device record, new or updated. */
export const deviceDescribed = createAction('devices/described');

/** `{deviceId, name}` */
export const deviceRenamed = createAction('devices/renamed');

/** `{id}` of a device or media server whose record makes room for another. */
export const recordEvicted = createAction('devices/recordEvicted');

/** `{id}` of a device or media server that the user removed, with its preferences. */
export const deviceForgotten = createAction('devices/forgotten');

/** Matches the actions that delete a record. */
export const isRecordDeleted = isAnyOf(recordEvicted, deviceForgotten);

/**
 * `{deviceId}`: the UDN is checked and the controls are ready. Dispatched again
 * after an outage or an address change, with new controls.
 */
export const deviceConnected = createAction('devices/connected');

/** `{deviceId}`: the controls are withdrawn until the UDN is checked again. */
export const deviceDisconnected = createAction('devices/disconnected');

/** `{deviceId, changes}`, merged into the device's status. */
export const deviceStatusChanged = createAction('devices/statusChanged');

/** `{deviceId}`: its volume was not polled for a while, so it may be outdated. */
export const volumeInvalidated = createAction('devices/volumeInvalidated');

/** `{deviceId}` */
export const pollSucceeded = createAction('devices/pollSucceeded');

/** `{deviceId}`. The third in a row disconnects the device. */
export const pollFailed = createAction('devices/pollFailed');

/** `{server}`: a media server record, new or updated. */
export const mediaServerDescribed = createAction('devices/serverDescribed');

/** `{serverId, online}` */
export const mediaServerStatusChanged = createAction(
  'devices/serverStatusChanged',
);

/** `{isConnected, address}` */
export const networkStateChanged = createAction('devices/networkStateChanged');

/** `{appState}`: 'active' or 'background'. */
export const appStateChanged = createAction('devices/appStateChanged');

/** `{status}`: 'idle', 'scanning', 'finished', 'failed' or 'denied'. */
export const scanStatusChanged = createAction('devices/scanStatusChanged');

/** `{amplifierName, level, limit}`, or null once answered. */
export const amplifierPromptChanged = createAction(
  'devices/amplifierPromptChanged',
);
