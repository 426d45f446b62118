import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ReorderableList } from '../../components/media/ReorderableList';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { PlaceholderList } from '../../components/ui/LoadingPlaceholder';
import { selectActiveDeviceId } from '../../devices/deviceSelectors';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useLayout } from '../../hooks/useLayout';
import { useLifetimeSignal } from '../../hooks/useLifetimeSignal';
import { showMessage } from '../../messages/messagesSlice';
import { EntryActionsSheet } from '../../overlays/playlists/EntryActionsSheet';
import { MissingTrackSheet } from '../../overlays/playlists/MissingTrackSheet';
import { PlaylistActionsSheet } from '../../overlays/playlists/PlaylistActionsSheet';
import { checkAllEntries } from '../../playlists/checkThunks';
import {
  loadEntries,
  movePlaylistEntry,
  removePlaylistEntry,
} from '../../playlists/entryThunks';
import { selectPlaylistById } from '../../playlists/playlistSelectors';
import { playPlaylist } from '../../playlists/playPlaylist';
import { EntryRow } from './EntryRow';
import { PlaylistHeader } from './PlaylistHeader';
import { useOpenPlaylist } from './useOpenPlaylist';

export function PlaylistDetailScreen({ navigation, route }) {
  const { playlistId } = route.params;
  const dispatch = useDispatch();
  const signal = useLifetimeSignal();
  const playlist = useSelector(state => selectPlaylistById(state, playlistId));
  const hasDevice = useSelector(selectActiveDeviceId) !== null;
  const { entries, status } = useOpenPlaylist(playlistId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [menuEntry, setMenuEntry] = useState(null);
  const [missingEntry, setMissingEntry] = useState(null);

  function play(options) {
    if (hasDevice) {
      dispatch(playPlaylist({ playlistId, ...options }));
    } else {
      dispatch(showMessage({ text: 'Choose where to play first' }));
      navigation.navigate('DevicePicker');
    }
  }

  const playEntry = useLatestCallback(entry => play({ entryId: entry.id }));
  const removeEntry = entry =>
    dispatch(removePlaylistEntry({ playlistId, entryId: entry.id }));
  const moveEntry = ({ entry, toIndex }) =>
    dispatch(movePlaylistEntry({ playlistId, entryId: entry.id, toIndex }));

  const renderRow = useCallback(
    (entry, rowProps) => (
      <EntryRow
        entry={entry}
        onPlay={playEntry}
        onExplain={setMissingEntry}
        onOpenMenu={setMenuEntry}
        {...rowProps}
      />
    ),
    [playEntry],
  );

  return (
    <Screen
      title={playlist?.name ?? 'Playlist'}
      wifiRequirement="never"
      hasMiniPlayer
    >
      {!playlist && <EmptyState icon={ListX} title="Playlist deleted" />}
      {playlist && (
        <ReorderableList
          entries={entries}
          renderRow={renderRow}
          onMove={moveEntry}
          onRemove={removeEntry}
          ListHeaderComponent={
            <PlaylistHeader
              playlist={playlist}
              isLoaded={status === 'ready'}
              onPlay={play}
              onOpenMenu={() => setIsMenuOpen(true)}
            />
          }
          ListEmptyComponent={
            <EntriesPlaceholder
              status={status}
              onRetry={() => dispatch(loadEntries(playlistId))}
              onBrowse={() => navigation.popToTop()}
            />
          }
        />
      )}
      <PlaylistActionsSheet
        playlist={isMenuOpen ? playlist : null}
        onCheckTracks={() => dispatch(checkAllEntries(playlistId, { signal }))}
        onDeleted={() => navigation.goBack()}
        onClose={() => setIsMenuOpen(false)}
      />
      <EntryActionsSheet
        entry={menuEntry}
        onRemove={removeEntry}
        onClose={() => setMenuEntry(null)}
      />
      <MissingTrackSheet
        entry={missingEntry}
        onPlay={playEntry}
        onRemove={removeEntry}
        onClose={() => setMissingEntry(null)}
      />
    </Screen>
  );
}

function EntriesPlaceholder({ status, onRetry, onBrowse }) {
  const { pageMargin } = useLayout();
  const style = { paddingHorizontal: pageMargin };
  if (status === 'loading') {
    return <PlaceholderList style={style} />;
  }
  return status === 'failed' ? (
    <EmptyState
      icon={TriangleAlert}
      title="Can’t read these tracks"
      message="The playlist hasn’t been changed."
      action={{ label: 'Retry', onPress: onRetry }}
      style={style}
    />
  ) : (
    <EmptyState
      icon={ListPlus}
      title="No tracks yet"
      message="Choose Add to playlist on any track or album, from a server or this phone."
      action={{ label: 'Find music', onPress: onBrowse }}
      style={style}
    />
  );
}
