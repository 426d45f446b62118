import { Buffer } from 'buffer';
import { getAudioFileType } from '../../library/phone/audioFileTypes';
import { getIndexedTrack } from './getIndexedTrack';
import { sendFile } from './sendFile';

export const FILE_ROUTE_PREFIX = '/media/';

const TOKEN_BYTES = 16;

// OP=01: byte ranges are supported. CI=0: the content is not transcoded. The
// flags declare DLNA 1.5, the transfer modes and, for audio, that the renderer
// may stall the connection to pause.
const AUDIO_FEATURES = `DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=01700000${'0'.repeat(24)}`;
const IMAGE_FEATURES = `DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=00D00000${'0'.repeat(24)}`;

function describeAudio(path) {
  const { extension, mimeType } = getAudioFileType(path);
  return {
    path,
    fileName: `track.${extension}`,
    headers: {
      'Content-Type': mimeType,
      'contentFeatures.dlna.org': AUDIO_FEATURES,
      'transferMode.dlna.org': 'Streaming',
    },
  };
}

function describeArt(path) {
  const isPng = path.endsWith('.png');
  return {
    path,
    fileName: isPng ? 'cover.png' : 'cover.jpg',
    headers: {
      'Content-Type': isPng ? 'image/png' : 'image/jpeg',
      'contentFeatures.dlna.org': IMAGE_FEATURES,
      'transferMode.dlna.org': 'Interactive',
    },
  };
}

/**
 * Serves phone tracks to renderers. A request path is only ever a key into the
 * published resources, and a resource is reachable while its track is queued.
 *
 * @param {object} options
 * @param {() => Promise<string>} options.getBaseUrl Rejects without Wi-Fi.
 * @param {(trackId: string) => boolean} options.isTrackQueued
 */
export function createPhoneFileServer({
  files,
  getRandomBytes,
  phoneLibrary,
  getBaseUrl,
  isTrackQueued,
}) {
  const tokensByTrackId = new Map();
  const resourcesByUrlPath = new Map();

  function getToken(trackId) {
    if (!tokensByTrackId.has(trackId)) {
      const token = Buffer.from(getRandomBytes(TOKEN_BYTES)).toString('hex');
      tokensByTrackId.set(trackId, token);
    }
    return tokensByTrackId.get(trackId);
  }

  function addResource(trackId, { fileName, path, headers }) {
    const urlPath = `${FILE_ROUTE_PREFIX}${getToken(trackId)}/${fileName}`;
    resourcesByUrlPath.set(urlPath, { trackId, path, headers });
    return urlPath;
  }

  /**
   * Resolves to `queuedTrack` with URLs on the phone's current address. Rejects
   * with code 'notFound' if the file is gone, or 'unreachable' without Wi-Fi.
   */
  async function publishTrack(queuedTrack) {
    const baseUrl = await getBaseUrl();
    const track = await getIndexedTrack(phoneLibrary, queuedTrack);
    const audio = describeAudio(phoneLibrary.getFilePath(track));
    const artPath = phoneLibrary.getArtPath(track);
    const artUrl =
      artPath && baseUrl + addResource(track.id, describeArt(artPath));
    return {
      ...track,
      uri: baseUrl + addResource(track.id, audio),
      protocolInfo: `http-get:*:${audio.headers['Content-Type']}:${AUDIO_FEATURES}`,
      artUrl,
      thumbnailUrl: artUrl,
    };
  }

  function handleRequest(request, response) {
    const resource = resourcesByUrlPath.get(request.path);
    if (!resource || !isTrackQueued(resource.trackId)) {
      return response.send({ status: 404 });
    }
    if (!['GET', 'HEAD'].includes(request.method)) {
      return response.send({ status: 405, headers: { Allow: 'GET, HEAD' } });
    }
    const { path, headers } = resource;
    return sendFile({ files, path, headers, request, response });
  }

  return { publishTrack, handleRequest };
}
