import { selectMediaServers } from '../../devices/deviceSelectors';
import { describePlaylistError } from '../describePlaylistError';
import { MAX_M3U_BYTE_COUNT } from '../files/m3uFormat';
import { createM3uTooLargeError, parseM3u } from '../files/parseM3u';
import { truncateName } from '../playlistRules';
import { saveDrafts } from '../playlistThunks';
import { removeFileExtension } from './buildEntryHints';
import { matchM3uEntries } from './matchM3uEntries';
import { pickFile } from './pickFile';

/**
 * Imports the M3U or M3U8 file that the user picks. Resolves with null when
 * cancelled, with `{errorText}`, or with `{playlistId, name, totalCount,
 * problems, offlineServerNames}`. `playlistId` is null if no track was found.
 */
export function importPlaylist({ signal, onProgress } = {}) {
  return async (dispatch, getState, services) => {
    try {
      const file = await pickFile(services.platform.files, {
        maxBytes: MAX_M3U_BYTE_COUNT,
        createTooLargeError: createM3uTooLargeError,
      });
      if (!file) {
        return null;
      }
      const m3u = parseM3u(file.bytes);
      const totalCount = m3u.entries.length;
      onProgress?.({ phase: 'matching', completedCount: 0, totalCount });
      const { entries, ...report } = await matchM3uEntries(m3u.entries, {
        servers: selectMediaServers(getState()),
        services,
        signal,
        onProgress,
      });
      if (signal?.aborted) {
        return null;
      }
      const name =
        truncateName(m3u.name ?? removeFileExtension(file.name)) || 'Imported';
      if (entries.length === 0 && totalCount > 0) {
        return { playlistId: null, name, totalCount, ...report };
      }
      onProgress?.({ phase: 'saving', completedCount: totalCount, totalCount });
      const [playlistId] = await dispatch(saveDrafts([{ name, entries }]));
      return { playlistId, name, totalCount, ...report };
    } catch (error) {
      return { errorText: describePlaylistError(error) };
    }
  };
}
