import { createPhoneLibrary } from './createPhoneLibrary';
import { phoneLibraryReducer, phoneLibraryStarted } from './phoneLibrarySlice';

export const phoneLibraryFeature = {
  reducers: { phoneLibrary: phoneLibraryReducer },

  createServices({ dispatch, services: { platform, settingsStorage } }) {
    const { files } = platform;
    return {
      phoneLibrary: createPhoneLibrary({ files, settingsStorage, dispatch }),
    };
  },

  start({ dispatch, services: { platform, phoneLibrary } }) {
    const canAddFiles = Boolean(platform.files.addMusicFiles);
    dispatch(phoneLibraryStarted({ canAddFiles }));

    // Files and the permission change while the user is in other apps.
    const unsubscribe = platform.appState.subscribe(appState => {
      if (appState === 'active' && phoneLibrary.isOpen()) {
        phoneLibrary.refresh();
      }
    });

    return () => {
      unsubscribe();
      return phoneLibrary.abortScan();
    };
  },
};
