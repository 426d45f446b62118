import { createSlice } from '@reduxjs/toolkit';

const phoneLibrarySlice = createSlice({
  name: 'phoneLibrary',
  initialState: {
    /** @type {'unknown'|'granted'|'denied'|'blocked'} */
    permission: 'unknown',
    /** @type {'idle'|'scanning'|'finished'|'failed'} */
    scanStatus: 'idle',
    /** @type {?{completedCount: number, totalCount: number}} Files to read. */
    scanProgress: null,
    trackCount: 0,
    canAddFiles: false,
    isAddingFiles: false,
  },
  reducers: {
    phoneLibraryStarted(state, { payload: { canAddFiles } }) {
      state.canAddFiles = canAddFiles;
    },
    musicPermissionChanged(state, { payload: { permission } }) {
      // Only a prompt reveals 'blocked'; a later check reports it as 'denied'.
      if (state.permission !== 'blocked' || permission === 'granted') {
        state.permission = permission;
      }
    },
    scanStarted(state) {
      state.scanStatus = 'scanning';
    },
    scanProgressed(state, { payload: progress }) {
      state.scanProgress = progress;
    },
    scanEnded(state, { payload: { scanStatus } }) {
      state.scanStatus = scanStatus;
      state.scanProgress = null;
    },
    trackCountChanged(state, { payload: { trackCount } }) {
      state.trackCount = trackCount;
    },
    fileImportChanged(state, { payload: { isAddingFiles } }) {
      state.isAddingFiles = isAddingFiles;
    },
  },
});

export const {
  phoneLibraryStarted,
  musicPermissionChanged,
  scanStarted,
  scanProgressed,
  scanEnded,
  trackCountChanged,
  fileImportChanged,
} = phoneLibrarySlice.actions;
export const phoneLibraryReducer = phoneLibrarySlice.reducer;

export const selectPhoneScanProgress = state => state.phoneLibrary.scanProgress;
export const selectCanAddMusicFiles = state => state.phoneLibrary.canAddFiles;
export const selectIsAddingMusicFiles = state =>
  state.phoneLibrary.isAddingFiles;

/**
 * @returns {'loading'|'permissionRequired'|'permissionBlocked'|'ready'|
 *   'indexing'|'failed'|'empty'} 'ready' also during a rescan.
 */
export function selectPhoneLibraryStatus({ phoneLibrary }) {
  const { permission, scanStatus, scanProgress, trackCount } = phoneLibrary;
  if (permission === 'denied') {
    return 'permissionRequired';
  }
  if (permission === 'blocked') {
    return 'permissionBlocked';
  }
  if (trackCount > 0) {
    return 'ready';
  }
  if (scanProgress) {
    return 'indexing';
  }
  return { finished: 'empty', failed: 'failed' }[scanStatus] ?? 'loading';
}
