import { formatCount } from '../lib/formatting';

export const isJobRunning = job =>
  job?.status === 'reading' || job?.status === 'ripping';

/** Returns the overall progress of `job`, from 0 to 1. */
export function getJobFraction({
  status,
  doneCount,
  totalCount,
  currentPercent,
}) {
  if (status === 'done') {
    return 1;
  }
  const partialCount = status === 'ripping' ? currentPercent / 100 : 0;
  return totalCount > 0
    ? Math.min(1, (doneCount + partialCount) / totalCount)
    : 0;
}

export function describeBusyServer(serverName, job) {
  const activity = { rip: 'ripping a CD', import: 'importing music' };
  return `${serverName} is already ${activity[job?.kind] ?? 'busy'}. It does one job at a time.`;
}

/** Returns the message for a job that ended while its screen was closed. */
export function describeEndedJob(serverName, job) {
  if (job.status !== 'done') {
    return `The ${job.kind} on ${serverName} stopped before the end.`;
  }
  return job.kind === 'rip'
    ? `${serverName} has ripped ${job.album?.title ?? 'the CD'}`
    : `${serverName} has imported ${formatCount(job.doneCount - job.skippedCount, 'track')}`;
}
