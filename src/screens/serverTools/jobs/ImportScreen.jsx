import Usb from 'lucide-react-native/icons/usb';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RowCard } from '../../../components/ui/Card';
import { CardRow } from '../../../components/ui/CardRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../lib/formatting';
import { isJobRunning } from '../../../serverTools/jobs';
import { startImport } from '../../../serverTools/jobThunks';
import { selectDisplayedJob } from '../../../serverTools/serverToolsSlice';
import { ToolScreen } from '../ToolScreen';
import { useServerStatus } from '../useServerStatus';
import { describeSource, getSourceType } from './importSourceLabels';
import { ImportSourceOption } from './ImportSourceOption';
import { StartJobButton } from './JobActions';
import { JobCard } from './JobCard';
import { BusyServerNotice } from './JobNotices';
import { JobScreen } from './JobScreen';

const TITLE = 'Import';
const FIELD_NAMES = ['job', 'importSources'];

function ImportProgress({ job }) {
  const { source, doneCount, totalCount, skippedCount, currentName } = job;
  const isRunning = isJobRunning(job);
  const remainingCount = totalCount - doneCount;
  return (
    <>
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
  const dispatch = useDispatch();
  const status = useServerStatus(serverId, FIELD_NAMES);
  const job = useSelector(state =>
    selectDisplayedJob(state, serverId, 'import'),
  );
  const [chosenId, setChosenId] = useState(null);

  if (job) {
    return (
      <JobScreen job={job} status={status} title={TITLE}>
        <ImportProgress job={job} />
      </JobScreen>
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
            <ImportSourceOption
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

const styles = StyleSheet.create({
  options: { gap: 10 },
  hint: { marginTop: 4 },
});
