import { formatCount } from '../../lib/formatting';
import { showMessage } from '../../messages/messagesSlice';
import { fileImportChanged, musicPermissionChanged } from './phoneLibrarySlice';

/** Loads the index and starts the session's first scan. It never prompts. */
export function openPhoneLibrary() {
  return (dispatch, getState, { phoneLibrary }) => phoneLibrary.whenReady();
}

export function refreshPhoneLibrary() {
  return (dispatch, getState, { phoneLibrary }) => phoneLibrary.refresh();
}

export function requestMusicPermission() {
  return async (dispatch, getState, { platform, phoneLibrary }) => {
    const permission = await platform.files
      .requestMusicPermission()
      .catch(() => 'blocked');
    if (permission === 'granted') {
      await phoneLibrary.refresh();
    } else {
      dispatch(musicPermissionChanged({ permission }));
    }
  };
}

export function openMusicPermissionSettings() {
  return (dispatch, getState, { platform }) => platform.linking.openSettings();
}

/** Lets the user pick files to copy into the app, then indexes them. */
export function addMusicFiles() {
  return async (dispatch, getState, { platform, phoneLibrary }) => {
    dispatch(fileImportChanged({ isAddingFiles: true }));
    try {
      const fileCount = await platform.files.addMusicFiles();
      if (fileCount > 0) {
        dispatch(
          showMessage({ text: `Added ${formatCount(fileCount, 'file')}` }),
        );
      }
    } catch {
      dispatch(
        showMessage({
          text: 'Some files couldn’t be added. Check the free space on this phone.',
        }),
      );
    }
    await phoneLibrary.refresh();
    dispatch(fileImportChanged({ isAddingFiles: false }));
  };
}
