import { StyleSheet, View } from 'react-native';
import { Artwork } from '../../../components/media/Artwork';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { getJobFraction } from '../../../serverTools/jobs';
import { radii } from '../../../theme/tokens';
import { describeJobProgress, formatJobPercent } from '../toolLabels';

/** A disc or an import source, with the overall progress of its `job`, if any. */
export function JobCard({ artUrl, icon, title, subtitle, badge, job }) {
  return (
    <Card style={styles.card}>
      <View style={styles.subject}>
        <Artwork uri={artUrl} icon={icon} size={80} radius={radii.cover} />
        <View style={styles.text}>
          <Text variant="titleMedium" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
          {badge ? <Badge label={badge} style={styles.badge} /> : null}
        </View>
      </View>
      {job && (
        <View style={styles.progress}>
          <View style={styles.progressText}>
            <Text variant="titleSmall">{describeJobProgress(job)}</Text>
            <Text variant="numeric" color="textSecondary">
              {formatJobPercent(job)}
            </Text>
          </View>
          <ProgressBar fraction={getJobFraction(job)} label="Progress" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, marginBottom: 10 },
  subject: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 8 },
  progress: { gap: 8 },
  progressText: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
