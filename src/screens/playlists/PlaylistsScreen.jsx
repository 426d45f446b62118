import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { useScreenScroll } from '../../components/screen/screenContext';
import { TextPromptSheet } from '../../components/sheets/TextPromptSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../lib/formatting';
import { ImportSheet } from '../../overlays/playlists/ImportSheet';
import { PlaylistActionsSheet } from '../../overlays/playlists/PlaylistActionsSheet';
import { PlaylistFilesSheet } from '../../overlays/playlists/PlaylistFilesSheet';
import { backUpPlaylists } from '../../playlists/exportThunks';
import {
  selectPlaylists,
  selectPlaylistsStatus,
} from '../../playlists/playlistSelectors';
import { createPlaylist, loadPlaylists } from '../../playlists/playlistThunks';
import { PlaylistRow } from './PlaylistRow';
import { PlaylistsPlaceholder } from './PlaylistsPlaceholder';
import { usePlaylistImport } from './usePlaylistImport';

// Below this content width, the title fits only beside icon buttons.
const MIN_LABELLED_BUTTON_WIDTH = 310;

export function PlaylistsScreen({ navigation }) {
  const dispatch = useDispatch();
  const status = useSelector(selectPlaylistsStatus);
  const storedPlaylists = useSelector(selectPlaylists);
  const playlists = status === 'ready' ? storedPlaylists : [];
  const playlistImport = usePlaylistImport();
  const [openSheet, setOpenSheet] = useState(null);
  const [menuPlaylist, setMenuPlaylist] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  useEffect(() => {
    dispatch(loadPlaylists());
  }, [dispatch]);

  function showPlaylist(playlistId) {
    playlistImport.close();
    navigation.navigate('PlaylistDetail', { playlistId });
  }

  async function submitName(name) {
    const result = await dispatch(createPlaylist({ name }));
    return result.errorText;
  }

  const titleActions = (
    <TitleActions
      onOpenFiles={() => setOpenSheet('files')}
      onCreate={() => setOpenSheet('create')}
    />
  );

  return (
    <Screen title="Playlists" wifiRequirement="never" hasMiniPlayer>
      <PlaylistList
        playlists={playlists}
        header={
          <PageTitle
            eyebrow={
              playlists.length > 0
                ? `${formatNumber(playlists.length)} on this phone`
                : 'On this phone'
            }
            title="Playlists"
            trailing={status === 'ready' && titleActions}
          />
        }
        placeholder={
          <PlaylistsPlaceholder
            status={status}
            onCreate={() => setOpenSheet('create')}
            onImport={() => setOpenSheet('files')}
          />
        }
        onPress={showPlaylist}
        onOpenMenu={setMenuPlaylist}
      />
      <TextPromptSheet
        isVisible={openSheet === 'create'}
        title="New playlist"
        label="Playlist name"
        submitLabel="Create"
        onSubmit={submitName}
        onClose={closeSheet}
      />
      <PlaylistFilesSheet
        isVisible={openSheet === 'files'}
        hasPlaylists={playlists.length > 0}
        onImport={playlistImport.startImport}
        onBackUp={() => dispatch(backUpPlaylists())}
        onRestore={playlistImport.startRestore}
        onClose={closeSheet}
      />
      <PlaylistActionsSheet
        playlist={menuPlaylist}
        onClose={() => setMenuPlaylist(null)}
      />
      <ImportSheet
        state={playlistImport.state}
        onOpenPlaylist={showPlaylist}
        onClose={playlistImport.close}
      />
    </Screen>
  );
}

function TitleActions({ onOpenFiles, onCreate }) {
  const { contentWidth, isLargeText } = useLayout();
  const hasLabel = contentWidth >= MIN_LABELLED_BUTTON_WIDTH && !isLargeText;
  return (
    <View style={styles.titleActions}>
      <IconButton
        icon={Ellipsis}
        variant="outline"
        label="Import and back up"
        onPress={onOpenFiles}
      />
      {hasLabel ? (
        <Button variant="primary" icon={Plus} label="New" onPress={onCreate} />
      ) : (
        <IconButton
          variant="primary"
          icon={Plus}
          label="New"
          onPress={onCreate}
        />
      )}
    </View>
  );
}

function PlaylistList({ playlists, header, placeholder, onPress, onOpenMenu }) {
  const { pageMargin } = useLayout();
  const { onScroll, bottomPadding } = useScreenScroll();
  const margins = { paddingHorizontal: pageMargin };
  return (
    <FlatList
      data={playlists}
      renderItem={({ item: playlist }) => (
        <PlaylistRow
          playlist={playlist}
          onPress={() => onPress(playlist.id)}
          onOpenMenu={() => onOpenMenu(playlist)}
        />
      )}
      ListHeaderComponent={<View style={margins}>{header}</View>}
      ListEmptyComponent={
        <View style={[styles.growing, margins]}>{placeholder}</View>
      }
      onScroll={onScroll}
      scrollEventThrottle={32}
      contentContainerStyle={[styles.growing, { paddingBottom: bottomPadding }]}
    />
  );
}

const styles = StyleSheet.create({
  titleActions: { flexDirection: 'row', gap: 8 },
  growing: { flexGrow: 1 },
});
