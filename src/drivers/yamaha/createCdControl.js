import { createTrack, ROOT_OBJECT_ID } from '../../lib/mediaObjects';
import { createMediaOutput, createPlayerCommands } from './playerCommands';
import { buildTrackUri, convertPlayInfo, IDLE_STATUS } from './playInfo';

const MAX_TRACK_COUNT = 512;

function getTrackCount(playInfo) {
  return Math.min(
    Math.max(Math.trunc(playInfo.total_tracks) || 0, 0),
    MAX_TRACK_COUNT,
  );
}

function getMediaStatus(playInfo) {
  if (playInfo.device_status === 'open') {
    return 'trayOpen';
  }
  if (playInfo.device_status === 'not_ready') {
    return 'reading';
  }
  return getTrackCount(playInfo) > 0 ? 'ready' : 'noMedia';
}

/** @returns {MediaControl} The API lists no titles, so rows are numbered. */
export function createCdControl(api, deviceId) {
  const readPlayInfo = () => api.read('cd/getPlayInfo');

  function getTrackFields(trackNumber) {
    const objectId = String(trackNumber);
    return {
      sourceType: 'cd',
      serverId: deviceId,
      objectId,
      parentId: ROOT_OBJECT_ID,
      uri: buildTrackUri('cd', objectId),
      title: `Track ${trackNumber}`,
      trackNumber,
    };
  }

  async function browse({
    startingIndex = 0,
    requestedCount = MAX_TRACK_COUNT,
  }) {
    const totalCount = getTrackCount(await readPlayInfo());
    const returnedCount = Math.max(
      0,
      Math.min(requestedCount, totalCount - startingIndex),
    );
    const objects = Array.from({ length: returnedCount }, (_, offset) =>
      createTrack(getTrackFields(startingIndex + offset + 1)),
    );
    return { objects, returnedCount, totalCount, updateId: null };
  }

  async function readStatus() {
    const playInfo = await readPlayInfo();
    return playInfo.track_number > 0
      ? convertPlayInfo(api, playInfo, getTrackFields(playInfo.track_number))
      : IDLE_STATUS;
  }

  return {
    getMediaStatus: async () => getMediaStatus(await readPlayInfo()),
    browse,
    output: createMediaOutput({
      commands: createPlayerCommands(api, 'cd'),
      startTrack: track =>
        api.write('cd/setPlayback', {
          playback: 'track_select',
          num: track.objectId,
        }),
      readStatus,
    }),
  };
}
