import TrackPlayer, { Event } from 'react-native-track-player';

const COMMAND_TYPE_BY_EVENT = {
  [Event.RemotePlay]: 'play',
  [Event.RemotePause]: 'pause',
  [Event.RemoteStop]: 'pause',
  [Event.RemoteNext]: 'next',
  [Event.RemotePrevious]: 'previous',
};

const createUnsubscribe = subscriptions => () =>
  subscriptions.forEach(subscription => subscription.remove());

export function subscribeToStatusChanges(listener) {
  return createUnsubscribe(
    [Event.PlaybackState, Event.PlaybackActiveTrackChanged].map(event =>
      TrackPlayer.addEventListener(event, () => listener()),
    ),
  );
}

export function subscribeToRemoteCommands(listener) {
  return createUnsubscribe([
    ...Object.entries(COMMAND_TYPE_BY_EVENT).map(([event, type]) =>
      TrackPlayer.addEventListener(event, () => listener({ type })),
    ),
    TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
      listener({ type: 'seek', positionSec: position }),
    ),
  ]);
}
