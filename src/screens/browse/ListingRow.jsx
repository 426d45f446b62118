import { StyleSheet, View } from 'react-native';
import { CoverTile, TILE_TEXT_GAP } from '../../components/library/CoverTile';
import { describeMediaObject } from '../../components/library/mediaDescriptions';
import { MediaRow } from '../../components/library/MediaRow';
import { splitWorkTitle } from '../../components/media/TrackTitle';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
  PlaceholderRow,
} from '../../components/ui/LoadingPlaceholder';
import { Text } from '../../components/ui/Text';
import { joinDetails } from '../../lib/formatting';
import { getObjectAt } from '../../library/listing/createContainerListing';
import { radii } from '../../theme/tokens';
import { TILE_GAP } from './useListLayout';

const PLACEHOLDER_HEIGHT = 520;
// The menu button overhangs its margin by this much, towards the A-Z index.
const MENU_OVERHANG = 10;

function PlaceholderTile({ size }) {
  return (
    <View style={[styles.placeholderTile, { width: size }]}>
      <PlaceholderBlock width={size} height={size} radius={radii.cover} />
      <PlaceholderBlock width="78%" height={13} />
      <PlaceholderBlock width="50%" height={11} />
    </View>
  );
}

function Cell({ object, layout, ...props }) {
  const { isGrid, tileSize, leftMargin, rowHeight } = layout;
  if (object === null) {
    return (
      <Text
        variant="caption"
        color="textDisabled"
        style={isGrid ? { width: tileSize } : { marginLeft: leftMargin }}
      >
        Not a music file
      </Text>
    );
  }
  if (isGrid) {
    return object ? (
      <CoverTile object={object} size={tileSize} {...props} />
    ) : (
      <PlaceholderTile size={tileSize} />
    );
  }
  if (!object) {
    return <PlaceholderRow style={{ marginHorizontal: leftMargin }} />;
  }
  // The row has no room for a third line, so the work joins the caption.
  const { work, part } =
    object.kind === 'track'
      ? splitWorkTitle(object.title)
      : { part: object.title };
  return (
    <MediaRow
      object={object}
      title={part}
      subtitle={joinDetails(work, describeMediaObject(object))}
      margin={leftMargin}
      minHeight={rowHeight}
      {...props}
    />
  );
}

function getRowStyle({ isGrid, rowHeight, leftMargin, rightMargin }) {
  const indexPadding = rightMargin > leftMargin ? MENU_OVERHANG : 0;
  return isGrid
    ? [styles.gridRow, { height: rowHeight, paddingLeft: leftMargin }]
    : [styles.listRow, { height: rowHeight, paddingRight: indexPadding }];
}

/** Row `rowIndex` of a container: one child, or one per column of the grid. */
export function ListingRow({
  rowIndex,
  snapshot,
  layout,
  selection,
  ...props
}) {
  const firstIndex = rowIndex * layout.columnCount;
  const length = Math.min(layout.columnCount, snapshot.slotCount - firstIndex);
  return (
    <View style={getRowStyle(layout)}>
      {Array.from({ length }, (_, column) => {
        const object = getObjectAt(snapshot, firstIndex + column);
        return (
          <Cell
            key={column}
            object={object}
            index={firstIndex + column}
            layout={layout}
            isSelected={object ? selection.isSelected(object) : undefined}
            {...props}
          />
        );
      })}
    </View>
  );
}

/** One screen of pulsing rows in the final `layout`. */
export function ListingPlaceholder({ layout }) {
  const rowCount = Math.ceil(PLACEHOLDER_HEIGHT / layout.rowHeight);
  return (
    <LoadingPlaceholder>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={getRowStyle(layout)}>
          {Array.from({ length: layout.columnCount }, (__, column) => (
            <Cell key={column} layout={layout} />
          ))}
        </View>
      ))}
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  gridRow: { flexDirection: 'row', gap: TILE_GAP },
  listRow: { justifyContent: 'center', overflow: 'hidden' },
  placeholderTile: { gap: TILE_TEXT_GAP },
});
