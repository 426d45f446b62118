import { setTimeout as sleep } from 'timers/promises';
import { playContainer } from '../../src/playback/containers/containerThunks';
import {
  selectIsQueueSuspended,
  selectNowPlayingTrack,
} from '../../src/playback/playbackSelectors';
import { resumeQueue } from '../../src/playback/playbackThunks';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import { findContainer, startApp } from './support/startApp';
import { waitUntil } from './support/waitUntil';

// Longer than the 5 s poll interval, so that both apps have seen the final state.
const OBSERVATION_MS = 7000;

const network = setUpTestNetwork({
  programs: ['minidlna', 'gmediarender', 'rygel'],
  tracks: [
    { album: 'Morning', title: 'Morning 1', trackNumber: 1, durationSec: 12 },
    { album: 'Morning', title: 'Morning 2', trackNumber: 2, durationSec: 3 },
    { album: 'Evening', title: 'Evening 1', trackNumber: 1, durationSec: 7 },
    { album: 'Night', title: 'Night 1', trackNumber: 1, durationSec: 7 },
    { album: 'Night', title: 'Night 2', trackNumber: 2, durationSec: 4 },
  ],
});

describe.each(['gmediarender', 'rygel'])('two apps on %s', programName => {
  const getRenderer = () => network[programName];

  const waitForTitle = title =>
    waitUntil(() => getRenderer().getPlayedTitles().at(-1) === title, {
      description: `"${title}" to be audible`,
    });

  const waitForStop = () =>
    waitUntil(
      async () => (await getRenderer().getState()).transportState === 'STOPPED',
    );

  /** The first app plays Morning and preloads; then the second plays `album`. */
  async function takeOverWith(album) {
    const programs = { server: network.minidlna, renderer: getRenderer() };
    const [firstApp, secondApp] = [
      await startApp(programs),
      await startApp(programs),
    ];
    const findAlbum = title =>
      findContainer(network.minidlna, ['Music', 'Album', title], 'album');
    await firstApp.dispatch(playContainer(await findAlbum('Morning')));
    await waitForTitle('Morning 1');
    await waitUntil(async () => (await getRenderer().getState()).nextUri);
    await secondApp.dispatch(playContainer(await findAlbum(album)));
    await waitForTitle(`${album} 1`);
    return { firstApp, secondApp };
  }

  beforeEach(async () => {
    await getRenderer().restart();
    getRenderer().clearPlayedTracks();
  });

  test("the first app's preload does not follow the second app's only track", async () => {
    await takeOverWith('Evening');

    await waitForStop();
    await sleep(OBSERVATION_MS);

    expect(getRenderer().getPlayedTitles()).toEqual(['Morning 1', 'Evening 1']);
  });

  test("the first app leaves the second app's queue alone", async () => {
    await takeOverWith('Night');

    await waitForStop();
    await sleep(OBSERVATION_MS);

    expect(getRenderer().getPlayedTitles()).toEqual([
      'Morning 1',
      'Night 1',
      'Night 2',
    ]);
  });

  test('the first app shows the new track and suspends its queue', async () => {
    const { firstApp } = await takeOverWith('Night');

    await waitUntil(() => selectIsQueueSuspended(firstApp.getState()));

    expect(selectNowPlayingTrack(firstApp.getState()).title).toBe('Night 1');
  });

  test("Resume plays the first app's queue without the second app's preload", async () => {
    const { firstApp } = await takeOverWith('Night');
    await waitUntil(() => selectIsQueueSuspended(firstApp.getState()));

    await firstApp.dispatch(resumeQueue());
    await waitForTitle('Morning 2');
    await waitForStop();

    expect(getRenderer().getPlayedTitles()).toEqual([
      'Morning 1',
      'Night 1',
      'Morning 1',
      'Morning 2',
    ]);
  });
});
