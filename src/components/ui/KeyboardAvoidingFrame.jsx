import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

/**
 * Pads its bottom edge by the overlap with the keyboard.
 *
 * Android reports a hidden keyboard at the window height less the system bars.
 * An edge-to-edge KeyboardAvoidingView keeps that difference as padding, so it
 * is disabled until the keyboard shows again.
 */
export function KeyboardAvoidingFrame(props) {
  const [isEnabled, setIsEnabled] = useState(true);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsEnabled(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsEnabled(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsEnabled(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />
  );
}
