import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { importPlaylist } from '../../playlists/import/importPlaylist';
import { restorePlaylists } from '../../playlists/import/restorePlaylists';

const PROGRESS_INTERVAL_MS = 100;

/** Runs an import or a restore, and holds the `state` that ImportSheet shows. */
export function usePlaylistImport() {
  const dispatch = useDispatch();
  const [state, setState] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(createThunk) {
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    let reportedPhase = null;
    let reportedAtMs = 0;
    const onProgress = progress => {
      const isDue =
        progress.phase !== reportedPhase ||
        Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS;
      if (isDue && !signal.aborted) {
        reportedPhase = progress.phase;
        reportedAtMs = Date.now();
        setState({ progress });
      }
    };
    const result = await dispatch(createThunk({ signal, onProgress }));
    // A save can still fail after its sheet was closed.
    if (!signal.aborted || (reportedPhase === 'saving' && result?.errorText)) {
      setState(result);
    }
  }

  function close() {
    controllerRef.current?.abort();
    setState(null);
  }

  return {
    state,
    startImport: () => runTask(importPlaylist),
    startRestore: () => runTask(restorePlaylists),
    close,
  };
}
