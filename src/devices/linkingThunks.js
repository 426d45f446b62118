import { selectActiveDeviceId } from './deviceSelectors';

/** Opens the streaming service's own app. Resolves with whether it opened. */
export const openStreamingApp = () => async (dispatch, getState, services) => {
  const deviceId = selectActiveDeviceId(getState());
  const appUrl =
    services.deviceRegistry.getControls(deviceId)?.streaming?.appUrl;
  return Boolean(appUrl) && services.platform.linking.openUrl(appUrl);
};

export const openSystemSettings = () => (dispatch, getState, services) =>
  services.platform.linking.openSettings();
