import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { useScreenScroll } from '../../components/screen/screenContext';
import { EmptyState } from '../../components/ui/EmptyState';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { MAX_QUERY_LENGTH } from '../../library/libraryLimits';
import { selectSearchableRoots } from '../../library/sourceSelectors';
import { MediaActionsSheet } from '../../overlays/MediaActionsSheet';
import { useResultList } from './useResultList';
import { useSearch } from './useSearch';

function listSourceNames(searches, status) {
  return searches
    .filter(search => search.status === status)
    .map(({ container }) => container.title)
    .join(', ');
}

/** Says which sources are still being searched, or cannot be. */
function describeProgress(searches) {
  const pendingNames = listSourceNames(searches, 'searching');
  const unsupportedNames = listSourceNames(searches, 'unsupported');
  if (pendingNames) {
    return `Searching ${pendingNames}…`;
  }
  if (unsupportedNames) {
    return `${unsupportedNames} can’t be searched from here.`;
  }
  return searches.length > 0
    ? `Searched ${listSourceNames(searches, 'finished') || 'nowhere'}`
    : '';
}

/** Keeps a server that goes offline, so that its failure is shown. */
function useSearchableRoots() {
  const onlineRoots = useSelector(selectSearchableRoots);
  const [roots, setRoots] = useState(onlineRoots);
  const newRoots = onlineRoots.filter(
    ({ id }) => !roots.some(root => root.id === id),
  );
  if (newRoots.length > 0) {
    setRoots([...roots, ...newRoots]);
  }
  return roots;
}

function SearchContent({ onShowActions }) {
  const { pageMargin } = useLayout();
  const { onScroll, bottomPadding } = useScreenScroll();
  const roots = useSearchableRoots();
  const [query, setQuery] = useState('');
  const search = useSearch(roots, query);
  const results = useResultList({ ...search, query, onShowActions });
  const marginStyle = { marginHorizontal: pageMargin };
  return (
    <FlatList
      data={results.rows}
      renderItem={results.renderRow}
      initialNumToRender={14}
      onScroll={onScroll}
      scrollEventThrottle={32}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      ListHeaderComponent={
        <View style={marginStyle}>
          <PageTitle title="Search" />
          <SearchField
            label="Artists, albums and tracks"
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            onChangeText={setQuery}
          />
          <Text
            variant="caption"
            color="textSecondary"
            aria-live="polite"
            style={styles.progress}
          >
            {describeProgress(search.searches)}
          </Text>
        </View>
      }
      ListEmptyComponent={
        search.searches.length > 0 ? (
          results.emptyState
        ) : (
          <EmptyState
            icon={Search}
            title="Search everywhere"
            message="Find music on all your servers and this phone at once. Mix words from the title, artist and album."
            style={[styles.introduction, marginStyle]}
          />
        )
      }
    />
  );
}

/** One field that searches every online server and the phone. */
export function SearchScreen() {
  const [sheetObject, setSheetObject] = useState(null);
  return (
    <Screen title="Search" wifiRequirement="never" hasMiniPlayer>
      <SearchContent onShowActions={setSheetObject} />
      <MediaActionsSheet
        object={sheetObject}
        onClose={() => setSheetObject(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  progress: { minHeight: 18, marginVertical: 8, marginHorizontal: 4 },
  introduction: { flexGrow: 0 },
});
