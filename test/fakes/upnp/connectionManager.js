import { createUpnpService } from './upnpService';

const formatProtocolInfo = mimeTypes =>
  mimeTypes.map(mimeType => `http-get:*:${mimeType}:*`).join(',');

export function createConnectionManager({
  sourceMimeTypes = [],
  sinkMimeTypes = [],
}) {
  return createUpnpService({
    name: 'ConnectionManager',
    actions: {
      GetProtocolInfo: {
        outputs: ['Source', 'Sink'],
        handle: () => ({
          Source: formatProtocolInfo(sourceMimeTypes),
          Sink: formatProtocolInfo(sinkMimeTypes),
        }),
      },
      GetCurrentConnectionIDs: {
        outputs: ['ConnectionIDs'],
        handle: () => ({ ConnectionIDs: '0' }),
      },
    },
  });
}
