import { createUpnpService } from '../upnp/upnpService';

export const createOpenHomeService = definition =>
  createUpnpService({ domain: 'av-openhome-org', ...definition });

export const createGetter = getValue => ({
  outputs: ['Value'],
  handle: () => ({ Value: getValue() }),
});

export const createSetter = setValue => ({
  inputs: ['Value'],
  handle: ({ Value }) => setValue(Value),
});

/** An action whose outputs are the keys of the object that `getValues` returns. */
export const createQuery = getValues => ({
  outputs: Object.keys(getValues()),
  handle: getValues,
});
