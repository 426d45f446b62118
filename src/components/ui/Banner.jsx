import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';

const MAX_SHORT_LABEL_LENGTH = 8;

/** An inline notice. `action` is `{label, onPress}`. */
export function Banner({ icon, title, message, action, style }) {
  const styles = useStyles();
  const { isLargeText, isNarrow } = useLayout();
  const isActionBelow =
    isLargeText || (isNarrow && action?.label.length > MAX_SHORT_LABEL_LENGTH);
  return (
    <View style={[styles.banner, !isActionBelow && styles.row, style]}>
      <View style={[styles.row, !isActionBelow && styles.flexible]}>
        <Icon icon={icon} color="accent" />
        <RowLabel
          accessible
          role="alert"
          aria-live="polite"
          label={title}
          description={message}
          style={styles.text}
        />
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={action.onPress}
          style={isActionBelow ? styles.actionBelow : styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceAccent,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
  actionBelow: { alignSelf: 'flex-start', marginTop: -12, marginLeft: 20 },
  text: { paddingVertical: 12 },
  action: { marginHorizontal: -10, maxWidth: '45%' },
}));
