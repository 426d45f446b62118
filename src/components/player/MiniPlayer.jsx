import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLayout } from '../../hooks/useLayout';
import { usePlaybackClock } from '../../hooks/usePlaybackClock';
import { selectNowPlayingTrack } from '../../playback/playbackSelectors';
import { COMPACT_FONT_SCALE, radii, sizes } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { splitWorkTitle } from '../media/TrackTitle';
import { BottomFade } from '../ui/BottomFade';
import { PressableScale } from '../ui/PressableScale';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { TranslucentSurface } from '../ui/TranslucentSurface';
import { NextButton, PlayPauseButton } from './TransportButtons';

const RING_SIZE = 52;
const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

function PositionRing() {
  const { fraction } = usePlaybackClock();
  return (
    <ProgressRing fraction={fraction} size={RING_SIZE} style={styles.ring} />
  );
}

export function MiniPlayer() {
  const navigation = useNavigation();
  const { bottomInset, sidePadding } = useLayout();
  const track = useSelector(selectNowPlayingTrack);
  if (!track) {
    return null;
  }
  const { work, part } = splitWorkTitle(track.title);
  const subtitle = work ?? track.artist;
  return (
    <View style={[styles.anchor, sidePadding, { paddingBottom: bottomInset }]}>
      <BottomFade height={bottomInset + sizes.miniPlayer} opaqueOffset={0.5} />
      <TranslucentSurface style={styles.bar}>
        <PressableScale
          aria-label={`Now playing: ${track.title}`}
          pressedScale={0.98}
          onPress={() => navigation.navigate('NowPlaying', {}, { pop: true })}
          style={styles.track}
        >
          <View style={styles.art}>
            <PositionRing />
            <Artwork
              uri={track.thumbnailUrl ?? track.artUrl}
              title={track.album ?? track.title}
              size={42}
              radius={radii.capsule}
            />
          </View>
          <View style={styles.text}>
            <Text variant="titleSmall" {...LINE_PROPS}>
              {part}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" {...LINE_PROPS}>
                {subtitle}
              </Text>
            ) : null}
          </View>
        </PressableScale>
        <PlayPauseButton />
        <NextButton />
      </TranslucentSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  bar: {
    height: sizes.miniPlayer,
    marginHorizontal: sizes.floatingInset,
    paddingLeft: 3,
    paddingRight: 4,
  },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  art: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute' },
  text: { flex: 1 },
});
