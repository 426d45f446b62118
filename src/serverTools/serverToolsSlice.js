import { createSelector, createSlice } from '@reduxjs/toolkit';
import { hasCapability } from '../devices/capabilities';
import { deviceForgotten } from '../devices/deviceActions';
import { selectDevices } from '../devices/deviceSelectors';
import { isJobRunning } from './jobs';

/**
 * What the app knows of one server. `toolNames`, `job`, `disc`, `ripDefaults`,
 * `importSources`, `usbAudio` and `storage` are undefined until first read.
 */
const INITIAL_SERVER_STATUS = Object.freeze({
  errorCode: null,
  isSendingStart: false,
  /** The last start request, until a job reading shows whether it arrived. */
  unconfirmedRequestId: null,
  dismissedJobId: null,
  visibleScreenCount: 0,
});

const slice = createSlice({
  name: 'serverTools',
  initialState: {},
  reducers: {
    serverStatusChanged(state, { payload: { serverId, changes } }) {
      state[serverId] = {
        ...INITIAL_SERVER_STATUS,
        ...state[serverId],
        ...changes,
      };
    },
  },
  extraReducers: builder =>
    builder.addCase(deviceForgotten, (state, { payload }) => {
      delete state[payload.id];
    }),
});

export const serverToolsReducer = slice.reducer;
export const { serverStatusChanged } = slice.actions;

export const selectServerStatus = (state, serverId) =>
  state.serverTools[serverId] ?? INITIAL_SERVER_STATUS;

/** The known devices that have a server tool, reachable or not. */
export const selectToolServers = createSelector([selectDevices], devices =>
  devices.filter(device => hasCapability(device, 'serverTools')),
);

/** The server that Server tools opens with: a reachable one, richest first. */
export function selectDefaultToolServerId(state) {
  const countTools = ({ id }) =>
    state.mediaServers[id]?.online
      ? (selectServerStatus(state, id).toolNames?.length ?? 0)
      : 0;
  const [server] = [...selectToolServers(state)].sort(
    (first, second) => countTools(second) - countTools(first),
  );
  return server?.id ?? null;
}

export function selectIsStartPending(state, serverId) {
  const status = selectServerStatus(state, serverId);
  return status.isSendingStart || status.unconfirmedRequestId !== null;
}

/** The running job of `kind`, or its result until the user closes that. */
export function selectDisplayedJob(state, serverId, kind) {
  const { job, dismissedJobId } = selectServerStatus(state, serverId);
  const isDisplayed =
    job?.kind === kind && (isJobRunning(job) || job.id !== dismissedJobId);
  return isDisplayed ? job : null;
}

/** The servers with a running job that no visible screen polls. */
export const selectUnwatchedJobServerIds = state =>
  Object.keys(state.serverTools).filter(serverId => {
    const { job, visibleScreenCount } = state.serverTools[serverId];
    return isJobRunning(job) && visibleScreenCount === 0;
  });

export function selectHasTagEditor(state, { sourceType, serverId }) {
  const { toolNames = [] } = selectServerStatus(state, serverId);
  return sourceType === 'networkServer' && toolNames.includes('tagEditing');
}
