module.exports = {
  dependencies: {
    // Only iOS uses it, to check the local network permission. Its Android part needs an NDK build.
    'react-native-zeroconf': { platforms: { android: null } },
  },
};
