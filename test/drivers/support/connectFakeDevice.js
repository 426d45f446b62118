import { createDeviceControls } from '../../../src/drivers/createDeviceControls';
import { createHttpServer } from '../../../src/http/createHttpServer';
import { createUpnpClient } from '../../../src/upnp/createUpnpClient';
import { createFakeNetwork, FAKE_PHONE_ADDRESS } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';

/** Puts `device` on a fake network and reads its description. */
export async function describeFakeDevice(device) {
  const network = createFakeNetwork();
  network.addDevice(device);
  const platform = createFakePlatform({ network });
  const httpServer = createHttpServer(platform);
  await httpServer.listen(FAKE_PHONE_ADDRESS);
  const upnpClient = createUpnpClient({ ...platform, httpServer });
  const [description] = await upnpClient.getDescriptions(device.descriptionUrl);
  return {
    device,
    network,
    httpServer,
    upnpClient,
    description,
    http: platform.http,
  };
}

/** Resolves to the controls of `device`, with its request log cleared. */
export async function connectFakeDevice(device) {
  const { modelClass, controls } = await createDeviceControls(
    await describeFakeDevice(device),
  );
  device.clearRequests();
  return { device, modelClass, ...controls };
}

export function listActionNames(device) {
  return device.getActions().map(action => action.actionName);
}

/** Resolves as `promise` does, while the fake clock advances by `durationMs`. */
export async function advanceWhile(promise, durationMs) {
  const [result] = await Promise.all([
    promise,
    jest.advanceTimersByTimeAsync(durationMs),
  ]);
  return result;
}
