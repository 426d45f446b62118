import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getSourceIcon } from '../../components/device/sourceIcons';
import { StreamingServiceSheet } from '../../components/device/StreamingServiceSheet';
import {
  selectActiveSource,
  selectConnectionStatus,
  selectSources,
} from '../../devices/deviceSelectors';
import { useLayout } from '../../hooks/useLayout';
import { SourceTile } from './SourceTile';
import { useOpenSource } from './useOpenSource';

const TILE_GAP = 8;
const COLLAPSED_ROW_COUNT = 3;
const WIDE_GRID_MIN_WIDTH = 600;

function useGrid(sourceCount) {
  const { contentWidth, isLargeText } = useLayout();
  const maxColumnCount =
    (contentWidth >= WIDE_GRID_MIN_WIDTH ? 6 : 3) - (isLargeText ? 1 : 0);
  const columnCount = Math.min(maxColumnCount, sourceCount);
  const gapWidth = (columnCount - 1) * TILE_GAP;
  return {
    maxTileCount: columnCount * COLLAPSED_ROW_COUNT,
    // Half a point of slack stops rounding from wrapping the last tile.
    tileWidth: (contentWidth - gapWidth - 0.5) / columnCount,
  };
}

/** The first `count` sources; the active one replaces the last if it is later. */
function getLeadingSources(sources, count, activeSource) {
  return sources.indexOf(activeSource) >= count
    ? [...sources.slice(0, count - 1), activeSource]
    : sources.slice(0, count);
}

export function SourceGrid({ device }) {
  const sources = useSelector(selectSources);
  const { maxTileCount, tileWidth } = useGrid(sources.length);
  const activeSource = useSelector(selectActiveSource);
  const connection = useSelector(selectConnectionStatus);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isLinking, setIsLinking] = useState(false);
  const openSource = useOpenSource(device, () => setIsLinking(true));

  const isOverflowing = sources.length > maxTileCount;
  const shownSources =
    isOverflowing && !isExpanded
      ? getLeadingSources(sources, maxTileCount - 1, activeSource)
      : sources;
  return (
    <View style={styles.grid}>
      {shownSources.map(source => (
        <SourceTile
          key={source.id}
          icon={getSourceIcon(source.type)}
          name={source.name}
          width={tileWidth}
          isSelected={source === activeSource}
          isDisabled={
            source.inputId !== undefined && connection !== 'connected'
          }
          onPress={() => openSource(source)}
        />
      ))}
      {isOverflowing && (
        <SourceTile
          icon={isExpanded ? ChevronUp : Ellipsis}
          name={
            isExpanded
              ? 'Fewer'
              : `${sources.length - shownSources.length} more`
          }
          width={tileWidth}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <StreamingServiceSheet
        isVisible={isLinking}
        onClose={() => setIsLinking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
