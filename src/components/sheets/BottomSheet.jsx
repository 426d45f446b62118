import { useEffect, useMemo } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useClosingContent } from '../../hooks/useClosingContent';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useLayout } from '../../hooks/useLayout';
import { releaseSpring, timings } from '../../theme/motion';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { KeyboardAvoidingFrame } from '../ui/KeyboardAvoidingFrame';
import { Text } from '../ui/Text';
import { Overlay } from './OverlayHost';

const MAX_HEIGHT_FRACTION = 0.72;
const DISMISS_VELOCITY = 900;

/**
 * A modal sheet with a `title` or a custom `header` above scrolling `children`.
 * The content mounts on opening, and keeps its last props while closing.
 *
 * Overlay updates arrive one render late, so the state of a TextInput belongs
 * in a component inside the sheet.
 */
export function BottomSheet({ isVisible, onClose, title, header, children }) {
  const content = useClosingContent(isVisible, { title, header, children });
  if (content === null) {
    return null;
  }
  return (
    <Overlay isOpen={isVisible}>
      <SheetPanel isOpen={isVisible} onClose={onClose} {...content} />
    </Overlay>
  );
}

function SheetPanel({ isOpen, onClose, title, header, children }) {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const { topInset, bottomInset } = useLayout();
  const close = useLatestCallback(onClose);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const panelHeight = useSharedValue(windowHeight);
  useBackHandler(isOpen, close);

  useEffect(() => {
    openFraction.set(
      isOpen
        ? withTiming(1, timings.sheetOpen)
        : withTiming(0, timings.sheetClose),
    );
  }, [isOpen, openFraction]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY(6)
        .onUpdate(event => {
          dragOffset.value = Math.max(0, event.translationY);
        })
        .onEnd(event => {
          if (
            dragOffset.value > panelHeight.value / 3 ||
            event.velocityY > DISMISS_VELOCITY
          ) {
            scheduleOnRN(close);
          }
          dragOffset.value = withSpring(0, releaseSpring);
        }),
    [close, dragOffset, panelHeight],
  );

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.value }));
  const panelStyle = useAnimatedStyle(() => {
    const closedOffset = (1 - openFraction.value) * panelHeight.value;
    return {
      transform: [{ translateY: Math.max(0, closedOffset + dragOffset.value) }],
    };
  });

  return (
    <View
      collapsable={false}
      aria-hidden={!isOpen}
      style={[styles.layer, !isOpen && styles.inert]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => close()}
          style={styles.layer}
        />
      </Animated.View>
      <KeyboardAvoidingFrame style={[styles.anchor, { paddingTop: topInset }]}>
        <Animated.View
          role="dialog"
          onAccessibilityEscape={() => close()}
          onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
          style={[
            styles.panel,
            { maxHeight: windowHeight * MAX_HEIGHT_FRACTION },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {title ? (
                <Text role="heading" variant="titleLarge" numberOfLines={3}>
                  {title}
                </Text>
              ) : null}
              {header}
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingBottom: bottomInset }}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingFrame>
    </View>
  );
}

/** Gives content other than SheetRow the sheet's margins. */
export function SheetSection({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.section, style]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  layer: StyleSheet.absoluteFillObject,
  inert: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  anchor: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: sizes.pageMargin, paddingBottom: 8, gap: 4 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    marginBottom: 10,
    borderRadius: radii.capsule,
    backgroundColor: colors.sliderTrack,
  },
  section: { paddingHorizontal: sizes.pageMargin, paddingVertical: 6, gap: 16 },
}));
