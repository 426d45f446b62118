import { deviceConnected } from '../devices/deviceActions';
import {
  selectIsAppActive,
  selectNetworkState,
} from '../devices/deviceSelectors';
import { sleep } from '../lib/async';
import { showMessage } from '../messages/messagesSlice';
import { DISMISSED_JOBS_SETTING } from '../storage/serverToolsSettings';
import { createServerRequester } from './createServerRequester';
import { describeEndedJob, isJobRunning } from './jobs';
import {
  listToolNames,
  refreshServerStatus,
  selectServerName,
  updateServerStatus,
} from './serverStatusThunks';
import {
  selectServerStatus,
  selectUnwatchedJobServerIds,
  serverToolsReducer,
} from './serverToolsSlice';

const JOB_POLL_INTERVAL_MS = 5000;
// Polling an offline server also scans the network. It resumes when the app
// returns to the foreground or a tool screen opens.
const MAX_FAILED_POLL_COUNT = 24;

const selectPolledServerIds = state =>
  selectIsAppActive(state) && selectNetworkState(state).isConnected
    ? selectUnwatchedJobServerIds(state)
    : [];

/** Follows a job outside its screen, so that Browse updates and its end is told. */
async function pollJob({ dispatch, getState }, serverId, signal) {
  let failedPollCount = 0;
  await sleep(JOB_POLL_INTERVAL_MS, signal);
  while (!signal.aborted && failedPollCount < MAX_FAILED_POLL_COUNT) {
    await dispatch(refreshServerStatus(serverId, ['job']));
    const { job, errorCode } = selectServerStatus(getState(), serverId);
    failedPollCount = errorCode === null ? 0 : failedPollCount + 1;
    if (job && !isJobRunning(job)) {
      const serverName = selectServerName(getState(), serverId);
      dispatch(showMessage({ text: describeEndedJob(serverName, job) }));
    }
    await sleep(JOB_POLL_INTERVAL_MS, signal);
  }
}

function describeTools({ dispatch, services }, serverId) {
  const controls = services.deviceRegistry.getControls(serverId);
  const toolNames = listToolNames(controls ?? {});
  if (toolNames.length > 0) {
    const dismissedJobId =
      services.settingsStorage.read(DISMISSED_JOBS_SETTING)[serverId] ?? null;
    dispatch(updateServerStatus(serverId, { toolNames, dismissedJobId }));
  }
}

export const serverToolsFeature = {
  reducers: { serverTools: serverToolsReducer },

  createServices: ({ services }) => ({
    requestServer: createServerRequester(services.deviceRegistry),
  }),

  start(context) {
    const { getState, startListening } = context;
    let polling = null;

    startListening({
      actionCreator: deviceConnected,
      effect: ({ payload }) => describeTools(context, payload.deviceId),
    });
    startListening({
      predicate: (action, state, previousState) =>
        selectPolledServerIds(state).join() !==
        selectPolledServerIds(previousState).join(),
      effect() {
        polling?.abort();
        polling = new AbortController();
        for (const serverId of selectPolledServerIds(getState())) {
          pollJob(context, serverId, polling.signal);
        }
      },
    });
    return () => polling?.abort();
  },
};
