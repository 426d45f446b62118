import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { ProgressRing } from '../../../components/ui/ProgressRing';
import { Text } from '../../../components/ui/Text';
import { formatDuration } from '../../../lib/formatting';
import { isJobRunning } from '../../../serverTools/jobs';
import { radii, sizes } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

const DONE = { text: 'Done', icon: CircleCheck, iconColor: 'success' };
const FAILED = {
  text: 'Failed',
  icon: CircleAlert,
  iconColor: 'danger',
  color: 'danger',
};
const WAITING = { text: 'Waiting', icon: CircleDashed, color: 'textSecondary' };
const SKIPPED = {
  text: 'Not ripped',
  icon: CircleMinus,
  color: 'textSecondary',
};

function getTrackState(job, index) {
  if (index < job.doneCount) {
    return DONE;
  }
  if (index === job.doneCount && job.status === 'ripping') {
    const percent = job.currentPercent;
    return { text: `${percent}%`, color: 'accent', fraction: percent / 100 };
  }
  if (index === job.doneCount && job.status === 'failed') {
    return FAILED;
  }
  return isJobRunning(job) ? WAITING : SKIPPED;
}

function DiscTrackRow({ number, title, state }) {
  const styles = useStyles();
  const { text, icon, color, iconColor = 'textSecondary', fraction } = state;
  const isCurrent = fraction !== undefined;
  const detailColor = color ?? 'textSecondary';
  return (
    <View
      accessible
      aria-label={`${number}. ${title}, ${text}`}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Text variant="numeric" color={detailColor} style={styles.number}>
        {String(number).padStart(2, '0')}
      </Text>
      <Text
        variant="titleSmall"
        color={color}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="numeric" color={detailColor}>
        {text}
      </Text>
      {icon && <Icon icon={icon} color={iconColor} />}
      {isCurrent && <ProgressRing fraction={fraction} size={sizes.icon} />}
    </View>
  );
}

/** The `tracks` of a disc, with their durations or their state in `job`. */
export function DiscTrackList({ tracks, job }) {
  return tracks.map(({ title, durationSec }, index) => (
    <DiscTrackRow
      key={index}
      number={index + 1}
      title={title ?? `Track ${index + 1}`}
      state={
        job ? getTrackState(job, index) : { text: formatDuration(durationSec) }
      }
    />
  ));
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.field,
  },
  currentRow: { backgroundColor: colors.surfaceAccent },
  number: { minWidth: 22 },
  title: { flex: 1 },
}));
