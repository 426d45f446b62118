import { isIPv4 } from 'net';
import {
  selectConnectionStatus,
  selectVolume,
} from '../../src/devices/deviceSelectors';
import { activateDevice } from '../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { setVolume } from '../../src/devices/volumeThunks';
import { createContainer } from '../../src/lib/mediaObjects';
import { MAX_CONTAINER_OBJECT_COUNT } from '../../src/library/libraryLimits';
import { readAllRanges } from '../../src/library/paging/readAllRanges';
import { getRangeObjects } from '../../src/library/paging/readRange';
import { selectVisibleMessage } from '../../src/messages/messagesSlice';
import { playContainer } from './playContainer';
import { findLocalAddress, runWithStore } from './runWithStore';

function listUsableDevices(descriptions) {
  return descriptions
    .filter(({ role }) => role !== 'neither')
    .map(({ udn, friendlyName, role }) => ({
      id: udn,
      name: friendlyName,
      role,
    }));
}

async function findDescription(upnpClient, url, role) {
  const descriptions = await upnpClient.getDescriptions(url);
  const description = descriptions.find(candidate => candidate.role === role);
  if (!description) {
    throw new Error(`${url} describes no ${role}`);
  }
  return description;
}

async function activateRenderer({ store, upnpClient }, url) {
  const { udn } = await findDescription(upnpClient, url, 'renderer');
  const devices = await store.dispatch(addDeviceByUrl(url));
  if (devices.some(({ id }) => id === udn)) {
    await store.dispatch(activateDevice(udn));
  }
  if (selectConnectionStatus(store.getState()) !== 'connected') {
    throw new Error(`The renderer at ${url} is not answering`);
  }
}

async function discoverDevices(printRecord, localAddress) {
  if (!isIPv4(localAddress)) {
    throw new Error(`localAddress="${localAddress}" is not an IPv4 address`);
  }
  await runWithStore(localAddress, async ({ upnpClient }) => {
    const readsByUrl = new Map();
    const printedIds = new Set();

    async function printDevicesAt(descriptionUrl) {
      const descriptions = await upnpClient.getDescriptions(descriptionUrl);
      for (const device of listUsableDevices(descriptions)) {
        if (!printedIds.has(device.id)) {
          printedIds.add(device.id);
          printRecord({ ...device, descriptionUrl });
        }
      }
    }

    await upnpClient.discover({
      localAddress,
      onResponse({ location }) {
        if (!readsByUrl.has(location)) {
          const read = printDevicesAt(location).catch(error =>
            console.error(`Skipped ${location}: ${error.message}`),
          );
          readsByUrl.set(location, read);
        }
      },
    });
    await Promise.all(readsByUrl.values());
  });
}

async function describeDevices(printRecord, url) {
  await runWithStore(await findLocalAddress(url), async ({ upnpClient }) => {
    listUsableDevices(await upnpClient.getDescriptions(url)).forEach(
      printRecord,
    );
  });
}

async function browseContainer(printRecord, serverUrl, objectId) {
  await runWithStore(
    await findLocalAddress(serverUrl),
    async ({ upnpClient }) => {
      const server = await findDescription(upnpClient, serverUrl, 'server');
      const { isTruncated } = await readAllRanges(
        range => upnpClient.browse(server, { objectId, ...range }),
        { onRange: range => getRangeObjects(range).forEach(printRecord) },
      );
      if (isTruncated) {
        throw new Error(
          `objectId=${objectId} exceeds MAX_CONTAINER_OBJECT_COUNT=${MAX_CONTAINER_OBJECT_COUNT}`,
        );
      }
    },
  );
}

async function playOnRenderer(printRecord, rendererUrl, serverUrl, objectId) {
  await runWithStore(await findLocalAddress(rendererUrl), async app => {
    const server = await findDescription(app.upnpClient, serverUrl, 'server');
    await app.store.dispatch(addDeviceByUrl(serverUrl));
    await activateRenderer(app, rendererUrl);
    // The container's type decides the play order, but metadata is optional.
    const container =
      (await app.upnpClient.getObject(server, objectId).catch(() => null)) ??
      createContainer({
        sourceType: 'networkServer',
        serverId: server.udn,
        objectId,
      });
    await playContainer(app.store, container, printRecord);
  });
}

async function setRendererVolume(printRecord, rendererUrl, levelText) {
  const level = Number(levelText);
  if (!/^\d+$/.test(levelText) || level > 100) {
    throw new Error(`level="${levelText}" is not an integer from 0 to 100`);
  }
  await runWithStore(await findLocalAddress(rendererUrl), async app => {
    const { store } = app;
    await activateRenderer(app, rendererUrl);
    if (!selectVolume(store.getState()).isSupported) {
      throw new Error(`The renderer at ${rendererUrl} has no volume control`);
    }
    if (!(await store.dispatch(setVolume(level)))) {
      throw new Error(
        selectVisibleMessage(store.getState())?.text ??
          'The volume was not set',
      );
    }
    printRecord({ volume: level });
  });
}

/** Each `run` receives `printRecord` and then the command's arguments. */
export const COMMANDS = new Map([
  ['discover', { parameters: ['localAddress'], run: discoverDevices }],
  ['describe', { parameters: ['url'], run: describeDevices }],
  ['browse', { parameters: ['serverUrl', 'objectId'], run: browseContainer }],
  [
    'play',
    {
      parameters: ['rendererUrl', 'serverUrl', 'objectId'],
      run: playOnRenderer,
    },
  ],
  [
    'set-volume',
    { parameters: ['rendererUrl', 'level'], run: setRendererVolume },
  ],
]);
