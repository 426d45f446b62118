import { screen } from '@testing-library/react-native';
import { renderAppPlayingAlbum } from '../support/playAlbum';
import { advanceTime, tap } from '../support/renderApp';

jest.useFakeTimers();

const BANNER_TITLE = 'Can’t reach Living room';

async function openNowPlayingAndStopRenderer() {
  const app = await renderAppPlayingAlbum();
  await tap(/^Now playing/);
  app.renderer.setBehavior('offline');
  return app;
}

test('acceptance 9: three failed polls show the reconnect banner and disable the controls', async () => {
  await openNowPlayingAndStopRenderer();

  await advanceTime(3250);

  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();
  for (const name of ['Play', 'Next track', 'Previous track']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  for (const name of ['Position', 'Volume']) {
    expect(screen.getByRole('adjustable', { name })).toBeDisabled();
  }
});

test('two failed polls show no banner', async () => {
  await openNowPlayingAndStopRenderer();

  await advanceTime(1750);

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('the controls return by themselves when the renderer does', async () => {
  const { renderer } = await openNowPlayingAndStopRenderer();
  await advanceTime(4000);

  renderer.setBehavior('normal');
  await advanceTime(10000);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeEnabled();
});
