import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsRouteFocused } from '../../../hooks/useIsOnScreen';
import { collectContainerTracks } from '../../../library/collectContainerTracks';

/**
 * Returns the `tracks` that an edit of `object` applies to, null while they
 * load. An album loads again on focus, since one of its tracks may have been
 * edited meanwhile.
 */
export function useEditedTracks(object) {
  const dispatch = useDispatch();
  const isFocused = useIsRouteFocused();
  const isTrack = object.kind === 'track';
  const [tracks, setTracks] = useState(isTrack ? [object] : null);
  const [error, setError] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isTrack || !isFocused) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    setError(null);
    dispatch(collectContainerTracks(object, { signal })).then(
      albumTracks => !signal.aborted && setTracks(albumTracks),
      loadError => !signal.aborted && setError(loadError),
    );
    return () => controller.abort();
  }, [attemptCount, dispatch, isFocused, isTrack, object]);

  return { tracks, error, retry: () => setAttemptCount(attemptCount + 1) };
}
