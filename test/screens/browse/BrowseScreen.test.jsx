import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { TrackRow } from '../../../src/components/media/TrackRow';
import {
  selectPosition,
  selectQueueEntries,
} from '../../../src/playback/playbackSelectors';
import { createFakeYamahaDevice } from '../../fakes/fakeYamahaDevice';
import {
  advanceTime,
  findByRole,
  findText,
  tap,
} from '../../support/renderApp';
import { renderLibrary, typeQuery } from './renderLibrary';

jest.useFakeTimers();
// Counts the renders of list rows.
jest.mock('../../../src/components/media/TrackRow', () => ({
  TrackRow: jest.fn(
    jest.requireActual('../../../src/components/media/TrackRow').TrackRow,
  ),
}));

const getQueuedTitles = store =>
  selectQueueEntries(store.getState()).map(({ track }) => track.title);

async function openServer(serverOptions) {
  const app = await renderLibrary({ serverOptions });
  await tap('Network server', /^Attic/);
  return app;
}

async function openDeviceMedia(sourceName, options) {
  const renderer = createFakeYamahaDevice({
    name: 'Study',
    model: 'cdAmp',
    ...options,
  });
  await renderLibrary({ renderer });
  await tap(sourceName);
  return renderer;
}

test('a segment shows another top-level container', async () => {
  await openServer();

  fireEvent.press(screen.getByRole('tab', { name: 'Artist' }));

  expect(await findText('2 artists')).toBeOnTheScreen();
});

test('a tapped track plays within its album', async () => {
  const { store, renderer } = await openServer();

  await tap(/^Coast/, 'Ebb');

  expect(renderer.getPlayedTitles()).toEqual(['Ebb']);
  expect(getQueuedTitles(store)).toEqual(['Tide', 'Ebb', 'Flood']);
});

test('a position update renders no row', async () => {
  const { store } = await openServer();
  await tap(/^Coast/, 'Ebb');
  await advanceTime(6000);
  const position = selectPosition(store.getState());
  expect(TrackRow).toHaveBeenCalled();
  TrackRow.mockClear();

  await advanceTime(6000);

  expect(selectPosition(store.getState())).not.toBe(position);
  expect(TrackRow).not.toHaveBeenCalled();
});

test('Retry lists a container that failed', async () => {
  const { server } = await openServer();
  server.overrideAction('Browse', { faultCode: 501, count: 1 });
  await tap(/^Coast/);
  await findText('Attic reported an error. Try again.');

  await tap('Retry');

  expect(await findText('Flood')).toBeOnTheScreen();
});

test('an offline server is listed by itself when it returns', async () => {
  const { server } = await renderLibrary();
  await tap('Network server');
  server.setBehavior('offline');
  await tap(/^Attic/);
  await findText('Can’t reach Attic');
  await advanceTime(20000);

  server.setBehavior('normal');
  await advanceTime(25000);

  expect(screen.getByText('Coast')).toBeOnTheScreen();
});

test('an album added on the server appears without a tap', async () => {
  const { server } = await openServer();

  server.addTracks([{ title: 'Dune', album: 'Desert' }]);
  await advanceTime(10000);

  expect(screen.getByText('Desert')).toBeOnTheScreen();
});

test('pulling down reloads a server whose update ID never changes', async () => {
  const { server } = await openServer({ changesSystemUpdateId: false });
  server.addTracks([{ title: 'Dune', album: 'Desert' }]);

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await findText('Desert')).toBeOnTheScreen();
});

test('an open album never shows the tracks of another after a rebuild', async () => {
  const { server } = await openServer();
  await tap(/^Coast/);

  server.rebuildDatabase();
  await advanceTime(10000);

  expect(screen.getByText('This has moved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Play all' })).toBeNull();
});

test('going back sends no Browse request', async () => {
  const { server } = await openServer();
  await tap(/^Coast/);
  server.clearRequests();

  await tap('Back');

  expect(screen.getByText('Summit')).toBeOnTheScreen();
  expect(server.getActions('Browse')).toEqual([]);
});

test('the search field finds a track of the server', async () => {
  await openServer();

  await typeQuery('teo ridge');

  expect(await findByRole('button', /^Ridge/)).toBeOnTheScreen();
});

test('the search field filters on a server without Search', async () => {
  await openServer({ supportsSearch: false });

  await typeQuery('summ');

  expect(screen.getByText('Summit')).toBeOnTheScreen();
  expect(screen.queryByText('Coast')).toBeNull();
});

test('a row of a folder leads with the movement of a long title', async () => {
  const title =
    'Symphony No. 9 in E minor, Op. 95 “From the New World”: II. Largo';
  await openServer({ tracks: [{ title, directory: 'Concerts' }] });
  fireEvent.press(screen.getByRole('tab', { name: 'Folder' }));

  await tap(/^Concerts/);

  expect(screen.getByText('II. Largo')).toBeOnTheScreen();
});

test.each([
  [200000, 0],
  [200001, 1],
])(
  'a container of %i objects has %i notices of the limit',
  async (totalCount, noticeCount) => {
    await openServer({
      generatedLibrary: { trackCount: 60, tracksPerAlbum: 1 },
      getTotalMatches: count => (count > 50 ? totalCount : count),
    });

    await findText(/^200,00\d albums$/);

    expect(screen.queryAllByText('Showing the first 200,000')).toHaveLength(
      noticeCount,
    );
  },
);

describe('multi-selection', () => {
  async function selectFloodAndTide() {
    const app = await openServer();
    await tap(/^Coast/, 'More actions for Flood', 'Select');
    fireEvent.press(screen.getByRole('checkbox', { name: 'Tide' }));
    return app;
  }

  test('adds to the queue in list order', async () => {
    const { store } = await selectFloodAndTide();

    await tap('Add to queue');

    expect(getQueuedTitles(store)).toEqual(['Tide', 'Flood']);
  });

  test('offers the selected tracks to a playlist', async () => {
    await selectFloodAndTide();

    await tap('Add to playlist');

    expect(await findByRole('button', /^New playlist/)).toBeOnTheScreen();
  });
});

describe('USB and CD', () => {
  test('a stick appears when it is plugged in', async () => {
    const device = await openDeviceMedia('USB');
    await findText('No USB stick');

    device.insertUsbStick([{ title: 'Sarabande', durationSec: 200 }]);

    expect(await findText('Sarabande')).toBeOnTheScreen();
  });

  test('the tracks of a disc go when the tray opens', async () => {
    const device = await openDeviceMedia('CD', {
      disc: [{ title: 'Pavane', durationSec: 200 }],
    });
    await findByRole('button', 'Play all');

    device.setTrayOpen(true);

    expect(await findText('The tray is open')).toBeOnTheScreen();
  });

  test('an empty drive says that it has no disc', async () => {
    await openDeviceMedia('CD');

    expect(await findText('No disc')).toBeOnTheScreen();
  });
});

test('a recently played album plays the right files after a rebuild', async () => {
  const { server, renderer } = await openServer();
  await tap(/^Summit/, 'Play all');
  await advanceTime(6000);
  await tap('Back', 'Back', 'Back');
  server.rebuildDatabase();

  await tap('Summit, Teo');
  await advanceTime(2000);

  expect(renderer.getPlayedTitles()).toEqual(['Ridge', 'Ridge']);
});
