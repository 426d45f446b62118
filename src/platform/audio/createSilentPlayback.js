import TrackPlayer, { RepeatMode } from 'react-native-track-player';
import { convertToPlayerTrack } from './trackPlayerSetup';

// android/app/src/main/res/raw/silence.m4a. The lock screen shows the player's
// position, so the file is longer than a track and follows the renderer by seeking.
const SILENCE_RESOURCE = { uri: 'silence' };
const SILENCE_DURATION_SEC = 7200;
const MAX_POSITION_DRIFT_SEC = 2;

/**
 * Mirrors a renderer with a silent track, because track-player 4 has no remote
 * playback mode. The caller serializes the calls.
 */
export function createSilentPlayback() {
  let shownTrackJson = null;
  let isPlaying = false;

  async function start(session) {
    shownTrackJson = null;
    await TrackPlayer.pause();
    await TrackPlayer.setRepeatMode(RepeatMode.Track);
    await TrackPlayer.setQueue([
      convertToPlayerTrack({ ...session, url: SILENCE_RESOURCE }),
    ]);
  }

  async function update(session) {
    const track = convertToPlayerTrack(session);
    if (JSON.stringify(track) !== shownTrackJson) {
      await TrackPlayer.updateNowPlayingMetadata(track);
      shownTrackJson = JSON.stringify(track);
    }
    const positionSec = session.positionSec % SILENCE_DURATION_SEC;
    const { position } = await TrackPlayer.getProgress();
    if (Math.abs(position - positionSec) > MAX_POSITION_DRIFT_SEC) {
      await TrackPlayer.seekTo(positionSec);
    }
    isPlaying = session.isPlaying;
    await restorePlayback();
  }

  /** Reapplies the renderer's state, as the native player pauses when headphones disconnect. */
  function restorePlayback() {
    return isPlaying ? TrackPlayer.play() : TrackPlayer.pause();
  }

  return { start, update, restorePlayback };
}
