import { Buffer } from 'buffer';
import { isConnectionError } from '../devices/deviceErrors';
import { showMessage } from '../messages/messagesSlice';
import { DISMISSED_JOBS_SETTING } from '../storage/serverToolsSettings';
import { describeBusyServer, isJobRunning } from './jobs';
import {
  runServerCommand,
  selectServerName,
  updateServerStatus,
} from './serverStatusThunks';
import { selectIsStartPending, selectServerStatus } from './serverToolsSlice';

const REQUEST_ID_BYTE_COUNT = 16;

function describeStartRefusal({ reason }, serverName, noMediaText) {
  return {
    busy: `${serverName} has just started another job. It does one at a time.`,
    storageFull: `${serverName} is full. Free some space, then try again.`,
    noMedia: noMediaText,
  }[reason];
}

/**
 * Sends one start request. If no answer comes it is not resent: the next job
 * reading shows by its request ID whether the server received it.
 */
function startJob(serverId, { sendStart, noMediaText }) {
  return async (dispatch, getState, { platform }) => {
    const { job } = selectServerStatus(getState(), serverId);
    if (isJobRunning(job)) {
      const serverName = selectServerName(getState(), serverId);
      dispatch(showMessage({ text: describeBusyServer(serverName, job) }));
      return;
    }
    if (selectIsStartPending(getState(), serverId)) {
      return;
    }
    const requestId = Buffer.from(
      platform.getRandomBytes(REQUEST_ID_BYTE_COUNT),
    ).toString('hex');

    async function send(controls) {
      try {
        await sendStart(controls, requestId);
      } catch (error) {
        if (!isConnectionError(error)) {
          throw error;
        }
      }
      dispatch(
        updateServerStatus(serverId, { unconfirmedRequestId: requestId }),
      );
    }

    dispatch(updateServerStatus(serverId, { isSendingStart: true }));
    await dispatch(
      runServerCommand(serverId, {
        send,
        fieldNames: ['job'],
        describeRefusal: (error, serverName) =>
          describeStartRefusal(error, serverName, noMediaText),
      }),
    );
    dispatch(updateServerStatus(serverId, { isSendingStart: false }));
  };
}

/** Rips the disc `discId`, which the server refuses if it has been swapped. */
export const startRip = (serverId, { discId, format }) =>
  startJob(serverId, {
    sendStart: ({ rip }, requestId) => rip.start({ requestId, discId, format }),
    noMediaText: 'That disc is no longer in the drive.',
  });

export const startImport = (serverId, sourceId) =>
  startJob(serverId, {
    sendStart: (controls, requestId) =>
      controls.import.start({ requestId, sourceId }),
    noMediaText: 'That drive is no longer connected, or has no music on it.',
  });

export const cancelJob = (serverId, jobId) =>
  runServerCommand(serverId, {
    send: ({ jobs }) => jobs.cancelJob(jobId),
    fieldNames: ['job'],
    describeRefusal: ({ reason }) =>
      reason === 'unknownJob' ? 'That job has already ended.' : null,
  });

/** Closes the result of an ended job, which the server keeps reporting. */
export function dismissJob(serverId, jobId) {
  return (dispatch, getState, { settingsStorage }) => {
    dispatch(updateServerStatus(serverId, { dismissedJobId: jobId }));
    settingsStorage.write(DISMISSED_JOBS_SETTING, {
      ...settingsStorage.read(DISMISSED_JOBS_SETTING),
      [serverId]: jobId,
    });
  };
}
