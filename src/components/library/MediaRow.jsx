import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getFileKey } from '../../library/getFileKey';
import { selectNowPlayingTrack } from '../../playback/playbackSelectors';
import { createThemedStyles } from '../../theme/useTheme';
import { LevelIcon } from '../media/LevelIcon';
import { TrackRow } from '../media/TrackRow';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { MediaArtwork } from './MediaArtwork';
import { describeMediaObject } from './mediaDescriptions';
import { getSelectionProps, SelectionMark } from './SelectionMark';

function selectIsCurrent(state, object) {
  const track = selectNowPlayingTrack(state);
  return (
    track?.title === object.title && getFileKey(track) === getFileKey(object)
  );
}

function TrackNumber({ number, isCurrent }) {
  const styles = useStyles();
  return (
    <View style={styles.number}>
      {isCurrent ? (
        <LevelIcon />
      ) : (
        <Text variant="numeric" color="textSecondary">
          {String(number).padStart(2, '0')}
        </Text>
      )}
    </View>
  );
}

/**
 * A Track or a Container in a list. `number` replaces the art in an album.
 * `onPress(object, index)` and `onShowActions(object, index)` must keep their
 * identity, or every row renders again with the list.
 */
export const MediaRow = memo(function MediaRowContent({
  object,
  index,
  title = object.title,
  subtitle = describeMediaObject(object),
  number,
  minHeight,
  margin,
  isSelected,
  onPress,
  onShowActions,
}) {
  const styles = useStyles();
  const isCurrent = useSelector(state => selectIsCurrent(state, object));
  const isSelecting = isSelected !== undefined;
  const isContainer = object.kind === 'container';
  const showActions = () => onShowActions(object, index);

  let leading;
  if (number !== undefined) {
    leading = <TrackNumber number={number} isCurrent={isCurrent} />;
  } else if (isContainer) {
    leading = <MediaArtwork object={object} />;
  }

  return (
    <TrackRow
      track={{ ...object, title }}
      subtitle={subtitle}
      aria-label={[object.title, subtitle].filter(Boolean).join(', ')}
      leading={leading}
      status={isSelecting ? <SelectionMark isSelected={isSelected} /> : null}
      trailing={
        !isSelecting && (
          <IconButton
            icon={EllipsisVertical}
            label={`More actions for ${object.title}`}
            color="textSecondary"
            onPress={showActions}
          />
        )
      }
      isCurrent={isCurrent}
      margin={margin}
      minHeight={minHeight}
      style={isSelected && styles.selected}
      onPress={() => onPress(object, index)}
      onLongPress={isSelecting ? undefined : showActions}
      {...getSelectionProps(isSelected)}
    />
  );
});

const useStyles = createThemedStyles(colors => ({
  number: { minWidth: 22 },
  selected: { backgroundColor: colors.surfaceAccent },
}));
