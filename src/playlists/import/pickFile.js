import { PlaylistError } from '../PlaylistError';

/** Resolves with the file that the user picks, or null when they cancel. */
export async function pickFile(files, { maxBytes, createTooLargeError }) {
  try {
    return await files.pickFile({ maxBytes });
  } catch (error) {
    throw error.code === 'fileTooLarge'
      ? createTooLargeError()
      : new PlaylistError(
          'unreadableFile',
          error.message,
          'This file couldn’t be opened. If it’s in cloud storage, download it first.',
        );
  }
}
