import { resolveMediaUrl } from '../urls';
import {
  parseDuration,
  parsePositiveInteger,
  parseSampleRate,
} from '../values';
import { getAttribute } from '../xml/elements';

const WIDTHS_BY_PROFILE_SUFFIX = { TN: 160, SM: 640, MED: 1024, LRG: 4096 };
const UNKNOWN_IMAGE_WIDTH = 1000;
const PROFILE_PATTERN = /(?:JPEG|PNG)_(TN|SM|MED|LRG)\b/;

function createImage(url, profile) {
  const suffix = profile && PROFILE_PATTERN.exec(profile)?.[1];
  return {
    url,
    width: WIDTHS_BY_PROFILE_SUFFIX[suffix] ?? UNKNOWN_IMAGE_WIDTH,
  };
}

function addResource(properties, element, uri) {
  const protocolInfo = getAttribute(element, 'protocolInfo');
  if (protocolInfo?.includes(':image/')) {
    if (uri) {
      properties.images.push(createImage(uri, protocolInfo));
    }
    return;
  }
  properties.resources.push({
    uri,
    protocolInfo,
    durationSec: parseDuration(getAttribute(element, 'duration')) || null,
    sampleRateHz: parseSampleRate(getAttribute(element, 'sampleFrequency')),
    bitDepth: parsePositiveInteger(getAttribute(element, 'bitsPerSample')),
    sizeBytes: parsePositiveInteger(getAttribute(element, 'size')),
  });
}

/**
 * Reads the children of a DIDL-Lite item or container in one pass. `texts` has
 * the first value of each property by local name; a person with a role is
 * stored under the lowercase role, prefixed with "role:".
 */
export function readProperties(objectElement, baseUrl) {
  const properties = { texts: new Map(), resources: [], images: [] };
  const { children } = objectElement;
  for (let index = 0; index < children.length; index += 1) {
    const element = children[index];
    const text = element.text.trim();
    if (element.name === 'res') {
      addResource(properties, element, resolveMediaUrl(text, baseUrl));
    } else if (element.name === 'albumArtURI') {
      const url = resolveMediaUrl(text, baseUrl);
      if (url) {
        const profile = getAttribute(element, 'dlna:profileID');
        properties.images.push(createImage(url, profile));
      }
    } else if (text) {
      const role = element.rawAttributes?.role;
      const key = role ? `role:${role.toLowerCase()}` : element.name;
      if (!properties.texts.has(key)) {
        properties.texts.set(key, text);
      }
    }
  }
  return properties;
}
