import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareTextInput } from './TextField';

/** `label` is both the placeholder and the accessible name. */
export function SearchField({ label, value, onChangeText, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, value === '' && styles.emptyFrame, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          size={44}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  emptyFrame: { paddingRight: 16 },
}));
