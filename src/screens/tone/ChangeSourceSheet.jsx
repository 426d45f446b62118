import { useDispatch, useSelector } from 'react-redux';
import { getSourceIcon } from '../../components/device/sourceIcons';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { selectDeviceStatus } from '../../devices/deviceSelectors';
import { switchInput } from '../../devices/deviceThunks';
import { NETWORK_SERVER_SOURCE } from '../../devices/sources';
import { selectBluetoothDeviceId } from '../../devices/toneSelectors';

/** Lists the inputs of the device that is on Bluetooth. */
export function ChangeSourceSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();
  const deviceId = useSelector(selectBluetoothDeviceId);
  const { inputs, activeInputId } = useSelector(state =>
    selectDeviceStatus(state, deviceId),
  );
  return (
    <OptionSheet
      isVisible={isVisible && deviceId !== null}
      title="Change source"
      options={inputs.map(({ id, name, type }) => ({
        value: id,
        label: type === 'network' ? NETWORK_SERVER_SOURCE.name : name,
        icon: getSourceIcon(type),
      }))}
      value={activeInputId}
      onSelect={inputId => dispatch(switchInput(deviceId, inputId))}
      onClose={onClose}
    />
  );
}
