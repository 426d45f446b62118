const FILE_TYPES = new Map([
  ['aac', { format: 'AAC', mimeType: 'audio/aac' }],
  ['aif', { format: 'AIFF', mimeType: 'audio/aiff' }],
  ['aiff', { format: 'AIFF', mimeType: 'audio/aiff' }],
  ['dsf', { format: 'DSF', mimeType: 'audio/x-dsf' }],
  ['flac', { format: 'FLAC', mimeType: 'audio/flac' }],
  ['m4a', { format: 'AAC', mimeType: 'audio/mp4' }],
  ['mp3', { format: 'MP3', mimeType: 'audio/mpeg' }],
  ['oga', { format: 'OGG', mimeType: 'audio/ogg' }],
  ['ogg', { format: 'OGG', mimeType: 'audio/ogg' }],
  ['opus', { format: 'Opus', mimeType: 'audio/ogg' }],
  ['wav', { format: 'WAV', mimeType: 'audio/wav' }],
]);

/**
 * Returns the type that the extension of `path` implies, or null if it is not
 * a supported audio extension.
 *
 * @returns {?{extension: string, format: string, mimeType: string}}
 */
export function getAudioFileType(path) {
  const extension = /\.(\w+)$/.exec(path)?.[1].toLowerCase();
  const fileType = FILE_TYPES.get(extension);
  return fileType ? { extension, ...fileType } : null;
}
