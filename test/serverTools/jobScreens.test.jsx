import { act, screen } from '@testing-library/react-native';
import { advanceTime, findText, renderApp, tap } from '../support/renderApp';
import {
  createToolServer,
  DISC_TRACKS,
  READ_MS,
  TRACK_MS,
} from './support/createToolServer';
import { pressControl, renderServerTools } from './support/renderServerTools';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const renderRunningRip = server =>
  renderServerTools(server, /^Rip a CD/, 'Start rip');

describe('Rip', () => {
  test('cannot start without a disc', async () => {
    await renderServerTools(createToolServer({ disc: null }), /^Rip a CD/);

    expect(screen.getByText('Insert a CD')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start rip' })).toBeDisabled();
  });

  test('starts with the default format of the server', async () => {
    const server = createToolServer({ defaultFormat: 'wav' });

    await renderRunningRip(server);

    expect(server.tools.getJob().format).toBe('wav');
  });

  test('starts with the chosen format', async () => {
    const server = createToolServer();
    await renderServerTools(server, /^Rip a CD/);

    await pressControl('tab', 'MP3');
    await tap('Start rip');

    expect(server.tools.getJob().format).toBe('mp3');
  });

  test('offers a disc that the lookup did not find', async () => {
    const server = createToolServer();
    server.tools.insertDisc(DISC_TRACKS, { isIdentified: false });

    await renderServerTools(server, /^Rip a CD/);

    expect(screen.getByText('Album not found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start rip' })).toBeEnabled();
  });

  test('cancels only after confirmation', async () => {
    const server = createToolServer();
    await renderRunningRip(server);

    await tap('Cancel rip');
    expect(server.getActions('CancelJob')).toEqual([]);
    await tap('Stop rip');

    expect(screen.getByText('Rip cancelled')).toBeOnTheScreen();
  });

  test.each([
    ['readError', 'The disc couldn’t be read'],
    ['discEjected', 'The disc was ejected'],
    ['storageFull', 'The server’s storage is full'],
  ])('explains failureCause=%s', async (failureCause, expectedText) => {
    const server = createToolServer();
    await renderRunningRip(server);

    server.tools.failJob(failureCause);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  test('shows the progress again after an app restart', async () => {
    const { stop, platform } = await renderRunningRip(createToolServer());
    await stop();
    await advanceTime(READ_MS + TRACK_MS);

    await renderApp(platform);
    await tap(/^Attic server/, /^Rip a CD/);

    expect(screen.getByText('Track 2 of 3')).toBeOnTheScreen();
  });

  test('shows the progress again after Wi-Fi returns', async () => {
    const { platform } = await renderRunningRip(createToolServer());
    act(() => platform.setWifiConnected(false));
    await advanceTime(READ_MS + TRACK_MS);
    expect(screen.getByText('Wi-Fi is off')).toBeOnTheScreen();

    act(() => platform.setWifiConnected(true));

    expect(await findText('Track 2 of 3')).toBeOnTheScreen();
  });

  test('keeps the last progress while the server is unreachable', async () => {
    const server = createToolServer();
    await renderRunningRip(server);
    await findText('Track 1 of 3');

    server.setBehavior('offline');

    expect(await findText('Can’t reach Attic server')).toBeOnTheScreen();
    expect(screen.getByText('Track 1 of 3')).toBeOnTheScreen();
  });
});

describe('Import', () => {
  test('counts the tracks added, without those already in the library', async () => {
    await renderServerTools(createToolServer(), /^Import/, 'Start import');

    expect(await findText('2 tracks added')).toBeOnTheScreen();
  });

  test('is refused during a rip', async () => {
    const server = createToolServer();
    await renderRunningRip(server);

    await tap('Back', /^Import/, 'Start import');

    expect(await findText(/is already ripping a CD/)).toBeOnTheScreen();
    expect(server.getActions('StartImport')).toEqual([]);
  });
});
