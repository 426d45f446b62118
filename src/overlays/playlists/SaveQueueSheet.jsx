import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { TextPromptForm } from '../../components/sheets/TextPromptSheet';
import { formatCount } from '../../lib/formatting';
import { selectQueueEntries } from '../../playback/playbackSelectors';
import {
  canSaveInPlaylist,
  describeExclusions,
} from '../../playlists/playlistRules';
import { saveTracksAsPlaylist } from '../../playlists/playlistThunks';

function describeQueue(tracks) {
  const savableCount = tracks.filter(canSaveInPlaylist).length;
  const skippedCount = tracks.length - savableCount;
  const savedText = `${formatCount(savableCount, 'track')} will be saved.`;
  return skippedCount > 0
    ? `${savedText} ${formatCount(skippedCount, 'track')} will be skipped. ${describeExclusions(tracks)}`
    : savedText;
}

export function SaveQueueSheet({ isVisible, onClose }) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Save as playlist"
      onClose={onClose}
    >
      <SaveQueueForm onClose={onClose} />
    </BottomSheet>
  );
}

function SaveQueueForm({ onClose }) {
  const dispatch = useDispatch();
  const entries = useSelector(selectQueueEntries);
  const tracks = entries.map(({ track }) => track);

  async function saveQueue(name) {
    const result = await dispatch(saveTracksAsPlaylist({ name, tracks }));
    return result.errorText;
  }

  return (
    <TextPromptForm
      message={describeQueue(tracks)}
      label="Playlist name"
      onSubmit={saveQueue}
      onClose={onClose}
    />
  );
}
