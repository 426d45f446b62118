import Cable from 'lucide-react-native/icons/cable';
import FileMusic from 'lucide-react-native/icons/file-music';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Music from 'lucide-react-native/icons/music';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  selectCanAddMusicFiles,
  selectIsAddingMusicFiles,
} from '../../library/phone/phoneLibrarySlice';
import {
  addMusicFiles,
  refreshPhoneLibrary,
} from '../../library/phone/phoneLibraryThunks';

const FORMATS_HINT = {
  icon: FileMusic,
  label: 'Use your own files',
  description: 'FLAC, MP3, M4A, WAV, AIFF, Ogg or DSF.',
};

const APP_DIRECTORY_HINTS = [
  {
    icon: FolderOpen,
    label: 'Copy whole albums',
    description: 'Move them to Faceplate in Files or Finder.',
  },
  FORMATS_HINT,
];

const SHARED_DIRECTORY_HINTS = [
  {
    icon: Cable,
    label: 'Copy from a computer',
    description: 'Put albums in the phone’s Music folder.',
  },
  FORMATS_HINT,
];

export function NoMusicState() {
  const dispatch = useDispatch();
  const canAddFiles = useSelector(selectCanAddMusicFiles);
  const isAddingFiles = useSelector(selectIsAddingMusicFiles);

  const hints = canAddFiles ? APP_DIRECTORY_HINTS : SHARED_DIRECTORY_HINTS;
  const action = canAddFiles
    ? {
        label: 'Add files',
        icon: FolderPlus,
        isBusy: isAddingFiles,
        onPress: () => dispatch(addMusicFiles()),
      }
    : {
        label: 'Look again',
        icon: RefreshCw,
        onPress: () => dispatch(refreshPhoneLibrary()),
      };

  return (
    <View style={styles.container}>
      <EmptyState
        icon={Music}
        title="No music yet"
        message="Faceplate plays the audio files on this phone, but not downloads inside streaming apps."
        action={action}
        style={styles.summary}
      />
      <RowCard style={styles.hints}>
        {hints.map(hint => (
          <CardRow key={hint.label} {...hint} />
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  summary: { flexGrow: 0, paddingTop: 8 },
  hints: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
