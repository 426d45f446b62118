import { connectOpenHome } from '../../src/drivers/openHome/connectOpenHome';
import { createUpnpClient } from '../../src/upnp/createUpnpClient';
import { parseTrackMetadata } from '../../src/upnp/didl/parseDidl';
import { parseEvent } from '../../src/upnp/events/parseEvent';
import { parseServiceDescription } from '../../src/upnp/serviceDescription';
import { parseActionResponse } from '../../src/upnp/soap';
import { createTestTrack } from '../drivers/support/createTestTrack';
import {
  buildSoapResponse,
  createStubHttp,
  getActionName,
} from '../upnp/support/createStubHttp';
import { hasCapture, readCapture } from './support/captures';

const DIRECTORY = 'makers/openhome';
// No capture exists for these required outputs.
const SYNTHETIC_OUTPUTS = {
  Characteristics: '<VolumeMax>100</VolumeMax>',
  TracksMax: '<Value>1000</Value>',
};

function getServiceName(request) {
  return /service:(\w+):/.exec(request.headers.SOAPACTION)[1];
}

function replayCapture(request) {
  if (request.method === 'GET') {
    return readCapture(`${DIRECTORY}/linn_description.xml`);
  }
  const actionName = getActionName(request);
  if (actionName === 'DeleteId') {
    return {
      status: 500,
      text: readCapture(`${DIRECTORY}/Playlist_DeleteId_X_Id_Not_Found.xml`),
    };
  }
  const relativePath = `${DIRECTORY}/${getServiceName(request)}_${actionName}Response.xml`;
  return hasCapture(relativePath)
    ? readCapture(relativePath)
    : buildSoapResponse(actionName, SYNTHETIC_OUTPUTS[actionName] ?? '');
}

async function connectDevice() {
  const http = createStubHttp(replayCapture);
  const upnpClient = createUpnpClient({ http });
  const [description] = await upnpClient.getDescriptions(
    'http://127.0.0.1/device.xml',
  );
  const { controls } = await connectOpenHome({ description, upnpClient });
  return { ...controls, http };
}

test('decodes the ID array', async () => {
  const { deviceQueue } = await connectDevice();
  expect(await deviceQueue.getEntryIds()).toEqual([18, 19, 20]);
});

test('returns the ID of an inserted track', async () => {
  const { deviceQueue } = await connectDevice();
  expect(
    (await deviceQueue.insertTrack({ afterId: null, track: createTestTrack() }))
      .id,
  ).toBe(50);
});

test('tolerates deleting an entry that is already gone', async () => {
  const { deviceQueue } = await connectDevice();
  await expect(deviceQueue.deleteEntry(7)).resolves.toBeUndefined();
});

test('lists only the visible sources', async () => {
  const { inputs } = await connectDevice();
  expect(await inputs.listInputs()).toEqual([
    { id: '0', name: 'Playlist', type: 'network', canRename: false },
    { id: '1', name: 'Radio', type: 'other', canRename: false },
  ]);
});

test('reads the active source', async () => {
  const { inputs } = await connectDevice();
  expect(await inputs.getActiveInputId()).toBe('11');
});

test('reads the volume', async () => {
  const { volume } = await connectDevice();
  expect((await volume.getVolume()).level).toBe(42);
});

test('reads a volume event', () => {
  expect(parseEvent(readCapture(`${DIRECTORY}/notify_Volume.xml`))).toEqual({
    Volume: '42',
  });
});

test('reads metadata with roles, a written date and a rate in kilohertz', () => {
  const { Metadata } = parseActionResponse(
    'Read',
    readCapture(`${DIRECTORY}/Playlist_ReadResponse.xml`),
  );
  expect(parseTrackMetadata(Metadata)).toMatchObject({
    title: 'The Breath Between',
    albumArtist: 'David Francey',
    composer: 'David Francey',
    year: 2023,
    sampleRateHz: 44100,
    durationSec: 214,
  });
});

test('invokes only actions that the published service descriptions declare', async () => {
  const { deviceQueue, output, volume, power, inputs, format, http } =
    await connectDevice();
  const { subscribe, ...outputMethods } = output;
  await Promise.all([
    ...[outputMethods, power, inputs, format]
      .flatMap(Object.values)
      .map(method => method(1)),
    volume.getVolume(),
    volume.setLevel(1),
    volume.setMuted(true),
    deviceQueue.getMaxTrackCount(),
    deviceQueue.readEntries([1]),
    deviceQueue.deleteAll(),
    deviceQueue.playEntry(1),
    deviceQueue.setRepeat(true),
    deviceQueue.setShuffle(true),
  ]);
  const actionRequests = http.request.mock.calls
    .flat()
    .filter(({ method }) => method === 'POST');
  for (const request of actionRequests) {
    const xml = readCapture(
      `${DIRECTORY}/scpd/${getServiceName(request)}1.xml`,
    );
    expect(parseServiceDescription(xml).actionNames).toContain(
      getActionName(request),
    );
  }
});
