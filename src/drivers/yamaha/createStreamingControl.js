import { createPlayerCommands } from './playerCommands';
import { convertPlayInfo, getTagKey, IDLE_STATUS } from './playInfo';

/**
 * Spotify Connect keeps no account on the device: it counts as linked while
 * the service's own app has a session with it.
 *
 * @returns {StreamingControl}
 */
export function createStreamingControl(api, deviceId) {
  async function readSession() {
    const playInfo = await api.read('netusb/getPlayInfo');
    const hasMedia = playInfo.playback !== 'stop' || Boolean(playInfo.track);
    return playInfo.input === 'spotify' && hasMedia ? playInfo : null;
  }

  async function getStatus() {
    const playInfo = await readSession();
    return playInfo
      ? convertPlayInfo(api, playInfo, {
          sourceType: 'streaming',
          serverId: deviceId,
          objectId: getTagKey(playInfo),
        })
      : IDLE_STATUS;
  }

  return {
    serviceName: 'Spotify',
    appUrl: 'spotify:',
    getLinkStatus: async () => ((await readSession()) ? 'linked' : 'notLinked'),
    output: { ...createPlayerCommands(api, 'netusb'), getStatus },
  };
}
