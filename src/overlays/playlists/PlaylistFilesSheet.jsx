import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { createClosingHandler } from '../../components/sheets/createClosingHandler';
import { SheetRow } from '../../components/sheets/SheetRow';

export function PlaylistFilesSheet({
  isVisible,
  hasPlaylists,
  onImport,
  onBackUp,
  onRestore,
  onClose,
}) {
  const closeAnd = createClosingHandler(onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Import and back up"
      onClose={onClose}
    >
      <SheetRow
        icon={FileDown}
        label="Import a playlist"
        description="An M3U or M3U8 file from any player"
        onPress={closeAnd(onImport)}
      />
      <SheetRow
        icon={Archive}
        label="Back up all playlists"
        description={
          hasPlaylists
            ? 'One file to keep, or to move to another phone'
            : 'You have no playlists to back up yet'
        }
        isDisabled={!hasPlaylists}
        onPress={closeAnd(onBackUp)}
      />
      <SheetRow
        icon={ArchiveRestore}
        label="Restore a backup"
        description="Adds its playlists and keeps the ones you have"
        onPress={closeAnd(onRestore)}
      />
    </BottomSheet>
  );
}
