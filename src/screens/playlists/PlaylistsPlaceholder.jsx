import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ListMusic from 'lucide-react-native/icons/list-music';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import {
  archiveUnreadablePlaylists,
  loadPlaylists,
} from '../../playlists/playlistThunks';
import { radii } from '../../theme/tokens';
import { ROW_COVER_SIZE, ROW_HEIGHT } from './PlaylistRow';

const LOADING_ROW_COUNT = 4;

/** What the Playlists screen shows for `status` when it has no rows. */
export function PlaylistsPlaceholder({ status, onCreate, onImport }) {
  switch (status) {
    case 'loading':
      return <LoadingRows />;
    case 'newerVersion':
      return (
        <EmptyState
          icon={CircleArrowUp}
          title="Update Faceplate"
          message="Your playlists were saved by a newer version of the app. They’re untouched, and will be back once you update."
        />
      );
    case 'unreadable':
      return <UnreadableState />;
    default:
      return (
        <EmptyState
          icon={ListMusic}
          title="No playlists yet"
          message="Mix tracks from your servers and this phone. Start one here, or choose Add to playlist on any track."
          action={{ label: 'New playlist', onPress: onCreate }}
          secondaryAction={{ label: 'Import', onPress: onImport }}
        />
      );
  }
}

function LoadingRows() {
  return (
    <LoadingPlaceholder>
      {Array.from({ length: LOADING_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <PlaceholderBlock
            width={ROW_COVER_SIZE}
            height={ROW_COVER_SIZE}
            radius={radii.cover}
          />
          <View style={styles.lines}>
            <PlaceholderBlock width="46%" height={16} />
            <PlaceholderBlock width="64%" height={12} />
          </View>
        </View>
      ))}
    </LoadingPlaceholder>
  );
}

function UnreadableState() {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function startAgain() {
    setIsConfirming(false);
    dispatch(archiveUnreadablePlaylists());
  }

  return (
    <>
      <EmptyState
        icon={TriangleAlert}
        title="Can’t read your playlists"
        message="Their file couldn’t be opened, and Faceplate has left it as it is. Try again, or start afresh and restore a backup."
        action={{
          label: 'Retry',
          onPress: () => dispatch(loadPlaylists()),
        }}
        secondaryAction={{
          label: 'Start afresh',
          onPress: () => setIsConfirming(true),
        }}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Start afresh?"
        message="Faceplate keeps the unreadable file under another name and starts with no playlists."
        confirmLabel="Start afresh"
        onConfirm={startAgain}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  lines: { flex: 1, gap: 10 },
});
