import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/**
 * A round button named `label` for screen readers. `variant` is `plain`,
 * `outline`, `surface` or `primary`.
 */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'textPrimary',
  size = sizes.touchTarget,
  iconSize,
  isIconFilled = false,
  isDisabled = false,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const isDisabledPrimary = isDisabled && variant === 'primary';
  return (
    <PressableScale
      aria-label={label}
      isDisabled={isDisabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size },
        isDisabledPrimary ? styles.disabledPrimary : styles[variant],
        style,
      ]}
      {...props}
    >
      <Icon
        icon={icon}
        size={iconSize}
        color={isDisabled ? 'outline' : color}
        isFilled={isIconFilled}
      />
      {children}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  outline: { borderWidth: 1, borderColor: colors.sliderTrack },
  surface: {
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surfaceTranslucent,
  },
  primary: { backgroundColor: colors.accent },
  disabledPrimary: { backgroundColor: colors.divider },
}));
