import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fonts, radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MIN_GROOVED_SIZE = 96;
const GROOVE_DIAMETERS = [0.84, 0.76, 0.68, 0.6, 0.52];
const LABEL_DIAMETER = 0.42;

function getInitial(title) {
  const [firstCharacter = '♪'] = (title ?? '').replace(/^[\s"'“‘([.]+/, '');
  return firstCharacter.toUpperCase();
}

/** Draws a record behind the initial of a large cover that has no image. */
function Grooves({ size }) {
  const styles = useStyles();
  return [...GROOVE_DIAMETERS, LABEL_DIAMETER].map(diameter => (
    <View
      key={diameter}
      style={[
        styles.groove,
        diameter === LABEL_DIAMETER && styles.recordLabel,
        { width: size * diameter, height: size * diameter },
      ]}
    />
  ));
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
  const initialSize = size * (size >= MIN_GROOVED_SIZE ? 0.22 : 0.4);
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
      {!hasImage && !icon && size >= MIN_GROOVED_SIZE && (
        <Grooves size={size} />
      )}
      {!hasImage && !icon && (
        <Text
          color="accent"
          allowFontScaling={false}
          style={[
            styles.initial,
            { fontSize: initialSize, lineHeight: initialSize * 1.4 },
          ]}
        >
          {getInitial(title)}
        </Text>
      )}
      {hasImage && <View style={[styles.edge, { borderRadius: radius }]} />}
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
  groove: {
    position: 'absolute',
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  recordLabel: { backgroundColor: colors.surface },
  // Separates art from a background of the same colour.
  edge: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  dimmed: { opacity: 0.3 },
  initial: { fontFamily: fonts.medium },
}));
