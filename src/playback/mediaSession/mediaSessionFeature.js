import {
  mediaSessionReducer,
  remoteSessionSupported,
} from './mediaSessionSlice';

export const mediaSessionFeature = {
  reducers: { mediaSession: mediaSessionReducer },
  start({ dispatch, services }) {
    if (services.platform.audioPlayer.remoteSession) {
      dispatch(remoteSessionSupported());
    }
  },
};
