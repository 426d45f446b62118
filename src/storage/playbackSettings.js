const isId = value => typeof value === 'string' && /^\d+$/.test(value);
const isIdList = value => value.every(isId);
const isDeviceItem = item =>
  isId(item.entryId) && item.uris.every(uri => typeof uri === 'string');

/** The order of the queue: `{id, entryIds, unshuffledIds}`. */
export const QUEUE_ORDER_SETTING = {
  key: 'queue.order',
  version: 1,
  defaultValue: null,
  isValid: ({ id, entryIds, unshuffledIds }) =>
    Number.isInteger(id) &&
    isIdList(entryIds) &&
    (unshuffledIds === null || isIdList(unshuffledIds)),
};

/** The small, often changing part of the queue. */
export const QUEUE_CURSOR_SETTING = {
  key: 'queue.cursor',
  version: 1,
  defaultValue: {
    currentEntryId: null,
    positionSec: 0,
    repeat: 'off',
    nextId: 1,
    sleepTimer: null,
  },
  isValid: ({ positionSec, repeat, nextId, sleepTimer }) =>
    positionSec >= 0 &&
    ['off', 'one', 'all'].includes(repeat) &&
    Number.isInteger(nextId) &&
    (sleepTimer === null ||
      ['minutes', 'endOfTrack'].includes(sleepTimer.kind)),
};

/** The tracks of one range of entry IDs, as `encodeTracks` returns them. */
export function createQueueChunkSetting(chunkIndex) {
  return {
    key: `queue.tracks.${chunkIndex}`,
    version: 1,
    defaultValue: [],
    isValid: records =>
      records.every(record =>
        ['sourceType', 'objectId', 'title'].every(
          name =>
            typeof (name in record ? record : records[0])[name] === 'string',
        ),
      ),
  };
}

/** What the app has handed to the device `deviceId`. */
export function createPlayerSetting(deviceId) {
  return {
    key: `player.${deviceId}`,
    version: 1,
    defaultValue: null,
    isValid: ({ session, preload, mirror, pendingInserts }) =>
      (session === null ||
        (isDeviceItem(session) &&
          Array.isArray(session.staleUris) &&
          Number.isFinite(session.positionSec + session.measuredAtMs))) &&
      (preload === null || isDeviceItem(preload)) &&
      [...mirror, ...pendingInserts].every(isDeviceItem),
  };
}
