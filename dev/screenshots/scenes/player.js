import { playDemoAlbum } from '../../preview/playDemoAlbum';

const TABLET_ONLY = ['tablet'];

async function openNowPlaying(preview, options) {
  await playDemoAlbum(preview, options);
  await preview.tap('Next track', /^Now playing/);
  await preview.page
    .getByRole('slider', { name: 'Position' })
    .click({ position: { x: 135, y: 24 } });
}

async function openQueue(preview, options) {
  await openNowPlaying(preview, options);
  await preview.tap(/^Queue$/);
}

async function playFromAnotherApp({ evaluate, getText }) {
  await evaluate(({ demoNetwork: { devices } }) =>
    devices.livingRoom.otherController.playTrack(
      devices.musicServer.getTrack('Shutters Half Open'),
    ),
  );
  await getText('on hold').waitFor();
}

const createPlayerScene = (name, run, options) => ({
  name,
  async run(preview) {
    await openNowPlaying(preview, options);
    await run?.(preview);
  },
});

const createQueueScene = (name, run, options) => ({
  name,
  async run(preview) {
    await openQueue(preview, options);
    await run?.(preview);
  },
});

const createPaneScene = (name, buttonName) => ({
  name,
  sizeNames: TABLET_ONLY,
  async run(preview) {
    await playDemoAlbum(preview);
    await preview.tap(buttonName);
  },
});

export const scenes = [
  createPlayerScene('player-playing'),
  createPlayerScene('player-classical', null, { albumName: 'Symphon' }),
  createPlayerScene('player-non-latin', null, { albumName: '白い階段' }),
  createPlayerScene('player-missing-art', null, {
    albumName: 'Rehearsal Tapes',
  }),
  createPlayerScene('player-menu', ({ tap }) => tap(/^More$/)),
  createPlayerScene('player-sleep-timer', ({ tap }) =>
    tap(/^More$/, 'Sleep timer'),
  ),
  createPlayerScene('player-unreachable', async ({ evaluate, getText }) => {
    await evaluate(({ demoNetwork }) =>
      demoNetwork.devices.livingRoom.setBehavior('offline'),
    );
    await getText('Can’t reach').waitFor();
  }),
  createPlayerScene('player-wifi-off', ({ evaluate }) =>
    evaluate(({ platform }) => platform.setWifiConnected(false)),
  ),
  createPlayerScene('player-suspended', playFromAnotherApp),
  {
    name: 'player-empty',
    async run({ startWithDevice, navigate }) {
      await startWithDevice();
      await navigate('NowPlaying');
    },
  },
  createQueueScene('queue-up-next'),
  createQueueScene('queue-all', ({ tap }) => tap(/earlier$/)),
  createQueueScene('queue-swiped', ({ drag, getButton }) =>
    drag(getButton(/^A Map of Small Rivers/), { x: -120 }),
  ),
  createQueueScene('queue-classical', null, { albumName: 'Symphon' }),
  createQueueScene('queue-suspended', playFromAnotherApp),
  createQueueScene('queue-cleared', ({ tap }) => tap(/^Clear$/)),
  createPaneScene('pane-queue', /^Queue$/),
  createPaneScene('pane-tone', /^Tone$/),
  createPaneScene('pane-full-screen', 'Full screen'),
];
