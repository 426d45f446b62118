import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PageTitle } from '../../components/screen/PageTitle';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { PlaceholderList } from '../../components/ui/LoadingPlaceholder';
import { selectPhoneLibraryStatus } from '../../library/phone/phoneLibrarySlice';
import { openPhoneLibrary } from '../../library/phone/phoneLibraryThunks';
import { NoMusicState } from './NoMusicState';
import {
  PermissionBlockedState,
  PermissionRequiredState,
} from './PermissionStates';
import { IndexingState, ScanFailedState } from './ScanStates';

const STATE_COMPONENTS = {
  loading: PlaceholderList,
  permissionRequired: PermissionRequiredState,
  permissionBlocked: PermissionBlockedState,
  indexing: IndexingState,
  failed: ScanFailedState,
  empty: NoMusicState,
};

/**
 * The body of a Screen that shows phone music. Renders `children` once the
 * library has tracks, and until then says what is missing.
 */
export function PhoneLibraryGate({ children }) {
  const dispatch = useDispatch();
  const status = useSelector(selectPhoneLibraryStatus);

  useEffect(() => {
    dispatch(openPhoneLibrary());
  }, [dispatch]);

  if (status === 'ready') {
    return children;
  }
  const StateComponent = STATE_COMPONENTS[status];
  return (
    <ScreenScrollView>
      <PageTitle title="This phone" />
      <StateComponent />
    </ScreenScrollView>
  );
}
