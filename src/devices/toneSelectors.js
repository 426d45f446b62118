import { createSelector } from '@reduxjs/toolkit';
import {
  selectActiveDeviceId,
  selectActiveInput,
  selectConnectionStatus,
  selectControlTarget,
  selectDeviceStatus,
} from './deviceSelectors';

export const TONE_BANDS = ['bass', 'mid', 'treble'];
export const MAX_TONE_LEVEL = 10;

const selectToneTarget = state => selectControlTarget(state, 'tone');
const selectToneStatus = state =>
  selectDeviceStatus(state, selectToneTarget(state)?.id);

/** The tone target or the active device, whichever is on Bluetooth, or null. */
export const selectBluetoothDeviceId = state =>
  [selectToneTarget(state)?.id, selectActiveDeviceId(state)].find(
    deviceId => selectActiveInput(state, deviceId)?.type === 'bluetooth',
  ) ?? null;

/**
 * Why tone cannot be changed: 'unsupported', 'unreachable', 'standby',
 * 'bluetooth' or 'loading'. Null when it can.
 */
function selectToneLockReason(state) {
  const target = selectToneTarget(state);
  if (!target) {
    return 'unsupported';
  }
  const { connection, power, tone } = selectToneStatus(state);
  if ([connection, selectConnectionStatus(state)].includes('unreachable')) {
    return 'unreachable';
  }
  if (power === 'standby') {
    return 'standby';
  }
  if (selectBluetoothDeviceId(state) !== null) {
    return 'bluetooth';
  }
  return tone === null ? 'loading' : null;
}

/** Tone of the active device, or of its paired amplifier. */
export const selectTone = createSelector(
  [
    selectToneTarget,
    selectToneLockReason,
    state => selectToneStatus(state).toneBands,
    state => selectToneStatus(state).tone,
  ],
  (target, lockReason, bands, tone) => ({
    target,
    lockReason,
    bands,
    levels: Object.fromEntries(
      TONE_BANDS.map(band => [band, tone?.[band] ?? 0]),
    ),
  }),
);
