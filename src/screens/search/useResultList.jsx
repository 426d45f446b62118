import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../components/ui/EmptyState';
import { PlaceholderList } from '../../components/ui/LoadingPlaceholder';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useLayout } from '../../hooks/useLayout';
import { playTracks } from '../../playback/queueThunks';
import { buildResultRows } from './buildResultRows';
import {
  ResultHeading,
  ResultRow,
  SearchFailure,
  TruncationNote,
} from './ResultRows';

const NO_GROUP_NAMES = [];

/**
 * Returns the `rows`, `renderRow` and `emptyState` of a list that shows the
 * `searches` of useSearch. A tapped track plays among the other found tracks.
 */
export function useResultList({ searches, retry, query, onShowActions }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { pageMargin } = useLayout();
  const [expandedGroupNames, setExpandedGroupNames] = useState(NO_GROUP_NAMES);
  useEffect(() => setExpandedGroupNames(NO_GROUP_NAMES), [query]);

  const resultRows = buildResultRows(searches, expandedGroupNames);

  const pressObject = useLatestCallback(object => {
    Keyboard.dismiss();
    if (object.kind === 'container') {
      navigation.push('Browse', { container: object });
    } else {
      const tracks = resultRows
        .map(row => row.object)
        .filter(other => other?.kind === 'track');
      dispatch(playTracks({ tracks, startIndex: tracks.indexOf(object) }));
    }
  });
  const showActions = useLatestCallback(object => {
    Keyboard.dismiss();
    onShowActions(object);
  });

  const failureRows = searches
    .filter(({ status }) => status === 'failed')
    .map(search => ({ type: 'failure', key: search.container.id, ...search }));

  const noteRows = searches.some(({ results }) => results.isTruncated)
    ? [{ type: 'note', key: 'note' }]
    : [];

  function renderRow({ item: { type, key, ...row } }) {
    switch (type) {
      case 'failure':
        return <SearchFailure {...row} onRetry={retry} />;
      case 'note':
        return <TruncationNote />;
      case 'heading':
        return (
          <ResultHeading
            {...row}
            onExpand={() => setExpandedGroupNames([...expandedGroupNames, key])}
          />
        );
      default:
        return (
          <ResultRow
            object={row.object}
            showsSource={searches.length > 1}
            onPress={pressObject}
            onShowActions={showActions}
          />
        );
    }
  }

  const marginStyle = { marginHorizontal: pageMargin };
  const isPending = searches.some(({ status }) => status === 'searching');
  return {
    rows: [...failureRows, ...resultRows, ...noteRows],
    renderRow,
    emptyState: isPending ? (
      <PlaceholderList style={marginStyle} />
    ) : (
      <EmptyState
        icon={SearchX}
        title="Nothing found"
        message={`No title, artist or album matches “${query.trim()}”. Try fewer words, or check the accents.`}
        style={marginStyle}
      />
    ),
  };
}
