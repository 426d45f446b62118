import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Text } from '../../components/ui/Text';
import {
  MAX_TONE_LEVEL,
  selectTone,
  TONE_BANDS,
} from '../../devices/toneSelectors';
import { resetTone, setToneLevels } from '../../devices/toneThunks';
import { useLayout } from '../../hooks/useLayout';
import { ChangeSourceSheet } from './ChangeSourceSheet';
import { ResponseCurve } from './ResponseCurve';
import { FADER_THUMB_SIZE, formatToneLevel, ToneFader } from './ToneFader';
import { ToneLockBanner } from './ToneLockBanner';

const BAND_LABELS = { bass: 'Bass', mid: 'Mid', treble: 'Treble' };
const MIN_FADER_HEIGHT = 200;
const MAX_FADER_HEIGHT = 310;
// Header, title, curve, fader labels and buttons.
const SURROUNDING_HEIGHT = 450;
const BANNER_HEIGHT = 92;
// Below this window height the curve follows the faders, which stay in view.
const MIN_CURVE_FIRST_HEIGHT = 660;

function useFaderHeight(hasBanner) {
  const { height } = useWindowDimensions();
  const { topInset, bottomInset } = useLayout();
  const freeHeight =
    height -
    topInset -
    bottomInset -
    SURROUNDING_HEIGHT -
    (hasBanner ? BANNER_HEIGHT : 0);
  return Math.min(MAX_FADER_HEIGHT, Math.max(MIN_FADER_HEIGHT, freeHeight));
}

function ScaleLabels({ faderHeight }) {
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.scaleLabels, { height: faderHeight }]}>
        {[MAX_TONE_LEVEL, 0, -MAX_TONE_LEVEL].map(level => (
          <View key={level} style={styles.scaleLabel}>
            <Text
              variant="numeric"
              color="textSecondary"
              maxFontSizeMultiplier={1}
            >
              {formatToneLevel(level)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The body of Tone, without a header, margins or scrolling. */
export function ToneContent() {
  const dispatch = useDispatch();
  const { lockReason, bands, levels } = useSelector(selectTone);
  const [drag, setDrag] = useState(null);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const isCurveFirst = useWindowDimensions().height >= MIN_CURVE_FIRST_HEIGHT;
  const isLocked = lockReason !== null;
  const faderHeight = useFaderHeight(
    lockReason !== 'loading' && (isLocked || bands.length < TONE_BANDS.length),
  );
  const shownLevels = drag ? { ...levels, [drag.band]: drag.level } : levels;

  function previewLevel(band, level) {
    if (drag?.band !== band || drag.level !== level) {
      setDrag({ band, level });
    }
  }

  function commitLevel(band, level) {
    if (level !== levels[band]) {
      dispatch(setToneLevels({ [band]: level }));
    }
    setDrag(null);
  }

  const curve = <ResponseCurve levels={shownLevels} isLocked={isLocked} />;
  const resetButton = (
    <Button
      icon={isLocked ? Lock : RotateCcw}
      label="Reset"
      isDisabled={isLocked}
      onPress={() => dispatch(resetTone())}
    />
  );

  return (
    <View style={styles.content}>
      <ToneLockBanner />
      {isCurveFirst && curve}
      <View style={styles.faders}>
        <ScaleLabels faderHeight={faderHeight} />
        {TONE_BANDS.map(band => (
          <ToneFader
            key={band}
            label={BAND_LABELS[band]}
            level={shownLevels[band]}
            height={faderHeight}
            isDragging={drag?.band === band}
            isSupported={bands.includes(band)}
            isDisabled={isLocked || !bands.includes(band)}
            onDrag={level => previewLevel(band, level)}
            onCommit={level => commitLevel(band, level)}
          />
        ))}
      </View>
      <View style={styles.spacer} />
      {lockReason === 'bluetooth' ? (
        <ButtonRow>
          {resetButton}
          <Button
            variant="primary"
            label="Change source"
            onPress={() => setIsChoosingSource(true)}
          />
        </ButtonRow>
      ) : (
        <View style={styles.reset}>{resetButton}</View>
      )}
      {!isCurveFirst && curve}
      <ChangeSourceSheet
        isVisible={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12 },
  faders: {
    flexDirection: 'row',
    marginTop: 10,
    paddingBottom: 10,
    paddingHorizontal: 17,
  },
  scale: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
  },
  scaleLabels: { justifyContent: 'space-between', alignItems: 'flex-end' },
  scaleLabel: { height: FADER_THUMB_SIZE, justifyContent: 'center' },
  // Takes the free height, up to a limit that keeps Reset near the faders.
  spacer: { flexGrow: 1, maxHeight: 40, marginTop: -12 },
  reset: { alignItems: 'center' },
});
