import Disc from 'lucide-react-native/icons/disc-3';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Spinner } from '../../../components/ui/Spinner';
import {
  formatCount,
  formatTotalDuration,
  joinDetails,
} from '../../../lib/formatting';
import { startRip } from '../../../serverTools/jobThunks';
import { selectDisplayedJob } from '../../../serverTools/serverToolsSlice';
import { RipFormatControl } from '../RipFormatControl';
import { RIP_FORMATS } from '../toolLabels';
import { ToolScreen } from '../ToolScreen';
import { useServerStatus } from '../useServerStatus';
import { DiscTrackList } from './DiscTrackList';
import { StartJobButton } from './JobActions';
import { JobCard } from './JobCard';
import { BusyServerNotice } from './JobNotices';
import { JobScreen } from './JobScreen';

const TITLE = 'Rip a CD';
const FIELD_NAMES = ['job', 'disc', 'ripDefaults'];

function DiscCard({ album, ...props }) {
  return (
    <JobCard
      artUrl={album?.artUrl}
      icon={Disc}
      title={album?.title ?? 'Unknown album'}
      subtitle={joinDetails(album?.artist, album?.year)}
      {...props}
    />
  );
}

function RipProgress({ job }) {
  const { label, quality } = RIP_FORMATS[job.format];
  return (
    <>
      <DiscCard
        album={job.album}
        badge={joinDetails(label, quality)}
        job={job}
      />
      <DiscTrackList tracks={job.album?.tracks ?? []} job={job} />
    </>
  );
}

function DriveState({ status: { disc, serverName } }) {
  return disc?.status === 'reading' ? (
    <EmptyState
      icon={Disc}
      title="Reading the disc"
      message={`${serverName} is looking up the album and its tracks.`}
    >
      <Spinner />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Disc}
      title="Insert a CD"
      message={`Put a disc in ${serverName}. Its tracks will appear here.`}
    />
  );
}

function RipForm({ disc: { album, isIdentified }, format, onChangeFormat }) {
  const tracks = album?.tracks ?? [];
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  const lookupProps = !isIdentified && {
    title: 'Album not found',
    subtitle: 'You can still rip it, and name the tracks afterwards.',
  };
  return (
    <>
      <DiscCard
        album={album}
        badge={formatTotalDuration(durationSec)}
        {...lookupProps}
      />
      <RipFormatControl
        format={format}
        onChange={onChangeFormat}
        style={styles.format}
      />
      <DiscTrackList tracks={tracks} />
    </>
  );
}

export function RipScreen({ route }) {
  const { serverId } = route.params;
  const dispatch = useDispatch();
  const status = useServerStatus(serverId, FIELD_NAMES);
  const job = useSelector(state => selectDisplayedJob(state, serverId, 'rip'));
  const [chosenFormat, setChosenFormat] = useState(null);

  if (job) {
    return (
      <JobScreen
        job={job}
        status={status}
        title={TITLE}
        eyebrow={joinDetails(
          'Audio CD',
          job.totalCount > 0 && formatCount(job.totalCount, 'track'),
        )}
      >
        <RipProgress job={job} />
      </JobScreen>
    );
  }

  const { disc, ripDefaults } = status;
  const hasDisc = disc?.status === 'ready';
  const trackCount = disc?.album?.tracks.length ?? 0;
  const format = chosenFormat ?? ripDefaults?.format;
  return (
    <ToolScreen
      status={status}
      title={TITLE}
      eyebrow={
        hasDisc && joinDetails('Disc found', formatCount(trackCount, 'track'))
      }
      footer={
        <StartJobButton
          status={status}
          label="Start rip"
          isDisabled={!hasDisc}
          onPress={() =>
            dispatch(startRip(serverId, { discId: disc.id, format }))
          }
        />
      }
    >
      <BusyServerNotice status={status} />
      {hasDisc ? (
        <RipForm disc={disc} format={format} onChangeFormat={setChosenFormat} />
      ) : (
        <DriveState status={status} />
      )}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  format: { marginTop: 2, marginBottom: 10 },
});
