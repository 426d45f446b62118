import { UpnpRefusedError } from '../upnp/errors';
import {
  getFormatName,
  getMimeType,
  isTranscoded,
  replaceMimeType,
} from '../upnp/protocolInfo';
import { isHttpUrl } from '../upnp/urls';
import { parseCommaSeparatedList } from '../upnp/values';

/** Returns the MIME types that a renderer's `sinkList` accepts over HTTP. */
export function parseSinkMimeTypes(sinkList) {
  const mimeTypes = parseCommaSeparatedList(sinkList)
    .filter(protocolInfo => protocolInfo.startsWith('http-get:'))
    .map(getMimeType);
  return [...new Set(mimeTypes)];
}

/** Returns the renderer's spelling of `mimeType`, or null if it is not listed. */
function findSinkSpelling(mimeType, sinkMimeTypes) {
  if (sinkMimeTypes.includes(mimeType)) {
    return mimeType;
  }
  const formatName = getFormatName(mimeType);
  const alias =
    formatName &&
    sinkMimeTypes.find(sink => getFormatName(sink) === formatName);
  if (alias) {
    // Parameters, as in audio/L16;rate=44100, describe the stream and must stay.
    return mimeType.includes(';') ? mimeType : alias;
  }
  return sinkMimeTypes.some(sink => sink === '*' || sink === 'audio/*')
    ? mimeType
    : null;
}

/**
 * Returns the Resource of `track` to send to a renderer: a format that it
 * lists, originals first. Lists are often incomplete, so if none matches, the
 * original is attempted.
 */
export function selectResource(track, sinkMimeTypes) {
  // Track has every property of Resource.
  const resources = (track.resources ?? [track]).filter(({ uri }) =>
    isHttpUrl(uri),
  );
  if (resources.length === 0) {
    throw new UpnpRefusedError(`Track id=${track.id} has no HTTP resource`);
  }
  const candidates = [
    ...resources.filter(resource => !isTranscoded(resource.protocolInfo)),
    ...resources.filter(resource => isTranscoded(resource.protocolInfo)),
  ];
  for (const resource of candidates) {
    const spelling = findSinkSpelling(
      getMimeType(resource.protocolInfo),
      sinkMimeTypes,
    );
    if (spelling) {
      return {
        ...resource,
        protocolInfo: replaceMimeType(resource.protocolInfo, spelling),
      };
    }
  }
  return candidates[0];
}
