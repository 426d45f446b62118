import Disc3 from 'lucide-react-native/icons/disc-3';
import ListMusic from 'lucide-react-native/icons/list-music';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { VolumeControl } from '../../components/device/VolumeControl';
import { ArtBackdrop } from '../../components/media/ArtBackdrop';
import { SuspendedQueueBanner } from '../../components/player/SuspendedQueueBanner';
import { ConnectionBanner } from '../../components/screen/ConnectionBanner';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { selectNowPlayingTrack } from '../../playback/playbackSelectors';
import { sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { PhonePlaybackBanner } from '../phone/PhonePlaybackBanner';
import { PlayerCover } from './PlayerCover';
import { PlayerHeader } from './PlayerHeader';
import { SeekBar } from './SeekBar';
import { TrackDetails } from './TrackDetails';
import { TransportControls } from './TransportControls';

const PLAYER_MARGIN = 30;
const NARROW_WIDTH = 360;
const MAX_SIDE_BY_SIDE_WIDTH = 1040;

/** The body of Now Playing, as a screen and as the tablet's pane. */
export function Player({ leadingButton, hasBanners = true, onOpenView }) {
  const styles = useStyles();
  const { topInset, bottomInset, stackWidth } = useLayout();
  const screenSize = useMeasuredSize();
  const controlsSize = useMeasuredSize();
  const track = useSelector(selectNowPlayingTrack);
  const isSideBySide = screenSize.width > screenSize.height;
  const controlsOffset =
    1 - (controlsSize.height + bottomInset) / (screenSize.height || Infinity);

  return (
    <View onLayout={screenSize.onLayout} style={styles.screen}>
      <ArtBackdrop
        uri={track?.thumbnailUrl ?? track?.artUrl}
        textOffset={isSideBySide ? 0.2 : Math.max(0.2, controlsOffset)}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: topInset }}
        contentContainerStyle={[
          styles.content,
          isSideBySide && styles.wideContent,
          stackWidth < NARROW_WIDTH && styles.narrowContent,
          { paddingBottom: bottomInset + 6 },
        ]}
      >
        <PlayerHeader leadingButton={leadingButton} track={track} />
        {hasBanners && <ConnectionBanner style={styles.banner} />}
        <SuspendedQueueBanner style={styles.banner} />
        <PhonePlaybackBanner style={styles.banner} />
        <View style={[styles.body, isSideBySide && styles.sideBySide]}>
          {track && <PlayerCover track={track} />}
          <View
            onLayout={controlsSize.onLayout}
            style={[isSideBySide && styles.sideControls, !track && styles.body]}
          >
            {track ? (
              <>
                <TrackDetails track={track} />
                <SeekBar />
                <TransportControls />
              </>
            ) : (
              <EmptyState
                icon={Disc3}
                title="Nothing playing"
                message="Choose a source or a playlist, and the music appears here."
              />
            )}
            <VolumeControl />
            <ButtonRow style={styles.buttons}>
              <Button
                label="Queue"
                icon={ListMusic}
                onPress={() => onOpenView('Queue')}
              />
              <Button
                label="Tone"
                icon={SlidersVertical}
                onPress={() => onOpenView('Tone')}
              />
            </ButtonRow>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxFormWidth + 2 * PLAYER_MARGIN,
    alignSelf: 'center',
    paddingHorizontal: PLAYER_MARGIN,
  },
  wideContent: { maxWidth: MAX_SIDE_BY_SIDE_WIDTH },
  narrowContent: { paddingHorizontal: 18 },
  banner: { marginBottom: 12 },
  body: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row', justifyContent: 'center', gap: 48 },
  sideControls: { width: '44%', flexGrow: 0, alignSelf: 'center' },
  buttons: { marginTop: 12 },
}));
