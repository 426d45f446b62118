import { selectActiveDeviceId } from '../../../src/devices/deviceSelectors';
import { activateDevice } from '../../../src/devices/deviceThunks';
import { PHONE_DEVICE_ID } from '../../../src/devices/phoneDevice';
import {
  moveQueueToDevice,
  togglePlayPause,
} from '../../../src/playback/playbackThunks';
import { playTracks } from '../../../src/playback/queueThunks';
import { createFakePlatform } from '../../fakes/fakePlatform';
import {
  addRenderer,
  advanceSeconds,
  installFakeTimers,
  setUpPlayback,
  startApp,
} from '../support/playbackSetup';

installFakeTimers();

test('moves the queue to another device at the same position', async () => {
  const setup = await setUpPlayback();
  const { app, renderer, tracks } = setup;
  const kitchen = await addRenderer(setup);
  await app.play(tracks, { startIndex: 1 });
  await advanceSeconds(18);

  await app.run(moveQueueToDevice(kitchen.udn));
  await advanceSeconds(1);

  expect(renderer.getState()).toMatchObject({
    transportState: 'STOPPED',
    nextUri: null,
  });
  expect(kitchen.getState().title).toBe('B');
  expect(kitchen.getState().positionSec).toBeCloseTo(20.5, -0.4);
});

test('moving a paused queue starts no music', async () => {
  const setup = await setUpPlayback();
  const kitchen = await addRenderer(setup);
  await setup.app.play(setup.tracks);
  await setup.app.run(togglePlayPause());

  await setup.app.run(moveQueueToDevice(kitchen.udn));
  await advanceSeconds(10);

  expect(kitchen.getPlayedTitles()).toEqual([]);
});

test('moves the queue to the phone, where it keeps advancing', async () => {
  const { app, tracks } = await setUpPlayback();
  await app.play(tracks);
  await advanceSeconds(28);

  await app.run(moveQueueToDevice(PHONE_DEVICE_ID));
  await advanceSeconds(40);

  expect(await app.platform.audioPlayer.getStatus()).toMatchObject({
    status: 'playing',
    url: tracks[1].uri,
  });
  expect(app.getCurrentTitle()).toBe('B');
});

test('the music stays where it is when the other device does not answer', async () => {
  const setup = await setUpPlayback();
  const { app, renderer, tracks } = setup;
  const kitchen = await addRenderer(setup);
  await app.play(tracks);
  kitchen.setBehavior('offline');

  await app.run(moveQueueToDevice(kitchen.udn));

  expect(renderer.getState().transportState).toBe('PLAYING');
  expect(app.getMessageTexts()).toEqual([
    'Kitchen isn’t answering. Check that it’s switched on.',
  ]);
});

test('choosing a third device abandons a move that is under way', async () => {
  const setup = await setUpPlayback();
  const { app, tracks } = setup;
  const kitchen = await addRenderer(setup);
  const bedroom = await addRenderer(setup, { name: 'Bedroom' });
  await app.play(tracks);
  setup.renderer.overrideAction('Stop', { delayMs: 2000 });
  app.store.dispatch(moveQueueToDevice(kitchen.udn));
  await advanceSeconds(1);

  await app.run(activateDevice(bedroom.udn));
  await advanceSeconds(10);

  expect(app.select(selectActiveDeviceId)).toBe(bedroom.udn);
  expect([...kitchen.history, ...bedroom.history]).toEqual([]);
});

test('switching devices during a load starts music on neither', async () => {
  const setup = await setUpPlayback();
  const { app, renderer, tracks } = setup;
  const kitchen = await addRenderer(setup);
  renderer.overrideAction('SetAVTransportURI', { delayMs: 3000 });
  app.store.dispatch(playTracks({ tracks }));
  await advanceSeconds(1);

  await app.run(activateDevice(kitchen.udn));
  await advanceSeconds(10);

  expect([...renderer.history, ...kitchen.history]).toEqual([]);
  expect(app.getStatus()).toBe('stopped');
});

test('Play without a device keeps the queue and says what to do', async () => {
  const { network, tracks } = await setUpPlayback();
  const app = startApp(createFakePlatform({ network }));

  await app.play(tracks);

  expect([app.getCurrentTitle(), app.getStatus()]).toEqual(['A', 'stopped']);
  expect(app.getMessageTexts()).toEqual(['Choose equipment to play on first.']);
});
