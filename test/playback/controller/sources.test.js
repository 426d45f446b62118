import {
  selectIsQueueSuspended,
  selectNowPlayingTrack,
} from '../../../src/playback/playbackSelectors';
import {
  moveQueueToDevice,
  skipToNext,
} from '../../../src/playback/playbackThunks';
import { createFakeYamahaDevice } from '../../fakes/fakeYamahaDevice';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';
import {
  addRenderer,
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  restartApp,
  setUpPlayback,
  settle,
} from '../support/playbackSetup';

installFakeTimers();

const createMediaTracks = titles =>
  createAlbumTracks(titles, { durationSec: 60 });

async function setUpCdAmplifier(deviceOptions) {
  const setup = await setUpPlayback({
    renderer: createFakeYamahaDevice({
      name: 'Studio',
      model: 'cdAmp',
      usbStick: createMediaTracks(['U1', 'U2', 'U3']),
      disc: createMediaTracks(['C1', 'C2', 'C3']),
      ...deviceOptions,
    }),
  });
  const controls = setup.app.services.deviceRegistry.getControls(
    setup.renderer.udn,
  );
  const browseRoot = async control =>
    (await settle(control.browse({ objectId: '0' }))).objects;
  return {
    ...setup,
    usbTracks: await browseRoot(controls.usb),
    cdTracks: await browseRoot(controls.cd),
  };
}

/** A disc or USB player starts its following track before the app can stop it. */
const listCompletedTitles = renderer =>
  listAudibleTracks(renderer).filter(title => !title.endsWith('*'));

test('plays a queue of server, USB, CD and server tracks in order', async () => {
  const { app, renderer, tracks, usbTracks, cdTracks } =
    await setUpCdAmplifier();

  await app.play([tracks[0], usbTracks[0], cdTracks[1], tracks[1]]);
  await advanceSeconds(260);

  expect(listCompletedTitles(renderer)).toEqual(['A', 'U1', 'C2', 'B']);
  expect(app.getMessageTexts()).toEqual([]);
});

test('cuts off the track that a disc starts by itself within 300 ms', async () => {
  const { app, renderer, cdTracks } = await setUpCdAmplifier();

  await app.play([cdTracks[0]]);
  await advanceSeconds(130);

  const [, { startedAtMs, endedAtMs }] = renderer.history;
  expect(endedAtMs - startedAtMs).toBeLessThan(300);
  expect(app.getStatus()).toBe('stopped');
});

test.each([
  ['cdTracks', ['C1', 'C2', 'C3']],
  ['usbTracks', ['U1', 'U2', 'U3']],
])(
  'consecutive %s play without being reloaded',
  async (key, expectedTitles) => {
    const setup = await setUpCdAmplifier();

    await setup.app.play(setup[key]);
    await advanceSeconds(200);

    expect(listAudibleTracks(setup.renderer)).toEqual(expectedTitles);
  },
);

test('plays disc tracks in the order of the queue', async () => {
  const { app, renderer, cdTracks } = await setUpCdAmplifier();

  await app.play([cdTracks[2], cdTracks[0], cdTracks[2]]);
  await advanceSeconds(200);

  expect(listCompletedTitles(renderer)).toEqual(['C3', 'C1', 'C3']);
});

test('follows the Next button of the disc player', async () => {
  const { app, renderer, cdTracks } = await setUpCdAmplifier();
  await app.play(cdTracks);
  await advanceSeconds(10);

  await settle(
    app.services.deviceRegistry.getControls(renderer.udn).cd.output.skipNext(),
  );
  await advanceSeconds(6);

  expect(app.getCurrentTitle()).toBe('Track 2');
  expect(app.select(selectIsQueueSuspended)).toBe(false);
});

test('a restart finds the disc track that has been reached meanwhile', async () => {
  const { app, renderer, cdTracks } = await setUpCdAmplifier();
  await app.play(cdTracks);

  const restartedApp = await restartApp(app, 130);

  expect(restartedApp.getCurrentTitle()).toBe('Track 3');
  expect(listAudibleTracks(renderer)).toEqual(['C1', 'C2', 'C3*']);
});

test('a restart leaves a disc playing that has run past the queue', async () => {
  const { app, renderer, tracks, cdTracks } = await setUpCdAmplifier();
  await app.play([cdTracks[0], tracks[0]]);

  const restartedApp = await restartApp(app, 70);
  await advanceSeconds(10);

  expect(listAudibleTracks(renderer)).toEqual(['C1', 'C2*']);
  expect(restartedApp.getCurrentTitle()).toBe('A');
  expect(restartedApp.select(selectIsQueueSuspended)).toBe(true);
});

test('skips a disc track of another device', async () => {
  const { app, renderer, tracks, cdTracks } = await setUpCdAmplifier();

  await app.play([{ ...cdTracks[0], serverId: 'uuid:other' }, tracks[0]]);

  expect(renderer.getPlayedTitles()).toEqual(['A']);
});

test('a disc plays on when the user tries to move it', async () => {
  const setup = await setUpCdAmplifier();
  const { app, renderer, cdTracks } = setup;
  const kitchen = await addRenderer(setup);
  await app.play(cdTracks);

  await app.run(moveQueueToDevice(kitchen.udn));
  await advanceSeconds(60);

  expect(listAudibleTracks(renderer)).toEqual(['C1', 'C2*']);
  expect(app.getMessageTexts()).toEqual(['“Track 1” plays only on Studio.']);
});

test('a moved queue skips the disc tracks that it left behind', async () => {
  const setup = await setUpCdAmplifier();
  const { app, tracks, cdTracks } = setup;
  const kitchen = await addRenderer(setup);
  await app.play([tracks[0], cdTracks[0], tracks[1]]);

  await app.run(moveQueueToDevice(kitchen.udn));
  await advanceSeconds(130);

  expect(listAudibleTracks(kitchen)).toEqual(['A', 'B']);
});

test('Play wakes the device and selects its network input', async () => {
  const { app, renderer, tracks } = await setUpCdAmplifier();
  renderer.selectInput('bluetooth');
  renderer.setPower('standby');

  await app.play(tracks);

  expect(renderer.state).toMatchObject({ power: 'on', inputId: 'server' });
});

describe.each([10, 57.9])('%d s after the start', delaySec => {
  test('the queue does not wake a device that went to standby', async () => {
    const { app, renderer, tracks } = await setUpCdAmplifier();
    await app.play(tracks);
    await advanceSeconds(delaySec);

    renderer.setPower('standby');
    await advanceSeconds(200);

    expect(renderer.state.power).toBe('standby');
    expect(renderer.getPlayedTitles()).toEqual(['A']);
  });

  test('the queue does not take back an input', async () => {
    const { app, renderer, tracks, cdTracks } = await setUpCdAmplifier();
    await app.play([tracks[0], cdTracks[0]]);
    await advanceSeconds(delaySec);

    renderer.selectInput('bluetooth');
    await advanceSeconds(200);

    expect(renderer.state.inputId).toBe('bluetooth');
  });
});

test('shows and controls the streaming source', async () => {
  const { app, renderer, tracks } = await setUpCdAmplifier();
  await app.play(tracks);
  renderer.startStreaming(createMediaTracks(['S1', 'S2']));
  await advanceSeconds(6);

  await app.run(skipToNext());
  await advanceSeconds(1);

  expect(app.select(selectNowPlayingTrack)).toMatchObject({
    title: 'S2',
    sourceType: 'streaming',
  });
  expect(app.getCurrentTitle()).toBe('A');
});
