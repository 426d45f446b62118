import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';

/** Asks before the screen closes, by any button or gesture, while `isActive`. */
export function DiscardGuard({ isActive, isPartlySaved }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={isActive && blockedAction !== null}
      title="Discard your changes?"
      message={
        isPartlySaved
          ? 'Tracks that are already saved keep them. The rest stay as they were.'
          : 'They haven’t been saved to the server.'
      }
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
