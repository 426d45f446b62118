import { act, fireEvent, screen } from '@testing-library/react-native';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import {
  advanceTime,
  findText,
  renderApp,
  renderAppWithDevice,
  tap,
} from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

async function renderHome(options, createDevice = createFakeYamahaDevice) {
  const device = createDevice({ name: 'Study', ...options });
  await renderAppWithDevice(createEquipmentPlatform([device]), 'Study');
  return device;
}

const getButton = name => screen.getByRole('button', { name });

test('an input tile switches the device and becomes selected', async () => {
  const device = await renderHome();
  await tap('Phono');
  expect(device.state.inputId).toBe('phono');
  expect(getButton('Phono')).toBeSelected();
});

test('the power button wakes a device in standby', async () => {
  const device = await renderHome({ power: 'standby' });
  await tap('Switch on');
  expect(device.state.power).toBe('on');
});

test('the USB tile of a device in standby lists the stick', async () => {
  const usbStick = [{ title: 'Two Minuets', durationSec: 258 }];
  await renderHome({ power: 'standby', usbStick });
  await tap('USB');
  expect(await findText('Two Minuets')).toBeOnTheScreen();
});

test('the streaming tile explains linking and leaves the input alone', async () => {
  const device = await renderHome();
  await tap('Spotify');
  expect(getButton('Open Spotify')).toBeOnTheScreen();
  expect(device.state.inputId).toBe('server');
});

test('a long list of inputs is collapsed around the active one', async () => {
  const extraIds = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(index => `hdmi${index}`);
  await renderHome({ inputIds: ['server', ...extraIds], inputId: 'hdmi9' });
  expect(getButton(/^hdmi ?9$/i)).toBeSelected();
  expect(getButton('3 more')).toBeOnTheScreen();
});

test('inputs, power and volume are disabled while the device is unreachable', async () => {
  const device = await renderHome();
  device.setBehavior('offline');
  await advanceTime(16000);
  expect(getButton('Bluetooth')).toBeDisabled();
  expect(getButton('Switch on')).toBeDisabled();
  expect(screen.getByRole('adjustable', { name: 'Volume' })).toBeDisabled();
});

test('the menu of a plain renderer offers neither Tone nor Server tools', async () => {
  await renderHome({}, createFakeRenderer);
  await tap('Menu');
  expect(getButton('Playlists')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Tone|Server tools/ }),
  ).toBeNull();
});

test('Change source on a locked Tone screen unlocks the faders', async () => {
  await renderHome({ inputId: 'bluetooth' });
  await tap('Menu', 'Tone', 'Change source');
  fireEvent.press(screen.getByRole('radio', { name: 'Phono' }));
  await advanceTime(500);
  expect(screen.getByRole('adjustable', { name: 'Bass' })).toBeEnabled();
});

test('a slow wake for USB does not navigate once the user has left Home', async () => {
  const device = await renderHome({ power: 'standby' });
  device.overrideAction('main/setPower', { delayMs: 3000 });
  await tap('USB', 'Menu', 'Device settings');
  await advanceTime(3000);
  expect(
    screen.getByRole('heading', { name: 'Device settings' }),
  ).toBeOnTheScreen();
});

describe('a revoked local network permission', () => {
  async function relaunchWithoutPermission() {
    const platform = createEquipmentPlatform(
      [createFakeRenderer({ name: 'Study' })],
      { os: 'ios' },
    );
    const app = await renderAppWithDevice(platform, 'Study');
    await app.stop();
    platform.setLocalNetworkPermission('denied');
    await renderApp(platform);
    return platform;
  }

  test('leads to the system settings', async () => {
    const platform = await relaunchWithoutPermission();
    await tap('Open Settings');
    expect(platform.linking.settingsOpenCount).toBe(1);
  });

  test('reconnects on return after it is granted', async () => {
    const platform = await relaunchWithoutPermission();
    act(() => {
      platform.setAppState('background');
      platform.setLocalNetworkPermission('granted');
      platform.setAppState('active');
    });
    await advanceTime(500);
    expect(screen.getByRole('adjustable', { name: 'Volume' })).toBeEnabled();
  });
});
