import { createContainer, createTrack } from '../../lib/mediaObjects';
import { getFormatName, getMimeType, isTranscoded } from '../protocolInfo';
import {
  parseBoolean,
  parseInteger,
  parsePositiveInteger,
  parseSampleRate,
} from '../values';
import { getAttribute } from '../xml/elements';
import { readProperties } from './readProperties';

const NON_AUDIO_CLASS_PATTERN =
  /^object\.item\.(image|video|text|playlist)Item/;
const CONTAINER_TYPES_BY_CLASS = [
  ['object.container.album', 'album'],
  ['object.container.person', 'artist'],
  ['object.container.genre', 'genre'],
  ['object.container.playlistContainer', 'playlist'],
];

function parseYear(date) {
  return date ? parsePositiveInteger(/\d{4}/.exec(date)?.[0]) : null;
}

function readCommonFields(element, { texts, images }, context) {
  let smallestImage = images[0];
  let largestImage = images[0];
  for (let index = 1; index < images.length; index += 1) {
    const image = images[index];
    smallestImage = image.width < smallestImage.width ? image : smallestImage;
    largestImage = image.width > largestImage.width ? image : largestImage;
  }
  const restricted = getAttribute(element, 'restricted');
  return {
    sourceType: 'networkServer',
    serverId: context.serverId,
    objectId: getAttribute(element, 'id') ?? '',
    parentId: getAttribute(element, 'parentID'),
    title: texts.get('title'),
    genre: texts.get('genre'),
    year: parseYear(texts.get('date')),
    artUrl: largestImage?.url,
    thumbnailUrl: smallestImage?.url,
    containerTitlePath: context.containerTitlePath,
    isRestricted: restricted === null || parseBoolean(restricted),
  };
}

function readPeople(texts) {
  const artist = texts.get('role:performer') ?? texts.get('artist');
  const albumArtist = texts.get('role:albumartist') ?? texts.get('albumArtist');
  const composer = texts.get('role:composer') ?? texts.get('author');
  const creator = texts.get('creator');
  // Servers without roles put the album artist in upnp:artist and the track's
  // artist in dc:creator.
  if (artist && creator && creator !== artist && !albumArtist && !composer) {
    return { artist: creator, albumArtist: artist, composer };
  }
  return { artist: artist ?? creator ?? albumArtist, albumArtist, composer };
}

function readAudioFields({ texts, resources }) {
  const httpResources = resources.filter(resource => resource.uri);
  const original =
    httpResources.find(resource => !isTranscoded(resource.protocolInfo)) ??
    httpResources[0] ??
    resources[0];
  return {
    album: texts.get('album'),
    trackNumber: parsePositiveInteger(texts.get('originalTrackNumber')),
    discNumber: parsePositiveInteger(texts.get('originalDiscNumber')),
    uri: original?.uri,
    protocolInfo: original?.protocolInfo,
    format: getFormatName(getMimeType(original?.protocolInfo)),
    durationSec: original?.durationSec,
    sizeBytes: original?.sizeBytes,
    // Some renderers report the decoded format in elements of their own.
    sampleRateHz:
      original?.sampleRateHz ?? parseSampleRate(texts.get('rate_hz')),
    bitDepth: original?.bitDepth ?? parsePositiveInteger(texts.get('format_s')),
    resources: httpResources.length > 1 ? httpResources : null,
  };
}

function readContainerFields(element, texts, upnpClass) {
  const childCount = parseInteger(getAttribute(element, 'childCount'));
  return {
    containerType: CONTAINER_TYPES_BY_CLASS.find(([prefix]) =>
      upnpClass.startsWith(prefix),
    )?.[1],
    childCount: childCount < 0 ? null : childCount,
    artist:
      texts.get('role:albumartist') ??
      texts.get('artist') ??
      texts.get('creator'),
  };
}

/** Converts an `item` or `container` element; null for an item that is not audio. */
export function convertObject(element, context) {
  const properties = readProperties(element, context.baseUrl);
  const { texts } = properties;
  const upnpClass = texts.get('class') ?? '';
  if (NON_AUDIO_CLASS_PATTERN.test(upnpClass)) {
    return null;
  }
  const fields = readCommonFields(element, properties, context);
  return element.name === 'container'
    ? createContainer(
        Object.assign(fields, readContainerFields(element, texts, upnpClass)),
      )
    : createTrack(
        Object.assign(fields, readPeople(texts), readAudioFields(properties)),
      );
}
