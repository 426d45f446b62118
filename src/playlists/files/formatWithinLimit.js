import { Buffer } from 'buffer';
import { PlaylistError } from '../PlaylistError';

/**
 * Returns `format({isCompact})` in its fullest form that fits in `maxBytes`, so
 * that the app never writes a file that it refuses to read.
 */
export function formatWithinLimit(format, { maxBytes, userMessage }) {
  for (const isCompact of [false, true]) {
    const text = format({ isCompact });
    if (Buffer.byteLength(text) <= maxBytes) {
      return text;
    }
  }
  throw new PlaylistError(
    'fileTooLarge',
    `Compact text exceeds maxBytes=${maxBytes}`,
    userMessage,
  );
}
