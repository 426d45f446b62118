import { PermissionsAndroid } from 'react-native';

const FIRST_MEDIA_PERMISSION_API_LEVEL = 33;
const PERMISSION_BY_RESULT = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
};

/** The permission functions of `platform.files`. iOS reads only the app's own Documents. */
export function createMusicPermission({ os, osVersion }) {
  if (os === 'ios') {
    return {
      getMusicPermission: async () => 'granted',
      requestMusicPermission: async () => 'granted',
    };
  }
  const permission =
    osVersion >= FIRST_MEDIA_PERMISSION_API_LEVEL
      ? PermissionsAndroid.PERMISSIONS.READ_MEDIA_AUDIO
      : PermissionsAndroid.PERMISSIONS.READ_EXTERNAL_STORAGE;
  return {
    getMusicPermission: async () =>
      (await PermissionsAndroid.check(permission)) ? 'granted' : 'denied',
    requestMusicPermission: async () =>
      PERMISSION_BY_RESULT[await PermissionsAndroid.request(permission)],
  };
}
