import { parseWorkTitle } from '../../lib/workTitles';
import { Text } from '../ui/Text';

const MAX_PLAIN_LENGTH = 40;

/**
 * Splits `Symphony No. 9 in E minor, Op. 95: II. Largo` into `{work, part}`.
 * A short title, or one without that separator, is all `part`.
 */
export function splitWorkTitle(title) {
  const isLong = title.length > MAX_PLAIN_LENGTH;
  return (isLong && parseWorkTitle(title)) || { part: title };
}

/**
 * A title in a list. The work of a long classical title is truncated on its
 * own line, so the movement stays visible.
 */
export function TrackTitle({ title, color }) {
  const { work, part } = splitWorkTitle(title);
  return (
    <>
      {work && (
        <Text variant="caption" color={color} numberOfLines={1}>
          {work}
        </Text>
      )}
      <Text variant="titleSmall" color={color} numberOfLines={2}>
        {part}
      </Text>
    </>
  );
}
