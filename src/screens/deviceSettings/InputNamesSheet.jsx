import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { getSourceIcon } from '../../components/device/sourceIcons';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { SheetRow } from '../../components/sheets/SheetRow';
import { TextPromptForm } from '../../components/sheets/TextPromptSheet';
import { Text } from '../../components/ui/Text';
import { renameInput } from '../../devices/settingsThunks';

/** Lists `inputs`; choosing one replaces the list with its name field. */
export function InputNamesSheet({ isVisible, inputs, onClose }) {
  const dispatch = useDispatch();
  const [editedInput, setEditedInput] = useState(null);

  function closeSheet() {
    onClose();
    setEditedInput(null);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={editedInput ? `Rename ${editedInput.name}` : 'Input names'}
      header={
        !editedInput && (
          <Text color="textSecondary">Choose an input to rename it.</Text>
        )
      }
      onClose={closeSheet}
    >
      {editedInput ? (
        <TextPromptForm
          label="Input name"
          initialValue={editedInput.name}
          onSubmit={text => dispatch(renameInput(editedInput.id, text))}
          onClose={() => setEditedInput(null)}
        />
      ) : (
        inputs.map(input => (
          <SheetRow
            key={input.id}
            icon={getSourceIcon(input.type)}
            label={input.name}
            aria-label={`Rename ${input.name}`}
            onPress={() => setEditedInput(input)}
          />
        ))
      )}
    </BottomSheet>
  );
}
