import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/IconButton';
import {
  selectCanAddMusicFiles,
  selectIsAddingMusicFiles,
  selectPhoneLibraryStatus,
} from '../../library/phone/phoneLibrarySlice';
import { addMusicFiles } from '../../library/phone/phoneLibraryThunks';

/** A header action for a library that has music, where the system allows it. */
export function AddMusicFilesButton() {
  const dispatch = useDispatch();
  const canAddFiles = useSelector(selectCanAddMusicFiles);
  const isAddingFiles = useSelector(selectIsAddingMusicFiles);
  const status = useSelector(selectPhoneLibraryStatus);
  if (!canAddFiles || status !== 'ready') {
    return null;
  }
  return (
    <IconButton
      icon={FolderPlus}
      label="Add files"
      isDisabled={isAddingFiles}
      onPress={() => dispatch(addMusicFiles())}
    />
  );
}
