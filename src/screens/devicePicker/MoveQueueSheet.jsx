import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Speaker from 'lucide-react-native/icons/speaker';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { SheetRow } from '../../components/sheets/SheetRow';
import { selectActiveDevice } from '../../devices/deviceSelectors';
import { PHONE_DEVICE_ID } from '../../devices/phoneDevice';
import {
  selectCurrentEntry,
  selectMoveRestriction,
} from '../../playback/playbackSelectors';

/** Asks whether the playing queue follows the user to `device`, if not null. */
export function MoveQueueSheet({ device, onMove, onSwitch, onClose }) {
  const title = useSelector(state => selectCurrentEntry(state)?.track.title);
  const activeDevice = useSelector(selectActiveDevice);
  const restriction = useSelector(state =>
    selectMoveRestriction(state, device?.id),
  );
  const outcome =
    activeDevice?.id === PHONE_DEVICE_ID
      ? 'This phone stops.'
      : `${activeDevice?.name} isn’t stopped.`;
  return (
    <BottomSheet
      isVisible={device !== null}
      title={`Switch to ${device?.name}`}
      onClose={onClose}
    >
      <SheetRow
        icon={ArrowRightLeft}
        label="Move the music here"
        description={restriction ?? `“${title}” continues from the same spot.`}
        isDisabled={restriction !== null}
        onPress={onMove}
      />
      <SheetRow
        icon={Speaker}
        label="Switch without the music"
        description={`${outcome} Your queue waits until you press Play.`}
        onPress={onSwitch}
      />
    </BottomSheet>
  );
}
