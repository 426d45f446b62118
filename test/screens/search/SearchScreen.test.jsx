import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import {
  advanceTime,
  findByRole,
  findText,
  tap,
} from '../../support/renderApp';
import { renderLibrary, typeQuery } from '../browse/renderLibrary';

jest.useFakeTimers();

async function openSearch() {
  const tracks = [{ title: 'Ridge Walk', artist: 'Wren', album: 'Paths' }];
  const cellar = createFakeMediaServer({ name: 'Cellar', tracks });
  const app = await renderLibrary({ otherDevices: [cellar] });
  await tap('Search');
  return { ...app, cellar };
}

test('marks each result with its server', async () => {
  await openSearch();

  await typeQuery('ridge');

  expect(screen.getByText('Attic · Teo · Summit')).toBeOnTheScreen();
  expect(screen.getByText('Cellar · Wren · Paths')).toBeOnTheScreen();
});

test('a silent server does not delay the others', async () => {
  const { server } = await openSearch();
  server.setBehavior('hang');

  await typeQuery('ridge');

  expect(screen.getByText('Ridge Walk')).toBeOnTheScreen();
  expect(screen.getByText('Searching Attic…')).toBeOnTheScreen();
});

test('names a server that went silent during the search', async () => {
  const { server } = await openSearch();
  server.setBehavior('hang');

  await typeQuery('ridge');

  expect(await findText('Couldn’t search Attic')).toBeOnTheScreen();
});

test('sends nothing until typing pauses', async () => {
  const { server } = await openSearch();

  for (const query of ['r', 'ri', 'rid', 'ridg']) {
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await advanceTime(200);
  }

  expect(server.getActions('Search')).toEqual([]);
});

test('Retry searches a server that failed', async () => {
  const { cellar } = await openSearch();
  cellar.overrideAction('Search', { faultCode: 501, count: 1 });
  await typeQuery('walk');

  await tap('Retry');

  expect(await findByRole('button', /^Ridge Walk/)).toBeOnTheScreen();
});

test('a tapped result plays', async () => {
  const { renderer } = await openSearch();
  await typeQuery('walk');

  await tap(/^Ridge Walk/);

  expect(renderer.getPlayedTitles()).toEqual(['Ridge Walk']);
});

test('says when nothing matches', async () => {
  await openSearch();

  await typeQuery('zither');

  expect(await findText('Nothing found')).toBeOnTheScreen();
});

test('renews old results when the app returns', async () => {
  const { platform, cellar } = await openSearch();
  await typeQuery('ridge');
  act(() => platform.setAppState('background'));
  cellar.updateTracks(() => true, { title: 'Ridge Path' });
  await advanceTime(61000);

  act(() => platform.setAppState('active'));

  expect(await findText('Ridge Path')).toBeOnTheScreen();
});
