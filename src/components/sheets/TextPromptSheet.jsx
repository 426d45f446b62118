import { useState } from 'react';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { BottomSheet, SheetSection } from './BottomSheet';

/**
 * A one-field form. `onSubmit(text)` returns, or resolves to, an error sentence
 * to show under the field; any other result closes the form.
 */
export function TextPromptForm({
  message,
  label,
  initialValue = '',
  submitLabel = 'Save',
  onSubmit,
  onClose,
  onCancel = onClose,
  inputProps,
}) {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText() {
    if (isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    const result = await onSubmit(text);
    setIsSubmitting(false);
    if (typeof result === 'string') {
      setError(result);
    } else {
      onClose();
    }
  }

  return (
    <SheetSection>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <TextField
        label={label}
        value={text}
        error={error}
        onChangeText={nextText => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitText}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        {...inputProps}
      />
      <ButtonRow>
        <Button label="Cancel" onPress={onCancel} />
        <Button
          variant="primary"
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={submitText}
        />
      </ButtonRow>
    </SheetSection>
  );
}

/** A TextPromptForm in its own sheet. */
export function TextPromptSheet({ isVisible, title, onClose, ...formProps }) {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <TextPromptForm onClose={onClose} {...formProps} />
    </BottomSheet>
  );
}
