import Equal from 'lucide-react-native/icons/equal';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { COMPACT_FONT_SCALE, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ROW_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'remove', label: 'Remove' },
];

// Larger than any swipe, which leaves rightward swipes to the back gesture.
const RIGHTWARD_SWIPE_OFFSET = 10000;

/** One row of a ReorderableList. Screen readers use the row's actions. */
export function ReorderableRow({
  entry,
  isLifted,
  renderRow,
  onDragStart,
  onShift,
  onRemove,
}) {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  const actionHandlers = {
    moveUp: () => onShift(entry, -1),
    moveDown: () => onShift(entry, 1),
    remove: () => onRemove(entry),
  };

  const renderRemoveButton = () => (
    <Pressable
      aria-hidden
      testID={`remove-${entry.track.title}`}
      onPress={actionHandlers.remove}
      style={styles.removeButton}
    >
      <Icon icon={Trash} color="onAccent" />
      <Text
        variant="captionMedium"
        color="onAccent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        Remove
      </Text>
    </Pressable>
  );

  return (
    <ReanimatedSwipeable
      enabled={!isLifted}
      overshootRight={false}
      dragOffsetFromLeftEdge={RIGHTWARD_SWIPE_OFFSET}
      renderRightActions={renderRemoveButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={isLifted && styles.liftedContainer}
    >
      <View style={isLifted || isSwiped ? styles.lifted : styles.resting}>
        {renderRow(entry, {
          isDisabled: isSwiped,
          accessibilityActions: ROW_ACTIONS,
          onAccessibilityAction: ({ nativeEvent }) =>
            actionHandlers[nativeEvent.actionName]?.(),
          trailing: (
            <Pressable
              aria-hidden
              testID={`drag-${entry.track.title}`}
              onPressIn={onDragStart}
              style={styles.handle}
            >
              <Icon icon={Equal} color="textSecondary" />
            </Pressable>
          ),
        })}
      </View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  resting: { backgroundColor: colors.background },
  lifted: { backgroundColor: colors.surface },
  liftedContainer: { boxShadow: `0 6px 18px ${colors.shadow}` },
  handle: {
    width: sizes.touchTarget,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeButton: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.danger,
  },
}));
