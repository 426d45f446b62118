import ListPlus from 'lucide-react-native/icons/list-plus';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SuspendedQueueBanner } from '../../components/player/SuspendedQueueBanner';
import { PageTitle } from '../../components/screen/PageTitle';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import {
  formatCount,
  formatNumber,
  formatTotalDuration,
  joinDetails,
} from '../../lib/formatting';
import { SaveQueueSheet } from '../../overlays/playlists/SaveQueueSheet';
import {
  selectCurrentIndex,
  selectIsQueueSuspended,
  selectLockAdvice,
  selectQueueEntries,
} from '../../playback/playbackSelectors';
import { clearQueue } from '../../playback/queueThunks';
import { sizes } from '../../theme/tokens';
import { CurrentEntryCard } from './CurrentEntryCard';

function summarizeEntries(entries) {
  const durationSec = entries.reduce(
    (totalSec, { track }) => totalSec + (track.durationSec ?? 0),
    0,
  );
  return joinDetails(
    formatCount(entries.length, 'track'),
    formatTotalDuration(durationSec),
  );
}

function LockAdvice() {
  const advice = useSelector(selectLockAdvice);
  if (!advice) {
    return null;
  }
  return (
    <View style={styles.advice}>
      <Icon
        icon={advice.canLock ? LockKeyhole : Smartphone}
        size={16}
        color={advice.canLock ? 'success' : 'accent'}
      />
      <Text variant="caption" color="textSecondary" style={styles.flexible}>
        {advice.text}
      </Text>
    </View>
  );
}

export function QueueHeader({ isShowingAll, onShowAllChange }) {
  const dispatch = useDispatch();
  const entries = useSelector(selectQueueEntries);
  const currentIndex = useSelector(selectCurrentIndex);
  const isSuspended = useSelector(selectIsQueueSuspended);
  const [isSaving, setIsSaving] = useState(false);
  const summary = useMemo(() => summarizeEntries(entries), [entries]);
  return (
    <View style={styles.header}>
      <PageTitle eyebrow={summary} title="Queue" />
      <View style={styles.buttons}>
        <Button
          label="Save as playlist"
          icon={ListPlus}
          onPress={() => setIsSaving(true)}
        />
        <Button label="Clear" onPress={() => dispatch(clearQueue())} />
      </View>
      <SaveQueueSheet isVisible={isSaving} onClose={() => setIsSaving(false)} />
      <SuspendedQueueBanner style={styles.banner} />
      {!isShowingAll && (
        <CurrentEntryCard
          entry={entries[currentIndex]}
          isSuspended={isSuspended}
        />
      )}
      {!isSuspended && <LockAdvice />}
      <View style={styles.section}>
        <Text role="heading" variant="label" color="textSecondary">
          {isShowingAll ? 'All tracks' : 'Up next'}
        </Text>
        {(isShowingAll || currentIndex > 0) && (
          <Button
            variant="text"
            label={
              isShowingAll
                ? 'Show up next'
                : `Show ${formatNumber(currentIndex)} earlier`
            }
            onPress={() => onShowAllChange(!isShowingAll)}
            style={styles.sectionButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.pageMargin },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginBottom: 14,
  },
  banner: { marginBottom: 12 },
  advice: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 12 },
  flexible: { flex: 1 },
  section: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  sectionButton: { marginRight: -12 },
});
