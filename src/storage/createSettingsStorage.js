/**
 * @typedef {object} Setting
 * @property {string} key
 * @property {number} version Format version that this release writes.
 * @property {*} defaultValue
 * @property {(value: *) => boolean} isValid May throw on a malformed value.
 */

function parseRecord(text, setting) {
  try {
    const record = JSON.parse(text);
    const isReadable =
      record.version === setting.version && setting.isValid(record.value);
    return isReadable ? record : null;
  } catch {
    return null;
  }
}

/** Stores each setting as the JSON record `{version, value}`. */
export function createSettingsStorage(keyValueStore) {
  /**
   * Returns the stored value, or `setting.defaultValue` when the record is
   * absent, corrupt or of another version. An unreadable record is copied to
   * `<key>.unreadable`, so the next write does not destroy it.
   */
  function read(setting) {
    const text = keyValueStore.getString(setting.key);
    if (typeof text !== 'string') {
      return setting.defaultValue;
    }
    const record = parseRecord(text, setting);
    if (record === null) {
      keyValueStore.set(`${setting.key}.unreadable`, text);
      return setting.defaultValue;
    }
    return record.value;
  }

  function write(setting, value) {
    const record = { version: setting.version, value };
    keyValueStore.set(setting.key, JSON.stringify(record));
  }

  function remove(setting) {
    keyValueStore.delete(setting.key);
  }

  return { read, write, remove };
}
