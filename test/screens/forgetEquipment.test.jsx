import { screen } from '@testing-library/react-native';
import {
  selectActiveDevicePreferences,
  selectDevices,
  selectMediaServers,
} from '../../src/devices/deviceSelectors';
import { pairAmplifier } from '../../src/devices/settingsThunks';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { renderApp, renderAppWithDevice, tap } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

/** Chooses Study, pairs it, and relaunches into the picker without `offlineName`. */
async function openPickerWithout(offlineName) {
  const amplifier = createFakeYamahaDevice({ name: 'Amplifier' });
  const devices = [
    createFakeRenderer({ name: 'Study' }),
    createFakeMediaServer({ name: 'NAS' }),
    amplifier,
  ];
  const platform = createEquipmentPlatform(devices);
  const firstApp = await renderAppWithDevice(platform, 'Study');
  await firstApp.dispatch(pairAmplifier(amplifier.udn, 'phono'));
  await firstApp.stop();
  devices.find(({ name }) => name === offlineName)?.setBehavior('offline');
  const app = await renderApp(platform);
  await tap(/^Change device/);
  return { app, platform };
}

const forgetEquipment = name =>
  tap('Forget old equipment', `Forget ${name}`, 'Forget');

test('nothing can be forgotten while everything answers', async () => {
  await openPickerWithout(null);
  expect(screen.queryByText('Forget old equipment')).toBeNull();
});

test('a forgotten server stays forgotten after a relaunch', async () => {
  const { app, platform } = await openPickerWithout('NAS');
  await forgetEquipment('NAS');
  await app.stop();
  const { store } = await renderApp(platform);
  expect(selectMediaServers(store.getState())).toEqual([]);
});

test('forgetting an amplifier removes its pairing', async () => {
  const { app } = await openPickerWithout('Amplifier');
  await forgetEquipment('Amplifier');
  expect(selectActiveDevicePreferences(app.store.getState())).toMatchObject({
    pairedAmpId: null,
  });
});

test('forgetting the active device opens Home on the phone', async () => {
  await openPickerWithout('Study');
  await forgetEquipment('Study');
  expect(screen.getByRole('heading', { name: 'This phone' })).toBeOnTheScreen();
});

test('Cancel keeps the device', async () => {
  const { app } = await openPickerWithout('Amplifier');
  await tap('Forget old equipment', 'Forget Amplifier', 'Cancel');
  expect(selectDevices(app.store.getState())).toContainEqual(
    expect.objectContaining({ name: 'Amplifier' }),
  );
});
