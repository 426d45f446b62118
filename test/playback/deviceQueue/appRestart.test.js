import {
  advanceSeconds,
  installFakeTimers,
  listAudibleTracks,
  restartApp,
} from '../support/playbackSetup';
import {
  TITLES,
  setUpPlayingQueue,
  listWrites,
} from '../support/deviceQueueSetup';

installFakeTimers();

describe('after the app was closed', () => {
  test('a restart finds the right track and queue', async () => {
    const { app, renderer } = await setUpPlayingQueue();

    const restartedApp = await restartApp(app, 200);

    expect(restartedApp.getQueueTitles()).toEqual(TITLES);
    expect([restartedApp.getCurrentTitle(), restartedApp.getStatus()]).toEqual([
      'D',
      'playing',
    ]);
    expect(listWrites(renderer)).toEqual([]);
  });

  test('a finished queue is not started again', async () => {
    const { app, renderer } = await setUpPlayingQueue();

    const restartedApp = await restartApp(app, 1000);
    await advanceSeconds(60);

    expect(listAudibleTracks(renderer)).toEqual(TITLES);
    expect(restartedApp.getStatus()).toBe('stopped');
  });

  test('a used-up window leaves the queue at the first unplayed entry', async () => {
    const { app } = await setUpPlayingQueue(6, { maxTrackCount: 3 });

    const restartedApp = await restartApp(app, 1000);

    expect([restartedApp.getCurrentTitle(), restartedApp.getStatus()]).toEqual([
      'D',
      'stopped',
    ]);
  });

  test('a device that lost its playlist leaves the queue whole', async () => {
    const { app, renderer } = await setUpPlayingQueue();
    await app.store.stop();
    renderer.restart();

    const restartedApp = await restartApp(app, 1000);

    expect(restartedApp.getQueueTitles()).toEqual(TITLES);
    expect(restartedApp.getCurrentTitle()).toBe('A');
  });
});
