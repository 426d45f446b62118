import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { nowPlayingVisibilityChanged } from '../../playback/playbackActions';

/** Selects the 1 s polling interval while `isVisible`. */
export function useReportPlayerVisible(isVisible) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(nowPlayingVisibilityChanged({ isVisible: true }));
    return () => {
      dispatch(nowPlayingVisibilityChanged({ isVisible: false }));
    };
  }, [dispatch, isVisible]);
}
