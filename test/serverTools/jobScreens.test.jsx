import { act, screen } from '@testing-library/react-native';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import {
  advanceTime,
  findByRole,
  findText,
  renderApp,
  renderAppWithDevice,
  tap,
} from '../support/renderApp';
import {
  createToolServer,
  DISC_TRACKS,
  LIBRARY_TRACKS,
  READ_MS,
  TRACK_MS,
} from './support/createToolServer';
import { pressControl, renderServerTools } from './support/renderServerTools';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const renderRunningRip = server =>
  renderServerTools(server, /^Rip a CD/, 'Start rip');

describe('Server tools', () => {
  test('offers only the tools that the server supports', async () => {
    await renderServerTools(
      createFakeMediaServer({
        name: 'Attic server',
        tracks: LIBRARY_TRACKS,
        updateObject: 'works',
      }),
    );

    expect(screen.getByText('Tag editor')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^(Rip a CD|Import|USB audio|Settings)$/),
    ).toBeNull();
  });

  test('changes server without changing the playback device', async () => {
    const renderer = createFakeRenderer({ name: 'Workshop' });
    const platform = createEquipmentPlatform([
      renderer,
      createToolServer(),
      createToolServer({}, { name: 'Cellar server' }),
    ]);
    const { store } = await renderAppWithDevice(platform, 'Workshop');

    await tap('Menu', 'Server tools', 'Change server, now Attic server');
    await pressControl('radio', 'Cellar server');

    await findByRole('button', 'Change server, now Cellar server');
    expect(store.getState().devices.activeDeviceId).toBe(renderer.udn);
  });
});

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

describe('USB audio and settings', () => {
  test('switches USB DAC mode on and off', async () => {
    const server = createToolServer();
    await renderServerTools(server, /^USB audio/);

    await pressControl('switch', 'USB DAC output');
    expect(screen.getByText('USB DAC mode')).toBeOnTheScreen();
    await pressControl('switch', 'USB DAC output');

    expect(server.tools.state.outputMode).toBe('network');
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
});
