import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../lib/formatting';
import { selectPhoneScanProgress } from '../../library/phone/phoneLibrarySlice';

/** The progress of the scan that is reading files; nothing between scans. */
export function ScanProgress({ label, style }) {
  const progress = useSelector(selectPhoneScanProgress);
  if (!progress) {
    return null;
  }
  const { completedCount, totalCount } = progress;
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.labels}>
        <Text variant="titleSmall">{label}</Text>
        <Text variant="numeric" color="textSecondary">
          {`${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}
        </Text>
      </View>
      <ProgressBar fraction={completedCount / totalCount} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
