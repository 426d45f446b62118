import { screen } from '@testing-library/react-native';
import {
  createToolServer,
  RIP_MS,
} from '../serverTools/support/createToolServer';
import {
  renderServerTools,
  typeTag,
} from '../serverTools/support/renderServerTools';
import { advanceTime, findText, tap } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('acceptance 10: a FLAC rip reaches its total and is done', async () => {
  const server = createToolServer();
  await renderServerTools(server, /^Rip a CD/, 'Start rip');

  await advanceTime(RIP_MS);

  expect(screen.getByText('Rip complete')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 tracks')).toBeOnTheScreen();
  expect(server.getTrack('Round').mimeType).toBe('audio/flac');
});

test('acceptance 10: a running rip offers no second start', async () => {
  await renderServerTools(createToolServer(), /^Rip a CD/, 'Start rip');

  await tap('Back', /^Rip a CD/);

  expect(screen.getByText('Ripping CD')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start rip' })).toBeNull();
});

test('acceptance 10: Start rip is refused while an import runs', async () => {
  const server = createToolServer({ importFileMs: RIP_MS });
  await renderServerTools(server, /^Import/, 'Start import');

  await tap('Back', /^Rip a CD/, 'Start rip');

  expect(await findText(/is already importing music/)).toBeOnTheScreen();
  expect(server.getActions('StartRip')).toEqual([]);
});

test('acceptance 10: a rip is refused when another controller started first', async () => {
  const server = createToolServer();
  await renderServerTools(server, /^Rip a CD/);

  server.tools.startOtherControllerRip();
  await tap('Start rip');

  expect(await findText(/has just started another job/)).toBeOnTheScreen();
  expect(screen.getByText('Ripping CD')).toBeOnTheScreen();
});

test('acceptance 11: year "19a5" shows an inline error and sends nothing', async () => {
  const server = createToolServer();
  await renderServerTools(server, /^Tag editor/, /^Tides/, /^Ebb/);
  server.clearRequests();

  typeTag('Year', '19a5');
  await tap('Save to server');

  expect(screen.getByText(/^Enter a 4-digit year/)).toBeOnTheScreen();
  expect(server.getActions()).toEqual([]);
});
