import { formatBackup } from '../../../src/playlists/files/backupFile';

const ROAD_TRIP_M3U = [
  '#EXTM3U',
  '#EXTINF:308,Ines Marlowe Trio - Salt Meadow',
  'D:\\Music\\Slow Water Atlas\\03 Salt Meadow.flac',
  '#EXTINF:241,Marram Coast - Long Way North',
  'D:\\Music\\Marram Coast\\04 Long Way North.mp3',
  'D:\\Music\\Field Notes\\01 Foxglove.flac',
  'D:\\Music\\Summer 2019\\Thaw.mp3',
  'D:\\Music\\Mixtapes\\Side B\\07 Untitled.mp3',
].join('\r\n');

async function openPlaylists(preview, { isSeeded = true, prepare } = {}) {
  await preview.startWithDevice('Living room', prepare);
  if (isSeeded) {
    await preview.evaluate(({ seedPlaylists }) => seedPlaylists());
  }
  await preview.navigate('Playlists');
}

async function openEvening(preview, arrange) {
  await openPlaylists(preview);
  if (arrange) {
    await preview.evaluate(arrange);
  }
  await preview.tap(/^Evening,/);
  await preview.getText('Salt Meadow').waitFor();
}

async function importFile(preview, bytes, arrange) {
  await openPlaylists(preview);
  if (arrange) {
    await preview.evaluate(arrange);
  }
  await preview.evaluate(
    ({ platform }, file) => platform.files.setPickedFiles([file]),
    { name: 'Road trip.m3u', bytes },
  );
  await preview.tap('Import and back up', 'Import a playlist');
}

async function restoreBackup(preview) {
  await openPlaylists(preview);
  const playlist = {
    name: 'Sunday',
    createdAtMs: 0,
    updatedAtMs: 0,
    tracks: [],
  };
  await preview.evaluate(
    ({ platform }, file) => platform.files.setPickedFiles([file]),
    { name: 'backup.json', bytes: formatBackup([playlist]) },
  );
  await preview.tap('Import and back up', 'Restore a backup');
}

function switchOffStudyServer({ demoNetwork }) {
  demoNetwork.devices.studyServer.setBehavior('offline');
}

function replaceTracks({ demoNetwork }) {
  const { musicServer } = demoNetwork.devices;
  const { title, artist, artUrl } = musicServer.getTrack('Shutters Half Open');
  musicServer.removeTracks(track => [title, 'Foxglove'].includes(track.title));
  musicServer.addTracks([
    {
      title,
      artist,
      artUrl,
      album: 'Afternoon Rooms (Remastered)',
      durationSec: 254,
    },
    { title, artist, album: 'Live at the Orangery', durationSec: 331 },
  ]);
}

function createDatabaseScene(name, prepare, text) {
  return {
    name,
    async run(preview) {
      await openPlaylists(preview, { isSeeded: false, prepare });
      await preview.getText(text).waitFor();
    },
  };
}

const createScene = (name, run, text) => ({
  name,
  async run(preview) {
    await run(preview);
    await preview.getText(text).waitFor();
  },
});

const tapAfter =
  (open, ...names) =>
  async preview => {
    await open(preview);
    await preview.tap(...names);
  };

const openEmptyList = preview => openPlaylists(preview, { isSeeded: false });
const openMissingTracks = preview => openEvening(preview, replaceTracks);

export const scenes = [
  createScene('playlists', openPlaylists, 'Sunday kitchen'),
  createScene('playlists-empty', openEmptyList, 'No playlists yet'),
  createDatabaseScene(
    'playlists-loading',
    ({ platform }) => {
      platform.database.openAdapter = () => new Promise(() => {});
    },
    /^On this phone$/i,
  ),
  createDatabaseScene(
    'playlists-newer-version',
    ({ platform }) => {
      platform.database.openAdapter = () =>
        Promise.reject({ code: 'newerVersion' });
    },
    'Update Faceplate',
  ),
  createDatabaseScene(
    'playlists-unreadable',
    ({ platform }) => {
      platform.database.openAdapter = () =>
        Promise.reject({ code: 'unreadable' });
    },
    'Start afresh',
  ),
  createScene(
    'playlists-name-error',
    tapAfter(openPlaylists, /^New$/, 'Create'),
    'Enter a name.',
  ),
  createScene(
    'playlists-menu',
    tapAfter(openPlaylists, 'More for Evening'),
    'Rename',
  ),
  createScene(
    'playlists-delete',
    tapAfter(openPlaylists, 'More for Evening', 'Delete playlist'),
    'can’t be undone',
  ),
  createScene(
    'playlists-files',
    tapAfter(openPlaylists, 'Import and back up'),
    'Restore a backup',
  ),
  createScene(
    'playlists-import-progress',
    preview =>
      importFile(preview, `${ROAD_TRIP_M3U}\r\n`.repeat(4), ({ demoNetwork }) =>
        demoNetwork.devices.musicServer.setOptions({ responseDelayMs: 200 }),
      ),
    '2 of 20 tracks',
  ),
  createScene(
    'playlists-import-result',
    preview => importFile(preview, ROAD_TRIP_M3U),
    'Open playlist',
  ),
  createScene(
    'playlists-import-error',
    preview => importFile(preview, [0x42, 0x6a, 0xf6, 0x72, 0x6b]),
    'UTF-8',
  ),
  createScene('playlists-restore-result', restoreBackup, 'Backup restored'),
  createScene(
    'playlist-detail',
    tapAfter(
      preview => openEvening(preview, switchOffStudyServer),
      /^Play all/,
    ),
    'Study server offline',
  ),
  createScene(
    'playlist-detail-missing',
    openMissingTracks,
    'Not on Attic server',
  ),
  createScene(
    'playlist-detail-choose',
    tapAfter(openMissingTracks, /Tap to choose/),
    'Which one should play?',
  ),
  createScene(
    'playlist-detail-not-found',
    tapAfter(openMissingTracks, /^Foxglove, Not on/),
    'Look again',
  ),
  createScene(
    'playlist-detail-no-wifi',
    preview =>
      openEvening(preview, ({ platform }) => platform.setWifiConnected(false)),
    'Attic server offline',
  ),
  createScene(
    'playlist-detail-entry-menu',
    async preview => {
      await openEvening(preview);
      await preview.getButton(/^Salt Meadow/).click({ delay: 800 });
    },
    'Remove from playlist',
  ),
  createScene(
    'playlist-detail-empty',
    async preview => {
      await openEmptyList(preview);
      await preview.tap('New playlist');
      await preview.page
        .getByLabel('Playlist name')
        .fill('Songs for the long drive north');
      await preview.tap('Create', /^Songs for/);
    },
    'No tracks yet',
  ),
  createScene(
    'playlist-add',
    async preview => {
      await openEvening(preview);
      await preview.getButton(/^Salt Meadow/).click({ delay: 800 });
      await preview.tap('Add to playlist');
    },
    'New playlist',
  ),
  createScene(
    'playlist-save-queue',
    async preview => {
      await openEvening(preview);
      await preview.tap(/^Play all/);
      await preview.navigate('Queue');
      await preview.tap('Save as playlist');
    },
    'will be saved',
  ),
];
