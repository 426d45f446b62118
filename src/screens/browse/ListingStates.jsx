import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Disc from 'lucide-react-native/icons/disc-3';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ServerOff from 'lucide-react-native/icons/server-off';
import Usb from 'lucide-react-native/icons/usb';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { selectSourceHostName } from '../../library/sourceSelectors';
import { describeError } from '../../messages/describeError';

/** Returns the props of the EmptyState for `error`, without its action. */
function describeListingError({ error, container, hostName }) {
  const isDisc = container.sourceType === 'cd';
  switch (error.code) {
    case 'noMedia':
      return isDisc
        ? {
            icon: Disc,
            title: 'No disc',
            message: `Put a CD in ${hostName}. Its tracks will appear here.`,
          }
        : {
            icon: Usb,
            title: 'No USB stick',
            message: `Plug a stick into ${hostName}. Its music will appear here.`,
          };
    case 'trayOpen':
      return {
        icon: Disc,
        title: 'The tray is open',
        message: `Put a CD in and close the tray on ${hostName}.`,
      };
    case 'reading':
      return {
        icon: Disc,
        title: 'Reading the disc',
        message: 'Its tracks will appear in a moment.',
      };
    case 'notFound':
      return {
        icon: RefreshCw,
        title: 'This has moved',
        message: `${hostName} has rescanned its music. Go back and open it again.`,
      };
    case 'timeout':
    case 'unreachable':
      return {
        icon: ServerOff,
        title: `Can’t reach ${hostName}`,
        message: 'Check that it’s switched on and on the same network.',
        canRetry: true,
      };
    default:
      return {
        icon: CircleAlert,
        title: 'Couldn’t load this',
        message: describeError(error, hostName),
        canRetry: true,
      };
  }
}

function useErrorDescription(container, error) {
  const hostName = useSelector(state => selectSourceHostName(state, container));
  return describeListingError({ error, container, hostName });
}

/** Replaces the rows of a container that could not be listed. */
export function ListingErrorState({ container, error, onRetry }) {
  const navigation = useNavigation();
  const { canRetry, ...description } = useErrorDescription(container, error);
  let action;
  if (canRetry) {
    action = { label: 'Retry', icon: RefreshCw, onPress: onRetry };
  } else if (error.code === 'notFound') {
    action = { label: 'Go back', onPress: () => navigation.goBack() };
  }
  return <EmptyState {...description} action={action} />;
}

/** Accompanies rows that are still shown after a later request failed. */
export function ListingErrorBanner({ container, error, onRetry, style }) {
  const { icon, title, message } = useErrorDescription(container, error);
  return (
    <Banner
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
      style={style}
    />
  );
}

export function EmptyContainerState({ onRefresh }) {
  return (
    <EmptyState
      icon={FolderOpen}
      title="No music here"
      message="This folder is empty, or holds only other kinds of files."
      secondaryAction={{
        label: 'Refresh',
        icon: RefreshCw,
        onPress: onRefresh,
      }}
    />
  );
}
