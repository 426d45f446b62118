import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useScreenScroll } from '../screen/screenContext';
import { ReorderableRow } from './ReorderableRow';

const getEntryId = entry => entry.id;

/**
 * A list of `{id, track}` entries with drag to reorder, swipe to remove, and
 * screen-reader actions for both.
 *
 * `renderRow(entry, rowProps)` returns a TrackRow that spreads `rowProps`; keep
 * its identity stable. `onMove({entry, fromIndex, toIndex})` must reorder
 * `entries` at once. Other props go to the list.
 */
export function ReorderableList({
  entries,
  renderRow,
  onMove,
  onRemove,
  ...props
}) {
  const { onScrollOffsetChange, bottomPadding } = useScreenScroll();
  const removeEntry = useLatestCallback(onRemove);
  const moveEntry = useLatestCallback((fromIndex, toIndex) => {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < entries.length) {
      onMove({ entry: entries[fromIndex], fromIndex, toIndex });
    }
  });
  const shiftEntry = useLatestCallback((entry, offset) => {
    const index = entries.findIndex(({ id }) => id === entry.id);
    moveEntry(index, index + offset);
  });

  const renderItem = useCallback(
    ({ item, drag, isActive }) => (
      <ReorderableRow
        entry={item}
        isLifted={isActive}
        renderRow={renderRow}
        onDragStart={drag}
        onShift={shiftEntry}
        onRemove={removeEntry}
      />
    ),
    [removeEntry, renderRow, shiftEntry],
  );

  return (
    <DraggableFlatList
      data={entries}
      keyExtractor={getEntryId}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => moveEntry(from, to)}
      onScrollOffsetChange={onScrollOffsetChange}
      activationDistance={10}
      initialNumToRender={12}
      windowSize={7}
      containerStyle={styles.container}
      style={styles.container}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
});
