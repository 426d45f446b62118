import { showMessage } from '../../messages/messagesSlice';
import {
  deviceDescribed,
  mediaServerDescribed,
  recordEvicted,
} from '../deviceActions';
import {
  selectDeviceById,
  selectInUseDeviceIds,
  selectMediaServerById,
} from '../deviceSelectors';
import { selectRecords } from './deviceRecords';

const MAX_DEVICE_COUNT = 256;
const LIMIT_MESSAGE = `Faceplate lists up to ${MAX_DEVICE_COUNT} devices. Some on this network are left out.`;

/**
 * Returns whether `id` may have a record. At the limit, evicts the least recently
 * seen record that is neither in use nor in `connectedIds`.
 */
export const reserveRecord = (id, connectedIds) => (dispatch, getState) => {
  const records = selectRecords(getState());
  const ids = new Set([...records.map(record => record.id), ...connectedIds]);
  if (ids.has(id) || ids.size < MAX_DEVICE_COUNT) {
    return true;
  }
  const retainedIds = new Set([
    ...connectedIds,
    ...selectInUseDeviceIds(getState()),
  ]);
  const [oldest] = records
    .filter(record => !retainedIds.has(record.id))
    .sort((first, second) => first.lastSeen - second.lastSeen);
  dispatch(
    oldest
      ? recordEvicted({ id: oldest.id })
      : showMessage({ text: LIMIT_MESSAGE }),
  );
  return Boolean(oldest);
};

/** Renames the records of `id` if its description has a new `friendlyName`. */
export const updateRecordName =
  (id, { friendlyName }) =>
  (dispatch, getState) => {
    const names = { name: friendlyName, friendlyName };
    const device = selectDeviceById(getState(), id);
    const server = selectMediaServerById(getState(), id);
    if (device && device.friendlyName !== friendlyName) {
      dispatch(deviceDescribed({ device: { ...device, ...names } }));
    }
    if (server && server.friendlyName !== friendlyName) {
      dispatch(mediaServerDescribed({ server: { ...server, ...names } }));
    }
  };
