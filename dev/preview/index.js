import { createNavigationContainerRef } from '@react-navigation/native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { createStore } from '../../src/store/createStore';
import { createFakePlatform } from '../../test/fakes/fakePlatform';
import { createBrowserDatabase } from '../database/createBrowserDatabase';
import { createDemoNetwork } from '../demo/createDemoNetwork';
import { createDemoPhoneFiles } from '../demo/phoneFiles/createDemoPhoneFiles';
import { seedDemoPlaylists } from '../demo/seedDemoPlaylists';
import { createBrowserKeyValueStore } from './browserKeyValueStore';
import { getComponentProps } from './getComponentProps';
import { mountPanel } from './panel/mountPanel';
import { simulateFontScale } from './simulateFontScale';

const query = new URLSearchParams(window.location.search);
// iOS has the most states to show: it alone asks for the local network.
const os = query.get('os') ?? 'ios';
const fontScale = Number(query.get('fontScale') ?? 1);
const rootElement = document.getElementById('root');
const demoNetwork = createDemoNetwork({ artBaseUrl: window.location.origin });
const platform = createFakePlatform({
  network: demoNetwork.network,
  os,
  keyValueStore: createBrowserKeyValueStore(),
  database: createBrowserDatabase(),
  files: createDemoPhoneFiles({ os }),
});
const navigation = createNavigationContainerRef();

function start() {
  const store = createStore(platform);
  window.preview.store = store;
  store.start();
  AppRegistry.registerComponent(
    'Faceplate',
    () => () => createElement(App, { store, navigationRef: navigation }),
  );
  AppRegistry.runApplication('Faceplate', {
    rootTag: rootElement,
  });
}

const seedPlaylists = () =>
  window.preview.store.dispatch(seedDemoPlaylists(demoNetwork));

// Browser tests and screenshots arrange the equipment through this object.
window.preview = {
  demoNetwork,
  platform,
  navigation,
  start,
  seedPlaylists,
  getComponentProps,
};

if (fontScale !== 1) {
  simulateFontScale(rootElement, fontScale);
}

const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  mountPanel(panelElement, { demoNetwork, platform, seedPlaylists });
}

if (!query.has('deferStart')) {
  start();
}
