import { NativeModules } from 'react-native';
import { migrations } from '../../src/playlists/database/migrations';
import { schema } from '../../src/playlists/database/schema';
import { createFakeFiles } from '../fakes/fakeFiles';

const bridge = { initialize: jest.fn(async () => ({ code: 'ok' })) };
NativeModules.WMDatabaseBridge = bridge;

// WatermelonDB reads its native module when it is first imported.
const { createPhoneDatabase } = require('../../src/platform/database');

const openAdapter = (os, files = createFakeFiles({ os })) =>
  createPhoneDatabase({ os, files }).openAdapter({ schema, migrations });

beforeEach(() => bridge.initialize.mockClear());

test.each([
  ['ios', '/data/playlists.db'],
  ['android', '/data/playlists'],
])('on %s the native module opens %s', async (os, expectedName) => {
  await openAdapter(os);

  const [, dbName, version] = bridge.initialize.mock.calls[0];
  expect([dbName, version]).toEqual([expectedName, schema.version]);
});

test('a damaged file never reaches the native module', async () => {
  const initialFiles = { '/data/playlists.db': 'damaged' };

  await expect(
    openAdapter('ios', createFakeFiles({ initialFiles })),
  ).rejects.toMatchObject({ code: 'unreadable' });
  expect(bridge.initialize).not.toHaveBeenCalled();
});
