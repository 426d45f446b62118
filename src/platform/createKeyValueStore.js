import { MMKV } from 'react-native-mmkv';

/**
 * MMKV's default directory is Documents, which the Files app on iOS exposes.
 *
 * @returns {import('./platformTypes').KeyValueStore}
 */
export function createKeyValueStore({ dataDirectory, name = 'settings' }) {
  return new MMKV({ id: name, path: `${dataDirectory}/mmkv` });
}
