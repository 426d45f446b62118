import { Icon } from '../../components/ui/Icon';
import { PressableScale } from '../../components/ui/PressableScale';
import { Text } from '../../components/ui/Text';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export function SourceTile({
  icon,
  name,
  width,
  isSelected = false,
  isDisabled = false,
  onPress,
}) {
  const styles = useStyles();
  const enabledColor = isSelected ? 'accent' : 'textPrimary';
  const color = isDisabled ? 'textDisabled' : enabledColor;
  return (
    <PressableScale
      aria-label={name}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        { width },
      ]}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text variant="captionMedium" color={color} isCentered numberOfLines={2}>
        {name}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    minHeight: 72,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingHorizontal: 4,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceAccent,
  },
  disabled: {
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
