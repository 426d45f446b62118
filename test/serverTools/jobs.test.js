import { addDeviceByUrl } from '../../src/devices/discoveryThunks';
import { forgetDevice } from '../../src/devices/forgetDevice';
import { collectContainerTracks } from '../../src/library/collectContainerTracks';
import { getSourceRoot } from '../../src/library/sourceRoot';
import { dismissJob, startRip } from '../../src/serverTools/jobThunks';
import { refreshServerStatus } from '../../src/serverTools/serverStatusThunks';
import {
  selectDisplayedJob,
  selectIsStartPending,
} from '../../src/serverTools/serverToolsSlice';
import { advanceTime, setUpDevices } from '../devices/support/setUpDevices';
import {
  createToolServer,
  DISC_TRACKS,
  RIP_MS,
} from './support/createToolServer';

const TIMEOUT_MS = 5000;
const MINUTE_MS = 60000;

const startApp = setUpDevices();
let server;
let app;

beforeEach(async () => {
  server = createToolServer();
  app = await startApp([server]);
  await app.run(addDeviceByUrl(server.descriptionUrl));
});

const createRipThunk = () =>
  startRip(server.udn, { discId: 'disc-1', format: 'flac' });
const refreshJob = durationMs =>
  app.run(refreshServerStatus(server.udn, ['job']), durationMs);
const getRipJob = () => app.select(selectDisplayedJob, server.udn, 'rip');

test('a start whose answer is lost is found by its request ID', async () => {
  server.overrideAction('StartRip', { dropsResponse: true });

  await app.run(createRipThunk(), TIMEOUT_MS);

  expect(getRipJob().status).toBe('ripping');
  expect(server.getActions('StartRip')).toHaveLength(1);
  expect(app.getMessageTexts()).toEqual([]);
});

test('a start that never arrived is reported and not resent', async () => {
  server.overrideAction('StartRip', { hangs: true });

  await app.run(createRipThunk(), TIMEOUT_MS);

  expect(app.getMessageTexts()).toEqual([
    'Attic server didn’t start the job. Try again.',
  ]);
  expect(server.getActions('StartRip')).toHaveLength(1);
});

test('a start stays pending until the server can be checked', async () => {
  server.overrideAction('StartRip', { dropsResponse: true });
  server.overrideAction('GetJob', { hangs: true, count: 1 });
  await app.run(createRipThunk(), 2 * TIMEOUT_MS);
  expect(app.select(selectIsStartPending, server.udn)).toBe(true);

  await refreshJob();

  expect(app.select(selectIsStartPending, server.udn)).toBe(false);
});

test('two simultaneous starts send one request', async () => {
  app.dispatch(createRipThunk());
  await app.run(createRipThunk());

  expect(server.getActions('StartRip')).toHaveLength(1);
});

test('a swapped disc is not ripped', async () => {
  server.tools.insertDisc(DISC_TRACKS);

  await app.run(createRipThunk());

  expect(app.getMessageTexts()).toEqual([
    'That disc is no longer in the drive.',
  ]);
});

test('a full server explains its refusal', async () => {
  server.tools.state.isStorageFull = true;

  await app.run(createRipThunk());

  expect(app.getMessageTexts()).toEqual([expect.stringContaining('is full')]);
});

test('a rip that ends outside its screen is announced once', async () => {
  await app.run(createRipThunk(), 2 * RIP_MS);

  expect(app.getMessageTexts()).toEqual([
    'Attic server has ripped Courtyard Dances',
  ]);
});

test('polling stops when the job has ended', async () => {
  await app.run(createRipThunk(), RIP_MS);
  server.clearRequests();

  await advanceTime(RIP_MS);

  expect(server.getActions()).toEqual([]);
});

test('ripped tracks appear in a library that was already cached', async () => {
  const root = getSourceRoot({
    sourceType: 'networkServer',
    serverId: server.udn,
  });
  await app.run(collectContainerTracks(root));

  await app.run(createRipThunk(), RIP_MS);

  const tracks = await app.run(collectContainerTracks(root));
  expect(tracks.map(({ title }) => title)).toContain('Galliard');
});

test('the result of a rip arrives after a lost connection', async () => {
  await app.run(createRipThunk());
  server.setBehavior('offline');
  await advanceTime(RIP_MS);

  server.setBehavior('normal');
  await advanceTime(RIP_MS);

  expect(getRipJob()).toMatchObject({ status: 'done', doneCount: 3 });
});

test('a dismissed result stays closed after a restart', async () => {
  await app.run(createRipThunk(), RIP_MS);
  app.dispatch(dismissJob(server.udn, getRipJob().id));

  await app.relaunch();
  await refreshJob();

  expect(getRipJob()).toBeNull();
});

test('a start during a known job is refused without a request', async () => {
  await app.run(createRipThunk());

  await app.run(createRipThunk());

  expect(app.getMessageTexts()).toEqual([
    expect.stringContaining('is already ripping a CD'),
  ]);
  expect(server.getActions('StartRip')).toHaveLength(1);
});

test('polling stops when the server stays offline', async () => {
  await app.run(createRipThunk());
  server.setBehavior('offline');
  await advanceTime(10 * MINUTE_MS);
  const requestCount = app.platform.http.requests.length;

  await advanceTime(MINUTE_MS);

  expect(app.platform.http.requests).toHaveLength(requestCount);
});

test('the job of a forgotten server starts no scan', async () => {
  await app.run(createRipThunk());
  const searchCount = app.network.udp.searches.length;

  await app.run(forgetDevice(server.udn), MINUTE_MS);

  expect(app.network.udp.searches).toHaveLength(searchCount);
});
