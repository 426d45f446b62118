import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ArtBackdrop } from '../../components/media/ArtBackdrop';
import { SuspendedQueueBanner } from '../../components/player/SuspendedQueueBanner';
import { ConnectionBanner } from '../../components/screen/ConnectionBanner';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { selectNowPlayingTrack } from '../../playback/playbackSelectors';
import { sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { PhonePlaybackBanner } from '../phone/PhonePlaybackBanner';
import { PlayerControls } from './PlayerControls';
import { PlayerCover } from './PlayerCover';
import { PlayerHeader } from './PlayerHeader';

const PLAYER_MARGIN = 30;
const MAX_SIDE_BY_SIDE_WIDTH = 1040;
const MIN_SPACIOUS_SIZE = 600;
const SIDE_BY_SIDE_TEXT_OFFSET = 0.52;

/** The body of Now Playing, as a screen and as the tablet's pane. */
export function Player({ leadingButton, hasBanners = true, onOpenView }) {
  const styles = useStyles();
  const { topInset, bottomInset, isNarrow, sidePadding } = useLayout();
  const { width, height, onLayout } = useMeasuredSize();
  const controlsSize = useMeasuredSize();
  const track = useSelector(selectNowPlayingTrack);
  const isSideBySide = track !== null && width > height;
  const isSpacious = Math.min(width, height) >= MIN_SPACIOUS_SIZE;
  const controlsOffset = Math.max(
    0.2,
    1 - (controlsSize.height + bottomInset) / (height || Infinity),
  );
  // On a landscape phone the controls need the whole height.
  const isHeaderAboveCover = isSideBySide && !isSpacious;

  const header = (
    <>
      <PlayerHeader leadingButton={leadingButton} track={track} />
      {hasBanners && <ConnectionBanner style={styles.banner} />}
      <SuspendedQueueBanner style={styles.banner} />
      <PhonePlaybackBanner style={styles.banner} />
    </>
  );

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <ArtBackdrop
        uri={track?.thumbnailUrl ?? track?.artUrl}
        direction={isSideBySide ? 'horizontal' : 'vertical'}
        textOffset={isSideBySide ? SIDE_BY_SIDE_TEXT_OFFSET : controlsOffset}
      />
      <View style={[styles.safeArea, sidePadding, { paddingTop: topInset }]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            isSideBySide && styles.wideContent,
            isNarrow && styles.narrowContent,
            { paddingBottom: bottomInset + 6 },
          ]}
        >
          {!isHeaderAboveCover && header}
          <View style={[styles.growing, isSideBySide && styles.columns]}>
            {track && (
              <View
                style={[styles.growing, isSideBySide && styles.coverColumn]}
              >
                {isHeaderAboveCover && header}
                <PlayerCover track={track} />
              </View>
            )}
            <View
              onLayout={controlsSize.onLayout}
              style={[
                !track && styles.growing,
                isSideBySide && styles.controlsColumn,
                isSpacious && styles.spaciousControls,
              ]}
            >
              <PlayerControls track={track} onOpenView={onOpenView} />
            </View>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.maxFormWidth + 2 * PLAYER_MARGIN,
    alignSelf: 'center',
    paddingHorizontal: PLAYER_MARGIN,
  },
  wideContent: { maxWidth: MAX_SIDE_BY_SIDE_WIDTH },
  columns: { flexDirection: 'row', gap: 48 },
  narrowContent: { paddingHorizontal: 18 },
  banner: { marginBottom: 12 },
  growing: { flexGrow: 1 },
  coverColumn: { flexBasis: 0 },
  controlsColumn: { width: '46%', alignSelf: 'center' },
  spaciousControls: { gap: 14, paddingBottom: 12 },
}));
