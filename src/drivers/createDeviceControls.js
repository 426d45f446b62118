import { connectFaceplateProtocol } from './faceplateProtocol/connectFaceplateProtocol';
import { connectOpenHome } from './openHome/connectOpenHome';
import { connectUpnpAv } from './upnpAv/connectUpnpAv';
import { connectYamaha } from './yamaha/connectYamaha';

// For each control, the first driver that supplies it wins.
const DRIVERS = [
  connectFaceplateProtocol,
  connectYamaha,
  connectOpenHome,
  connectUpnpAv,
];

/**
 * Asks every driver, in parallel, what it can control on a device. Rejects if
 * the device stops answering, so that a retry finds its full set of controls.
 *
 * @param {DriverContext} context
 * @returns {Promise<{modelClass: string, controls: Controls}>}
 */
export async function createDeviceControls(context) {
  const results = await Promise.all(
    DRIVERS.map(connect => connect({ relatedDescriptions: [], ...context })),
  );
  const matches = results.filter(Boolean);
  const controls = {};
  for (const match of matches) {
    for (const [name, control] of Object.entries(match.controls)) {
      if (control && !controls[name]) {
        controls[name] = control;
      }
    }
  }
  const defaultModelClass =
    context.description.role === 'server' ? 'musicServer' : 'networkPlayer';
  return {
    modelClass:
      matches.find(match => match.modelClass)?.modelClass ?? defaultModelClass,
    controls,
  };
}
