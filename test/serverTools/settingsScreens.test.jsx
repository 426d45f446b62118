import { screen } from '@testing-library/react-native';
import { findText } from '../support/renderApp';
import { createToolServer } from './support/createToolServer';
import { pressControl, renderServerTools } from './support/renderServerTools';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['network', 'USB DAC mode'],
  ['usbDac', 'Network mode'],
])('the switch changes outputMode=%s to %s', async (mode, expectedText) => {
  const server = createToolServer();
  server.tools.state.outputMode = mode;
  await renderServerTools(server, /^USB audio/);

  await pressControl('switch', 'USB DAC output');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('restores the switch when the server refuses', async () => {
  const server = createToolServer();
  await renderServerTools(server, /^USB audio/);
  server.overrideAction('SetOutputMode', { faultCode: 802 });

  await pressControl('switch', 'USB DAC output');

  expect(await findText(/^Plug a USB DAC/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('saves the rip defaults', async () => {
  const server = createToolServer();
  await renderServerTools(server, /^Settings/);

  await pressControl('tab', 'WAV');
  await pressControl('switch', 'Eject when finished');

  expect(server.tools.ripDefaults).toEqual({
    format: 'wav',
    ejectsWhenDone: true,
  });
});

test('labels the storage bar', async () => {
  const server = createToolServer({ totalBytes: 2e12, otherBytes: 5e11 });

  await renderServerTools(server, /^Settings/);

  expect(screen.getByText('500 GB of 2 TB used')).toBeOnTheScreen();
});
