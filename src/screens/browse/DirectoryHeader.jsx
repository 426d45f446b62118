import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { PageTitle } from '../../components/screen/PageTitle';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { SearchField } from '../../components/ui/SearchField';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { formatCount, formatNumber } from '../../lib/formatting';
import {
  isAggregateContainer,
  isRemovable,
} from '../../library/containerKinds';
import { MAX_QUERY_LENGTH } from '../../library/libraryLimits';
import { getRangeObjects } from '../../library/paging/readRange';
import { checkSearchSupport } from '../../library/search/searchThunks';
import { isSourceRoot } from '../../library/sourceRoot';
import { selectSourceName } from '../../library/sourceSelectors';
import { ScanProgress } from '../phone/ScanProgress';
import { PlayButtons } from './PlayButtons';
import { SectionControl } from './SectionControl';

// A shorter container below the top level needs no search field.
const MIN_SEARCHABLE_OBJECT_COUNT = 24;
const MIN_WIDTH_FOR_ONE_ROW = 640;
const CHILD_NOUNS = { directory: 'folder' };

function describeCount(firstPage, totalCount) {
  if (!firstPage || !totalCount) {
    return '';
  }
  const objects = getRangeObjects(firstPage);
  const children = objects.filter(object => !isAggregateContainer(object));
  const types = new Set(children.map(child => child.containerType ?? 'track'));
  const [type] = types.size === 1 ? types : ['item'];
  const count = totalCount - (firstPage.slots.length - children.length);
  return count > 0 ? formatCount(count, CHILD_NOUNS[type] ?? type) : '';
}

/** Assumes Search until the source denies it. Asks only once `isLoaded`. */
function useCanSearch(container, isLoaded) {
  const dispatch = useDispatch();
  const [canSearch, setCanSearch] = useState(true);
  useEffect(() => {
    if (isLoaded) {
      // A failure shows where it matters, in the results of a search.
      dispatch(checkSearchSupport(container)).then(setCanSearch, () => {});
    }
  }, [container, dispatch, isLoaded]);
  return canSearch;
}

/** The title, the search field, the sections and the actions of a container. */
export function DirectoryHeader({
  content,
  query,
  onChangeQuery,
  onShowActions,
  rightMargin,
  onLayout,
}) {
  const { container, title, snapshot, firstPage, sections, section } = content;
  const { totalCount, slotCount } = snapshot;
  const { pageMargin, contentWidth, isLargeText } = useLayout();
  const sourceName = useSelector(state => selectSourceName(state, container));
  const isTopLevel = Boolean(section) || isSourceRoot(container);
  const isUnavailable = !firstPage && snapshot.error !== null && !section;
  const hasSearchField = isTopLevel
    ? !isRemovable(container) && !isUnavailable
    : Math.max(container.childCount, slotCount) >= MIN_SEARCHABLE_OBJECT_COUNT;
  const canSearch = useCanSearch(
    container,
    hasSearchField && Boolean(firstPage),
  );
  const isBrowsing = query.trim() === '';
  const canPlay = isBrowsing && (firstPage ? slotCount > 0 : !snapshot.error);
  const isWide = contentWidth >= MIN_WIDTH_FOR_ONE_ROW;
  const showActions = () => onShowActions(container);
  const searchLabel =
    container.sourceType === 'phone'
      ? 'Search this phone'
      : `Search ${sourceName}`;
  const count = (
    <Text variant="caption" color="textSecondary">
      {describeCount(firstPage, totalCount)}
    </Text>
  );

  return (
    <View
      style={[
        styles.header,
        { paddingLeft: pageMargin, paddingRight: rightMargin },
      ]}
      onLayout={onLayout}
    >
      <PageTitle
        eyebrow={
          !isTopLevel &&
          [sourceName, ...container.containerTitlePath].join(' / ')
        }
        title={isBrowsing ? title : 'Search'}
        style={styles.title}
        trailing={
          canPlay && (
            <View style={styles.trailing}>
              {!isLargeText && count}
              {isTopLevel && (
                <IconButton
                  icon={Ellipsis}
                  label={`More actions for ${title}`}
                  style={styles.menu}
                  onPress={showActions}
                />
              )}
            </View>
          )
        }
      />
      {canPlay && isLargeText && count}
      {(hasSearchField || section) && (
        <View style={[styles.controls, isWide && styles.controlRow]}>
          {hasSearchField && (
            <SearchField
              label={canSearch ? searchLabel : `Filter ${title}`}
              value={query}
              maxLength={MAX_QUERY_LENGTH}
              onChangeText={onChangeQuery}
              style={isWide && styles.wideControl}
            />
          )}
          {section && (isBrowsing || !canSearch) && (
            <SectionControl
              sections={sections}
              selectedLabel={section.label}
              onSelect={content.selectSection}
              style={isWide && styles.wideControl}
            />
          )}
        </View>
      )}
      {canPlay && !isTopLevel && (
        <View style={styles.actions}>
          <PlayButtons container={container} onShowActions={showActions} />
        </View>
      )}
      {isTopLevel && container.sourceType === 'phone' && (
        <ScanProgress label="Adding new music" />
      )}
      {isBrowsing && totalCount > slotCount && (
        <Banner
          icon={Info}
          title={`Showing the first ${formatNumber(slotCount)}`}
          message="Search to find the rest."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingBottom: 12 },
  title: { paddingBottom: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', height: 28 },
  menu: { marginRight: -12 },
  controls: { gap: 8 },
  controlRow: { flexDirection: 'row', gap: 14 },
  wideControl: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
