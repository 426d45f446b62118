import { cacheByService } from './cacheByService';
import { createContentDirectoryClient } from './createContentDirectoryClient';
import { parseDeviceDescriptions } from './deviceDescription';
import { UpnpError, UpnpInvalidResponseError } from './errors';
import { subscribeToService } from './events/subscribeToService';
import { sendCheckedRequest } from './sendRequest';
import { parseServiceDescription } from './serviceDescription';
import { invokeAction } from './soap';
import { discoverDevices } from './ssdp';
import { resolveHttpUrl } from './urls';

/**
 * The app's UPnP control point. Every method rejects with a UpnpError.
 *
 * @typedef {ReturnType<typeof createUpnpClient>} UpnpClient
 */
export function createUpnpClient({ http, udp, httpServer, getRandomBytes }) {
  function invokeServiceAction(service, actionName, args, options) {
    return invokeAction(http, service, actionName, args, options);
  }

  return {
    ...createContentDirectoryClient(invokeServiceAction),

    /** Resolves to the action's output arguments, as strings by name. */
    invokeAction: invokeServiceAction,

    discover(options) {
      return discoverDevices(udp, options);
    },

    /** Resolves to the root device at `url`, followed by its embedded devices. */
    async getDescriptions(url, { signal } = {}) {
      if (!resolveHttpUrl(url)) {
        throw new UpnpError('invalidUrl', `url=${url} is not an HTTP URL`);
      }
      const { text } = await sendCheckedRequest(http, { url, signal });
      return parseDeviceDescriptions(text, url);
    },

    getServiceDescription: cacheByService(async service => {
      const url = service.descriptionUrl;
      if (!url) {
        throw new UpnpInvalidResponseError(
          `${service.serviceType} has no SCPDURL`,
        );
      }
      const { text } = await sendCheckedRequest(http, { url });
      return parseServiceDescription(text);
    }),

    /** Calls `onEvent(variables)` on each event. Returns the unsubscribe function. */
    subscribe(service, onEvent) {
      return service.eventUrl
        ? subscribeToService(
            { http, httpServer, getRandomBytes },
            service,
            onEvent,
          )
        : () => {};
    },
  };
}
