// Packages that ship ES modules, Flow or JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'lucide-react-native',
  'music-metadata',
  'strtok3',
  'token-types',
  'file-type',
  'uint8array-extras',
  'win-guid',
  'media-typer',
  'content-type',
  '@borewit',
  '@tokenizer',
];

const sharedOptions = {
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.js'],
};

const nodeOptions = { ...sharedOptions, testEnvironment: 'node' };

const uiOptions = {
  ...sharedOptions,
  preset: 'react-native',
  // Metro compiles these from source. Their prebuilt files lack worklets.
  moduleNameMapper: {
    '^react-native-draggable-flatlist$':
      'react-native-draggable-flatlist/src/index',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/setUpNativeMocks.js',
  ],
};

const SEPARATE_SUITES = ['/test/(browser|corpus|interop)/'];

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: SEPARATE_SUITES,
    },
    {
      ...uiOptions,
      displayName: 'ui',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      testPathIgnorePatterns: SEPARATE_SUITES,
    },
    {
      ...nodeOptions,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.js'],
      globalSetup: '<rootDir>/test/browser/support/startPreview.js',
      globalTeardown: '<rootDir>/test/browser/support/stopPreview.js',
    },
    {
      ...nodeOptions,
      displayName: 'corpus',
      testMatch: ['<rootDir>/test/corpus/**/*.test.js'],
    },
    {
      ...nodeOptions,
      displayName: 'interop-node',
      testMatch: ['<rootDir>/test/interop/**/*.test.js'],
    },
    {
      ...uiOptions,
      displayName: 'interop-ui',
      testMatch: ['<rootDir>/test/interop/**/*.test.jsx'],
    },
  ],
};
