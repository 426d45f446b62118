import { addFaceplateService, assertOrFault } from './faceplateService';

const STEP_PERCENT = 10;
const JOB_OUTPUTS = [
  'JobID',
  'RequestID',
  'Kind',
  'Status',
  'DoneCount',
  'TotalCount',
  'SkippedCount',
  'CurrentPercent',
  'CurrentName',
  'FailureCause',
  'Format',
  'Subject',
];

const isSameRecording = (first, second) =>
  ['title', 'artist', 'album'].every(name => first[name] === second[name]);

/**
 * Adds the Jobs service to `server`. A job copies tracks into the library one
 * at a time, and continues while the server is offline.
 */
export function addJobRunner(server, { readMs, isStorageFull }) {
  let job = null;
  let jobCount = 0;
  let timer = null;

  const isBusy = () => ['reading', 'ripping'].includes(job?.status);

  function finishJob(status, failureCause = null) {
    if (isBusy()) {
      clearTimeout(timer);
      Object.assign(job, { status, failureCause });
    }
  }

  function storeCurrentTrack() {
    const track = job.tracks[job.doneCount];
    const isDuplicate =
      job.kind === 'import' &&
      server.getTracks().some(stored => isSameRecording(stored, track));
    if (isDuplicate) {
      job.skippedCount += 1;
    } else {
      server.addTracks([track]);
    }
    job.doneCount += 1;
    job.currentPercent = 0;
  }

  function runStep() {
    job.status = 'ripping';
    job.currentPercent += STEP_PERCENT;
    if (isStorageFull()) {
      finishJob('failed', 'storageFull');
      return;
    }
    if (job.currentPercent === 100) {
      storeCurrentTrack();
    }
    if (job.doneCount === job.tracks.length) {
      finishJob('done');
      job.onDone?.();
    } else {
      timer = setTimeout(runStep, (job.trackMs * STEP_PERCENT) / 100);
    }
  }

  /** `details` has kind, requestId, tracks, trackMs, subject, and optionally format, sourceId and onDone. */
  function startJob(details) {
    assertOrFault(!isBusy(), 'busy');
    assertOrFault(!isStorageFull(), 'storageFull');
    jobCount += 1;
    job = {
      ...details,
      id: `job-${jobCount}`,
      status: 'reading',
      doneCount: 0,
      skippedCount: 0,
      currentPercent: 0,
      failureCause: null,
    };
    timer = setTimeout(runStep, readMs);
    return { JobID: job.id };
  }

  function describeJob() {
    return {
      JobID: job?.id,
      RequestID: job?.requestId,
      Kind: job?.kind,
      Status: job?.status ?? 'idle',
      DoneCount: job?.doneCount ?? 0,
      TotalCount: job?.tracks.length ?? 0,
      SkippedCount: job?.skippedCount ?? 0,
      CurrentPercent: job?.currentPercent ?? 0,
      CurrentName: job?.tracks[job.doneCount]?.title,
      FailureCause: job?.failureCause,
      Format: job?.format,
      Subject: job?.subject,
    };
  }

  function cancelJob({ JobID }) {
    assertOrFault(job?.id === JobID, 'unknownJob');
    finishJob('cancelled');
  }

  addFaceplateService(server, {
    name: 'Jobs',
    reset: () => finishJob('failed', 'interrupted'),
    actions: {
      GetJob: { outputs: JOB_OUTPUTS, handle: describeJob },
      CancelJob: { inputs: ['JobID'], handle: cancelJob },
    },
  });

  return {
    startJob,
    isBusy,
    getJob: () => job,
    failJob: cause => finishJob('failed', cause),
  };
}
