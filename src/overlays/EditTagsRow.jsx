import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useSelector } from 'react-redux';
import { SheetRow } from '../components/sheets/SheetRow';
import { isAlbum } from '../library/containerKinds';
import { selectHasTagEditor } from '../serverTools/serverToolsSlice';

/** Opens the tag editor for a track or an album, where its server has one. */
export function EditTagsRow({ object, onClose }) {
  const navigation = useNavigation();
  const hasTagEditor = useSelector(state => selectHasTagEditor(state, object));
  const isTrack = object.kind === 'track';
  if (!hasTagEditor || !(isTrack || isAlbum(object))) {
    return null;
  }
  const isReadOnly = isTrack && object.isRestricted;
  return (
    <SheetRow
      icon={Pencil}
      label="Edit tags"
      isDisabled={isReadOnly}
      description={isReadOnly ? 'The server keeps this read-only.' : undefined}
      onPress={() => {
        onClose();
        navigation.navigate('TagEditor', { object });
      }}
    />
  );
}
