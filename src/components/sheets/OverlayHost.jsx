import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OpenCountContext = createContext(null);

/**
 * Draws sheets and dialogs above `children`, which screen readers cannot reach
 * while one is open. `renderAbove(hasOpenOverlay)` is drawn above them all.
 */
export function OverlayHost({ renderAbove, children }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <Portal.Host>
        {/* Unflattening this view for aria-hidden would detach the native stack. */}
        <View
          collapsable={false}
          aria-hidden={openCount > 0}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
      {renderAbove(openCount > 0)}
    </OpenCountContext>
  );
}

/** Renders `children` in the OverlayHost, with the caller's navigation. */
export function Overlay({ isOpen, children }) {
  const setOpenCount = useContext(OpenCountContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  // A keyboard that is already open would cover the overlay. This runs before
  // the Portal mounts `children`, so their autoFocus still applies.
  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [isOpen, setOpenCount]);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
