import { PHONE_DEVICE_ID } from '../../../src/devices/phoneDevice';
import { moveQueueToDevice } from '../../../src/playback/playbackThunks';
import { buildFlacFile } from '../../fakes/buildFlacFile';
import { FAKE_MUSIC_DIRECTORY, createFakeFiles } from '../../fakes/fakeFiles';
import { createFakeOpenHomeRenderer } from '../../fakes/fakeOpenHomeRenderer';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  restartApp,
  setUpPlayback,
  settle,
} from '../support/playbackSetup';

installFakeTimers();

const getPath = title => `${FAKE_MUSIC_DIRECTORY}/${title}.flac`;

async function setUpPhoneTracks(renderer = createFakeRenderer()) {
  const initialFiles = Object.fromEntries(
    ['P1', 'P2'].map(title => [
      getPath(title),
      buildFlacFile({ tags: { title }, durationSec: 60 }),
    ]),
  );
  const setup = await setUpPlayback({
    renderer,
    platformOptions: { files: createFakeFiles({ initialFiles }) },
  });
  const { phoneLibrary } = setup.app.services;
  await settle(phoneLibrary.whenReady());
  const allTracks = await settle(phoneLibrary.getAllTracks());
  const phoneTracks = ['P1', 'P2'].map(title =>
    allTracks.find(track => track.title === title),
  );
  return { ...setup, phoneTracks };
}

describe.each([
  ['AVTransport', createFakeRenderer],
  ['OpenHome', createFakeOpenHomeRenderer],
])('an %s device', (name, createDevice) => {
  test('plays phone and server tracks in order', async () => {
    const { app, renderer, tracks, phoneTracks } =
      await setUpPhoneTracks(createDevice());

    await app.play([phoneTracks[0], tracks[0], phoneTracks[1], phoneTracks[1]]);
    await advanceSeconds(250);

    expect(listAudibleTracks(renderer)).toEqual(['P1', 'A', 'P2', 'P2']);
  });

  test('gets a new URL for the next phone track after the app restarts', async () => {
    const { app, renderer, tracks, phoneTracks } =
      await setUpPhoneTracks(createDevice());
    await app.play([tracks[0], phoneTracks[0]]);

    await restartApp(app, 10);
    await advanceSeconds(120);

    expect(listAudibleTracks(renderer)).toEqual(['A', 'P1']);
  });
});

test('skips a phone file that was deleted', async () => {
  const { app, renderer, tracks, phoneTracks } = await setUpPhoneTracks();
  await app.platform.files.deleteFile(getPath('P1'));

  await app.play([phoneTracks[0], tracks[0]]);

  expect(renderer.getPlayedTitles()).toEqual(['A']);
  expect(app.getMessageTexts()).toContain('Skipped “P1”. It wasn’t found.');
});

test('the phone plays its own tracks without Wi-Fi', async () => {
  const { app, phoneTracks } = await setUpPhoneTracks();
  await app.run(moveQueueToDevice(PHONE_DEVICE_ID));
  app.platform.setWifiConnected(false);

  await app.play(phoneTracks);
  await advanceSeconds(70);

  expect([app.getCurrentTitle(), app.getStatus()]).toEqual(['P2', 'playing']);
});
