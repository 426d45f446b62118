import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  advanceTime,
  findByRole,
  renderAppWithDevice,
  tap,
} from '../support/renderApp';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { createTestPlatform } from './support/startApp';

const SHORT_TITLES = ['007', '1989', 'R&B <Live> "Björk" 日本'];
const SHORT_DURATION_SEC = 8;
const SEEK_STEP_SEC = 10;
const WAIT_OPTIONS = { timeout: 40000, interval: 100 };

const createAlbum = (album, titles, durationSec) =>
  titles.map((title, index) => ({
    album,
    title,
    durationSec,
    trackNumber: index + 1,
  }));

const network = setUpTestNetwork({
  programs: ['minidlna', 'gmediarender', 'rygel'],
  tracks: [
    ...createAlbum('Singles', SHORT_TITLES, SHORT_DURATION_SEC),
    ...createAlbum('Long Player', ['Side A', 'Side B'], 120),
  ],
});

// Real sockets and timers update the app at any moment, which act() cannot wrap.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

async function incrementSlider(name) {
  const sliders = await screen.findAllByRole(
    'adjustable',
    { name, disabled: false },
    WAIT_OPTIONS,
  );
  fireEvent(sliders.at(-1), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
}

describe.each(['gmediarender', 'rygel'])('MiniDLNA to %s', programName => {
  const getRenderer = () => network[programName];

  /** Resolves with the renderer's state once `assertState` accepts it. */
  const waitForState = (assertState = () => {}) =>
    waitFor(async () => {
      const state = await getRenderer().getState();
      assertState(state);
      return state;
    }, WAIT_OPTIONS);

  const waitForTransportState = expectedState =>
    waitForState(state => expect(state.transportState).toBe(expectedState));

  const waitForTitles = expectedTitles =>
    waitFor(
      () => expect(getRenderer().getPlayedTitles()).toEqual(expectedTitles),
      WAIT_OPTIONS,
    );

  /** Discovers the programs, browses to `album`, plays it and opens Now Playing. */
  async function playAlbum(album) {
    await renderAppWithDevice(createTestPlatform(), getRenderer().name);
    await tap(
      /^Network server/,
      /^MiniDLNA/,
      new RegExp(`^${album}`),
      'Play all',
    );
    await waitForTransportState('PLAYING');
    await tap(/^Now playing:/);
  }

  beforeEach(async () => {
    await getRenderer().restart();
    getRenderer().clearPlayedTracks();
  });

  test('plays three tracks in order to the end, with their titles intact', async () => {
    await playAlbum('Singles');

    for (const title of SHORT_TITLES) {
      expect(await findByRole('heading', title)).toBeOnTheScreen();
    }
    await waitForTransportState('STOPPED');

    expect(getRenderer().getPlayedTracks()).toMatchObject(
      SHORT_TITLES.map(title => ({
        title,
        durationSec: expect.closeTo(SHORT_DURATION_SEC, 0),
      })),
    );
  });

  test('pauses, and continues from the same position', async () => {
    await playAlbum('Long Player');
    await advanceTime(2000);

    await tap('Pause');
    const pausedState = await waitForTransportState('PAUSED_PLAYBACK');
    await tap('Play');
    const resumedState = await waitForTransportState('PLAYING');

    expect(pausedState.positionSec).toBeGreaterThanOrEqual(1);
    expect(resumedState.positionSec).toBeGreaterThanOrEqual(
      pausedState.positionSec,
    );
  });

  test('seeks forward without playing the skipped audio', async () => {
    await playAlbum('Long Player');

    await incrementSlider('Position');

    await waitForState(({ positionSec }) => {
      const [{ durationSec: audibleSec }] = getRenderer().getPlayedTracks();
      expect(positionSec - audibleSec).toBeGreaterThan(SEEK_STEP_SEC / 2);
    });
  });

  test('skips to the next track', async () => {
    await playAlbum('Long Player');
    await waitForTitles(['Side A']);

    await tap('Next track');

    await waitForTitles(['Side A', 'Side B']);
    expect(await findByRole('heading', 'Side B')).toBeOnTheScreen();
  });

  test('raises the volume by one step', async () => {
    await getRenderer().invokeAction('RenderingControl', 'SetVolume', {
      InstanceID: 0,
      Channel: 'Master',
      DesiredVolume: 60,
    });
    await playAlbum('Long Player');

    await incrementSlider('Volume');

    const { volume } = await waitForState(state =>
      expect(state.volume).toBeGreaterThan(60),
    );
    expect(volume).toBeLessThanOrEqual(65);
  });
});
