import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { MediaArtwork } from '../../components/library/MediaArtwork';
import { DETAIL_COVER_SIZE } from '../../components/media/DetailHeader';
import { useTheme } from '../../theme/useTheme';

const RECORD_SIZE = 138;
const RECORD_OVERHANG = 66;
const GROOVE_RADII = [21, 24, 27, 30, 33, 36, 39, 42, 45, 47.5];
const VINYL_COLOR = '#0E0C0A';
const HIGHLIGHT_COLOR = '#FFFFFF';
const SHEEN_PATH =
  'M50 50 84 15A49 49 0 0 1 96 33ZM50 50 96 67A49 49 0 0 1 88 81Z';

/** An album cover with its record sliding out to the right; a CD has none. */
export function RecordCover({ album }) {
  const { colors } = useTheme();
  if (album.sourceType === 'cd') {
    return <MediaArtwork object={album} size={DETAIL_COVER_SIZE} />;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={RECORD_SIZE}
        height={RECORD_SIZE}
        viewBox="0 0 100 100"
        style={styles.record}
      >
        <Circle cx={50} cy={50} r={50} fill={VINYL_COLOR} />
        {GROOVE_RADII.map(radius => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill="none"
            stroke={HIGHLIGHT_COLOR}
            strokeOpacity={0.1}
            strokeWidth={0.5}
          />
        ))}
        <Path d={SHEEN_PATH} fill={HIGHLIGHT_COLOR} fillOpacity={0.06} />
        <Circle cx={50} cy={50} r={16} fill={colors.accent} />
      </Svg>
      <MediaArtwork
        object={album}
        size={DETAIL_COVER_SIZE}
        style={{ boxShadow: `0 8px 20px ${colors.shadow}` }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: DETAIL_COVER_SIZE + RECORD_OVERHANG },
  record: {
    position: 'absolute',
    right: 0,
    top: (DETAIL_COVER_SIZE - RECORD_SIZE) / 2,
  },
});
