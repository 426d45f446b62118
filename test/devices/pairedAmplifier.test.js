import { answerAmplifierPrompt } from '../../src/devices/amplifier/amplifierThunks';
import {
  selectAmplifierPrompt,
  selectConnectionStatus,
  selectVolume,
} from '../../src/devices/deviceSelectors';
import { activateDevice } from '../../src/devices/deviceThunks';
import { PHONE_DEVICE_ID } from '../../src/devices/phoneDevice';
import { prepareForPlayback } from '../../src/devices/prepareForPlayback';
import { pairAmplifier } from '../../src/devices/settingsThunks';
import { selectTone } from '../../src/devices/toneSelectors';
import { setToneLevels } from '../../src/devices/toneThunks';
import { setVolume, setVolumeLimit } from '../../src/devices/volumeThunks';
import { createFakeYamahaDevice } from '../fakes/fakeYamahaDevice';
import { advanceTime, POLL_MS, setUpDevices } from './support/setUpDevices';

const startApp = setUpDevices();
const preparePlay = () => prepareForPlayback({ sourceType: 'networkServer' });

async function startPaired() {
  const player = createFakeYamahaDevice({
    name: 'Player',
    model: 'networkPlayer',
    power: 'standby',
  });
  const amplifier = createFakeYamahaDevice({ name: 'Amplifier', volume: 20 });
  const app = await startApp([player, amplifier]);
  await app.activate(player);
  await app.run(pairAmplifier(amplifier.udn, 'phono'), 0);
  return { app, player, amplifier };
}

test('volume and tone go to the amplifier', async () => {
  const { app, amplifier } = await startPaired();
  await app.run(setVolume(33));
  await app.run(setToneLevels({ bass: 4 }));
  expect(amplifier.audio).toMatchObject({ volume: 33, bass: 4 });
});

test('Play wakes both devices and selects the paired input', async () => {
  const { app, player, amplifier } = await startPaired();
  amplifier.setPower('standby');
  await app.run(preparePlay());
  expect(player.state.power).toBe('on');
  expect(amplifier.state).toMatchObject({ power: 'on', inputId: 'phono' });
});

test('the amplifier is connected again at launch', async () => {
  const { app } = await startPaired();
  await app.relaunch(() => app.network.setMulticastBlocked(true));
  expect(app.select(selectVolume)).toMatchObject({
    isAvailable: true,
    level: 20,
  });
});

test('no tone is sent when the player went to Bluetooth since the last poll', async () => {
  const { app, player, amplifier } = await startPaired();
  player.setPower('on');
  player.selectInput('bluetooth');
  await app.run(setToneLevels({ bass: 4 }));
  expect(amplifier.audio.bass).toBe(0);
});

test('an unreachable player disables the controls of its amplifier', async () => {
  const { app, player } = await startPaired();
  player.setBehavior('offline');
  await advanceTime(4 * POLL_MS);
  expect(app.select(selectVolume).isAvailable).toBe(false);
  expect(app.select(selectTone).lockReason).toBe('unreachable');
});

describe('a missing amplifier', () => {
  async function startWithoutAmplifier() {
    const context = await startPaired();
    context.amplifier.setBehavior('offline');
    await advanceTime(4 * POLL_MS);
    return context;
  }

  test('disables only volume and tone', async () => {
    const { app } = await startWithoutAmplifier();
    expect(app.select(selectVolume).isAvailable).toBe(false);
    expect(app.select(selectTone).lockReason).toBe('unreachable');
    expect(app.select(selectConnectionStatus)).toBe('connected');
  });

  test('does not prevent Play', async () => {
    const { app } = await startWithoutAmplifier();
    expect(await app.run(preparePlay())).toBe(true);
  });

  test('is reconnected when it returns', async () => {
    const { app, amplifier } = await startWithoutAmplifier();
    amplifier.setBehavior('normal');
    await advanceTime(POLL_MS);
    expect(app.select(selectVolume).isAvailable).toBe(true);
  });
});

describe('an amplifier above its limit', () => {
  async function pressPlayAtVolume(volume) {
    const context = await startPaired();
    await context.app.run(setVolumeLimit(50));
    context.amplifier.updateAudio({ volume });
    context.amplifier.setPower('standby');
    const isReady = context.app.dispatch(preparePlay());
    await advanceTime(100);
    return { ...context, isReady };
  }

  test('is asked about before anything wakes', async () => {
    const { app, player, amplifier } = await pressPlayAtVolume(51);
    expect(app.select(selectAmplifierPrompt)).toEqual({
      amplifierName: 'Amplifier',
      level: 51,
      limit: 50,
    });
    expect([player.state.power, amplifier.state.power]).toEqual([
      'standby',
      'standby',
    ]);
  });

  test('is not asked about at exactly the limit', async () => {
    const { isReady } = await pressPlayAtVolume(50);
    expect(await isReady).toBe(true);
  });

  test.each([
    ['lower', 50, true],
    ['keep', 80, true],
    ['cancel', 80, false],
  ])(
    'answer %s leaves volume %d and plays: %s',
    async (choice, volume, plays) => {
      const { app, amplifier, isReady } = await pressPlayAtVolume(80);
      await app.run(answerAmplifierPrompt(choice));
      expect(await isReady).toBe(plays);
      expect(amplifier.audio.volume).toBe(volume);
    },
  );

  test('is not raised to the limit after its knob was turned down', async () => {
    const { app, amplifier } = await pressPlayAtVolume(80);
    amplifier.updateAudio({ volume: 10 });
    await app.run(answerAmplifierPrompt('lower'));
    expect(amplifier.audio.volume).toBe(10);
  });

  test('is not asked about again at the accepted level', async () => {
    const { app } = await pressPlayAtVolume(80);
    await app.run(answerAmplifierPrompt('keep'));
    app.dispatch(preparePlay());
    await advanceTime(100);
    expect(app.select(selectAmplifierPrompt)).toBeNull();
  });

  test.each([
    ['at a higher level', amplifier => amplifier.updateAudio({ volume: 90 })],
    ['after standby', amplifier => amplifier.setPower('standby')],
  ])('is asked about again %s', async (title, changeAmplifier) => {
    const { app, amplifier } = await pressPlayAtVolume(80);
    await app.run(answerAmplifierPrompt('keep'));
    changeAmplifier(amplifier);
    app.dispatch(preparePlay());
    await advanceTime(100);
    expect(app.select(selectAmplifierPrompt)).not.toBeNull();
  });

  test('is asked about if it wakes at a higher level than it reported', async () => {
    const { app, amplifier } = await startPaired();
    await app.run(setVolumeLimit(50));
    amplifier.setPower('standby');
    amplifier.overrideAction('main/setPower', { delayMs: 500 });
    app.dispatch(preparePlay());
    await advanceTime(100);
    amplifier.updateAudio({ volume: 80 });
    await advanceTime(1000);
    expect(app.select(selectAmplifierPrompt)).toMatchObject({ level: 80 });
  });

  test('is not asked about if the device changed during the reading', async () => {
    const { app, amplifier } = await startPaired();
    await app.run(setVolumeLimit(50));
    amplifier.updateAudio({ volume: 80 });
    amplifier.overrideAction('main/getStatus', { delayMs: 500 });
    app.dispatch(preparePlay());
    await app.run(activateDevice(PHONE_DEVICE_ID), 2000);
    expect(app.select(selectAmplifierPrompt)).toBeNull();
  });

  test('does not play if it cannot be turned down', async () => {
    const { app, amplifier, isReady } = await pressPlayAtVolume(80);
    amplifier.overrideAction('main/setVolume', { faultCode: 5 });
    await app.run(answerAmplifierPrompt('lower'));
    expect(await isReady).toBe(false);
  });

  test('the question is withdrawn when the device changes', async () => {
    const { app, isReady } = await pressPlayAtVolume(80);
    await app.run(activateDevice(PHONE_DEVICE_ID));
    expect(await isReady).toBe(false);
  });
});
