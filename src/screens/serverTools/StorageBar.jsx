import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatByteSize } from './toolLabels';

const LOW_SPACE_FRACTION = 0.05;

/** Music, other files and free space as one bar; `hasLegend` names each part. */
export function StorageBar({ storage, hasLegend = false }) {
  const { colors } = useTheme();
  const { totalBytes, usedBytes, musicBytes } = storage;
  const freeBytes = totalBytes - usedBytes;
  const isLow = freeBytes < totalBytes * LOW_SPACE_FRACTION;
  const usageText = `${formatByteSize(usedBytes)} of ${formatByteSize(totalBytes)} used`;
  const segments = [
    { label: 'Music', sizeBytes: musicBytes, color: colors.accent },
    {
      label: 'Other files',
      sizeBytes: usedBytes - musicBytes,
      color: colors.outline,
    },
    { label: 'Free', sizeBytes: freeBytes, color: colors.sliderTrack },
  ];
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <Text variant={hasLegend ? 'titleSmall' : 'caption'}>{usageText}</Text>
        <Text variant="caption" color={isLow ? 'danger' : 'textSecondary'}>
          {freeBytes > 0 ? `${formatByteSize(freeBytes)} free` : 'Full'}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Storage used"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((usedBytes / totalBytes) * 100)}
        style={[styles.bar, hasLegend && styles.tallBar]}
      >
        {segments
          .filter(({ sizeBytes }) => sizeBytes > 0)
          .map(({ label, sizeBytes, color }) => (
            <View
              key={label}
              style={{
                flexGrow: (100 * sizeBytes) / totalBytes,
                backgroundColor: color,
              }}
            />
          ))}
      </View>
      {hasLegend &&
        segments.map(({ label, sizeBytes, color }) => (
          <View key={label} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text style={styles.legendLabel}>{label}</Text>
            <Text color="textSecondary">{formatByteSize(sizeBytes)}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  bar: {
    height: 6,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  tallBar: { height: 14, marginTop: 2, marginBottom: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
