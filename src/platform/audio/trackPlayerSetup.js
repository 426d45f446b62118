import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  IOSCategory,
} from 'react-native-track-player';

const NOTIFICATION_ICON = { uri: 'ic_notification' };
// Covers the load of the next track, so that Android keeps the foreground service.
const FOREGROUND_GRACE_PERIOD_SEC = 30;

/**
 * Registers track-player's headless task. Android runs JavaScript timers in
 * the background only while a task is pending, so it never resolves.
 */
export function registerPlaybackService() {
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}));
}

// The native player outlives a reload of JavaScript and a failed updateOptions.
function ignoreRepeatedSetup(error) {
  if (error.code !== 'player_already_initialized') {
    throw error;
  }
}

/** Starts the native player. Android rejects this while the app is in the background. */
export async function setUpTrackPlayer(os) {
  const transportCapabilities = [
    Capability.Play,
    Capability.Pause,
    Capability.SkipToPrevious,
    Capability.SkipToNext,
  ];
  await TrackPlayer.setupPlayer({
    iosCategory: IOSCategory.Playback,
    // On Android this option would also pause the remote session during a call.
    autoHandleInterruptions: os === 'ios',
  }).catch(ignoreRepeatedSetup);
  await TrackPlayer.updateOptions({
    capabilities: [...transportCapabilities, Capability.SeekTo],
    compactCapabilities: transportCapabilities,
    icon: NOTIFICATION_ICON,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
      stopForegroundGracePeriod: FOREGROUND_GRACE_PERIOD_SEC,
    },
  });
}

/** Converts an AudioItem. Absent fields are omitted, because Android reads a null duration as 0. */
export function convertToPlayerTrack(item) {
  const fields = {
    url: item.url,
    title: item.title,
    artist: item.artist,
    album: item.album,
    artwork: item.artUrl,
    duration: item.durationSec,
  };
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => Boolean(value)),
  );
}
