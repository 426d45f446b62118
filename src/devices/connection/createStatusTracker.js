import { deviceStatusChanged } from '../deviceActions';
import { selectDeviceStatus } from '../deviceSelectors';

const isSameValue = (first, second) =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * Orders the reads and writes of each status field, so that a late response
 * never replaces a newer reading or a value that the user has just set.
 */
export function createStatusTracker({ dispatch, getState, services }) {
  const fieldsByKey = new Map();
  let sequenceNumber = 0;

  function getField(deviceId, name) {
    const key = `${name}:${deviceId}`;
    if (!fieldsByKey.has(key)) {
      fieldsByKey.set(key, { newestSequenceNumber: 0, pendingWriteCount: 0 });
    }
    return fieldsByKey.get(key);
  }

  function setValue(deviceId, name, value) {
    if (!isSameValue(selectDeviceStatus(getState(), deviceId)[name], value)) {
      dispatch(deviceStatusChanged({ deviceId, changes: { [name]: value } }));
    }
  }

  /**
   * Resolves with the result of `readValue()`, and stores it in the field
   * `name` unless the field or the connection changed meanwhile.
   */
  async function read(deviceId, name, readValue) {
    const field = getField(deviceId, name);
    const controls = services.deviceRegistry.getControls(deviceId);
    const readSequenceNumber = ++sequenceNumber;
    const value = await readValue();
    if (
      field.pendingWriteCount === 0 &&
      readSequenceNumber > field.newestSequenceNumber &&
      services.deviceRegistry.getControls(deviceId) === controls
    ) {
      field.newestSequenceNumber = readSequenceNumber;
      setValue(deviceId, name, value);
    }
    return value;
  }

  /**
   * Shows `value` in the field `name` at once and runs `sendValue()`. If a write
   * rejects, the field returns to its last confirmed value.
   */
  async function write(deviceId, name, value, sendValue) {
    const field = getField(deviceId, name);
    if (field.pendingWriteCount === 0) {
      field.confirmedValue = selectDeviceStatus(getState(), deviceId)[name];
    }
    field.pendingWriteCount += 1;
    setValue(deviceId, name, value);
    try {
      await sendValue();
      field.confirmedValue = value;
    } finally {
      field.pendingWriteCount -= 1;
      field.newestSequenceNumber = ++sequenceNumber;
      if (field.pendingWriteCount === 0) {
        setValue(deviceId, name, field.confirmedValue);
      }
    }
  }

  return { read, write };
}
