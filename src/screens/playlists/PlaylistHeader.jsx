import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  DETAIL_COVER_SIZE,
  DetailHeader,
} from '../../components/media/DetailHeader';
import { CoverMosaic } from '../../components/playlists/CoverMosaic';
import { PageTitle } from '../../components/screen/PageTitle';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import { useLayout } from '../../hooks/useLayout';
import {
  formatCount,
  formatNumber,
  formatTotalDuration,
  joinDetails,
} from '../../lib/formatting';
import { selectPlaylistStatistics } from '../../playlists/playlistSelectors';
import { radii } from '../../theme/tokens';
import { SourceCounts } from './SourceCounts';

const NARROW_CONTENT_WIDTH = 330;
const NARROW_COVER_SIZE = 116;
const MAX_DEVICE_NAME_LENGTH = 14;

function describeStatistics({ durationSec, counts }) {
  const describeCount = (count, text) =>
    count > 0 && `${formatNumber(count)} ${text}`;
  return joinDetails(
    formatTotalDuration(durationSec),
    describeCount(counts.offline, 'offline'),
    describeCount(counts.notFound, 'not found'),
    describeCount(counts.ambiguous, 'to choose'),
  );
}

/** `isLoaded` is false while the statistics cover only the first entries. */
export function PlaylistHeader({ playlist, isLoaded, onPlay, onOpenMenu }) {
  const { pageMargin, contentWidth, isLargeText } = useLayout();
  const device = useSelector(selectActiveDevice);
  const statistics = useSelector(state =>
    selectPlaylistStatistics(state, playlist.id),
  );
  const isNarrow = contentWidth < NARROW_CONTENT_WIDTH;
  const hasRoomForDevice =
    device?.name.length <= MAX_DEVICE_NAME_LENGTH && !isNarrow && !isLargeText;
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      variant="outline"
      label={`More for ${playlist.name}`}
      onPress={onOpenMenu}
      style={styles.menuButton}
    />
  );
  if (playlist.trackCount === 0) {
    return (
      <PageTitle
        eyebrow="Playlist"
        title={playlist.name}
        trailing={menuButton}
        style={{ paddingHorizontal: pageMargin }}
      />
    );
  }
  return (
    <DetailHeader
      cover={
        <CoverMosaic
          coverUrls={playlist.coverUrls}
          size={isNarrow ? NARROW_COVER_SIZE : DETAIL_COVER_SIZE}
          radius={radii.largeArt}
        />
      }
      aside={isLoaded && <SourceCounts sources={statistics.sources} />}
      title={playlist.name}
      details={joinDetails(
        formatCount(playlist.trackCount, 'track'),
        isLoaded && describeStatistics(statistics),
      )}
      style={{ paddingHorizontal: pageMargin }}
    >
      <View style={styles.actions}>
        <Button
          variant="primary"
          icon={Play}
          isIconFilled
          label={hasRoomForDevice ? `Play all on ${device.name}` : 'Play all'}
          onPress={() => onPlay({ shuffle: false })}
          style={styles.playButton}
        />
        <IconButton
          icon={Shuffle}
          variant="outline"
          label="Shuffle"
          onPress={() => onPlay({ shuffle: true })}
        />
        {menuButton}
      </View>
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  playButton: { flexShrink: 1 },
  menuButton: { marginLeft: 'auto' },
});
