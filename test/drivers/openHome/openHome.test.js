import { createFakeOpenHomeRenderer } from '../../fakes/fakeOpenHomeRenderer';
import { connectFakeDevice } from '../support/connectFakeDevice';
import { createTestTrack } from '../support/createTestTrack';

const connectDevice = options =>
  connectFakeDevice(
    createFakeOpenHomeRenderer({ fetchesMedia: false, ...options }),
  );

async function insertTitles(deviceQueue, titles) {
  const ids = [];
  for (const title of titles) {
    const { id } = await deviceQueue.insertTrack({
      afterId: ids.at(-1),
      track: createTestTrack({ title }),
    });
    ids.push(id);
  }
  return ids;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('reads back the inserted titles in order', async () => {
  const { deviceQueue } = await connectDevice();
  const titles = ['007', 'R&B <Live> "Björk" 日本'];
  await insertTitles(deviceQueue, titles);
  const entries = await deviceQueue.readEntries(
    await deviceQueue.getEntryIds(),
  );
  expect(entries.map(entry => entry.track.title)).toEqual(titles);
});

test('reads more entries than fit in one request', async () => {
  const { deviceQueue } = await connectDevice();
  const ids = await insertTitles(deviceQueue, Array(120).fill('Same'));
  expect((await deviceQueue.readEntries(ids)).map(entry => entry.id)).toEqual(
    ids,
  );
});

test('reports the playing entry', async () => {
  const { deviceQueue, output } = await connectDevice();
  const ids = await insertTitles(deviceQueue, ['First', 'Second']);
  await deviceQueue.playEntry(ids[1]);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await output.getStatus()).toMatchObject({
    status: 'playing',
    entryId: ids[1],
    positionSec: 5,
    track: { title: 'Second' },
  });
});

test('an empty queue has no current entry', async () => {
  const { deviceQueue } = await connectDevice();
  expect(await deviceQueue.getCurrentEntryId()).toBeNull();
});

test('prefers the playlist on a device that also has AVTransport', async () => {
  const { device, output } = await connectDevice({ hasUpnpAv: true });
  await output.getStatus();
  expect(device.getActions('GetTransportInfo')).toEqual([]);
});

test('an input ID counts the invisible sources', async () => {
  const { device, inputs } = await connectDevice();
  const turntable = (await inputs.listInputs()).find(
    ({ name }) => name === 'Turntable',
  );
  await inputs.selectInput(turntable.id);
  expect(device.state.sourceIndex).toBe(2);
});

test('enters standby', async () => {
  const { power } = await connectDevice();
  await power.setPower('standby');
  expect(await power.getPower()).toBe('standby');
});

test('has no volume control without the Volume service', async () => {
  expect((await connectDevice({ hasVolume: false })).volume).toBeUndefined();
});
