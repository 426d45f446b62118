import { Linking } from 'react-native';

/** @returns {import('./platformTypes').Linking} */
export function createLinking() {
  return {
    // Unlike canOpenURL, openURL needs no declared list of schemes.
    openUrl: url =>
      Linking.openURL(url).then(
        () => true,
        () => false,
      ),
    openSettings: () => Linking.openSettings(),
  };
}
