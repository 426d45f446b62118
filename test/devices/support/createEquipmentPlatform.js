import { createNodeDatabase } from '../../../dev/database/createNodeDatabase';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createFakePlatform } from '../../fakes/fakePlatform';

/** A fresh install on a network with `devices`, which is its `fakeNetwork`. */
export function createEquipmentPlatform(devices, options) {
  const fakeNetwork = createFakeNetwork();
  devices.forEach(device => fakeNetwork.addDevice(device));
  const platform = createFakePlatform({
    network: fakeNetwork,
    database: createNodeDatabase(),
    ...options,
  });
  return { ...platform, fakeNetwork };
}
