import { screen } from '@testing-library/react-native';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { findByRole, renderAppWithDevice, tap } from '../support/renderApp';
import { createToolServer, LIBRARY_TRACKS } from './support/createToolServer';
import { pressControl, renderServerTools } from './support/renderServerTools';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
