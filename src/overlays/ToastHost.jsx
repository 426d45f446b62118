import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../components/ui/Button';
import { Text } from '../components/ui/Text';
import { TranslucentSurface } from '../components/ui/TranslucentSurface';
import { selectIsAppActive } from '../devices/deviceSelectors';
import { useClosingContent } from '../hooks/useClosingContent';
import { useLayout } from '../hooks/useLayout';
import {
  dismissMessage,
  selectVisibleMessage,
} from '../messages/messagesSlice';
import { sizes } from '../theme/tokens';

const MIN_DURATION_MS = 3000;
const ACTION_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 55;

function getDurationMs({ text, action }) {
  return Math.max(
    action ? ACTION_DURATION_MS : MIN_DURATION_MS,
    text.length * READING_MS_PER_CHARACTER,
  );
}

function ToastMessage() {
  const dispatch = useDispatch();
  const { isTwoPane } = useLayout();
  const visibleMessage = useSelector(selectVisibleMessage);
  const message = useClosingContent(visibleMessage !== null, visibleMessage);
  if (message === null) {
    return null;
  }

  function runAction() {
    dispatch(dismissMessage(message.id));
    dispatch(message.action.reduxAction);
  }

  return (
    <View style={[styles.anchor, isTwoPane && styles.besidePane]}>
      <TranslucentSurface style={styles.toast}>
        <Text role="alert" style={styles.text}>
          {message.text}
        </Text>
        {message.action && (
          <Button
            key={message.id}
            variant="text"
            label={message.action.label}
            isDisabled={visibleMessage === null}
            onPress={runAction}
          />
        )}
      </TranslucentSurface>
    </View>
  );
}

const TOAST_CONFIG = { message: () => <ToastMessage /> };

/**
 * Shows the store's messages one at a time, while the app is in front.
 * `placement` is `raised` (above a mini player or footer), `bottom` or `top`.
 */
export function ToastHost({ placement = 'raised' }) {
  const dispatch = useDispatch();
  const visibleMessage = useSelector(selectVisibleMessage);
  const message = useSelector(selectIsAppActive) ? visibleMessage : null;
  const { topInset, bottomInset } = useLayout();
  const animationMs = useReducedMotion() ? 0 : 320;

  useEffect(() => {
    if (message === null) {
      Toast.hide();
      return;
    }
    Toast.show({
      type: 'message',
      position: placement === 'top' ? 'top' : 'bottom',
      autoHide: false,
      swipeable: false,
      topOffset: topInset + 8,
      bottomOffset:
        bottomInset + (placement === 'raised' ? sizes.miniPlayer : 0) + 10,
      animationConfig: { type: 'timing', duration: animationMs },
    });
  }, [animationMs, bottomInset, message, placement, topInset]);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const dismiss = () => dispatch(dismissMessage(message.id));
    const timer = setTimeout(dismiss, getDurationMs(message));
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  return <Toast config={TOAST_CONFIG} type="message" position="bottom" />;
}

const styles = StyleSheet.create({
  anchor: {
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: sizes.pageMargin,
    pointerEvents: 'box-none',
  },
  besidePane: { marginRight: sizes.playerPaneWidth },
  toast: { minHeight: sizes.touchTarget, paddingHorizontal: 8 },
  text: { flexShrink: 1, paddingHorizontal: 12, paddingVertical: 10 },
});
