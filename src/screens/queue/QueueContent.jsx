import { useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ReorderableList } from '../../components/media/ReorderableList';
import { TrackRow } from '../../components/media/TrackRow';
import { PageTitle } from '../../components/screen/PageTitle';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';
import { selectActiveDeviceId } from '../../devices/deviceSelectors';
import {
  selectCurrentIndex,
  selectPlaybackStatus,
  selectQueueEntries,
} from '../../playback/playbackSelectors';
import {
  moveQueueEntry,
  playQueueEntry,
  removeQueueEntry,
} from '../../playback/queueThunks';
import { sizes } from '../../theme/tokens';
import { QueueHeader } from './QueueHeader';

const selectIsUnreachable = state => selectPlaybackStatus(state) === 'unknown';

function EmptyQueue() {
  const navigation = useNavigation();
  const hasActiveDevice = useSelector(selectActiveDeviceId) !== null;
  return (
    <ScreenScrollView>
      <PageTitle title="Queue" />
      <EmptyState
        icon={ListMusic}
        title="The queue is empty"
        message="Play an album or a playlist, or choose Add to queue on any track."
        action={
          hasActiveDevice && {
            label: 'Find music',
            onPress: () => navigation.navigate('Home', {}, { pop: true }),
          }
        }
      />
    </ScreenScrollView>
  );
}

/** The body of Queue, as a screen and inside the tablet's pane. */
export function QueueContent() {
  const dispatch = useDispatch();
  const entries = useSelector(selectQueueEntries);
  const currentIndex = useSelector(selectCurrentIndex);
  const isUnreachable = useSelector(selectIsUnreachable);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const firstIndex = isShowingAll ? 0 : currentIndex + 1;
  const listedEntries = useMemo(
    () => entries.slice(firstIndex),
    [entries, firstIndex],
  );
  const currentEntryId = entries[currentIndex]?.id;

  const renderRow = useCallback(
    (entry, rowProps) => (
      <TrackRow
        track={entry.track}
        isCurrent={entry.id === currentEntryId}
        onPress={() => !isUnreachable && dispatch(playQueueEntry(entry.id))}
        {...rowProps}
      />
    ),
    [currentEntryId, dispatch, isUnreachable],
  );

  if (entries.length === 0) {
    return <EmptyQueue />;
  }
  return (
    <ReorderableList
      entries={listedEntries}
      renderRow={renderRow}
      onMove={({ entry, toIndex }) =>
        dispatch(
          moveQueueEntry({ entryId: entry.id, toIndex: firstIndex + toIndex }),
        )
      }
      onRemove={entry => dispatch(removeQueueEntry(entry.id))}
      ListHeaderComponent={
        <QueueHeader
          isShowingAll={isShowingAll}
          onShowAllChange={setIsShowingAll}
        />
      }
      ListEmptyComponent={
        <Text color="textSecondary" style={styles.lastTrack}>
          This is the last track. Add more from any source.
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  lastTrack: { paddingHorizontal: sizes.pageMargin },
});
