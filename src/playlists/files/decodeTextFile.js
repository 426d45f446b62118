import { Buffer } from 'buffer';
import { PlaylistError } from '../PlaylistError';

/** Decodes UTF-8 `bytes`. Throws `PlaylistError` for any other content. */
export function decodeTextFile(bytes) {
  const text = bytes.toString('utf8');
  const hasInvalidBytes =
    text.includes('\ufffd') && !Buffer.from(text).equals(bytes);
  if (hasInvalidBytes || text.includes('\0')) {
    throw new PlaylistError(
      'unsupportedEncoding',
      'bytes are not UTF-8 text',
      'This file isn’t UTF-8 text. Save it again with UTF-8 encoding, often offered as “M3U8”.',
    );
  }
  return text;
}
