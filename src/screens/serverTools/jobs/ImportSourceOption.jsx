import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Artwork } from '../../../components/media/Artwork';
import { Icon } from '../../../components/ui/Icon';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Text } from '../../../components/ui/Text';
import { radii } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { describeSource, getSourceType } from './importSourceLabels';

export function ImportSourceOption({ source, isSelected, onPress }) {
  const styles = useStyles();
  const description = describeSource(source);
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${source.name}, ${description}`}
      pressedScale={0.98}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      <Artwork
        icon={getSourceType(source).icon}
        radius={radii.field}
        style={isSelected && styles.selectedIcon}
      />
      <View style={styles.optionText}>
        <Text variant="titleMedium" numberOfLines={2}>
          {source.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {isSelected && <Icon icon={Check} color="accent" />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceAccent,
  },
  selectedIcon: { backgroundColor: colors.surface },
  optionText: { flex: 1, gap: 2 },
}));
