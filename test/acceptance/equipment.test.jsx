import { screen } from '@testing-library/react-native';
import { adjustSlider } from '../devices/support/adjustSlider';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { renderAppWithDevice, tap } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());

async function renderWithAmplifier() {
  const amplifier = createFakeYamahaDevice({ name: 'Living room' });
  await renderAppWithDevice(
    createEquipmentPlatform([amplifier]),
    'Living room',
  );
  return amplifier;
}

test('acceptance 7: on Bluetooth the tone sliders are disabled with an explanation', async () => {
  await renderWithAmplifier();

  await tap('Bluetooth', 'Menu', 'Tone');

  for (const name of ['Bass', 'Mid', 'Treble']) {
    expect(screen.getByRole('adjustable', { name })).toBeDisabled();
  }
  expect(screen.getByText('Tone is off for Bluetooth')).toBeOnTheScreen();
});

test('acceptance 8: bass +4 reaches the amplifier and remains after reopening Tone', async () => {
  const amplifier = await renderWithAmplifier();
  await tap('Menu', 'Tone');

  await adjustSlider('Bass', 4);
  await tap('Back', 'Menu', 'Tone');

  expect(amplifier.getActions('main/setEqualizer').at(-1).args.low).toBe('4');
  expect(
    screen.getByRole('adjustable', { name: 'Bass' }),
  ).toHaveAccessibilityValue({
    now: 4,
  });
});

test('acceptance 12: a device other than the compact system has no room tuning', async () => {
  await renderWithAmplifier();

  await tap('Menu', 'Device settings');

  expect(screen.getByRole('switch', { name: 'Power' })).toBeOnTheScreen();
  expect(screen.queryByText('Room tuning')).toBeNull();
});
