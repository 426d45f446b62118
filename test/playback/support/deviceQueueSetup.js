import { listActionNames } from '../../drivers/support/connectFakeDevice';
import { createFakeOpenHomeRenderer } from '../../fakes/fakeOpenHomeRenderer';
import { setUpPlayback } from './playbackSetup';

export const TITLES = ['A', 'B', 'C', 'D', 'E', 'F'];
const WRITE_ACTION_NAMES = ['DeleteAll', 'Insert', 'DeleteId', 'SeekId'];

export const setUpDeviceQueue = rendererOptions =>
  setUpPlayback({
    titles: TITLES,
    renderer: createFakeOpenHomeRenderer({
      name: 'Lounge',
      ...rendererOptions,
    }),
  });

export async function setUpPlayingQueue(
  trackCount = TITLES.length,
  rendererOptions = {},
) {
  const setup = await setUpDeviceQueue(rendererOptions);
  await setup.app.play(setup.tracks.slice(0, trackCount));
  setup.renderer.clearRequests();
  return setup;
}

export const listWrites = renderer =>
  listActionNames(renderer).filter(name => WRITE_ACTION_NAMES.includes(name));
