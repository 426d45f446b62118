import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of navigation for Android's Back while `isEnabled`. */
export function useBackHandler(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
