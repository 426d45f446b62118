import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { MediaSheetHeader } from '../../components/media/MediaSheetHeader';
import { CoverMosaic } from '../../components/playlists/CoverMosaic';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { createClosingHandler } from '../../components/sheets/createClosingHandler';
import { SheetRow } from '../../components/sheets/SheetRow';
import { TextPromptSheet } from '../../components/sheets/TextPromptSheet';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import { formatCount } from '../../lib/formatting';
import { exportPlaylist } from '../../playlists/exportThunks';
import { deletePlaylist, renamePlaylist } from '../../playlists/playlistThunks';
import {
  addPlaylistToQueue,
  playPlaylistNext,
} from '../../playlists/playPlaylist';

/**
 * The menu of `playlist`, with its rename form and delete confirmation. A null
 * `playlist` hides it. "Check tracks" appears with `onCheckTracks`.
 */
export function PlaylistActionsSheet({
  playlist,
  onClose,
  onDeleted,
  onCheckTracks,
}) {
  const dispatch = useDispatch();
  const hasDevice = useSelector(selectActiveDevice) !== null;
  const [playlistToRename, setPlaylistToRename] = useState(null);
  const [playlistToDelete, setPlaylistToDelete] = useState(null);
  const hasTracks = playlist?.trackCount > 0;

  const closeAnd = createClosingHandler(onClose);

  async function submitName(name) {
    const playlistId = playlistToRename.id;
    const result = await dispatch(renamePlaylist({ playlistId, name }));
    return result.errorText;
  }

  async function confirmDelete() {
    setPlaylistToDelete(null);
    if (await dispatch(deletePlaylist(playlistToDelete.id))) {
      onDeleted?.();
    }
  }

  return (
    <>
      <BottomSheet
        isVisible={playlist !== null}
        onClose={onClose}
        header={
          playlist && (
            <MediaSheetHeader
              art={<CoverMosaic coverUrls={playlist.coverUrls} size={56} />}
              title={playlist.name}
              subtitle={formatCount(playlist.trackCount, 'track')}
            />
          )
        }
      >
        {hasTracks && hasDevice && (
          <>
            <SheetRow
              icon={ListStart}
              label="Play next"
              onPress={closeAnd(() => dispatch(playPlaylistNext(playlist.id)))}
            />
            <SheetRow
              icon={ListEnd}
              label="Add to queue"
              onPress={closeAnd(() =>
                dispatch(addPlaylistToQueue(playlist.id)),
              )}
            />
          </>
        )}
        <SheetRow
          icon={Pencil}
          label="Rename"
          onPress={closeAnd(() => setPlaylistToRename(playlist))}
        />
        {hasTracks && onCheckTracks && (
          <SheetRow
            icon={RefreshCw}
            label="Check tracks"
            description="Look for tracks that have moved or are missing"
            onPress={closeAnd(onCheckTracks)}
          />
        )}
        {hasTracks && (
          <SheetRow
            icon={Share}
            label="Export as M3U8"
            onPress={closeAnd(() => dispatch(exportPlaylist(playlist.id)))}
          />
        )}
        <SheetRow
          icon={Trash}
          label="Delete playlist"
          isDanger
          onPress={closeAnd(() => setPlaylistToDelete(playlist))}
        />
      </BottomSheet>
      <TextPromptSheet
        isVisible={playlistToRename !== null}
        title="Rename playlist"
        label="Playlist name"
        initialValue={playlistToRename?.name}
        onSubmit={submitName}
        onClose={() => setPlaylistToRename(null)}
      />
      <ConfirmDialog
        isVisible={playlistToDelete !== null}
        title={`Delete “${playlistToDelete?.name}”?`}
        message="This can’t be undone. The music itself stays where it is."
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={() => setPlaylistToDelete(null)}
      />
    </>
  );
}
