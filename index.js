import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { registerPlaybackService } from './src/platform/audio/trackPlayerSetup';
import { createPhonePlatform } from './src/platform/createPhonePlatform';
import { createStore } from './src/store/createStore';

// The store outlives the UI: Android destroys the activity while a queue plays on.
const store = createStore(createPhonePlatform());
store.start();

registerPlaybackService();
AppRegistry.registerComponent(appName, () => () => <App store={store} />);
