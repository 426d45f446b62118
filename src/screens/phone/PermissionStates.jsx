import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  openMusicPermissionSettings,
  requestMusicPermission,
} from '../../library/phone/phoneLibraryThunks';

export function PermissionRequiredState() {
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon={Smartphone}
      title="Play your own music"
      message="Let Faceplate read the music on this phone. Only the tracks you queue are shared, and only on your own network."
      action={{
        label: 'Allow access',
        onPress: () => dispatch(requestMusicPermission()),
      }}
    />
  );
}

export function PermissionBlockedState() {
  const dispatch = useDispatch();
  return (
    <EmptyState
      icon={Lock}
      title="Music access is off"
      message="In Settings, open Permissions and allow Music and audio. On older phones it’s called Storage."
      action={{
        label: 'Open Settings',
        onPress: () => dispatch(openMusicPermissionSettings()),
      }}
    />
  );
}
