import AudioLines from 'lucide-react-native/icons/audio-lines';
import { View } from 'react-native';
import { formatAudioFormat, isHighResolution } from '../../lib/formatting';
import { fonts, radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function Badge({ label, icon, isAccented = false, style }) {
  const styles = useStyles();
  const color = isAccented ? 'accent' : 'textSecondary';
  return (
    <View style={[styles.badge, isAccented && styles.accented, style]}>
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="numeric" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Shows the known parts of `{format, sampleRateHz, bitDepth}`, if any. */
export function FormatBadge({ audioFormat, style }) {
  const label = audioFormat && formatAudioFormat(audioFormat);
  if (!label) {
    return null;
  }
  return isHighResolution(audioFormat) ? (
    <Badge
      label={`Hi-Res ${label}`}
      icon={AudioLines}
      isAccented
      style={style}
    />
  ) : (
    <Badge label={label} style={style} />
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  accented: { borderColor: colors.accent },
  label: { fontFamily: fonts.medium, letterSpacing: 0.3, flexShrink: 1 },
}));
