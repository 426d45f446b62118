import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';

/** An inline notice. `action` is `{label, onPress}`. */
export function Banner({ icon, title, message, action, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, style]}>
      <Icon icon={icon} color="accent" />
      <RowLabel
        accessible
        role="alert"
        aria-live="polite"
        label={title}
        description={message}
        style={styles.text}
      />
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceAccent,
  },
  text: { paddingVertical: 12 },
  action: { marginHorizontal: -10, maxWidth: '45%' },
}));
