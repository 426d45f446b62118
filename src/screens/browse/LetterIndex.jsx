import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../components/ui/getAdjustableProps';
import { Text } from '../../components/ui/Text';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { INDEX_LETTERS } from '../../library/letterIndex/collations';
import { COMPACT_FONT_SCALE, fonts, radii } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

export const LETTER_INDEX_WIDTH = 30;
export const MIN_LETTER_INDEX_HEIGHT = INDEX_LETTERS.length * 14;
const MAX_LETTER_HEIGHT = 19;
const MIN_LETTER_HEIGHT = 12;
const BUBBLE_SIZE = 56;
const LAST_POSITION = INDEX_LETTERS.length - 1;

const clampPosition = position =>
  Math.max(0, Math.min(position, LAST_POSITION));

/**
 * The A-Z index: one draggable control at the right edge, from `top` down to at
 * most `maxHeight`. `letter` is that of the first visible row.
 */
export function LetterIndex({ letter, top, maxHeight, onSelect }) {
  const styles = useStyles();
  const [touchedLetter, setTouchedLetter] = useState(null);
  const lastTouchedLetter = useRef(null);
  const letterHeight = Math.min(
    MAX_LETTER_HEIGHT,
    maxHeight / INDEX_LETTERS.length,
  );
  const activeLetter = touchedLetter ?? letter;
  const activePosition = INDEX_LETTERS.indexOf(activeLetter);
  // A short window labels every third letter; the others stay reachable.
  const labelStep = letterHeight < MIN_LETTER_HEIGHT ? 3 : 1;

  const touchLetter = useLatestCallback(nextLetter => {
    if (nextLetter !== lastTouchedLetter.current) {
      lastTouchedLetter.current = nextLetter;
      setTouchedLetter(nextLetter);
      if (nextLetter) {
        onSelect(nextLetter);
      }
    }
  });

  const gesture = useMemo(() => {
    const touchAt = ({ y }) =>
      touchLetter(INDEX_LETTERS[clampPosition(Math.floor(y / letterHeight))]);
    return Gesture.Pan()
      .minDistance(0)
      .runOnJS(true)
      .onBegin(touchAt)
      .onUpdate(touchAt)
      .onFinalize(() => touchLetter(null));
  }, [letterHeight, touchLetter]);

  const bubbleTop = (activePosition + 0.5) * letterHeight - BUBBLE_SIZE / 2;
  return (
    <GestureDetector gesture={gesture}>
      <View
        style={[styles.index, { top }]}
        {...getAdjustableProps({
          label: 'Jump to a letter',
          value: activePosition,
          min: 0,
          max: LAST_POSITION,
          valueText: activeLetter,
          onStep: step =>
            onSelect(INDEX_LETTERS[clampPosition(activePosition + step)]),
        })}
      >
        {INDEX_LETTERS.map((indexLetter, position) => {
          const isActive = position === activePosition;
          return (
            <View
              key={indexLetter}
              style={[styles.cell, { height: letterHeight }]}
            >
              {(isActive || position % labelStep === 0) && (
                <View style={[styles.dot, isActive && styles.activeDot]}>
                  <Text
                    color={isActive ? 'onAccent' : 'textSecondary'}
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                    style={styles.letter}
                  >
                    {indexLetter}
                  </Text>
                </View>
              )}
            </View>
          );
        })}
        {touchedLetter && (
          <View style={[styles.bubble, { top: bubbleTop }]}>
            <Text
              variant="headlineMedium"
              color="onAccent"
              allowFontScaling={false}
            >
              {touchedLetter}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  index: {
    position: 'absolute',
    right: 0,
    width: LETTER_INDEX_WIDTH,
    userSelect: 'none',
  },
  cell: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    minWidth: 16,
    minHeight: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  activeDot: { backgroundColor: colors.accent },
  letter: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  bubble: {
    position: 'absolute',
    right: LETTER_INDEX_WIDTH + 28,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
