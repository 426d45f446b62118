import { parseTrackMetadata } from '../../upnp/didl/parseDidl';
import {
  parseInteger,
  parsePositiveInteger,
  parseSampleRate,
  parseText,
} from '../../upnp/values';

const STATUSES_BY_TRANSPORT_STATE = new Map([
  ['Playing', 'playing'],
  ['Paused', 'paused'],
  ['Buffering', 'transitioning'],
]);
const STATUS_VARIABLE_NAMES = ['TransportState', 'Id', 'IdArray'];

/** @returns {Output} Tracks are loaded through `deviceQueue`. */
export function createPlaylistOutput({ playlist, info, time, deviceQueue }) {
  async function getStatus() {
    const [transportState, entryId, trackOutputs, timeOutputs] =
      await Promise.all([
        playlist.readValue('TransportState'),
        deviceQueue.getCurrentEntryId(),
        info?.invoke('Track'),
        time?.invoke('Time'),
      ]);
    return {
      status:
        STATUSES_BY_TRANSPORT_STATE.get(parseText(transportState)) ?? 'stopped',
      entryId,
      uri: parseText(trackOutputs?.Uri),
      positionSec: parseInteger(timeOutputs?.Seconds),
      durationSec: parsePositiveInteger(timeOutputs?.Duration),
      track: parseTrackMetadata(trackOutputs?.Metadata, playlist.baseUrl),
    };
  }

  return {
    play: () => playlist.invoke('Play'),
    pause: () => playlist.invoke('Pause'),
    stop: () => playlist.invoke('Stop'),
    seek: positionSec =>
      playlist.writeValue('SeekSecondAbsolute', Math.floor(positionSec)),
    skipNext: () => playlist.invoke('Next'),
    skipPrevious: () => playlist.invoke('Previous'),
    getStatus,
    subscribe: onChange => playlist.subscribe(STATUS_VARIABLE_NAMES, onChange),
  };
}

export function createFormatControl(info) {
  return {
    async getFormat() {
      const details = await info.invoke('Details');
      const format = parseText(details.CodecName);
      const sampleRateHz = parseSampleRate(details.SampleRate);
      const bitDepth = parsePositiveInteger(details.BitDepth);
      return format || sampleRateHz ? { format, sampleRateHz, bitDepth } : null;
    },
  };
}
