import { Pressable, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from './Text';

/** `options` holds `{value, label}`; `onChange` receives the chosen value. */
export function SegmentedControl({
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}) {
  const styles = useStyles();
  const hasTwoColumns = useLayout().isLargeText && options.length > 3;
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasTwoColumns && styles.halfWidth]}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.capsule,
                  pressed && styles.pressed,
                  isSelected && styles.selected,
                  isSelected && isDisabled && styles.selectedDisabled,
                ]}
              >
                <Text
                  variant="captionMedium"
                  color={isSelected ? 'onAccent' : 'textSecondary'}
                  isCentered
                >
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.sliderTrack,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -1,
    paddingVertical: 5,
    paddingHorizontal: 4,
  },
  halfWidth: { minWidth: '45%' },
  capsule: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.capsule,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.accent },
  selectedDisabled: { backgroundColor: colors.textDisabled },
}));
