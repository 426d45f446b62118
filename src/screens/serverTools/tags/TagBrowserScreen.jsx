import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { PageTitle } from '../../../components/screen/PageTitle';
import { useScreenScroll } from '../../../components/screen/screenContext';
import { EmptyState } from '../../../components/ui/EmptyState';
import {
  PlaceholderList,
  PlaceholderRow,
} from '../../../components/ui/LoadingPlaceholder';
import { SearchField } from '../../../components/ui/SearchField';
import { getObjectAt } from '../../../library/listing/createContainerListing';
import { MAX_QUERY_LENGTH } from '../../../library/libraryLimits';
import { isSourceRoot } from '../../../library/sourceRoot';
import {
  EmptyContainerState,
  ListingErrorBanner,
  ListingErrorState,
} from '../../browse/ListingStates';
import { SectionControl } from '../../browse/SectionControl';
import { useBrowseContent } from '../../browse/useBrowseContent';
import { useListLayout } from '../../browse/useListLayout';
import { useViewport } from '../../browse/useViewport';
import { useSearch } from '../../search/useSearch';
import { ServerScreen } from '../ToolScreen';
import { isEditable, ObjectRow } from './ObjectRow';

function listMatches({ albums, artists, directories = [], tracks }) {
  return [...albums, ...artists, ...directories, ...tracks];
}

function EmptyListState({ content, search, onRetry }) {
  const { container, snapshot, firstPage } = content;
  const error = search ? search.error : snapshot.error;
  if (error) {
    return (
      <ListingErrorState
        container={container}
        error={error}
        onRetry={onRetry}
      />
    );
  }
  if (search ? search.status === 'searching' : !firstPage) {
    return <PlaceholderList />;
  }
  return search ? (
    <EmptyState
      icon={SearchX}
      title="Nothing found"
      message="Try fewer words, or check the accents."
    />
  ) : (
    <EmptyContainerState onRefresh={content.refresh} />
  );
}

function ObjectList({ routeContainer, title }) {
  const navigation = useNavigation();
  const { bottomPadding } = useScreenScroll();
  const content = useBrowseContent(routeContainer);
  const { container, listing, snapshot, firstPage, section } = content;
  const layout = useListLayout({ isGrid: false, hasLetterIndex: false });
  const viewport = useViewport({ listing, snapshot, layout });
  const [query, setQuery] = useState('');
  const { searches, retry } = useSearch([container], query, {
    canFilter: true,
  });
  const [search] = searches;
  const matches = search && listMatches(search.results);
  const rowCount = matches?.length ?? (firstPage ? snapshot.slotCount : 0);
  const marginStyle = { marginHorizontal: layout.leftMargin };

  function openObject(object) {
    if (isEditable(object)) {
      navigation.push('TagEditor', { object });
    } else {
      navigation.push('TagBrowser', { container: object });
    }
  }

  const renderRow = ({ item: { object } }) => (
    <View style={[styles.row, { height: layout.rowHeight }]}>
      {object === undefined && <PlaceholderRow style={marginStyle} />}
      {object && (
        <ObjectRow
          object={object}
          margin={layout.leftMargin}
          onPress={() => openObject(object)}
        />
      )}
    </View>
  );

  const header = (
    <View style={marginStyle} onLayout={viewport.header.onLayout}>
      <PageTitle eyebrow="Choose an album or a track" title={title} />
      <View style={styles.controls}>
        <SearchField
          label="Find an album or a track"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setQuery}
        />
        {section && !search && (
          <SectionControl
            sections={content.sections}
            selectedLabel={section.label}
            onSelect={content.selectSection}
          />
        )}
      </View>
    </View>
  );

  return (
    <>
      {!search && rowCount > 0 && snapshot.error && (
        <ListingErrorBanner
          container={container}
          error={snapshot.error}
          onRetry={listing.retry}
          style={[styles.banner, marginStyle]}
        />
      )}
      <View style={styles.frame} onLayout={viewport.frame.onLayout}>
        <VirtualizedList
          data={matches ?? snapshot}
          getItemCount={() => rowCount}
          getItem={(data, index) => ({
            object: matches ? matches[index] : getObjectAt(snapshot, index),
          })}
          keyExtractor={(row, index) => String(index)}
          renderItem={renderRow}
          getItemLayout={viewport.getItemLayout}
          initialNumToRender={14}
          windowSize={3}
          onScroll={viewport.onScroll}
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.growing,
            { paddingBottom: bottomPadding },
          ]}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <View style={[styles.growing, marginStyle]}>
              <EmptyListState
                content={content}
                search={search}
                onRetry={search ? retry : listing.retry}
              />
            </View>
          }
        />
      </View>
    </>
  );
}

/** Lists `route.params.container`, to choose what to edit. */
export function TagBrowserScreen({ route }) {
  const { container } = route.params;
  const title = isSourceRoot(container) ? 'Tag editor' : container.title;
  return (
    <ServerScreen serverId={container.serverId} title={title}>
      <ObjectList routeContainer={container} title={title} />
    </ServerScreen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  growing: { flexGrow: 1 },
  controls: { gap: 8, paddingBottom: 8 },
  row: { justifyContent: 'center', overflow: 'hidden' },
  banner: { marginTop: 12 },
});
