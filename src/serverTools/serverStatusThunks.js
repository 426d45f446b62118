import { selectDeviceById } from '../devices/deviceSelectors';
import { sleep } from '../lib/async';
import { libraryChanged } from '../library/libraryActions';
import { describeError } from '../messages/describeError';
import { showMessage } from '../messages/messagesSlice';
import { selectServerStatus, serverStatusChanged } from './serverToolsSlice';

const POLL_INTERVAL_MS = 1000;
const TOOL_NAMES = [
  'rip',
  'tagEditing',
  'import',
  'usbAudio',
  'serverSettings',
];
const FIELD_READERS = {
  job: controls => controls.jobs?.getJob(),
  disc: controls => controls.rip?.getDisc(),
  ripDefaults: controls => controls.rip?.getDefaults(),
  importSources: controls => controls.import?.listSources(),
  usbAudio: controls => controls.usbAudio?.getStatus(),
  storage: controls => controls.serverSettings?.getStorage(),
};

export const listToolNames = controls =>
  TOOL_NAMES.filter(name => controls[name]);

export const selectServerName = (state, serverId) =>
  selectDeviceById(state, serverId)?.name ?? 'The server';

export const updateServerStatus = (serverId, changes) =>
  serverStatusChanged({ serverId, changes });

function acceptJob(serverId, job) {
  return (dispatch, getState) => {
    const { job: previousJob, unconfirmedRequestId } = selectServerStatus(
      getState(),
      serverId,
    );
    dispatch(updateServerStatus(serverId, { job, unconfirmedRequestId: null }));
    if (unconfirmedRequestId && job?.requestId !== unconfirmedRequestId) {
      const serverName = selectServerName(getState(), serverId);
      const text = `${serverName} didn’t start the job. Try again.`;
      dispatch(showMessage({ text }));
    }
    const previousCount =
      previousJob?.id === job?.id ? previousJob?.doneCount : 0;
    if (job?.doneCount > previousCount) {
      dispatch(libraryChanged({ sourceType: 'networkServer', serverId }));
    }
  };
}

/**
 * Reads `fieldNames` into the server's status. A failure sets its `errorCode`
 * and keeps the previous values. Never rejects.
 */
export function refreshServerStatus(serverId, fieldNames) {
  return async (dispatch, getState, { requestServer }) => {
    async function readField(controls, name) {
      const value = (await FIELD_READERS[name](controls)) ?? null;
      dispatch(
        name === 'job'
          ? acceptJob(serverId, value)
          : updateServerStatus(serverId, { [name]: value }),
      );
    }

    async function readFields(controls) {
      const results = await Promise.allSettled(
        fieldNames.map(name => readField(controls, name)),
      );
      const failure = results.find(({ status }) => status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    }

    try {
      await requestServer(serverId, readFields);
      dispatch(updateServerStatus(serverId, { errorCode: null }));
    } catch (error) {
      const errorCode = error.code ?? 'unknown';
      dispatch(updateServerStatus(serverId, { errorCode }));
    }
  };
}

/** Polls `fieldNames` for a visible screen. Returns the stop function. */
export function watchServerStatus(serverId, fieldNames) {
  return (dispatch, getState) => {
    const controller = new AbortController();

    function changeScreenCount(offset) {
      const { visibleScreenCount } = selectServerStatus(getState(), serverId);
      dispatch(
        updateServerStatus(serverId, {
          visibleScreenCount: visibleScreenCount + offset,
        }),
      );
    }

    async function pollStatus() {
      while (!controller.signal.aborted) {
        await dispatch(refreshServerStatus(serverId, fieldNames));
        await sleep(POLL_INTERVAL_MS, controller.signal);
      }
    }

    changeScreenCount(1);
    pollStatus();
    return () => {
      controller.abort();
      changeScreenCount(-1);
    };
  };
}

/**
 * Runs `send(controls)`, then reads `fieldNames` back. A failure becomes a
 * message, which `describeRefusal(error, serverName)` may supply.
 */
export function runServerCommand(
  serverId,
  { send, fieldNames, describeRefusal },
) {
  return async (dispatch, getState, { requestServer }) => {
    try {
      await requestServer(serverId, send);
    } catch (error) {
      const serverName = selectServerName(getState(), serverId);
      const text =
        describeRefusal?.(error, serverName) ??
        describeError(error, serverName);
      dispatch(showMessage({ text }));
    }
    await dispatch(refreshServerStatus(serverId, fieldNames));
  };
}
