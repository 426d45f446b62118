jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

require('@shopify/flash-list/jestSetup');
