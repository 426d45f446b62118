import ListMusic from 'lucide-react-native/icons/list-music';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';

// Indexes into `coverUrls` for the four tiles, by the number of covers.
const TILE_INDEXES = { 2: [0, 1, 1, 0], 3: [0, 1, 2, 0], 4: [0, 1, 2, 3] };

/** A playlist's cover: four tiles, or one image when it has a single album. */
export function CoverMosaic({ coverUrls, size, radius = radii.cover }) {
  if (coverUrls.length < 2) {
    return (
      <Artwork
        uri={coverUrls[0]}
        icon={ListMusic}
        size={size}
        radius={radius}
      />
    );
  }
  return (
    <View
      aria-hidden
      style={[
        styles.mosaic,
        { width: size, height: size, borderRadius: radius },
      ]}
    >
      {TILE_INDEXES[coverUrls.length].map((coverIndex, tileIndex) => (
        <Artwork
          key={tileIndex}
          uri={coverUrls[coverIndex]}
          size={size / 2}
          radius={0}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  // Percentages, since two widths rounded up to whole pixels would wrap.
  tile: { width: '50%', height: '50%' },
});
