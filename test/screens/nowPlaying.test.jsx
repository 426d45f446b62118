import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderAppPlayingAlbum } from '../support/playAlbum';
import { advanceTime, tap } from '../support/renderApp';

jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

async function openNowPlaying() {
  const app = await renderAppPlayingAlbum();
  await tap(/^Now playing/);
  return app;
}

async function countPolls(renderer, durationMs) {
  renderer.clearRequests();
  await advanceTime(durationMs);
  return renderer.getActions('GetTransportInfo').length;
}

async function playFromOtherController({ renderer, server }, title) {
  await act(() => renderer.otherController.playTrack(server.getTrack(title)));
  await advanceTime(2000);
}

test('the renderer is polled every second while Now Playing is visible', async () => {
  const { renderer } = await openNowPlaying();
  expect(await countPolls(renderer, 10000)).toBe(10);
});

test('the renderer is polled every five seconds after Now Playing closes', async () => {
  const { renderer } = await openNowPlaying();
  await tap('Close Now Playing');
  await advanceTime(5000);
  expect(await countPolls(renderer, 10000)).toBe(2);
});

test('a double tap on Pause acts once', async () => {
  const { renderer } = await openNowPlaying();
  const button = screen.getByRole('button', { name: 'Pause' });
  fireEvent.press(button);
  await advanceTime(100);
  fireEvent.press(button);
  await advanceTime(1000);
  expect(renderer.getState().transportState).toBe('PAUSED_PLAYBACK');
});

test('a screen reader seeks forward by ten seconds', async () => {
  const { renderer } = await openNowPlaying();
  await tap('Pause');
  const startSec = renderer.getState().positionSec;
  fireEvent(
    screen.getByRole('adjustable', { name: 'Position' }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'increment' } },
  );
  await advanceTime(1000);
  const movedSec = renderer.getState().positionSec - startSec;
  expect(Math.abs(movedSec - 10)).toBeLessThan(2);
});

test('the track of another controller is shown', async () => {
  await playFromOtherController(await openNowPlaying(), 'Fourth');
  expect(screen.getByRole('heading', { name: 'Fourth' })).toBeOnTheScreen();
});

test('Resume returns to the suspended queue', async () => {
  const app = await openNowPlaying();
  await playFromOtherController(app, 'Fourth');
  await tap('Resume');
  expect(app.renderer.getState().title).toBe('First');
});

test('the end-of-track sleep timer stops before the next track', async () => {
  const { renderer } = await openNowPlaying();
  await tap('More', 'Sleep timer', 'At the end of this track');
  await act(() => jest.advanceTimersByTimeAsync(210000));
  expect(renderer.getPlayedTitles()).toEqual(['First']);
});

test('Android’s Back closes a sheet before the screen', async () => {
  await openNowPlaying();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await tap('More');
  const [, latestListener] = addListener.mock.lastCall;

  act(() => {
    expect(latestListener()).toBe(true);
  });
  await advanceTime(500);

  expect(screen.queryByText('Sleep timer')).toBeNull();
});

test('a tablet shows the player in a pane in place of the mini player', async () => {
  await renderAppPlayingAlbum({ window: { width: 1180, height: 820 } });
  expect(screen.getByRole('heading', { name: 'First' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Now playing/ })).toBeNull();
});

test('a tablet opens the menu from a screen other than Home', async () => {
  const { navigate } = await renderAppPlayingAlbum({
    window: { width: 1180, height: 820 },
  });
  await navigate('About');
  await tap('Menu', 'Playlists');
  expect(screen.getByText('No playlists yet')).toBeOnTheScreen();
});
