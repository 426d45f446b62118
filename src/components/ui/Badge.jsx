import { View } from 'react-native';
import { fonts, radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A short outlined label, such as an audio format. */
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
