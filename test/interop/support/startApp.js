import fs from 'fs';
import os from 'os';
import path from 'path';
import { createNodePlatform } from '../../../dev/node/createNodePlatform';
import { activateDevice } from '../../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../../src/devices/discoveryThunks';
import { createContainer } from '../../../src/lib/mediaObjects';
import { createStore } from '../../../src/store/createStore';
import { getTestAddress } from './testAddress';

const runningStores = new Set();
const dataDirectories = [];

afterEach(async () => {
  await Promise.all([...runningStores].map(store => store.stop()));
  runningStores.clear();
  dataDirectories
    .splice(0)
    .forEach(directory => fs.rmSync(directory, { recursive: true }));
});

/** A Node platform on the test network, whose files last until the test ends. */
export function createTestPlatform(options) {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'faceplate-'));
  dataDirectories.push(dataDirectory);
  return createNodePlatform({
    localAddress: getTestAddress(),
    dataDirectory,
    ...options,
  });
}

/**
 * Starts the app's store on real sockets until the test ends, with `server`
 * and `renderer` added and `renderer` active.
 */
export async function startApp({
  server,
  renderer,
  platform = createTestPlatform(),
} = {}) {
  const store = createStore(platform);
  runningStores.add(store);
  store.start();
  for (const program of [server, renderer].filter(Boolean)) {
    await store.dispatch(addDeviceByUrl(program.descriptionUrl));
  }
  if (renderer) {
    await store.dispatch(activateDevice(renderer.udn));
  }
  return store;
}

/** Returns the app's Container for `titlePath` on `server`. */
export async function findContainer(
  server,
  titlePath,
  containerType = 'directory',
) {
  return createContainer({
    sourceType: 'networkServer',
    serverId: server.udn,
    objectId: await server.getObjectId(titlePath),
    title: titlePath.at(-1),
    containerTitlePath: titlePath.slice(0, -1),
    containerType,
  });
}
