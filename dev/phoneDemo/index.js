// Runs the app on a phone against the demo equipment: `npm run start:demo`,
// then `npm run android` or `npm run ios`.
import { AppRegistry, Image, Platform } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createAppState } from '../../src/platform/createAppState';
import { createFileSystem } from '../../src/platform/createFileSystem';
import { createKeyValueStore } from '../../src/platform/createKeyValueStore';
import { createLinking } from '../../src/platform/createLinking';
import { createSharing } from '../../src/platform/createSharing';
import { createPhoneDatabase } from '../../src/platform/database';
import { createStore } from '../../src/store/createStore';
import { createFakePlatform } from '../../test/fakes/fakePlatform';
import { createDemoNetwork } from '../demo/createDemoNetwork';
import { createDemoPhoneFiles } from '../demo/phoneFiles/createDemoPhoneFiles';

// Keeps demo settings and playlists apart from the real ones.
const STORAGE_NAME = 'demo';

const os = Platform.OS;
const fileSystem = createFileSystem(os);
const requireCover = require.context('../demo/covers');
const { network } = createDemoNetwork({
  getArtUrl: fileName =>
    Image.resolveAssetSource(requireCover(`./${fileName}`)).uri,
});

const store = createStore({
  ...createFakePlatform({
    network,
    os,
    files: createDemoPhoneFiles({ os }),
    keyValueStore: createKeyValueStore({
      dataDirectory: fileSystem.dataDirectory,
      name: STORAGE_NAME,
    }),
    database: createPhoneDatabase({
      os,
      files: fileSystem,
      name: STORAGE_NAME,
    }),
  }),
  appState: createAppState(),
  sharing: createSharing(fileSystem),
  linking: createLinking(),
});
store.start();

AppRegistry.registerComponent(appName, () => () => <App store={store} />);
