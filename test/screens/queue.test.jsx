import { fireEvent, screen } from '@testing-library/react-native';
import { selectQueueEntries } from '../../src/playback/playbackSelectors';
import { ALBUM_TITLES, renderAppPlayingAlbum } from '../support/playAlbum';
import { advanceTime, tap } from '../support/renderApp';

jest.useFakeTimers();

async function openQueue(options) {
  const app = await renderAppPlayingAlbum(options);
  await tap(/^Now playing/, 'Queue');
  const getTitles = () =>
    selectQueueEntries(app.store.getState()).map(({ track }) => track.title);
  return { ...app, getTitles };
}

async function runRowAction(name, actionName) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(500);
}

test('tapping a row plays that track', async () => {
  const { renderer } = await openQueue();
  await tap(/^Third/);
  expect(renderer.getPlayedTitles()).toEqual(['First', 'Third']);
});

test('the Move up action reorders the queue', async () => {
  const { getTitles } = await openQueue();
  await runRowAction(/^Fourth/, 'moveUp');
  expect(getTitles()).toEqual(['First', 'Second', 'Fourth', 'Third']);
});

test('Undo returns a removed track to its index', async () => {
  const { getTitles } = await openQueue();
  await runRowAction(/^Third/, 'remove');
  await tap('Undo');
  expect(getTitles()).toEqual(ALBUM_TITLES);
});

test('Clear shows the empty state', async () => {
  await openQueue();
  await tap('Clear');
  expect(screen.getByText('The queue is empty')).toBeOnTheScreen();
});

test('the empty queue leads to Home', async () => {
  await openQueue();
  await tap('Clear', 'Find music');
  expect(screen.getByRole('heading', { name: 'Sources' })).toBeOnTheScreen();
});

test('Undo after Clear plays the queue again', async () => {
  const { renderer } = await openQueue();
  await tap('Clear', 'Undo');
  expect(renderer.getState()).toMatchObject({
    transportState: 'PLAYING',
    title: 'First',
  });
});

test('earlier tracks are listed on request', async () => {
  await openQueue();
  await tap(/^Third/, 'Show 2 earlier');
  expect(screen.getByRole('button', { name: /^First/ })).toBeOnTheScreen();
});

test.each([
  ['ios', /^Keep Faceplate open/],
  ['android', /^You can lock your phone/],
])('the lock advice on %s is %p', async (os, expectedText) => {
  await openQueue({ os });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
