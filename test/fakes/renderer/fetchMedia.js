import { parseTrackMetadata } from '../upnp/didl';

/** The body of a fake server's audio file is this signature and its tags as JSON. */
export const FAKE_AUDIO_SIGNATURE = 'FAKEAUDIO';

const DEFAULT_DURATION_SEC = 180;

function readFileTags(body) {
  const signatureLength = FAKE_AUDIO_SIGNATURE.length;
  return body.toString('latin1', 0, signatureLength) === FAKE_AUDIO_SIGNATURE
    ? JSON.parse(body.toString('utf8', signatureLength))
    : {};
}

async function downloadFile(device, uri) {
  const headers = { 'icy-metadata': '1', 'getcontentfeatures.dlna.org': '1' };
  const methods = device.options.sendsHeadRequest ? ['HEAD', 'GET'] : ['GET'];
  let response;
  for (const method of methods) {
    response = await device
      .sendRequest({ url: uri, method, headers })
      .catch(() => null);
    if (response?.status !== 200) {
      return null;
    }
  }
  return response;
}

/**
 * Downloads `uri` as a renderer does. Resolves with the item that it really
 * holds, whatever `metadata` claims, or with null if it cannot be read.
 */
export async function fetchMedia(device, { uri, metadata }) {
  const { title, artist, album, durationSec } = parseTrackMetadata(metadata);
  const item = {
    uri,
    title,
    artist,
    album,
    durationSec: durationSec ?? DEFAULT_DURATION_SEC,
  };
  if (device.options.fetchesMedia === false) {
    return item;
  }
  const response = await downloadFile(device, uri);
  return (
    response && {
      ...item,
      ...readFileTags(response.body),
      mimeType: response.headers['content-type'],
      byteCount: response.body.length,
    }
  );
}
