import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

const CONTENT_COLORS = {
  primary: 'onAccent',
  outline: 'textPrimary',
  danger: 'danger',
  text: 'accent',
};

/** A capsule. `variant` is `primary`, `outline`, `danger` or `text`. */
export function Button({
  label,
  icon,
  isIconFilled = false,
  variant = 'outline',
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isDisabled ? 'textDisabled' : CONTENT_COLORS[variant];
  const isDisabledPrimary = isDisabled && variant === 'primary';
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isDisabledPrimary ? styles.disabledPrimary : styles[variant],
        style,
      ]}
      {...props}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && (
        <Icon icon={icon} size={18} color={color} isFilled={isIconFilled} />
      )}
      <Text variant="titleSmall" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: radii.capsule,
  },
  primary: { backgroundColor: colors.accent },
  disabledPrimary: { backgroundColor: colors.surfaceAccent },
  outline: { borderWidth: 1, borderColor: colors.sliderTrack },
  danger: { borderWidth: 1, borderColor: colors.sliderTrack },
  text: { minWidth: sizes.touchTarget, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
}));
