import { useNavigation } from '@react-navigation/native';
import ServerOff from 'lucide-react-native/icons/server-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { hasCapability } from '../../devices/capabilities';
import { selectActiveDeviceId } from '../../devices/deviceSelectors';
import { forgetDevice } from '../../devices/forgetDevice';
import { selectUnreachableEquipment } from '../../devices/pickerSelectors';
import { showMessage } from '../../messages/messagesSlice';
import { BottomSheet } from '../sheets/BottomSheet';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { SheetRow } from '../sheets/SheetRow';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { getModelClassLabel } from './deviceLabels';

// The record of a plain media server has no capabilities.
const isPlayer = record =>
  Boolean(record?.capabilities) && hasCapability(record, 'output');

function describeConsequences(record, isActive) {
  if (!isPlayer(record)) {
    return 'Its tracks stay in your playlists and are skipped. It’s listed again if it comes back.';
  }
  const switchText = isActive ? ' Faceplate switches to this phone.' : '';
  return `Its volume limit and pairing are deleted.${switchText} It’s listed again if it comes back.`;
}

/** Lets the user forget devices and servers that do not answer. Hidden if all do. */
export function ForgetEquipmentButton({ style }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const records = useSelector(selectUnreachableEquipment);
  const activeDeviceId = useSelector(selectActiveDeviceId);
  const [isListVisible, setIsListVisible] = useState(false);
  const [selected, setSelected] = useState(null);
  const isActiveSelected = selected?.id === activeDeviceId;

  function selectRecord(record) {
    setIsListVisible(false);
    setSelected(record);
  }

  function forgetSelected() {
    setSelected(null);
    dispatch(forgetDevice(selected.id));
    dispatch(showMessage({ text: `Forgot ${selected.name}` }));
    if (isActiveSelected) {
      // Screens further down the stack may belong to the forgotten device.
      navigation.popTo('Home');
    }
  }

  return (
    <>
      {records.length > 0 && (
        <Button
          variant="text"
          label="Forget old equipment"
          onPress={() => setIsListVisible(true)}
          style={style}
        />
      )}
      <BottomSheet
        isVisible={isListVisible && records.length > 0}
        title="Forget old equipment"
        header={
          <Text color="textSecondary">
            These aren’t answering. Which one is gone?
          </Text>
        }
        onClose={() => setIsListVisible(false)}
      >
        {records.map(record => (
          <SheetRow
            key={record.id}
            icon={isPlayer(record) ? Unplug : ServerOff}
            label={record.name}
            description={getModelClassLabel(record.modelClass ?? 'musicServer')}
            aria-label={`Forget ${record.name}`}
            onPress={() => selectRecord(record)}
          />
        ))}
      </BottomSheet>
      <ConfirmDialog
        isVisible={selected !== null}
        title={`Forget ${selected?.name}?`}
        message={describeConsequences(selected, isActiveSelected)}
        confirmLabel="Forget"
        isDestructive
        onConfirm={forgetSelected}
        onCancel={() => setSelected(null)}
      />
    </>
  );
}
