import { parseTrackMetadata } from '../../upnp/didl/parseDidl';
import { parseDuration, parseText } from '../../upnp/values';

const STATUSES_BY_TRANSPORT_STATE = new Map([
  ['PLAYING', 'playing'],
  ['PAUSED_PLAYBACK', 'paused'],
  ['PAUSED', 'paused'],
  ['TRANSITIONING', 'transitioning'],
]);

/** Converts the output arguments of GetTransportInfo to a status. */
export function parseTransportInfo(outputs) {
  const state = parseText(outputs.CurrentTransportState);
  return STATUSES_BY_TRANSPORT_STATE.get(state) ?? 'stopped';
}

/** Converts the output arguments of GetPositionInfo to OutputStatus fields. */
export function parsePositionInfo(outputs, baseUrl) {
  return {
    uri: parseText(outputs.TrackURI),
    positionSec: parseDuration(outputs.RelTime),
    durationSec: parseDuration(outputs.TrackDuration) || null,
    track: parseTrackMetadata(outputs.TrackMetaData, baseUrl),
  };
}
