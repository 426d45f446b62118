import { createDeviceControls } from '../../drivers/createDeviceControls';
import { createDeviceError } from '../deviceErrors';
import { createIdentityGuard } from './createIdentityGuard';

/**
 * The link to the device `id` at the address of `description`. After
 * `requireIdentityCheck`, its controls send nothing until the UDN is read there
 * again; `onAddressReused` is called if another device answers.
 */
export function createConnection({
  id,
  description,
  services,
  onAddressReused,
}) {
  const { upnpClient, platform } = services;
  const { udn, descriptionUrl } = description;
  // Tracks take their serverId from `udn`, which must outlive a regenerated UDN.
  const stableDescription = { ...description, udn: id };

  const { guardRequest, invalidate } = createIdentityGuard(async () => {
    const descriptions = await upnpClient
      .getDescriptions(descriptionUrl)
      .catch(() => null);
    if (descriptions?.some(other => other.udn === udn)) {
      return;
    }
    if (descriptions) {
      onAddressReused();
    }
    throw createDeviceError(
      'unreachable',
      `udn=${udn} does not answer at ${descriptionUrl}`,
    );
  });

  const createControls = relatedDescriptions =>
    createDeviceControls({
      description: stableDescription,
      relatedDescriptions,
      upnpClient: {
        ...upnpClient,
        invokeAction: guardRequest(upnpClient.invokeAction),
      },
      http: {
        request: guardRequest(options => platform.http.request(options)),
      },
    });

  return {
    description: stableDescription,
    createControls,
    requireIdentityCheck: invalidate,
  };
}
