import { act, fireEvent, screen } from '@testing-library/react-native';
import { sleep } from '../../../src/lib/async';
import { buildFlacFile } from '../../fakes/buildFlacFile';
import { createFakeFiles } from '../../fakes/fakeFiles';
import { createFakePlatform } from '../../fakes/fakePlatform';
import {
  advanceTime,
  findByRole,
  findText,
  renderAppWithDevice,
  tap,
} from '../../support/renderApp';

const buildSong = (title, album) =>
  buildFlacFile({ tags: { title, album, artist: 'Ines Calder' } });

const MUSIC_FILES = {
  '/music/Harvest/1.flac': buildSong('Barley', 'Late Harvest'),
  '/music/Demo take.flac': 'damaged',
};

function createPlatform({ os = 'android', ...fileOptions } = {}) {
  const files = createFakeFiles({
    os,
    initialFiles: MUSIC_FILES,
    ...fileOptions,
  });
  return createFakePlatform({ os, files, isWifiConnected: false });
}

async function openPhoneMusic(platform) {
  await renderAppWithDevice(platform, 'This phone');
  await tap('This phone');
}

async function leaveAndReturn(platform, changePhone) {
  act(() => platform.setAppState('background'));
  changePhone();
  act(() => platform.setAppState('active'));
  await advanceTime(500);
}

beforeEach(() => jest.useFakeTimers());

test('opens an album of the phone’s music', async () => {
  await openPhoneMusic(createPlatform());
  await tap(/^Late Harvest/);
  expect(await findText('Barley')).toBeOnTheScreen();
});

test('lists a damaged file under its name in Folders', async () => {
  await openPhoneMusic(createPlatform());
  fireEvent.press(await findByRole('tab', 'Folder'));
  expect(await findText('Demo take')).toBeOnTheScreen();
});

test('shows the music after the user allows access', async () => {
  await openPhoneMusic(createPlatform({ musicPermission: 'denied' }));
  await tap('Allow access');
  expect(await findText('Late Harvest')).toBeOnTheScreen();
});

test('offers Settings when the system no longer prompts', async () => {
  const platform = createPlatform({
    musicPermission: 'denied',
    permissionResponse: 'blocked',
  });
  await openPhoneMusic(platform);
  await tap('Allow access', 'Open Settings');
  expect(platform.linking.settingsOpenCount).toBe(1);
});

test('shows the music after access is allowed in Settings', async () => {
  const platform = createPlatform({ musicPermission: 'denied' });
  await openPhoneMusic(platform);
  await leaveAndReturn(platform, () =>
    platform.files.setMusicPermission('granted'),
  );
  expect(await findText('Late Harvest')).toBeOnTheScreen();
});

test('shows progress during the first scan', async () => {
  const platform = createPlatform();
  const { readBase64 } = platform.files;
  platform.files.readBase64 = (...args) =>
    sleep(2000).then(() => readBase64(...args));
  await openPhoneMusic(platform);
  expect(await findText('0 of 2')).toBeOnTheScreen();
  expect(await findText('Late Harvest')).toBeOnTheScreen();
});

test('finds music that was copied after “No music yet”', async () => {
  const platform = createPlatform({ initialFiles: {} });
  await openPhoneMusic(platform);
  await findText('No music yet');
  platform.files.addFile('/music/1.flac', buildSong('Neap', 'Slack Tide'));
  await tap('Look again');
  expect(await findText('Slack Tide')).toBeOnTheScreen();
});

test.each([
  ['an empty library', {}],
  ['a library with music', MUSIC_FILES],
])('adds picked files to %s on iOS', async (description, initialFiles) => {
  const platform = createPlatform({ os: 'ios', initialFiles });
  platform.files.setPickedFiles([
    { name: 'Neap.flac', bytes: buildSong('Neap', 'Slack Tide') },
  ]);
  await openPhoneMusic(platform);
  await tap('Add files');
  expect(await findText('Slack Tide')).toBeOnTheScreen();
});

test('drops an album that was deleted while the app was away', async () => {
  const platform = createPlatform();
  await openPhoneMusic(platform);
  await findText('Late Harvest');
  await leaveAndReturn(platform, () =>
    platform.files.removeFile('/music/Harvest'),
  );
  expect(screen.queryByText('Late Harvest')).toBeNull();
});

test('offers Retry when a scan fails', async () => {
  const platform = createPlatform();
  const getPermission = jest
    .spyOn(platform.files, 'getMusicPermission')
    .mockRejectedValue(new Error('Failure'));
  await openPhoneMusic(platform);
  await findText('Can’t read your music');
  getPermission.mockRestore();
  await tap('Retry');
  expect(await findText('Late Harvest')).toBeOnTheScreen();
});
