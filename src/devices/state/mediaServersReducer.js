import { createReducer } from '@reduxjs/toolkit';
import {
  devicesRestored,
  mediaServerDescribed,
  mediaServerStatusChanged,
  isRecordDeleted,
} from '../deviceActions';

/**
 * Media servers by ID: `{id, udn, name, friendlyName, modelName, baseUrl,
 * descriptionUrl, lastSeen, online}`. A stored server is offline until it
 * answers.
 */
export const mediaServersReducer = createReducer({}, builder =>
  builder
    .addCase(devicesRestored, (state, { payload: { mediaServers } }) =>
      Object.fromEntries(
        mediaServers.map(server => [server.id, { ...server, online: false }]),
      ),
    )
    .addCase(mediaServerDescribed, (state, { payload: { server } }) => {
      state[server.id] = { online: false, ...state[server.id], ...server };
    })
    .addCase(mediaServerStatusChanged, (state, { payload }) => {
      if (state[payload.serverId]) {
        state[payload.serverId].online = payload.online;
      }
    })
    .addMatcher(isRecordDeleted, (state, { payload: { id } }) => {
      delete state[id];
    }),
);
