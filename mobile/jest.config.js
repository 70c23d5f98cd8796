const needsTransform = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  '@reduxjs/toolkit',
  'react-redux',
  'react-error-boundary',
];
const rules = { '^#rules/(.*)$': '<rootDir>/../rules/$1' };

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${needsTransform.join('|')})`],
  moduleNameMapper: {
    ...rules,
    // There is no native network here, so these two reach the stand-in through Node's.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
});

const logic = {
  displayName: 'logic',
  testMatch: ['<rootDir>/test/logic/*.test.js'],
  moduleNameMapper: rules,
  setupFiles: ['<rootDir>/test/support/webSocket.js'],
};

module.exports = {
  projects: [logic, phone('ios'), phone('android')],
  testTimeout: 240_000,
  maxWorkers: 2,
  // The query cache holds day-long timers, which a phone never has to wait for.
  forceExit: true,
};
