import { configureStore } from '@reduxjs/toolkit';
import { createPhoneLibrary } from '../../../../src/library/phone/createPhoneLibrary';
import { phoneLibraryReducer } from '../../../../src/library/phone/phoneLibrarySlice';
import { createSettingsStorage } from '../../../../src/storage/createSettingsStorage';
import { createFakeFiles } from '../../../fakes/fakeFiles';

/**
 * Creates a phone library over in-memory files. `musicFiles` holds contents by
 * path relative to the music directory. `restart()` returns a new library over
 * the same files and settings.
 */
export function setUpPhoneLibrary(musicFiles, fileOptions) {
  const files = createFakeFiles(fileOptions);
  for (const [path, contents] of Object.entries(musicFiles)) {
    files.addFile(`/music/${path}`, contents);
  }
  const settings = new Map();
  const settingsStorage = createSettingsStorage({
    getString: key => settings.get(key),
    set: (key, text) => settings.set(key, text),
  });
  const store = configureStore({
    reducer: { phoneLibrary: phoneLibraryReducer },
    middleware: () => [],
  });
  const restart = () =>
    createPhoneLibrary({ files, settingsStorage, dispatch: store.dispatch });
  return { library: restart(), files, settings, store, restart };
}
