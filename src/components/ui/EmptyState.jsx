import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * The empty, error or blocked state of a screen or list. `action` and
 * `secondaryAction` are props of a Button.
 */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.outerRing}>
        <View style={styles.innerRing}>
          <Icon icon={icon} size={28} color="accent" />
        </View>
      </View>
      <Text role="heading" variant="headlineMedium" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {secondaryAction && <Button {...secondaryAction} />}
          {action && <Button variant="primary" {...action} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 32,
  },
  outerRing: {
    marginBottom: 12,
    padding: 16,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.sliderTrack,
  },
  innerRing: {
    padding: 20,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 320 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    marginTop: 14,
  },
}));
