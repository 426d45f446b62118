import { useDispatch } from 'react-redux';
import { TextPromptSheet } from '../../components/sheets/TextPromptSheet';
import { addDeviceByAddress } from '../../devices/discoveryThunks';
import { showMessage } from '../../messages/messagesSlice';

const INPUT_PROPS = {
  placeholder: '192.168.1.20',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function AddByAddressSheet({ isVisible, onClose }) {
  const dispatch = useDispatch();

  async function addAddress(text) {
    const { devices, errorText } = await dispatch(addDeviceByAddress(text));
    if (devices) {
      const names = devices.map(({ name }) => name).join(', ');
      dispatch(showMessage({ text: `Added ${names}` }));
    }
    return errorText;
  }

  return (
    <TextPromptSheet
      isVisible={isVisible}
      title="Add by address"
      message="Some networks hide equipment from a search. Its address is in its own network menu or on your router’s page."
      label="IP address or description link"
      submitLabel="Add"
      inputProps={INPUT_PROPS}
      onSubmit={addAddress}
      onClose={onClose}
    />
  );
}
