import { fireEvent, screen } from '@testing-library/react-native';
import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import {
  findByRole,
  findText,
  renderApp,
  renderAppWithDevice,
  tap,
} from '../support/renderApp';
import { createToolServer, DISC_TRACKS } from './support/createToolServer';
import {
  pressControl,
  renderServerTools,
  typeTag,
} from './support/renderServerTools';

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createToolServer();
});
afterEach(() => jest.clearAllTimers());

const renderAlbumEditor = () =>
  renderServerTools(server, /^Tag editor/, /^Tides/);
const renderTrackEditor = () =>
  renderServerTools(server, /^Tag editor/, /^Tides/, /^Ebb/);
const listGenres = () => server.getTracks().map(({ genre }) => genre);

async function saveGenre(genre) {
  typeTag('Genre', genre);
  await tap('Save to server');
}

async function renderAlbumInBrowse() {
  const renderer = createFakeRenderer({ name: 'Workshop' });
  const platform = createEquipmentPlatform([renderer, server]);
  await renderAppWithDevice(platform, 'Workshop');
  await tap(/^Network server/, /^Attic server/, /^Tides/);
}

test('an album renamed from Browse shows its new name there', async () => {
  await renderAlbumInBrowse();
  await tap('More actions for Tides', 'Edit tags');

  typeTag('Album', 'Currents');
  await tap('Save to server');

  expect(await findByRole('button', /^Currents/)).toBeOnTheScreen();
});

test('a track edited from Browse shows its new title there', async () => {
  await renderAlbumInBrowse();
  await tap('More actions for Ebb', 'Edit tags');

  typeTag('Title (required)', 'Low water');
  await tap('Save to server');

  expect(
    await findByRole('button', 'More actions for Low water'),
  ).toBeOnTheScreen();
});

test('search finds a track to edit', async () => {
  await renderServerTools(server, /^Tag editor/);

  fireEvent.changeText(screen.getByRole('searchbox'), 'slack');
  await tap(/^Slack/);

  expect(screen.getByLabelText('Title (required)')).toHaveDisplayValue('Slack');
});

test('an album edit applies to every track', async () => {
  await renderAlbumEditor();

  await saveGenre('Folk');

  expect(await findText('Saved to Attic server')).toBeOnTheScreen();
  expect(listGenres()).toEqual(['Folk', 'Folk', 'Folk']);
});

test('an album edit lists the track that failed, and Retry sends only that one', async () => {
  await renderAlbumEditor();
  server.overrideAction('UpdateObject', { faultCode: 501, count: 1 });
  await saveGenre('Folk');
  expect(screen.getByText('1 of 3 tracks not saved')).toBeOnTheScreen();
  server.clearRequests();

  await tap('Retry');

  expect(server.getActions('UpdateObject')).toHaveLength(1);
  expect(listGenres()).toEqual(['Folk', 'Folk', 'Folk']);
});

test('a conflict names the value on the server and keeps the typed one', async () => {
  await renderTrackEditor();
  server.updateTracks(({ title }) => title === 'Ebb', { genre: 'Blues' });

  await saveGenre('Folk');

  expect(screen.getByText(/genre “Blues”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Genre')).toHaveDisplayValue('Folk');
});

test('saving again after a conflict applies the typed value', async () => {
  await renderTrackEditor();
  server.updateTracks(({ title }) => title === 'Ebb', { genre: 'Blues' });
  await saveGenre('Folk');

  await tap('Save to server');

  expect(server.getTrack('Ebb').genre).toBe('Folk');
});

test('a read-only server is explained and the typed value stays', async () => {
  await renderTrackEditor();
  server.overrideAction('UpdateObject', { faultCode: 713 });

  await saveGenre('Folk');

  expect(screen.getByText('Read-only on the server')).toBeOnTheScreen();
  expect(screen.getByLabelText('Genre')).toHaveDisplayValue('Folk');
});

test('leaving with unsaved changes can be cancelled', async () => {
  await renderAlbumEditor();
  typeTag('Genre', 'Folk');

  await tap('Back', 'Keep editing');

  expect(screen.getByLabelText('Genre')).toHaveDisplayValue('Folk');
});

test('discarding closes the editor and sends nothing', async () => {
  await renderAlbumEditor();
  typeTag('Genre', 'Folk');

  await tap('Cancel', 'Discard');

  expect(screen.queryByLabelText('Genre')).toBeNull();
  expect(server.getActions('UpdateObject')).toEqual([]);
});

test('saving twice after a rebuild writes to no other track', async () => {
  server.updateTracks(() => true, { durationSec: 200 });
  await renderTrackEditor();
  server.rebuildDatabase();

  await saveGenre('Folk');
  await tap('Save to server');

  expect(server.getActions('UpdateObject')).toEqual([]);
});

test('an album whose ID a rebuild gave to another album does not open', async () => {
  server.addTracks(DISC_TRACKS);
  await renderServerTools(server, /^Tag editor/);
  await findByRole('button', /^Tides/);
  server.rebuildDatabase();

  await tap(/^Tides/);

  expect(await findText('This has moved')).toBeOnTheScreen();
});

test('typed album values stay when its only track moves to another album', async () => {
  server.removeTracks(({ title }) => title !== 'Ebb');
  await renderAlbumEditor();
  typeTag('Genre', 'Folk');
  await tap(/^Ebb/);
  typeTag('Album', 'Currents');
  await tap('Save to server');

  await tap('Save to server');

  expect(server.getTrack('Ebb')).toMatchObject({
    album: 'Currents',
    genre: 'Folk',
  });
});

test('Retry clears a tag on the track that failed', async () => {
  await renderAlbumEditor();
  server.overrideAction('UpdateObject', { faultCode: 501, count: 1 });
  await saveGenre('');

  await tap('Retry');

  expect(listGenres()).toEqual([null, null, null]);
});

test('leaving a partly saved album says that saved tracks keep the changes', async () => {
  await renderAlbumEditor();
  server.overrideAction('UpdateObject', { faultCode: 501, count: 1 });
  await saveGenre('Folk');

  await tap('Cancel');

  expect(screen.getByText(/already saved keep them/)).toBeOnTheScreen();
});

test('changing server with unsaved changes asks first', async () => {
  const otherServer = createToolServer({}, { name: 'Cellar server' });
  await renderApp(createEquipmentPlatform([server, otherServer]));
  await tap(/^Attic server/, /^Tag editor/, /^Tides/);
  typeTag('Genre', 'Folk');

  await tap('Change server, now Attic server');
  await pressControl('radio', 'Cellar server');
  await tap('Keep editing');

  expect(screen.getByLabelText('Genre')).toHaveDisplayValue('Folk');
});
