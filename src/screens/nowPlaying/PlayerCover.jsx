import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Artwork } from '../../components/media/Artwork';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { timings } from '../../theme/motion';
import { radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

/** Covers the new art with the previous art, then fades that out. */
function OutgoingArt(props) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withTiming(0, timings.crossfade));
  }, [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  return (
    <Animated.View style={[styles.outgoing, fadeStyle]}>
      <Artwork {...props} />
    </Animated.View>
  );
}

/** The largest square cover that fits the space left by the controls. */
export function PlayerCover({ track }) {
  const styles = useStyles();
  const { width, height, onLayout } = useMeasuredSize();
  const [uris, setUris] = useState({ current: track.artUrl, previous: null });
  if (uris.current !== track.artUrl) {
    setUris({ current: track.artUrl, previous: uris.current });
  }
  const artProps = {
    title: track.album ?? track.title,
    size: Math.floor(Math.min(width, height)),
    radius: radii.largeArt,
  };
  return (
    <View onLayout={onLayout} style={styles.space}>
      {artProps.size > 0 && (
        <View style={styles.cover}>
          <Artwork uri={track.artUrl} {...artProps} />
          {uris.previous && (
            <OutgoingArt
              key={uris.previous}
              uri={uris.previous}
              {...artProps}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  space: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cover: {
    position: 'absolute',
    borderRadius: radii.largeArt,
    boxShadow: `0 14px 36px ${colors.shadow}`,
  },
  outgoing: { position: 'absolute' },
}));
