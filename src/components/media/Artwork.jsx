import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fonts, radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function getInitial(title) {
  const [firstCharacter = '♪'] = (title ?? '').replace(/^[\s"'“‘([.]+/, '');
  return firstCharacter.toUpperCase();
}

/**
 * Square art of a fixed `size`, decoded at that size. Without a loadable `uri`
 * it shows `icon`, or else the initial of `title`.
 */
export function Artwork({
  uri,
  title,
  icon,
  size = 48,
  radius = radii.thumbnail,
  isDimmed = false,
  style,
}) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState(null);
  const hasImage = Boolean(uri) && uri !== failedUri;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: radius },
        isDimmed && styles.dimmed,
        style,
      ]}
    >
      {hasImage && (
        // The key stops a recycled row from showing its previous image.
        <Image
          key={uri}
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasImage && icon && (
        <Icon icon={icon} size={Math.max(20, size * 0.3)} color="accent" />
      )}
      {!hasImage && !icon && (
        <Text
          color="accent"
          allowFontScaling={false}
          style={[
            styles.initial,
            { fontSize: size * 0.4, lineHeight: size * 0.56 },
          ]}
        >
          {getInitial(title)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceAccent,
  },
  dimmed: { opacity: 0.3 },
  initial: { fontFamily: fonts.medium },
}));
