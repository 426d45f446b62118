import { StyleSheet, View } from 'react-native';
import { formatDuration, joinDetails } from '../../lib/formatting';
import { sizes } from '../../theme/tokens';
import { PressableRow } from '../ui/PressableRow';
import { Text } from '../ui/Text';
import { Artwork } from './Artwork';
import { LevelIcon } from './LevelIcon';
import { splitWorkTitle, TrackTitle } from './TrackTitle';

const TRAILING_OVERHANG = 14;

/** A movement names its composer before the performers. */
function describeCredits({ title, composer, artist }) {
  const isMovement = splitWorkTitle(title).work !== undefined;
  return joinDetails(isMovement && composer !== artist && composer, artist);
}

/**
 * A track in a list, spanning the screen with `margin` on both sides.
 *
 * `leading` replaces the art, `status` replaces the duration, and `trailing` is
 * a separate 48-point control such as a menu button or a drag handle. Other
 * props go to the row's button.
 */
export function TrackRow({
  track,
  subtitle = describeCredits(track),
  subtitleAccessory,
  leading,
  status,
  trailing,
  isCurrent = false,
  isUnavailable = false,
  margin = sizes.pageMargin,
  minHeight = sizes.trackRow,
  style,
  ...props
}) {
  const activeColor = isCurrent ? 'accent' : 'textPrimary';
  const detailColor = isUnavailable ? 'textDisabled' : 'textSecondary';
  const hasLevelIcon = isCurrent && !leading;
  const trailingMargin = margin - TRAILING_OVERHANG;
  const trailingWidth = trailingMargin + sizes.touchTarget;
  return (
    <View style={style}>
      <PressableRow
        aria-label={[track.title, subtitle].filter(Boolean).join(', ')}
        aria-selected={isCurrent}
        style={[
          styles.row,
          { minHeight, paddingLeft: margin },
          { paddingRight: trailing ? trailingWidth : margin },
        ]}
        {...props}
      >
        {leading ?? (
          <Artwork
            uri={track.thumbnailUrl ?? track.artUrl}
            title={track.album ?? track.title}
            isDimmed={isUnavailable}
          />
        )}
        <View style={styles.text}>
          <TrackTitle
            title={track.title}
            color={isUnavailable ? 'textDisabled' : activeColor}
          />
          <View style={styles.subtitleRow}>
            {subtitle ? (
              <Text
                variant="caption"
                color={detailColor}
                numberOfLines={isUnavailable ? 2 : 1}
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            ) : null}
            {subtitleAccessory}
          </View>
        </View>
        {hasLevelIcon && trailing && <LevelIcon />}
        {status ?? (
          <Text variant="numeric" color={detailColor}>
            {formatDuration(track.durationSec)}
          </Text>
        )}
        {hasLevelIcon && !trailing && <LevelIcon />}
      </PressableRow>
      {trailing && (
        <View style={[styles.trailing, { right: trailingMargin }]}>
          {trailing}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  text: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  subtitle: { flexShrink: 1 },
  trailing: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
});
