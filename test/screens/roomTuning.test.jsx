import { fireEvent, screen } from '@testing-library/react-native';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { addRoomTuning } from '../fakes/faceplateProtocol/addRoomTuning';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { advanceTime, renderAppWithDevice, tap } from '../support/renderApp';

const MEASUREMENT_MS = 5000;

beforeEach(() => jest.useFakeTimers());

async function openRoomTuning() {
  const device = addRoomTuning(
    createFakeYamahaDevice({ name: 'Bedroom', model: 'compactSystem' }),
    { mode: 'nearWall', measurementMs: MEASUREMENT_MS },
  );
  await renderAppWithDevice(createEquipmentPlatform([device]), 'Bedroom');
  await tap('Menu', 'Device settings');
  return device.roomTuning;
}

const getMode = name => screen.getByRole('radio', { name });

test('a placement reaches the device', async () => {
  const roomTuning = await openRoomTuning();
  fireEvent.press(getMode('Corner'));
  await advanceTime(500);
  expect(roomTuning.getState().mode).toBe('corner');
  expect(getMode('Corner')).toBeChecked();
});

test('a measurement shows its progress', async () => {
  await openRoomTuning();
  await tap('Measure');
  await advanceTime(2000);
  expect(screen.getByText(/^Measuring, [1-9]0%/)).toBeOnTheScreen();
});

test('a finished measurement replaces the placement', async () => {
  await openRoomTuning();
  await tap('Measure');
  await advanceTime(MEASUREMENT_MS + 1000);
  expect(screen.getByText('Measured for this room')).toBeOnTheScreen();
  expect(getMode('Near wall')).not.toBeChecked();
});

test('Cancel ends the measurement and keeps the placement', async () => {
  const roomTuning = await openRoomTuning();
  await tap('Measure', 'Cancel');
  expect(roomTuning.getState().status).toBe('cancelled');
  expect(getMode('Near wall')).toBeChecked();
});

test('a failed measurement gives its cause', async () => {
  const roomTuning = await openRoomTuning();
  roomTuning.failNextMeasurement('noise');
  await tap('Measure');
  await advanceTime(MEASUREMENT_MS);
  expect(screen.getByText(/too noisy/)).toBeOnTheScreen();
});

test('no stored measurement is offered before the first one', async () => {
  await openRoomTuning();
  expect(screen.queryByRole('radio', { name: 'Last measurement' })).toBeNull();
});

test('the stored measurement can be chosen again after a placement', async () => {
  const roomTuning = await openRoomTuning();
  await tap('Measure');
  await advanceTime(MEASUREMENT_MS + 1000);
  for (const name of ['Corner', 'Last measurement']) {
    fireEvent.press(getMode(name));
    await advanceTime(500);
  }
  expect(roomTuning.getState().mode).toBe('measured');
});
