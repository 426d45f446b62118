import { selectResource } from '../../src/drivers/selectResource';
import { createTestTrack } from './support/createTestTrack';

const ORIGINAL = {
  uri: 'http://127.0.0.1/1.flac',
  protocolInfo: 'http-get:*:audio/x-flac:*',
};
const TRANSCODE = {
  uri: 'http://127.0.0.1/1.mp3',
  protocolInfo: 'http-get:*:audio/mpeg:DLNA.ORG_CI=1',
};
const TRACK = createTestTrack({ resources: [TRANSCODE, ORIGINAL] });

test('prefers the original to a transcode listed before it', () => {
  expect(selectResource(TRACK, ['audio/mpeg', 'audio/x-flac'])).toEqual(
    ORIGINAL,
  );
});

test('selects a transcode when only that format is listed', () => {
  expect(selectResource(TRACK, ['audio/mpeg'])).toEqual(TRANSCODE);
});

test('attempts the original when no format is listed', () => {
  expect(selectResource(TRACK, ['audio/wav'])).toEqual(ORIGINAL);
});

test("uses the renderer's spelling of a MIME type", () => {
  expect(selectResource(TRACK, ['audio/flac']).protocolInfo).toBe(
    'http-get:*:audio/flac:*',
  );
});

test('keeps the parameters of a PCM stream', () => {
  const protocolInfo = 'http-get:*:audio/L16;rate=48000;channels=2:*';
  const resource = selectResource(createTestTrack({ protocolInfo }), [
    'audio/L16;rate=44100;channels=2',
  ]);
  expect(resource.protocolInfo).toBe(protocolInfo);
});

test('refuses a URI that is not HTTP', () => {
  expect(() =>
    selectResource(createTestTrack({ uri: 'file:///1.flac' }), []),
  ).toThrow('no HTTP resource');
});
