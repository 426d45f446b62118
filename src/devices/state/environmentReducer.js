import { createReducer } from '@reduxjs/toolkit';
import { appStateChanged, networkStateChanged } from '../deviceActions';

const initialState = {
  // Connected until the platform says otherwise, so that a launch does not
  // flash the Wi-Fi notice.
  network: { isConnected: true, address: null },
  appState: 'active',
};

export const environmentReducer = createReducer(initialState, builder =>
  builder
    .addCase(networkStateChanged, ({ network }, { payload }) => {
      network.isConnected = payload.isConnected;
      network.address = payload.address;
    })
    .addCase(appStateChanged, (state, { payload: { appState } }) => {
      state.appState = appState;
    }),
);
