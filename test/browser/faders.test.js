import { setUpBrowser } from './support/setUpBrowser';

const openPreview = setUpBrowser();
const THUMB_SIZE = 30;
const SETTLE_MS = 800;

async function openAmplifier() {
  const preview = await openPreview();
  await preview.startWithDevice('Living room', ({ demoNetwork }) =>
    demoNetwork.devices.livingRoom.updateAudio({ volume: 38, treble: 3 }),
  );
  const getSlider = name =>
    preview.page.getByRole('slider', { name }).filter({ visible: true });
  /** Waits first, so that an unexpected further write shows. */
  async function readAudio() {
    await preview.page.waitForTimeout(SETTLE_MS);
    return preview.evaluate(
      ({ demoNetwork }) => demoNetwork.devices.livingRoom.audio,
    );
  }
  const waitForAudio = (name, value) =>
    preview.page.waitForFunction(
      expected =>
        window.preview.demoNetwork.devices.livingRoom.audio[expected.name] ===
        expected.value,
      { name, value },
    );
  return { ...preview, getSlider, readAudio, waitForAudio };
}

async function dragFader({ getSlider, drag }, name, stepCount) {
  const { height } = await getSlider(name).boundingBox();
  const stepHeight = (height - THUMB_SIZE) / 20;
  await drag(getSlider(name), { y: -stepCount * stepHeight });
}

test('dragging the bass fader up four ticks sets +4', async () => {
  const preview = await openAmplifier();
  await preview.tap('Menu', /^Tone$/);
  await dragFader(preview, 'Bass', 4);
  await preview.waitForAudio('bass', 4);
  expect((await preview.readAudio()).bass).toBe(4);
});

test('a fader dragged past its end stops at -10', async () => {
  const preview = await openAmplifier();
  await preview.tap('Menu', /^Tone$/);
  await dragFader(preview, 'Mid', -14);
  await preview.waitForAudio('mid', -10);
  expect((await preview.readAudio()).mid).toBe(-10);
});

test('a long press resets one fader', async () => {
  const { tap, getSlider, readAudio, waitForAudio } = await openAmplifier();
  await tap('Menu', /^Tone$/);
  await getSlider('Treble').click({ position: { x: 32, y: 40 }, delay: 900 });
  await waitForAudio('treble', 0);
  expect((await readAudio()).treble).toBe(0);
});

test('a fader ignores a drag on Bluetooth', async () => {
  const preview = await openAmplifier();
  await preview.tap('Bluetooth', 'Menu', /^Tone$/);
  await dragFader(preview, 'Bass', 4);
  expect((await preview.readAudio()).bass).toBe(0);
});

test('a tap at the far end of the volume slider moves it one step', async () => {
  const { getSlider, readAudio, waitForAudio } = await openAmplifier();
  const { width } = await getSlider('Volume').boundingBox();
  await getSlider('Volume').click({ position: { x: width - 4, y: 24 } });
  await waitForAudio('volume', 40);
  expect((await readAudio()).volume).toBe(40);
});
