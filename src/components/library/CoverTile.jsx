import { memo } from 'react';
import { createThemedStyles } from '../../theme/useTheme';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { MediaArtwork } from './MediaArtwork';
import { getSelectionProps, SelectionMark } from './SelectionMark';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'More actions' }];
const SMALL_TILE_SIZE = 120;
export const TILE_TEXT_GAP = 8;

/**
 * A cover of `size` above one line each of `title` and `subtitle`. The
 * callbacks receive `(object, index)`, as in MediaRow.
 */
export const CoverTile = memo(function CoverTileContent({
  object,
  index,
  title = object.title,
  subtitle = object.artist,
  size,
  isSelected,
  onPress,
  onShowActions,
}) {
  const styles = useStyles();
  const showActions = () => onShowActions(object, index);
  return (
    <PressableScale
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={showActions}
      pressedScale={0.97}
      style={{ width: size }}
      onPress={() => onPress(object, index)}
      onLongPress={isSelected === undefined ? showActions : undefined}
      {...getSelectionProps(isSelected)}
    >
      <MediaArtwork
        object={object}
        size={size}
        style={[styles.cover, isSelected && styles.selectedCover]}
      />
      {isSelected !== undefined && (
        <SelectionMark isSelected={isSelected} style={styles.mark} />
      )}
      <Text
        variant={size < SMALL_TILE_SIZE ? 'captionMedium' : 'titleSmall'}
        numberOfLines={1}
      >
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </PressableScale>
  );
});

const useStyles = createThemedStyles(colors => ({
  cover: { marginBottom: TILE_TEXT_GAP },
  selectedCover: { borderWidth: 3, borderColor: colors.accent },
  mark: { position: 'absolute', top: 10, right: 10 },
}));
