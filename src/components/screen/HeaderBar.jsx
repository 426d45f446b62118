import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, sizes } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { TranslucentSurface } from '../ui/TranslucentSurface';

export function HeaderTitle({ variant = 'titleSmall', ...props }) {
  return (
    <Text
      variant={variant}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}

/** The floating bar: Back when `onBack` is given, `children`, `trailing`. */
export function HeaderBar({ onBack, trailing, children }) {
  return (
    <TranslucentSurface style={styles.bar}>
      {onBack && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <View style={[styles.title, !onBack && styles.rootTitle]}>
        {children}
      </View>
      {trailing}
    </TranslucentSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.headerBar,
    marginTop: 6,
    marginHorizontal: sizes.floatingInset,
    paddingHorizontal: 2,
    zIndex: 1,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 0, paddingRight: 4 },
  rootTitle: { flexBasis: 'auto', flexShrink: 0, paddingLeft: 18 },
});
