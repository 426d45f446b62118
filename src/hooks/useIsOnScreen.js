import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectIsAppActive } from '../devices/deviceSelectors';

/**
 * Returns whether the component's route has focus. A component outside every
 * route, such as the tablet's player pane, always has it.
 */
export function useIsRouteFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    onChange => {
      const removeListeners = ['focus', 'blur'].map(eventName =>
        navigation?.addListener(eventName, onChange),
      );
      return () => removeListeners.forEach(remove => remove?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Returns whether the user can see the component; loops run only then. */
export function useIsOnScreen() {
  const isFocused = useIsRouteFocused();
  const isAppActive = useSelector(selectIsAppActive);
  return isFocused && isAppActive;
}
