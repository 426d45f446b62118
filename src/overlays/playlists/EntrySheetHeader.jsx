import { Artwork } from '../../components/media/Artwork';
import { MediaSheetHeader } from '../../components/media/MediaSheetHeader';
import {
  formatAudioFormat,
  formatDuration,
  joinDetails,
} from '../../lib/formatting';

export function EntrySheetHeader({ track }) {
  const lines = [
    joinDetails(track.artist, track.album),
    joinDetails(formatDuration(track.durationSec), formatAudioFormat(track)),
  ];
  return (
    <MediaSheetHeader
      art={
        <Artwork
          uri={track.thumbnailUrl}
          title={track.album ?? track.title}
          size={56}
        />
      }
      title={track.title}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}
