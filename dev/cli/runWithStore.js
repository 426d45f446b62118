import dgram from 'dgram';
import { once } from 'events';
import { parseHttpUrl } from '../../src/lib/url';
import { createStore } from '../../src/store/createStore';
import { createNodePlatform } from '../node/createNodePlatform';

const DISCARD_PORT = 9;

/** Resolves to this computer's address on the route to `descriptionUrl`. */
export async function findLocalAddress(descriptionUrl) {
  const url = parseHttpUrl(descriptionUrl);
  if (!url) {
    throw new Error(`"${descriptionUrl}" is not an HTTP URL`);
  }
  // Connecting a UDP socket selects a route without sending anything.
  const socket = dgram.createSocket('udp4');
  try {
    socket.connect(DISCARD_PORT, url.hostname);
    await once(socket, 'connect');
    return socket.address().address;
  } finally {
    socket.close();
  }
}

/** Runs `task({store, upnpClient})` on a started store, then stops the store. */
export async function runWithStore(localAddress, task) {
  const store = createStore(createNodePlatform({ localAddress }));
  const upnpClient = store.dispatch(
    (dispatch, getState, services) => services.upnpClient,
  );
  store.start();
  try {
    await task({ store, upnpClient });
  } finally {
    await store.stop();
  }
}
