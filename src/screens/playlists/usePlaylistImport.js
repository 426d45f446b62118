import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  importPlaylist,
  restorePlaylists,
} from '../../playlists/import/importThunks';

const PROGRESS_INTERVAL_MS = 100;

/** Runs an import or a restore, and holds the `state` that ImportSheet shows. */
export function usePlaylistImport() {
  const dispatch = useDispatch();
  const [state, setState] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startImport() {
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    let reportedAtMs = -Infinity;
    const onProgress = progress => {
      if (Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
        reportedAtMs = Date.now();
        setState({ progress });
      }
    };
    const result = await dispatch(importPlaylist({ signal, onProgress }));
    if (!signal.aborted) {
      setState(result);
    }
  }

  async function startRestore() {
    const result = await dispatch(restorePlaylists());
    if (result?.errorText) {
      setState(result);
    }
  }

  function close() {
    controllerRef.current?.abort();
    setState(null);
  }

  return { state, startImport, startRestore, close };
}
