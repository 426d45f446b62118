import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadAlbumTracks } from '../../../serverTools/tagThunks';

/** Returns the `tracks` that an edit of `object` applies to; null while loading. */
export function useEditedTracks(object) {
  const dispatch = useDispatch();
  const isTrack = object.kind === 'track';
  const [tracks, setTracks] = useState(isTrack ? [object] : null);
  const [error, setError] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isTrack) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    setError(null);
    dispatch(loadAlbumTracks(object, { signal })).then(
      albumTracks => !signal.aborted && setTracks(albumTracks),
      loadError => !signal.aborted && setError(loadError),
    );
    return () => controller.abort();
  }, [attemptCount, dispatch, isTrack, object]);

  return { tracks, error, retry: () => setAttemptCount(attemptCount + 1) };
}
