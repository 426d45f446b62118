import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Usb from 'lucide-react-native/icons/usb';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Artwork } from '../../../components/media/Artwork';
import { RowCard } from '../../../components/ui/Card';
import { CardRow } from '../../../components/ui/CardRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Text } from '../../../components/ui/Text';
import {
  formatCount,
  formatNumber,
  joinDetails,
} from '../../../lib/formatting';
import { isJobRunning } from '../../../serverTools/jobs';
import { startImport } from '../../../serverTools/jobThunks';
import { selectDisplayedJob } from '../../../serverTools/serverToolsSlice';
import { radii } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { formatByteSize } from '../toolLabels';
import { ToolScreen } from '../ToolScreen';
import { useServerStatus } from '../useServerStatus';
import { JobActions, StartJobButton } from './JobActions';
import { JobCard } from './JobCard';
import { BusyServerNotice, getJobHeading, JobResultNotice } from './JobNotices';

const TITLE = 'Import';
const FIELD_NAMES = ['job', 'importSources'];

const getSourceType = source =>
  source?.type === 'backup'
    ? { icon: ArchiveRestore, label: 'Backup' }
    : { icon: Usb, label: 'USB drive' };

const describeSource = source =>
  joinDetails(
    getSourceType(source).label,
    source?.fileCount && formatCount(source.fileCount, 'file'),
    source?.sizeBytes && formatByteSize(source.sizeBytes),
  );

function SourceOption({ source, isSelected, onPress }) {
  const styles = useStyles();
  const description = describeSource(source);
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${source.name}, ${description}`}
      pressedScale={0.98}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      <Artwork
        icon={getSourceType(source).icon}
        radius={radii.field}
        style={isSelected && styles.selectedIcon}
      />
      <View style={styles.optionText}>
        <Text variant="titleMedium" numberOfLines={2}>
          {source.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      {isSelected && <Icon icon={Check} color="accent" />}
    </PressableScale>
  );
}

function ImportProgress({ job, status }) {
  const { source, doneCount, totalCount, skippedCount, currentName } = job;
  const isRunning = isJobRunning(job);
  const remainingCount = totalCount - doneCount;
  return (
    <>
      <JobResultNotice job={job} serverName={status.serverName} />
      <JobCard
        icon={getSourceType(source).icon}
        title={source?.name ?? 'Music'}
        subtitle={describeSource(source)}
        job={job}
      />
      <RowCard>
        {isRunning && <CardRow label="Now copying" value={currentName} />}
        <CardRow label="Added" value={formatNumber(doneCount - skippedCount)} />
        <CardRow
          label="Already in the library"
          value={formatNumber(skippedCount)}
        />
        {remainingCount > 0 && (
          <CardRow
            label={isRunning ? 'Waiting' : 'Not imported'}
            value={formatNumber(remainingCount)}
          />
        )}
      </RowCard>
    </>
  );
}

export function ImportScreen({ route }) {
  const { serverId } = route.params;
  const styles = useStyles();
  const dispatch = useDispatch();
  const status = useServerStatus(serverId, FIELD_NAMES);
  const job = useSelector(state =>
    selectDisplayedJob(state, serverId, 'import'),
  );
  const [chosenId, setChosenId] = useState(null);

  if (job) {
    return (
      <ToolScreen
        status={{ ...status, isLoaded: true }}
        title={TITLE}
        heading={getJobHeading(job)}
        footer={<JobActions job={job} status={status} />}
      >
        <ImportProgress job={job} status={status} />
      </ToolScreen>
    );
  }

  const sources = status.importSources ?? [];
  const selectedSource = chosenId
    ? sources.find(({ id }) => id === chosenId)
    : sources[0];
  return (
    <ToolScreen
      status={status}
      title={TITLE}
      eyebrow={sources.length > 0 && 'Choose a source'}
      footer={
        <StartJobButton
          status={status}
          label="Start import"
          isDisabled={!selectedSource}
          onPress={() => dispatch(startImport(serverId, selectedSource.id))}
        />
      }
    >
      <BusyServerNotice status={status} />
      {sources.length === 0 ? (
        <EmptyState
          icon={Usb}
          title="Connect a drive"
          message={`Plug a USB drive or a backup into ${status.serverName}. It will appear here.`}
        />
      ) : (
        <View role="radiogroup" style={styles.options}>
          {sources.map(source => (
            <SourceOption
              key={source.id}
              source={source}
              isSelected={source === selectedSource}
              onPress={() => setChosenId(source.id)}
            />
          ))}
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            Importing only adds music. Nothing in your library is replaced.
          </Text>
        </View>
      )}
    </ToolScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { gap: 10 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.surfaceAccent,
  },
  selectedIcon: { backgroundColor: colors.surface },
  optionText: { flex: 1, gap: 2 },
  hint: { marginTop: 4 },
}));
