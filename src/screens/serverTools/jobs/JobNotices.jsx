import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { formatCount } from '../../../lib/formatting';
import { isJobRunning } from '../../../serverTools/jobs';

const ENDED_HEADINGS = {
  done: 'complete',
  cancelled: 'cancelled',
  failed: 'failed',
};

/** Returns the page heading for `job`, such as "Rip complete". */
export function getJobHeading(job) {
  const isRip = job.kind === 'rip';
  if (isJobRunning(job)) {
    return isRip ? 'Ripping CD' : 'Importing';
  }
  return `${isRip ? 'Rip' : 'Import'} ${ENDED_HEADINGS[job.status]}`;
}

function describeFailure({ kind, failureCause }) {
  switch (failureCause) {
    case 'readError':
      return kind === 'rip'
        ? ['The disc couldn’t be read', 'Wipe it clean and try again.']
        : ['A file couldn’t be read', 'Check the drive and try again.'];
    case 'discEjected':
      return ['The disc was ejected', 'Put it back in to start again.'];
    case 'sourceRemoved':
      return ['The drive was disconnected', 'Plug it back in and try again.'];
    case 'storageFull':
      return ['The server’s storage is full', 'Free some space and try again.'];
    case 'interrupted':
      return ['The server restarted', 'Start again when it’s ready.'];
    default:
      return ['The server stopped the job', 'Try again.'];
  }
}

function describeResult(job, serverName) {
  const addedCount = job.doneCount - job.skippedCount;
  const addedText = formatCount(addedCount, 'track');
  if (job.status === 'done') {
    return {
      icon: CircleCheck,
      title: `${addedText} added`,
      message:
        addedCount > 0
          ? `Ready to play from ${serverName}.`
          : 'There was nothing new to add.',
    };
  }
  const keptText =
    addedCount > 0
      ? `The library keeps the ${addedText} already added.`
      : 'Nothing was added.';
  if (job.status === 'cancelled') {
    return { icon: CircleStop, title: 'Stopped early', message: keptText };
  }
  const [title, advice] = describeFailure(job);
  return { icon: CircleAlert, title, message: `${advice} ${keptText}` };
}

/** The outcome of `job` and its cause; nothing while it runs. */
export function JobResultNotice({ job, serverName }) {
  return isJobRunning(job) ? null : (
    <Banner style={styles.notice} {...describeResult(job, serverName)} />
  );
}

/** Shown on a start form while the server runs the other kind of job. */
export function BusyServerNotice({ status: { job, serverName } }) {
  return isJobRunning(job) ? (
    <Banner
      icon={Hourglass}
      title={job.kind === 'rip' ? 'A rip is running' : 'An import is running'}
      message={`You can start once ${serverName} has finished.`}
      style={styles.notice}
    />
  ) : null;
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
});
