import { useState } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { useScreenScroll } from '../../components/screen/screenContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { isAlbum } from '../../library/containerKinds';
import { getRangeObjects } from '../../library/paging/readRange';
import { useResultList } from '../search/useResultList';
import { useSearch } from '../search/useSearch';
import { DirectoryHeader } from './DirectoryHeader';
import { LetterIndex, MIN_LETTER_INDEX_HEIGHT } from './LetterIndex';
import { ListingPlaceholder, ListingRow } from './ListingRow';
import {
  EmptyContainerState,
  ListingErrorBanner,
  ListingErrorState,
} from './ListingStates';
import { useLetterJump } from './useLetterJump';
import { useListLayout } from './useListLayout';
import { useViewport } from './useViewport';

const MIN_GRID_ALBUM_RATIO = 0.5;
const INDEX_TOP_MARGIN = 8;

function shouldShowGrid({ container, section, firstPage }) {
  if (!firstPage) {
    return section?.label === 'Album' || container.containerType === 'artist';
  }
  const objects = getRangeObjects(firstPage);
  return (
    objects.every(({ kind }) => kind === 'container') &&
    objects.filter(isAlbum).length >= objects.length * MIN_GRID_ALBUM_RATIO
  );
}

function getRowCount({ firstPage, snapshot }, layout) {
  const isEmpty =
    !firstPage || (firstPage.isLast && getRangeObjects(firstPage).length === 0);
  return isEmpty ? 0 : Math.ceil(snapshot.slotCount / layout.columnCount);
}

/**
 * A container as rows or a grid. Search results replace its children within
 * the same list, so the search field in the header keeps the keyboard.
 */
export function DirectoryView({ content, selection, onPress, onShowActions }) {
  const { container, listing, snapshot, firstPage } = content;
  const { bottomPadding } = useScreenScroll();
  const [query, setQuery] = useState('');
  const search = useSearch([container], query, { canFilter: true });
  const results = useResultList({ ...search, query, onShowActions });
  const isSearching = search.searches.length > 0;

  const { hasLetterIndex, jumpToLetter, cancelJump } = useLetterJump({
    container,
    snapshot,
    onLocate: index => viewport.scrollToIndex(index),
  });
  const layout = useListLayout({
    isGrid: shouldShowGrid(content),
    hasLetterIndex,
  });
  const viewport = useViewport({ listing, snapshot, layout });
  const { frame, header } = viewport;
  const rowCount = isSearching
    ? results.rows.length
    : getRowCount(content, layout);
  const marginStyle = { marginHorizontal: layout.leftMargin };
  const errorProps = {
    container,
    error: snapshot.error,
    onRetry: listing.retry,
  };

  const renderListingRow = ({ index }) => (
    <ListingRow
      rowIndex={index}
      snapshot={snapshot}
      layout={layout}
      selection={selection}
      onPress={onPress}
      onShowActions={onShowActions}
    />
  );

  function renderEmptyState() {
    if (!firstPage && !snapshot.error) {
      return <ListingPlaceholder layout={layout} />;
    }
    return (
      <View style={[styles.growing, marginStyle]}>
        {snapshot.error ? (
          <ListingErrorState {...errorProps} />
        ) : (
          <EmptyContainerState onRefresh={content.refresh} />
        )}
      </View>
    );
  }

  const indexBottom = frame.height - bottomPadding;
  const indexTop = Math.max(
    INDEX_TOP_MARGIN,
    Math.min(header.height, indexBottom - MIN_LETTER_INDEX_HEIGHT),
  );
  return (
    <>
      {!isSearching && rowCount > 0 && snapshot.error && (
        <ListingErrorBanner
          {...errorProps}
          style={[styles.banner, marginStyle]}
        />
      )}
      <View style={styles.frame} onLayout={frame.onLayout}>
        <VirtualizedList
          ref={viewport.listRef}
          testID="container-list"
          data={isSearching ? results.rows : snapshot}
          getItemCount={() => rowCount}
          getItem={(data, index) => (isSearching ? data[index] : { index })}
          keyExtractor={(row, index) => row.key ?? String(index)}
          renderItem={isSearching ? results.renderRow : renderListingRow}
          getItemLayout={isSearching ? undefined : viewport.getItemLayout}
          initialNumToRender={layout.isGrid && !isSearching ? 4 : 14}
          maxToRenderPerBatch={14}
          windowSize={3}
          onScroll={viewport.onScroll}
          onScrollBeginDrag={cancelJump}
          scrollEventThrottle={32}
          showsVerticalScrollIndicator={!hasLetterIndex}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={useRefreshControl(content.refresh)}
          contentContainerStyle={[
            styles.growing,
            { paddingBottom: bottomPadding },
          ]}
          ListHeaderComponent={
            <DirectoryHeader
              content={content}
              query={query}
              onChangeQuery={setQuery}
              onShowActions={onShowActions}
              rightMargin={
                indexTop < header.height
                  ? layout.rightMargin
                  : layout.leftMargin
              }
              onLayout={header.onLayout}
            />
          }
          ListEmptyComponent={
            isSearching ? results.emptyState : renderEmptyState()
          }
        />
        {hasLetterIndex && !isSearching && firstPage && (
          <LetterIndex
            letter={viewport.letter}
            top={indexTop}
            maxHeight={Math.max(0, indexBottom - indexTop)}
            onSelect={jumpToLetter}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  growing: { flexGrow: 1 },
  banner: { marginTop: 12, marginBottom: 8 },
});
