import { createTrack } from '../../../src/lib/mediaObjects';

export function createTestTrack(fields) {
  return createTrack({
    sourceType: 'networkServer',
    objectId: '1',
    title: 'First',
    uri: 'http://127.0.0.1/1.flac',
    protocolInfo: 'http-get:*:audio/flac:*',
    durationSec: 60,
    ...fields,
  });
}
