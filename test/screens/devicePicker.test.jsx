import { fireEvent, screen } from '@testing-library/react-native';
import { selectActiveDevice } from '../../src/devices/deviceSelectors';
import { playTracks } from '../../src/playback/queueThunks';
import { createTrack } from '../../src/lib/mediaObjects';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { addServerTools } from '../fakes/faceplateProtocol/addServerTools';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import {
  advanceTime,
  renderApp,
  renderAppWithDevice,
  tap,
} from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

async function submitAddress(text) {
  await tap('Add by address');
  fireEvent.changeText(
    screen.getByLabelText('IP address or description link'),
    text,
  );
  await tap('Add');
}

test('Retry finds equipment that was switched on meanwhile', async () => {
  const platform = createEquipmentPlatform([]);
  await renderApp(platform);
  await advanceTime(10000);
  platform.fakeNetwork.addDevice(createFakeRenderer({ name: 'Study' }));
  await tap('Retry');
  expect(screen.getByRole('button', { name: /^Study/ })).toBeOnTheScreen();
});

test('a denied permission leads to the system settings', async () => {
  const platform = createEquipmentPlatform([], {
    os: 'ios',
    localNetworkPermission: 'denied',
  });
  await renderApp(platform);
  await tap('Open Settings');
  expect(platform.linking.settingsOpenCount).toBe(1);
});

test('without Wi-Fi a banner says so and the phone can be chosen', async () => {
  const platform = createEquipmentPlatform([], { isWifiConnected: false });
  const { store } = await renderApp(platform);
  expect(screen.getByText('Wi-Fi is off')).toBeOnTheScreen();
  await tap(/^This phone/);
  expect(selectActiveDevice(store.getState()).name).toBe('This phone');
});

test('Add by address lists a device that a scan cannot find', async () => {
  const renderer = createFakeRenderer({ name: 'Study' });
  const platform = createEquipmentPlatform([renderer]);
  platform.fakeNetwork.setMulticastBlocked(true);
  await renderApp(platform);
  await submitAddress(renderer.address);
  expect(screen.getByRole('button', { name: /^Study/ })).toBeOnTheScreen();
});

test('an invalid address gets an inline error and stays in the field', async () => {
  await renderApp(createEquipmentPlatform([]));
  await submitAddress('127.0.2');
  expect(screen.getByText(/^Enter an IP address/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('127.0.2')).toBeOnTheScreen();
});

test('a relaunch opens Home on the saved device', async () => {
  const platform = createEquipmentPlatform([
    createFakeRenderer({ name: 'Study' }),
  ]);
  const app = await renderAppWithDevice(platform, 'Study');
  await app.stop();
  await renderApp(platform);
  expect(screen.getByRole('heading', { name: 'Study' })).toBeOnTheScreen();
});

test('a music server opens its tools and leaves the active device alone', async () => {
  const server = createFakeMediaServer({ name: 'Attic' });
  addServerTools(server);
  const platform = createEquipmentPlatform([
    createFakeRenderer({ name: 'Study' }),
    server,
  ]);
  const { store } = await renderAppWithDevice(platform, 'Study');
  await tap(/^Change device/, /^Attic/);
  expect(
    screen.getByRole('heading', { name: 'Server tools' }),
  ).toBeOnTheScreen();
  expect(selectActiveDevice(store.getState()).name).toBe('Study');
});

describe('choosing another device while music plays', () => {
  async function chooseKitchenWhilePlaying() {
    const [study, kitchen] = ['Study', 'Kitchen'].map(name =>
      createFakeRenderer({ name, fetchesMedia: false }),
    );
    const server = createFakeMediaServer({
      tracks: [{ title: 'Salt Meadow', durationSec: 300 }],
    });
    const platform = createEquipmentPlatform([study, kitchen, server]);
    const app = await renderAppWithDevice(platform, 'Study');
    const { tags, objectId, uri } = server.getTrack('Salt Meadow');
    const track = createTrack({
      ...tags,
      sourceType: 'networkServer',
      serverId: server.udn,
      objectId,
      uri,
    });
    await app.dispatch(playTracks({ tracks: [track] }));
    await advanceTime(2000);
    await tap(/^Change device/, /^Kitchen/);
    return { study, kitchen };
  }

  test('can move the music', async () => {
    const { study, kitchen } = await chooseKitchenWhilePlaying();
    await tap('Move the music here');
    await advanceTime(2000);
    expect(study.getState().transportState).toBe('STOPPED');
    expect(kitchen.getState().transportState).toBe('PLAYING');
  });

  test('can leave the new device silent', async () => {
    const { kitchen } = await chooseKitchenWhilePlaying();
    await tap('Switch without the music');
    await advanceTime(2000);
    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
    expect(kitchen.getActions('Play')).toEqual([]);
  });
});

test('the first choice replaces the picker, so Back cannot return to it', async () => {
  const platform = createEquipmentPlatform([
    createFakeRenderer({ name: 'Study' }),
  ]);
  await renderAppWithDevice(platform, 'Study');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
