import { showMessage } from '../messages/messagesSlice';
import { formatBackup } from './files/backupFile';
import { formatM3u } from './files/formatM3u';

// eslint-disable-next-line no-control-regex
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\s\u0000-\u001f]+/g;

function buildFileName(name) {
  const safeName = name.replace(RESERVED_FILE_NAME_CHARACTERS, ' ');
  return safeName.replace(/^[\s.]+/, '').trim() || 'Playlist';
}

function formatLocalDate(date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

async function listPlaylistsWithTracks(playlistRepository, playlistIds) {
  const playlists = await playlistRepository.listPlaylists({ playlistIds });
  return Promise.all(
    playlists.map(async playlist => {
      const entries = await playlistRepository.listEntries({
        playlistId: playlist.id,
      });
      return { ...playlist, tracks: entries.map(({ track }) => track) };
    }),
  );
}

function shareFile(createFile) {
  return async (dispatch, getState, { platform, playlistRepository }) => {
    try {
      const file = await createFile(playlistRepository);
      await platform.sharing.shareTextFile(file);
    } catch (error) {
      const text =
        error.userMessage ?? 'The file couldn’t be shared. Try again.';
      dispatch(showMessage({ text }));
    }
  };
}

/** Opens the share sheet with the playlist as an extended M3U8 file. */
export function exportPlaylist(playlistId) {
  return shareFile(async playlistRepository => {
    const [playlist] = await listPlaylistsWithTracks(playlistRepository, [
      playlistId,
    ]);
    return {
      fileName: `${buildFileName(playlist.name)}.m3u8`,
      mimeType: 'audio/x-mpegurl',
      text: formatM3u(playlist),
    };
  });
}

/** Opens the share sheet with all playlists as one JSON file. */
export function backUpPlaylists() {
  return shareFile(async playlistRepository => ({
    fileName: `Faceplate playlists ${formatLocalDate(new Date())}.json`,
    mimeType: 'application/json',
    text: formatBackup(await listPlaylistsWithTracks(playlistRepository)),
  }));
}
