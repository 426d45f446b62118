import TrackPlayer, { RepeatMode, State } from 'react-native-track-player';
import { convertToPlayerTrack } from './trackPlayerSetup';

function convertToStatus({ state, playWhenReady, hasStarted }) {
  if (state === State.Error) {
    return 'error';
  }
  if (!hasStarted || state === State.Ended) {
    return 'stopped';
  }
  if (!playWhenReady) {
    return 'paused';
  }
  return state === State.Playing ? 'playing' : 'transitioning';
}

/** Drives track-player while it holds audible items. The caller serializes the calls. */
export function createLocalPlayback() {
  // The native player does not distinguish a loaded item from a paused one.
  let hasStarted = false;
  let shouldResumeAfterInterruption = false;

  async function pause() {
    shouldResumeAfterInterruption = false;
    await TrackPlayer.pause();
  }

  async function load(item) {
    hasStarted = false;
    await pause();
    await TrackPlayer.setRepeatMode(RepeatMode.Off);
    await TrackPlayer.setQueue([convertToPlayerTrack(item)]);
  }

  async function preload(item) {
    await TrackPlayer.removeUpcomingTracks();
    if (item) {
      await TrackPlayer.add(convertToPlayerTrack(item));
    }
  }

  async function play() {
    const { state } = await TrackPlayer.getPlaybackState();
    if (state === State.Ended) {
      await TrackPlayer.seekTo(0);
    }
    await TrackPlayer.play();
    hasStarted = true;
  }

  async function stop() {
    hasStarted = false;
    await pause();
    await TrackPlayer.seekTo(0);
  }

  async function getStatus() {
    const [{ state }, playWhenReady, track, progress] = await Promise.all([
      TrackPlayer.getPlaybackState(),
      TrackPlayer.getPlayWhenReady(),
      TrackPlayer.getActiveTrack(),
      TrackPlayer.getProgress(),
    ]);
    return {
      status: convertToStatus({ state, playWhenReady, hasStarted }),
      url: track?.url ?? null,
      positionSec: state === State.Ended ? 0 : progress.position,
      durationSec: progress.duration || track?.duration || null,
    };
  }

  /** Handles Android's audio focus events: pauses on a loss, and resumes after a transient one. */
  async function handleInterruption({ paused, permanent }) {
    if (paused) {
      const wasPlaying =
        shouldResumeAfterInterruption || (await TrackPlayer.getPlayWhenReady());
      await pause();
      shouldResumeAfterInterruption = wasPlaying && !permanent;
    } else if (shouldResumeAfterInterruption) {
      shouldResumeAfterInterruption = false;
      await TrackPlayer.play();
    }
  }

  return {
    load,
    preload,
    play,
    pause,
    stop,
    seek: TrackPlayer.seekTo,
    getStatus,
    handleInterruption,
  };
}
