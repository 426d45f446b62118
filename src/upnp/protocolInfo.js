// MIME subtypes that name the same format, without the "x-" prefix.
const FORMATS_BY_SUBTYPE = new Map([
  ['flac', 'FLAC'],
  ['mpeg', 'MP3'],
  ['mp3', 'MP3'],
  ['wav', 'WAV'],
  ['wave', 'WAV'],
  ['vnd.wave', 'WAV'],
  ['aiff', 'AIFF'],
  ['aif', 'AIFF'],
  ['mp4', 'M4A'],
  ['m4a', 'M4A'],
  ['alac', 'ALAC'],
  ['aac', 'AAC'],
  ['vnd.dlna.adts', 'AAC'],
  ['ogg', 'OGG'],
  ['opus', 'Opus'],
  ['ms-wma', 'WMA'],
  ['dsf', 'DSF'],
  ['dff', 'DFF'],
  ['dsd', 'DSD'],
  ['ape', 'APE'],
  ['monkeys-audio', 'APE'],
  ['wavpack', 'WavPack'],
  ['l16', 'PCM'],
  ['l24', 'PCM'],
]);
const MIME_TYPE_PATTERN = /^(?:audio|application)\/(?:x-)?([^;]+)/;

/** Returns the third field of `protocol:network:contentFormat:additionalInfo`. */
export function getMimeType(protocolInfo) {
  return protocolInfo?.split(':', 3)[2]?.trim() ?? '';
}

export function replaceMimeType(protocolInfo, mimeType) {
  const fields = protocolInfo.split(':');
  fields[2] = mimeType;
  return fields.join(':');
}

/** Returns the display name of `mimeType`, such as "FLAC", or null. */
export function getFormatName(mimeType) {
  const subtype = MIME_TYPE_PATTERN.exec(mimeType.toLowerCase())?.[1];
  return FORMATS_BY_SUBTYPE.get(subtype) ?? null;
}

export function isTranscoded(protocolInfo) {
  return protocolInfo?.includes('DLNA.ORG_CI=1') ?? false;
}
