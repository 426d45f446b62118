module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be the last plugin.
  plugins: ['react-native-worklets/plugin'],
  env: {
    // music-metadata loads its parsers with import(), which Jest cannot run.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
