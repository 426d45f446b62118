import { selectScanStatus } from '../../src/devices/deviceSelectors';
import { scanNetwork } from '../../src/devices/discoveryThunks';
import { getSourceRoot } from '../../src/library/sourceRoot';
import { selectHasTagEditor } from '../../src/serverTools/serverToolsSlice';
import {
  advanceTime,
  SCAN_MS,
  setUpDevices,
} from '../devices/support/setUpDevices';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createToolServer, LIBRARY_TRACKS } from './support/createToolServer';

const BROWSE_DELAY_MS = 4500;

const startApp = setUpDevices();

const getRoot = server =>
  getSourceRoot({ sourceType: 'networkServer', serverId: server.udn });

/** Starts a scan that finds a server whose tag editing probe outlasts it. */
async function scanSlowServer() {
  const server = createFakeMediaServer({
    tracks: LIBRARY_TRACKS,
    profile: 'minidlna',
  });
  server.overrideAction('Browse', { delayMs: BROWSE_DELAY_MS });
  const app = await startApp([server]);
  app.dispatch(scanNetwork());
  await advanceTime(100);
  return { app, server };
}

test('a scan ends without waiting for the tag editing probe', async () => {
  const { app } = await scanSlowServer();

  await advanceTime(SCAN_MS);

  expect(app.select(selectScanStatus)).toBe('finished');
});

test('browsing does not wait for the tag editing probe', async () => {
  const { app, server } = await scanSlowServer();
  const onPage = jest.fn();

  app.dispatch((dispatch, getState, { pageStore }) =>
    pageStore.loadPage(getRoot(server), 0, {}).then(onPage),
  );
  await advanceTime(BROWSE_DELAY_MS + 100);

  expect(onPage).toHaveBeenCalled();
});

test('a ripping server has a tag editor while its library is empty', async () => {
  const server = createToolServer({}, { tracks: [] });
  const app = await startApp([server]);

  await app.run(scanNetwork(), SCAN_MS);

  expect(app.select(selectHasTagEditor, getRoot(server))).toBe(true);
});
