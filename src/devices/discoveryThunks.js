import { sleep } from '../lib/async';
import {
  selectDeviceById,
  selectMediaServerById,
  selectNetworkState,
} from './deviceSelectors';
import { createScanSession } from './discovery/createScanSession';
import { parseDeviceAddress } from './discovery/parseDeviceAddress';

const HOST_SEARCH_DURATION_MS = 2000;

/** Scans for 10 s, or joins the running scan. Devices appear as they answer. */
export const scanNetwork = () => (dispatch, getState, services) =>
  services.scanner.scan();

/**
 * Registers what `descriptionUrl` describes and resolves with the records:
 * a Device, or a media server if it is only that. Rejects if the description
 * cannot be read.
 */
export const addDeviceByUrl =
  descriptionUrl => async (dispatch, getState, services) => {
    const session = createScanSession({ getState, services });
    await session.readLocation(descriptionUrl);
    const ids = await session.finish();
    return ids
      .map(
        id =>
          selectDeviceById(getState(), id) ??
          selectMediaServerById(getState(), id),
      )
      .filter(record => record?.descriptionUrl === descriptionUrl);
  };

/** Sends a unicast search to `host` and calls `onLocation` with each answer. */
const searchHost = (host, onLocation) => (dispatch, getState, services) => {
  const abortController = new AbortController();
  const { signal } = abortController;
  sleep(HOST_SEARCH_DURATION_MS, signal).then(() => abortController.abort());
  return services.upnpClient
    .discover({
      localAddress: selectNetworkState(getState()).address,
      targetAddress: host,
      onResponse: ({ location }) => onLocation(location),
      signal,
    })
    .finally(() => abortController.abort());
};

/** Resolves with the records of the first URL that yields any, else with []. */
const findDevicesAt =
  ({ host, urls }) =>
  dispatch =>
    new Promise(resolve => {
      const attempts = [];
      function tryUrl(url) {
        attempts.push(
          dispatch(addDeviceByUrl(url)).then(
            records => records.length > 0 && resolve(records),
            // Most candidate URLs are expected to fail.
            () => {},
          ),
        );
      }
      urls.forEach(tryUrl);
      Promise.allSettled([host && dispatch(searchHost(host, tryUrl))])
        .then(() => Promise.all(attempts))
        .then(() => resolve([]));
    });

/**
 * Adds equipment by an IP address or description URL that the user typed.
 * Resolves with `{devices}` or with `{errorText}`.
 */
export const addDeviceByAddress = text => async dispatch => {
  const address = parseDeviceAddress(text);
  if (!address) {
    return {
      errorText:
        'Enter an IP address, like 192.168.1.20, or a link that starts with http://.',
    };
  }
  const devices = await dispatch(findDevicesAt(address));
  if (devices.length > 0) {
    return { devices };
  }
  return {
    errorText: address.host
      ? 'No player or server answered at that address. Check it, or enter the full description link.'
      : 'No player or server answered at that link. Check it and try again.',
  };
};
