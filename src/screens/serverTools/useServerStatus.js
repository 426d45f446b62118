import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectNetworkState } from '../../devices/deviceSelectors';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import {
  refreshServerStatus,
  selectServerName,
  watchServerStatus,
} from '../../serverTools/serverStatusThunks';
import { selectServerStatus } from '../../serverTools/serverToolsSlice';

export const useServerName = serverId =>
  useSelector(state => selectServerName(state, serverId));

/**
 * Returns the status of a server, and polls `fieldNames` while the screen is
 * visible. `fieldNames` must keep its identity.
 */
export function useServerStatus(serverId, fieldNames) {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const { isConnected } = useSelector(selectNetworkState);
  const status = useSelector(state => selectServerStatus(state, serverId));
  const serverName = useServerName(serverId);

  useEffect(() => {
    if (isOnScreen && isConnected) {
      return dispatch(watchServerStatus(serverId, fieldNames));
    }
  }, [dispatch, fieldNames, isConnected, isOnScreen, serverId]);

  return {
    ...status,
    serverId,
    serverName,
    isLoaded: fieldNames.every(name => status[name] !== undefined),
    refresh: () => dispatch(refreshServerStatus(serverId, fieldNames)),
  };
}
