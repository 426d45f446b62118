import { selectDeviceById, selectMediaServerById } from './deviceSelectors';
import { getDescriptionCandidates } from './discovery/addressCandidates';
import { createScanSession } from './discovery/createScanSession';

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
      .filter(Boolean);
  };

/**
 * Adds equipment by an IP address or description URL that the user typed.
 * Resolves with `{devices}` as soon as one URL yields any, or with
 * `{errorText}`.
 */
export const addDeviceByAddress = text => async dispatch => {
  const urls = getDescriptionCandidates(text);
  if (urls.length === 0) {
    return {
      errorText:
        'Enter an IP address, like 192.168.1.20, or a link that starts with http://.',
    };
  }
  const devices = await new Promise(resolve => {
    const attempts = urls.map(async url => {
      const records = await dispatch(addDeviceByUrl(url));
      if (records.length > 0) {
        resolve(records);
      }
    });
    Promise.allSettled(attempts).then(() => resolve([]));
  });
  if (devices.length > 0) {
    return { devices };
  }
  return {
    errorText:
      urls.length > 1
        ? 'No player or server answered at that address. Check it, or enter the full description link.'
        : 'No player or server answered at that link. Check it and try again.',
  };
};
