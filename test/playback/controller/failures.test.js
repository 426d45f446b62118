import { activateDevice } from '../../../src/devices/deviceThunks';
import { addDeviceByUrl } from '../../../src/devices/discoveryThunks';
import {
  selectNowPlayingTrack,
  selectTransportCapabilities,
} from '../../../src/playback/playbackSelectors';
import { createFakeMediaServer } from '../../fakes/fakeMediaServer';
import { createFakeRenderer } from '../../fakes/fakeRenderer';
import { createAlbumTracks } from '../../fakes/mediaServer/tracks';
import {
  advanceSeconds,
  browseAlbum,
  installFakeTimers,
  listAudibleTracks,
  renumberTracks,
  setUpPlayback,
  TRACK_DURATION_SEC,
} from '../support/playbackSetup';

installFakeTimers();

const SIX_TITLES = ['A', 'B', 'C', 'D', 'E', 'F'];

describe.each(['fault', 'stall', 'error'])(
  'on a renderer whose missing media behavior is %s',
  missingMediaBehavior => {
    const rendererOptions = { missingMediaBehavior };

    test('a missing file is reported and skipped', async () => {
      const { app, renderer, server, tracks } = await setUpPlayback({
        rendererOptions,
      });
      server.removeTracks(({ title }) => title === 'B');

      await app.play(tracks);
      await advanceSeconds(220);

      expect(listAudibleTracks(renderer)).toEqual(['A', 'C', 'D']);
      expect(app.getMessageTexts()).toEqual([
        expect.stringContaining('Skipped “B”'),
      ]);
    });

    test('a sleeping server does not consume the queue', async () => {
      const { app, server, tracks } = await setUpPlayback({
        rendererOptions,
        titles: SIX_TITLES,
      });
      server.setBehavior('offline');

      await app.play(tracks, { startIndex: 1 });
      await advanceSeconds(120);

      expect(app.getStatus()).toBe('error');
      expect(app.getCurrentTitle()).toBe('B');
    });
  },
);

test('stops at the first of three tracks that the device refuses', async () => {
  const { app, renderer, tracks } = await setUpPlayback({ titles: SIX_TITLES });
  renderer.overrideAction('SetAVTransportURI', { faultCode: 714 });

  await app.play(tracks, { startIndex: 1 });
  await advanceSeconds(30);

  expect(app.getCurrentTitle()).toBe('B');
  expect(app.getMessageTexts()).toContain(
    'Stopped because 3 tracks in a row wouldn’t play.',
  );
});

test('continues after two tracks that the device refuses', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  renderer.overrideAction('SetAVTransportURI', { faultCode: 714, count: 4 });

  await app.play(tracks);

  expect(renderer.getPlayedTitles()).toEqual(['C']);
});

test('skips a file that the device plays without ever moving', async () => {
  const { app, renderer, server, tracks } = await setUpPlayback({
    rendererOptions: { profile: 'gmediarender' },
  });
  const { sendRequest } = renderer;
  renderer.sendRequest = async request =>
    request.url === server.getTrack('B').uri
      ? { status: 404, headers: {} }
      : sendRequest(request);

  await app.play(tracks.slice(0, 3));
  await advanceSeconds(80);

  expect(renderer.getPlayedTitles()).toEqual(['A', 'C']);
  expect(app.getMessageTexts()).toEqual(['Skipped “B”. It wouldn’t play.']);
});

test('one fault does not cost a track', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  renderer.overrideAction('SetAVTransportURI', { faultCode: 501, count: 1 });

  await app.play(tracks);

  expect(renderer.getPlayedTitles()).toEqual(['A']);
});

test('a Play without a response is not sent again', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  renderer.overrideAction('Play', { dropsResponse: true, count: 1 });

  await app.play(tracks);
  await advanceSeconds(40);

  expect(renderer.getActions('Play')).toHaveLength(1);
  expect(app.getStatus()).toBe('playing');
});

test('Retry starts the queue after the device was silent', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  renderer.setBehavior('offline');
  await app.play(tracks);
  renderer.setBehavior('normal');

  await app.pressMessageAction();

  expect(renderer.getPlayedTitles()).toEqual(['A']);
});

test('skips the tracks of an offline server', async () => {
  const { app, network, renderer, tracks } = await setUpPlayback();
  const attic = network.addDevice(
    createFakeMediaServer({
      name: 'Attic',
      tracks: createAlbumTracks(['W', 'X', 'Y', 'Z']),
    }),
  );
  await app.run(addDeviceByUrl(attic.descriptionUrl));
  const atticTracks = await browseAlbum(app, attic);
  attic.setBehavior('offline');

  await app.play([tracks[0], ...atticTracks, tracks[1]], { isSaved: true });
  await advanceSeconds(140);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B']);
  expect(app.getMessageTexts()).toEqual([
    'Skipped 4 tracks that aren’t available.',
  ]);
});

test('plays the right recordings after the server rebuilds its database', async () => {
  const { app, renderer, server, tracks } = await setUpPlayback({
    serverTracks: createAlbumTracks(['A', 'B', 'C'], { durationSec: 200 }),
  });
  await app.play(tracks);

  renumberTracks(server);
  await advanceSeconds(620);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B', 'C']);
});

test('replaces a preload that a rebuild outdated late in the track', async () => {
  const { app, renderer, server, tracks } = await setUpPlayback();
  await app.play(tracks.slice(0, 2));
  await advanceSeconds(40);

  renumberTracks(server);
  await advanceSeconds(20);

  expect(renderer.getState().uri).toBe(server.getTrack('B').uri);
});

test('cuts off an outdated preload that could not be replaced', async () => {
  const { app, renderer, server, tracks } = await setUpPlayback();
  await app.play(tracks.slice(0, 2));
  renderer.overrideAction('SetNextAVTransportURI', { faultCode: 501 });

  renumberTracks(server);
  await advanceSeconds(62);

  expect(renderer.getState().uri).toBe(server.getTrack('B').uri);
});

test('starts no music when a lookup ends long after the tap', async () => {
  const { app, renderer, server, tracks } = await setUpPlayback();
  server.overrideAction('Browse', { delayMs: 3000 });
  await app.play(tracks, { isSaved: true });

  // A suspended app runs no timer while the clock moves on.
  jest.setSystemTime(Date.now() + 3600000);
  await advanceSeconds(20);

  expect(renderer.getPlayedTitles()).toEqual([]);
});

test('looks up only the current and the next track of a saved list', async () => {
  const { app, server, tracks } = await setUpPlayback({ titles: SIX_TITLES });
  server.clearRequests();

  await app.play(tracks, { isSaved: true });

  const objectIds = server.getActions().map(({ args }) => args.ObjectID);
  const lookedUpTracks = tracks.filter(track =>
    objectIds.includes(track.objectId),
  );
  expect(lookedUpTracks.map(track => track.title)).toEqual(['A', 'B']);
});

test('three failed polls disable the controls', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);

  renderer.setBehavior('offline');
  await advanceSeconds(15);

  expect(app.getStatus()).toBe('unknown');
  expect(app.select(selectTransportCapabilities).canPlayPause).toBe(false);
});

test('continues after a short outage at the end of a track', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    rendererOptions: { supportsNextUri: false },
  });
  await app.play(tracks.slice(0, 2));
  await advanceSeconds(50);

  renderer.setBehavior('offline');
  await advanceSeconds(18);
  renderer.setBehavior('normal');
  await advanceSeconds(80);

  expect(listAudibleTracks(renderer)).toEqual(['A', 'B']);
});

test('keeps the track when the device restarts during it', async () => {
  const { app, renderer, tracks } = await setUpPlayback();
  await app.play(tracks);
  renderer.restart();
  renderer.setBehavior('offline');
  await advanceSeconds(200);

  renderer.setBehavior('normal');
  await advanceSeconds(20);

  expect(renderer.getPlayedTitles()).toEqual(['A']);
  expect(app.getCurrentTitle()).toBe('A');
});

test('a device restart just after an unseen track change leaves the queue at the new track', async () => {
  const { app, renderer, tracks } = await setUpPlayback({
    renderer: createFakeRenderer({ supportsEvents: false }),
  });
  await app.play(tracks);
  await advanceSeconds(
    TRACK_DURATION_SEC - renderer.getState().positionSec + 0.02,
  );

  renderer.restart();
  renderer.setBehavior('offline');
  await advanceSeconds(30);
  renderer.setBehavior('normal');
  await advanceSeconds(20);

  expect(app.getCurrentTitle()).toBe('B');
});

test('a late response of the previous device changes nothing', async () => {
  const { app, network, renderer, server } = await setUpPlayback();
  const kitchen = network.addDevice(createFakeRenderer({ name: 'Kitchen' }));
  await app.run(addDeviceByUrl(kitchen.descriptionUrl));
  renderer.setOptions({ responseDelayMs: 3000 });
  renderer.otherController.playTrack(server.getTrack('D'));
  await advanceSeconds(1);

  await app.run(activateDevice(kitchen.udn));
  await advanceSeconds(3);

  expect(app.getStatus()).toBe('stopped');
  expect(app.select(selectNowPlayingTrack)).toBeNull();
});
