import { buildTrackUri, IDLE_STATUS } from './playInfo';

/** The transport commands of `player`, which is "netusb" or "cd". */
export function createPlayerCommands(api, player) {
  const createCommand = playback => () =>
    api.write(`${player}/setPlayback`, { playback });
  return {
    play: createCommand('play'),
    pause: createCommand('pause'),
    stop: createCommand('stop'),
    skipNext: createCommand('next'),
    skipPrevious: createCommand('previous'),
  };
}

/**
 * Builds an Output for a player that cannot load a track without playing it:
 * `loadTrack` only records the track, and `play` passes it to `startTrack`.
 */
export function createMediaOutput({ commands, startTrack, readStatus }) {
  let pendingTrack = null;
  return {
    ...commands,
    async loadTrack(track) {
      pendingTrack = track;
      return { uri: buildTrackUri(track.sourceType, track.objectId) };
    },
    async play() {
      const track = pendingTrack;
      if (!track) {
        return commands.play();
      }
      await startTrack(track);
      if (pendingTrack === track) {
        pendingTrack = null;
      }
    },
    async getStatus() {
      const status = await readStatus();
      const isPending = pendingTrack && status.status === 'stopped';
      return isPending
        ? {
            ...IDLE_STATUS,
            uri: buildTrackUri(pendingTrack.sourceType, pendingTrack.objectId),
          }
        : status;
    },
  };
}
