import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectMediaServers } from '../../devices/deviceSelectors';
import { monitorPlaylist } from '../../playlists/checkThunks';
import { openPlaylist } from '../../playlists/entryThunks';
import { selectPlaylistContents } from '../../playlists/playlistSelectors';
import { playlistClosed } from '../../playlists/playlistsSlice';

const selectOnlineServerCount = state =>
  selectMediaServers(state).filter(server => server.online).length;

/**
 * Returns `{entries, status}` of a playlist while the caller is mounted. Monitors
 * its entries once they are loaded, from the start when a server comes or goes.
 */
export function useOpenPlaylist(playlistId) {
  const dispatch = useDispatch();
  const contents = useSelector(state =>
    selectPlaylistContents(state, playlistId),
  );
  const onlineServerCount = useSelector(selectOnlineServerCount);
  const isLoaded = contents.status === 'ready';

  useEffect(() => {
    dispatch(openPlaylist(playlistId));
    return () => {
      dispatch(playlistClosed(playlistId));
    };
  }, [dispatch, playlistId]);

  useEffect(() => {
    const controller = new AbortController();
    if (isLoaded) {
      dispatch(monitorPlaylist(playlistId, { signal: controller.signal }));
    }
    return () => controller.abort();
  }, [dispatch, isLoaded, onlineServerCount, playlistId]);

  return contents;
}
