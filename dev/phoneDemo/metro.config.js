const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

module.exports = mergeConfig(appConfig, {
  server: {
    // A debug build always requests /index.bundle; this serves the demo's entry point instead.
    rewriteRequestUrl: url =>
      url.replace(/^((https?:\/\/[^/]+)?)\/index\./, '$1/dev/phoneDemo/index.'),
  },
  transformer: { unstable_allowRequireContext: true },
});
