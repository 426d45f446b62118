import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectActiveDeviceId,
  selectActiveDeviceStatus,
} from '../../devices/deviceSelectors';
import { loadDeviceSettings } from '../../devices/settingsThunks';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { sleep } from '../../lib/async';

const POLL_INTERVAL_MS = 5000;
const MEASURING_POLL_INTERVAL_MS = 1000;

/**
 * Reads the active device's settings repeatedly while the screen is visible.
 * Returns the last read's `errorText`, and `reload` to read again now.
 */
export function useSettingsPolling() {
  const dispatch = useDispatch();
  const isOnScreen = useIsOnScreen();
  const deviceId = useSelector(selectActiveDeviceId);
  const { connection, roomTuning } = useSelector(selectActiveDeviceStatus);
  const [errorText, setErrorText] = useState(null);
  const isEnabled = isOnScreen && connection === 'connected';
  const intervalMs =
    roomTuning?.measurement.status === 'measuring'
      ? MEASURING_POLL_INTERVAL_MS
      : POLL_INTERVAL_MS;

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    async function pollSettings() {
      while (isEnabled && !signal.aborted) {
        const result = await dispatch(loadDeviceSettings());
        if (!signal.aborted) {
          setErrorText(result);
        }
        await sleep(intervalMs, signal);
      }
    }
    pollSettings();
    return () => abortController.abort();
  }, [deviceId, dispatch, intervalMs, isEnabled]);

  return {
    errorText: isEnabled ? errorText : null,
    reload: async () => setErrorText(await dispatch(loadDeviceSettings())),
  };
}
