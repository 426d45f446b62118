import ListMusic from 'lucide-react-native/icons/list-music';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../components/ui/EmptyState';
import { refreshPhoneLibrary } from '../../library/phone/phoneLibraryThunks';
import { ScanProgress } from './ScanProgress';

export function IndexingState() {
  return (
    <EmptyState
      icon={ListMusic}
      title="Reading your music"
      message="This takes longest the first time. You can use the rest of Faceplate meanwhile."
    >
      <ScanProgress label="Titles and covers" style={styles.progress} />
    </EmptyState>
  );
}

export function ScanFailedState() {
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Can’t read your music"
      message="Something went wrong while looking through this phone’s files."
      action={{
        label: 'Retry',
        icon: RefreshCw,
        onPress: () => dispatch(refreshPhoneLibrary()),
      }}
    />
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 360, marginTop: 16 },
});
