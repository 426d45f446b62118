import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SearchX from 'lucide-react-native/icons/search-x';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useSelector } from 'react-redux';
import { TrackRow } from '../../components/media/TrackRow';
import { Icon } from '../../components/ui/Icon';
import { selectMediaServers } from '../../devices/deviceSelectors';
import { useLayout } from '../../hooks/useLayout';
import { joinDetails } from '../../lib/formatting';
import { matchesSavedTrack } from '../../library/resolution/resolutionActions';
import { selectNowPlayingTrack } from '../../playback/playbackSelectors';
import {
  getEntryAvailability,
  getTrackSource,
} from '../../playlists/playlistSelectors';

const STATUS_ICONS = {
  offline: <Icon icon={ServerOff} size={18} color="textDisabled" />,
  notFound: <Icon icon={SearchX} size={18} color="textDisabled" />,
  ambiguous: <Icon icon={CircleQuestionMark} size={18} color="accent" />,
};

function describeEntry(track, source, availability) {
  switch (availability) {
    case 'offline':
      return `${source.name} offline · Skipped`;
    case 'notFound':
      return `Not on ${source.type === 'phone' ? 'this phone' : source.name} · Skipped`;
    case 'ambiguous':
      return 'Tap to choose a match · Skipped';
    default:
      return joinDetails(track.artist, source.name);
  }
}

/** A playlist entry with its source, or the reason why it is skipped. */
export function EntryRow({
  entry,
  onPlay,
  onExplain,
  onOpenMenu,
  ...rowProps
}) {
  const { pageMargin } = useLayout();
  const servers = useSelector(selectMediaServers);
  const isCurrent = useSelector(state => {
    const track = selectNowPlayingTrack(state);
    return Boolean(track) && matchesSavedTrack(track, entry.track);
  });
  const source = getTrackSource(entry.track, servers);
  const availability = getEntryAvailability(entry, servers);
  const isAvailable = availability === 'available';
  return (
    <TrackRow
      track={entry.track}
      subtitle={describeEntry(entry.track, source, availability)}
      status={STATUS_ICONS[availability]}
      isCurrent={isCurrent && isAvailable}
      isUnavailable={!isAvailable}
      margin={pageMargin}
      onPress={() => (isAvailable ? onPlay(entry) : onExplain(entry))}
      onLongPress={() => onOpenMenu(entry)}
      {...rowProps}
    />
  );
}
