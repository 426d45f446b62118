import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, TextInput, View } from 'react-native';
import { fonts, radii, sizes } from '../../theme/tokens';
import { createThemedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A TextInput in the theme's colours, without a frame. */
export function BareTextInput(props) {
  const styles = useStyles();
  const { colors, name } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={name}
      style={styles.input}
      {...props}
    />
  );
}

/** Shows the string `children` and announces it, as iOS has no live regions. */
export function FieldError({ children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <Text role="alert" variant="caption" color="danger">
      {children}
    </Text>
  );
}

/**
 * A labelled input with its `error` below. `isInvalid` marks the field without
 * a message, for a FieldError shown elsewhere. Other props go to the TextInput.
 */
export function TextField({
  label,
  error,
  isInvalid = Boolean(error),
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text
        aria-hidden
        variant="caption"
        color={isInvalid ? 'danger' : 'textSecondary'}
      >
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}
      >
        <BareTextInput
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {isInvalid && <Icon icon={CircleAlert} size={18} color="danger" />}
      </View>
      {error ? <FieldError>{error}</FieldError> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => {
  const thickFrame = { borderWidth: 2, paddingHorizontal: 13 };
  return {
    field: { gap: 6 },
    frame: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: { ...thickFrame, borderColor: colors.accent },
    invalid: { ...thickFrame, borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      // The input overlaps the frame's border, to be a full touch target.
      minHeight: sizes.touchTarget,
      marginVertical: -2,
      padding: 0,
      fontFamily: fonts.regular,
      fontSize: 15,
      color: colors.textPrimary,
    },
  };
});
