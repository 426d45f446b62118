import { playDemoAlbum } from '../../dev/preview/playDemoAlbum';
import { setUpBrowser } from './support/setUpBrowser';

const openPreview = setUpBrowser();

async function openNowPlaying() {
  const preview = await openPreview();
  await playDemoAlbum(preview);
  await preview.tap(/^Now playing/);
  return preview;
}

async function openQueue() {
  const preview = await openNowPlaying();
  await preview.tap(/^Queue$/);
  return preview;
}

const getQueueTitles = preview =>
  preview.evaluate(({ store }) =>
    store.getState().queue.entries.map(({ track }) => track.title),
  );

const getRendererState = preview =>
  preview.evaluate(({ demoNetwork }) =>
    demoNetwork.devices.livingRoom.getState(),
  );

const waitForAction = (preview, actionName) =>
  preview.page.waitForFunction(
    name =>
      window.preview.demoNetwork.devices.livingRoom.getActions(name).length > 0,
    actionName,
  );

const getSlider = (preview, name) =>
  preview.page.getByRole('slider', { name }).filter({ visible: true });

test('dragging a handle moves the track in the queue', async () => {
  const preview = await openQueue();
  await preview.drag(preview.page.getByTestId('drag-Salt Meadow'), { y: -70 });
  await preview.page.waitForFunction(
    () =>
      window.preview.store.getState().queue.entries[1].track.title !==
      'Lanterns on the Estuary',
  );
  expect((await getQueueTitles(preview)).slice(1, 3)).toEqual([
    'Salt Meadow',
    'Lanterns on the Estuary',
  ]);
});

test('swiping a row reveals Remove, which removes it', async () => {
  const preview = await openQueue();
  await preview.drag(preview.getButton(/^Salt Meadow/), { x: -120 });
  await preview.page.getByTestId('remove-Salt Meadow').click();
  expect(await getQueueTitles(preview)).not.toContain('Salt Meadow');
});

test('swiping a row does not play it', async () => {
  const preview = await openQueue();
  await preview.drag(preview.getButton(/^Salt Meadow/), { x: -120 });
  await preview.page.waitForTimeout(1000);
  expect((await getRendererState(preview)).title).toBe('Low Tide Overture');
});

test('dragging the seek bar to three quarters seeks there', async () => {
  const preview = await openNowPlaying();
  await preview.tap(/^Pause$/);
  await preview.drag(getSlider(preview, 'Position'), { x: 82 });
  await waitForAction(preview, 'Seek');
  const { positionSec } = await getRendererState(preview);
  expect(positionSec / 292).toBeCloseTo(0.75, 1);
});

test('a tap at the end of the volume slider raises it one small step', async () => {
  const preview = await openNowPlaying();
  const { volume: startVolume } = await getRendererState(preview);
  await getSlider(preview, 'Volume').click({ position: { x: 220, y: 24 } });
  await waitForAction(preview, 'main/setVolume');
  const { volume } = await getRendererState(preview);
  expect([1, 2, 3]).toContain(volume - startVolume);
});

test('dragging a sheet down dismisses it', async () => {
  const preview = await openNowPlaying();
  await preview.tap(/^More$/);
  const sheet = preview.page.getByRole('dialog');
  await preview.drag(sheet.getByRole('heading'), { y: 160 });
  await sheet.waitFor({ state: 'detached' });
  expect(await sheet.count()).toBe(0);
});
