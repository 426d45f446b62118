import { getIndexedTrack } from './getIndexedTrack';

/** Presents the phone's own player as a playback output. */
export function createPhoneOutput({ audioPlayer, files, phoneLibrary }) {
  async function createAudioItem(queuedTrack) {
    const isPhoneTrack = queuedTrack.sourceType === 'phone';
    const track = isPhoneTrack
      ? await getIndexedTrack(phoneLibrary, queuedTrack)
      : queuedTrack;
    const { title, artist, album, artUrl, durationSec } = track;
    const url = isPhoneTrack
      ? files.getFileUrl(phoneLibrary.getFilePath(track))
      : track.uri;
    return { url, title, artist, album, artUrl, durationSec };
  }

  async function loadTrack(track) {
    const item = await createAudioItem(track);
    await audioPlayer.load(item);
    return { uri: item.url };
  }

  async function preloadTrack(track) {
    const item = track && (await createAudioItem(track));
    await audioPlayer.preload(item);
    return { uri: item?.url ?? null };
  }

  async function getStatus() {
    const { status, url, positionSec, durationSec } =
      await audioPlayer.getStatus();
    return { status, uri: url, positionSec, durationSec, track: null };
  }

  return {
    loadTrack,
    preloadTrack,
    getStatus,
    play: () => audioPlayer.play(),
    pause: () => audioPlayer.pause(),
    stop: () => audioPlayer.stop(),
    seek: positionSec => audioPlayer.seek(positionSec),
    subscribe: onChange => audioPlayer.subscribe(onChange),
  };
}
