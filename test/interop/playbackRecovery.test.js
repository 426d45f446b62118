import fs from 'fs';
import path from 'path';
import { selectActiveDevicePreferences } from '../../src/devices/deviceSelectors';
import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { setMuted, setVolume } from '../../src/devices/volumeThunks';
import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import {
  selectCurrentEntry,
  selectPlaybackStatus,
} from '../../src/playback/playbackSelectors';
import {
  moveQueueToDevice,
  seekTo,
  skipToNext,
} from '../../src/playback/playbackThunks';
import { playTracks, playTracksNext } from '../../src/playback/queueThunks';
import { setUpTestNetwork } from './support/setUpTestNetwork';
import {
  createTestPlatform,
  findContainer,
  startApp,
} from './support/startApp';
import { waitUntil } from './support/waitUntil';

// Medium leaves a slow machine time to act before the track changes.
const DURATIONS_SEC = {
  A: 4,
  B: 4,
  C: 4,
  Short: 2,
  Medium: 8,
  Long: 30,
  Damaged: 4,
};
const PLAYBACK_TIMEOUT_MS = 60000;

const network = setUpTestNetwork({
  programs: ['minidlna', 'gmediarender', 'rygel'],
  tracks: Object.entries(DURATIONS_SEC).map(([title, durationSec]) => ({
    title,
    durationSec,
    filePath: `${title}.flac`,
  })),
});

describe.each([
  ['gmediarender', 'rygel'],
  ['rygel', 'gmediarender'],
])('%s', (programName, otherProgramName) => {
  const getRenderer = () => network[programName];

  async function startPlayback(titles, platform) {
    const server = network.minidlna;
    const store = await startApp({ server, renderer: getRenderer(), platform });
    const album = await findContainer(server, ['Music', 'All Music']);
    const allTracks = await store.dispatch(collectContainerTracks(album));
    const findTrack = title => allTracks.find(track => track.title === title);
    store.dispatch(playTracks({ tracks: titles.map(findTrack) }));
    return { store, findTrack };
  }

  const waitForTitle = (title, renderer = getRenderer()) =>
    waitUntil(() => renderer.getPlayedTitles().includes(title), {
      description: `"${title}" to be audible`,
      timeoutMs: PLAYBACK_TIMEOUT_MS,
    });

  const waitForStop = store =>
    waitUntil(() => selectPlaybackStatus(store.getState()) === 'stopped', {
      timeoutMs: PLAYBACK_TIMEOUT_MS,
    });

  beforeEach(async () => {
    for (const renderer of [network.gmediarender, network.rygel]) {
      await renderer.restart();
      renderer.clearPlayedTracks();
    }
  });

  test('plays a 2-second track between two others and stays gapless', async () => {
    const { store } = await startPlayback(['A', 'Short', 'B']);

    await waitForStop(store);

    expect(getRenderer().getPlayedTitles()).toEqual(['A', 'Short', 'B']);
    expect(
      selectActiveDevicePreferences(store.getState()).isGaplessEnabled,
    ).toBe(true);
  });

  test('plays the same track twice in a row', async () => {
    const { store } = await startPlayback(['A', 'A', 'B']);

    await waitForStop(store);

    const [firstSegment, secondSegment] = getRenderer().getPlayedTracks();
    expect(firstSegment.durationSec).toBeCloseTo(8, 0);
    expect(secondSegment.title).toBe('B');
  });

  test('plays a track that was added as the next one', async () => {
    const { store, findTrack } = await startPlayback(['Medium', 'C']);
    await waitUntil(async () => (await getRenderer().getState()).nextUri);

    store.dispatch(playTracksNext({ tracks: [findTrack('B')] }));
    await waitForStop(store);

    expect(getRenderer().getPlayedTitles()).toEqual(['Medium', 'B', 'C']);
  });

  test('is audible again after mute and unmute', async () => {
    const { store } = await startPlayback(['Long']);
    await waitForTitle('Long');
    await store.dispatch(setVolume(80));

    await store.dispatch(setMuted(true));
    await store.dispatch(setMuted(false));

    getRenderer().clearPlayedTracks();
    await waitForTitle('Long');
    expect((await getRenderer().getState()).volume).toBe(80);
  });

  test('survives a burst of skips', async () => {
    const { store } = await startPlayback([...'ABABABAB', 'C']);

    for (let count = 0; count < 8; count += 1) {
      await store.dispatch(skipToNext());
    }
    await waitForStop(store);

    const lastSegment = getRenderer().getPlayedTracks().at(-1);
    expect(lastSegment.title).toBe('C');
    expect(lastSegment.durationSec).toBeCloseTo(4, 0);
  });

  describe('with a file that became unreadable after it was indexed', () => {
    beforeEach(() => {
      // The file stays open, since MiniDLNA indexes it again when it is closed.
      const filePath = path.join(network.mediaDirectory, 'Damaged.flac');
      fs.writeSync(
        fs.openSync(filePath, 'r+'),
        Buffer.alloc(fs.statSync(filePath).size),
      );
    });

    test.each([
      ['first', ['Damaged', 'B'], ['B']],
      ['preloaded', ['A', 'Damaged', 'B'], ['A', 'B']],
    ])(
      'continues when it is the %s track',
      async (name, titles, expectedTitles) => {
        await startPlayback(titles);

        await waitForTitle('B');

        expect(getRenderer().getPlayedTitles()).toEqual(expectedTitles);
      },
    );
  });

  test('finds the playing track after the app restarts', async () => {
    const platform = createTestPlatform();
    const { store } = await startPlayback(['Medium', 'Long', 'B'], platform);
    await waitUntil(async () => (await getRenderer().getState()).nextUri);
    await store.stop();
    await waitForTitle('Long');

    const restartedStore = await startApp({ platform });
    await waitUntil(
      () => selectPlaybackStatus(restartedStore.getState()) === 'playing',
    );

    expect(selectCurrentEntry(restartedStore.getState()).track.title).toBe(
      'Long',
    );
    expect(getRenderer().getPlayedTitles()).toEqual(['Medium', 'Long']);
  });

  test('moves the queue to the other renderer at the same position', async () => {
    const otherRenderer = network[otherProgramName];
    const { store } = await startPlayback(['Long', 'B']);
    await store.dispatch(addDeviceByUrl(otherRenderer.descriptionUrl));
    await waitForTitle('Long');
    await store.dispatch(seekTo(22));
    await waitUntil(
      async () => (await getRenderer().getState()).positionSec >= 22,
    );

    await store.dispatch(moveQueueToDevice(otherRenderer.udn));
    await waitForTitle('B', otherRenderer);

    expect(otherRenderer.getPlayedTracks()[0].durationSec).toBeLessThan(10);
    expect(getRenderer().getPlayedTitles()).toEqual(['Long']);
  });
});
