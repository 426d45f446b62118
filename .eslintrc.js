// Directories of src/, highest layer first. A layer imports only from itself
// and from the layers after it.
const LAYERS = [
  ['screens', 'overlays', 'navigation'],
  ['components', 'hooks', 'theme'],
  ['store'],
  ['serverTools'],
  ['playlists'],
  ['playback'],
  ['library'],
  ['devices'],
  ['drivers'],
  ['upnp'],
  ['http'],
  ['messages'],
  ['storage'],
  ['lib'],
];

const getSourcePaths = directories => directories.map(name => `./src/${name}`);

const importZones = [
  ...LAYERS.slice(1).map((directories, index) => ({
    target: getSourcePaths(directories),
    from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports point down the layer list in docs/architecture.md.',
  })),
  {
    target: getSourcePaths(LAYERS.slice(0, 2).flat()),
    from: getSourcePaths(['drivers', 'upnp', 'http']),
    message: 'UI code uses selectors, hooks and thunks.',
  },
  {
    target: [...getSourcePaths(LAYERS.flat()), './App.jsx'],
    from: './src/platform',
    message: 'Only entry points import src/platform.',
  },
  {
    target: './src/platform',
    from: getSourcePaths(LAYERS.slice(0, -1).flat()),
    message: 'Platform adapters import only src/lib.',
  },
  {
    target: ['./src', './App.jsx', './index.js'],
    from: ['./dev', './test', './bench'],
    message: 'Release code does not import development code.',
  },
];

const HERMES_MESSAGE = 'Hermes in React Native 0.83 does not provide this API.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['!.*.js', '/android', '/ios', '/screenshots', '/coverage'],
  env: { es2022: true },
  globals: { AbortController: 'readonly' },
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: importZones },
    ],
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'no-var': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['src/**', './App.jsx', './index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'TextDecoder', 'structuredClone', 'crypto'].map(
            name => ({ name, message: HERMES_MESSAGE }),
          ),
          {
            name: 'URL',
            message: 'The built-in URL misparses paths; use src/lib/url.js.',
          },
          {
            name: 'fetch',
            message: 'fetch stalls in the background; use platform.http.',
          },
          'window',
          'document',
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'toSpliced', 'toReversed', 'throwIfAborted'].map(
            property => ({ property, message: HERMES_MESSAGE }),
          ),
          ...['timeout', 'any'].map(property => ({
            object: 'AbortSignal',
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['src/drivers/**', 'src/upnp/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          'react',
          'react-native',
          'react-redux',
          '@reduxjs/toolkit',
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['dev/**', 'bench/**', '*.config.js'], env: { node: true } },
    {
      files: ['dev/preview/**', 'dev/screenshots/**', 'test/browser/**'],
      env: { browser: true },
    },
  ],
};
