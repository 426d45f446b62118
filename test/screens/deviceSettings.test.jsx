import { fireEvent, screen } from '@testing-library/react-native';
import { adjustSlider } from '../devices/support/adjustSlider';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { advanceTime, renderAppWithDevice, tap } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openSettings(deviceOptions, otherDevices = []) {
  const device = createFakeYamahaDevice({ name: 'Study', ...deviceOptions });
  const platform = createEquipmentPlatform([device, ...otherDevices]);
  await renderAppWithDevice(platform, 'Study');
  await tap('Menu', 'Device settings');
  return { device, platform };
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

async function saveText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await tap('Save');
}

test('the power switch puts the device in standby', async () => {
  const { device } = await openSettings();
  await pressControl('switch', 'Power');
  expect(device.state.power).toBe('standby');
});

test('the standby option reaches the device', async () => {
  const { device } = await openSettings();
  await tap(/^Standby/);
  await pressControl('radio', 'Full standby');
  expect(device.state.networkStandby).toBe('off');
});

test('auto-off reaches the device', async () => {
  const { device } = await openSettings();
  await pressControl('switch', 'Auto-off');
  expect(device.state.isAutoOffEnabled).toBe(false);
});

test('display brightness reaches the device', async () => {
  const { device } = await openSettings();
  await adjustSlider('Display brightness', 1);
  expect(device.state.dimmer).toBe(2);
});

test('a setting changed on the device appears at the next poll', async () => {
  const { device } = await openSettings();
  device.state.isAutoOffEnabled = false;
  await advanceTime(5000);
  expect(screen.getByRole('switch', { name: 'Auto-off' })).not.toBeChecked();
});

test('a new device name appears on Home', async () => {
  await openSettings();
  await tap(/^Device name/);
  await saveText('Name', ' Büro & Co ');
  await tap('Back');
  expect(screen.getByRole('heading', { name: 'Büro & Co' })).toBeOnTheScreen();
});

test.each([
  ['an empty name', '  ', 'Enter a name.'],
  ['a name of 66 bytes', '音'.repeat(22), /too long/],
])('%s gets an inline error and is not sent', async (title, name, error) => {
  const { device } = await openSettings();
  await tap(/^Device name/);
  await saveText('Name', name);
  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(device.getActions('system/setNameText')).toEqual([]);
});

test('a renamed input appears under its new name on Home', async () => {
  await openSettings();
  await tap(/^Input names/, 'Rename Phono');
  await saveText('Input name', 'Turntable');
  await tap('Close', 'Back');
  expect(screen.getByRole('button', { name: 'Turntable' })).toBeOnTheScreen();
});

test('settings that cannot be read offer a retry', async () => {
  const { device } = await openSettings();
  device.overrideAction('system/getFuncStatus', { faultCode: 2, count: 1 });
  await advanceTime(5000);
  expect(screen.getByText('Couldn’t read the settings')).toBeOnTheScreen();
  await tap('Retry');
  expect(screen.queryByText('Couldn’t read the settings')).toBeNull();
});

test('an unlinked streaming service explains how to link it', async () => {
  const { platform } = await openSettings();
  await tap('Streaming service, Not linked');
  expect(screen.getByText(/open its list of devices/)).toBeOnTheScreen();
  expect(platform.linking.openedUrls).toEqual([]);
});

test('a linked streaming service opens its own app', async () => {
  const { device, platform } = await openSettings();
  device.startStreaming([{ title: 'Swifts', durationSec: 200 }]);
  await advanceTime(5000);
  await tap('Streaming service, Linked');
  expect(platform.linking.openedUrls).toEqual(['spotify:']);
});

test('pairing gives a fixed-volume player the volume of the amplifier', async () => {
  const amplifier = createFakeYamahaDevice({ name: 'Hall', volume: 27 });
  await openSettings({ model: 'networkPlayer' }, [amplifier]);
  await tap(/^Paired amplifier/);
  await pressControl('radio', 'Hall');
  await pressControl('radio', 'Phono');
  await tap('Back');
  expect(
    screen.getByRole('adjustable', { name: 'Volume' }),
  ).toHaveAccessibilityValue({ now: 27 });
});
