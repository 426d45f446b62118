import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getSourceIcon } from '../../components/device/sourceIcons';
import { StreamingServiceSheet } from '../../components/device/StreamingServiceSheet';
import { hasCapability } from '../../devices/capabilities';
import {
  selectActiveDeviceStatus,
  selectActiveSource,
  selectSources,
} from '../../devices/deviceSelectors';
import { setPower, switchSource } from '../../devices/deviceThunks';
import { readStatusField } from '../../devices/statusThunks';
import { useLayout } from '../../hooks/useLayout';
import { getSourceRoot } from '../../library/sourceRoot';
import { SourceTile } from './SourceTile';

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
    tileWidth: Math.floor((contentWidth - gapWidth) / columnCount),
  };
}

/** The first `count` sources; the active one replaces the last if it is later. */
function getLeadingSources(sources, count, activeSource) {
  return sources.indexOf(activeSource) >= count
    ? [...sources.slice(0, count - 1), activeSource]
    : sources.slice(0, count);
}

export function SourceGrid({ device }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sources = useSelector(selectSources);
  const { maxTileCount, tileWidth } = useGrid(sources.length);
  const activeSource = useSelector(selectActiveSource);
  const { connection, power } = useSelector(selectActiveDeviceStatus);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isLinking, setIsLinking] = useState(false);

  function browseSource({ type: sourceType, name: title }, serverId) {
    const container = getSourceRoot({ sourceType, serverId, title });
    navigation.navigate('Browse', { container });
  }

  async function browseDeviceMedia(source) {
    // A device in standby reads neither its stick nor its disc.
    if (power !== 'standby' || (await dispatch(setPower(device.id, 'on')))) {
      browseSource(source, device.id);
    }
  }

  // Without a session the input is silent, so the current music plays on.
  async function openStreamingSource(source) {
    const linkStatus = await dispatch(
      readStatusField(device.id, 'streamingLinkStatus'),
    ).catch(() => 'unknown');
    if (linkStatus !== 'linked') {
      setIsLinking(true);
    } else if (await dispatch(switchSource(source))) {
      navigation.navigate('NowPlaying');
    }
  }

  function openSource(source) {
    const { type } = source;
    if (type === 'networkServer') {
      navigation.navigate('Servers');
    } else if (type === 'phone') {
      browseSource(source, null);
    } else if (
      (type === 'usb' || type === 'cd') &&
      hasCapability(device, type)
    ) {
      browseDeviceMedia(source);
    } else if (
      type === 'streaming' &&
      hasCapability(device, 'streamingService')
    ) {
      openStreamingSource(source);
    } else {
      dispatch(switchSource(source));
    }
  }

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
