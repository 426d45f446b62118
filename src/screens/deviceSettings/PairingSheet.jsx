import Speaker from 'lucide-react-native/icons/speaker';
import Unplug from 'lucide-react-native/icons/unplug';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getModelClassLabel } from '../../components/device/deviceLabels';
import { getSourceIcon } from '../../components/device/sourceIcons';
import { BottomSheet, SheetSection } from '../../components/sheets/BottomSheet';
import { SheetRow } from '../../components/sheets/SheetRow';
import { Button } from '../../components/ui/Button';
import { Spinner } from '../../components/ui/Spinner';
import { Text } from '../../components/ui/Text';
import {
  selectActiveDevice,
  selectActiveDevicePreferences,
  selectDeviceStatus,
} from '../../devices/deviceSelectors';
import { selectPairableAmplifiers } from '../../devices/pickerSelectors';
import { pairAmplifier } from '../../devices/settingsThunks';
import { readStatusField } from '../../devices/statusThunks';
import { describeError } from '../../messages/describeError';

const SOCKET_INPUT_TYPES = ['analog', 'digital', 'other'];

function AmplifierRows({ onChoose, onUnpair }) {
  const amplifiers = useSelector(selectPairableAmplifiers);
  const { pairedAmpId } = useSelector(selectActiveDevicePreferences);
  return (
    <>
      <SheetRow
        icon={Unplug}
        label="No amplifier"
        isSelected={pairedAmpId === null}
        onPress={onUnpair}
      />
      {amplifiers.map(amplifier => (
        <SheetRow
          key={amplifier.id}
          icon={Speaker}
          label={amplifier.name}
          description={getModelClassLabel(amplifier.modelClass)}
          isSelected={amplifier.id === pairedAmpId}
          onPress={() => onChoose(amplifier)}
        />
      ))}
      {amplifiers.length === 0 && (
        <SheetSection>
          <Text color="textSecondary">
            No network amplifier is answering. Switch it on, then scan again in
            the equipment list.
          </Text>
        </SheetSection>
      )}
    </>
  );
}

function InputRows({ amplifier, onChoose }) {
  const dispatch = useDispatch();
  const { inputs } = useSelector(state =>
    selectDeviceStatus(state, amplifier.id),
  );
  const { pairedAmpId, pairedAmpInputId } = useSelector(
    selectActiveDevicePreferences,
  );
  const [error, setError] = useState(null);
  const loadInputs = useCallback(() => {
    setError(null);
    dispatch(readStatusField(amplifier.id, 'inputs')).catch(setError);
  }, [amplifier.id, dispatch]);
  useEffect(loadInputs, [loadInputs]);

  if (inputs.length === 0 && !error) {
    return <Spinner />;
  }
  const sockets = inputs.filter(({ type }) =>
    SOCKET_INPUT_TYPES.includes(type),
  );
  if (sockets.length === 0) {
    return (
      <SheetSection>
        <Text role="alert" color="textSecondary">
          {error
            ? describeError(error, amplifier.name)
            : `${amplifier.name} has no input for a cable.`}
        </Text>
        {error && <Button label="Retry" onPress={loadInputs} />}
      </SheetSection>
    );
  }
  return sockets.map(({ id, name, type }) => (
    <SheetRow
      key={id}
      icon={getSourceIcon(type)}
      label={name}
      isSelected={amplifier.id === pairedAmpId && id === pairedAmpInputId}
      onPress={() => onChoose(id)}
    />
  ));
}

/** Pairs the active device in two steps: the amplifier, then its input. */
export function PairingSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const { name } = useSelector(selectActiveDevice);
  const [amplifier, setAmplifier] = useState(null);

  function closeSheet() {
    onClose();
    setAmplifier(null);
  }

  function savePairing(amplifierId, inputId) {
    dispatch(pairAmplifier(amplifierId, inputId));
    closeSheet();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={amplifier ? `Input on ${amplifier.name}` : 'Paired amplifier'}
      header={
        <Text color="textSecondary">
          {amplifier
            ? `Which input is ${name} plugged into?`
            : 'Play wakes both. Volume and tone go to the amplifier.'}
        </Text>
      }
      onClose={closeSheet}
    >
      {amplifier ? (
        <InputRows
          amplifier={amplifier}
          onChoose={inputId => savePairing(amplifier.id, inputId)}
        />
      ) : (
        <AmplifierRows
          onChoose={setAmplifier}
          onUnpair={() => savePairing(null, null)}
        />
      )}
    </BottomSheet>
  );
}
