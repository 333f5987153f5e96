const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sayem314',
  '@shopify/flash-list',
  'immer',
  'react-native',
  'react-redux',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: {'\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

const PLATFORMS = ['android', 'ios', 'native'];

// The native adapters' tests run on both platforms, unless the file name ends in `.<platform>.test`.
module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 30000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      haste: {defaultPlatform: 'ios', platforms: PLATFORMS},
      testMatch: ['**/*.test.js?(x)', '!**/*.android.test.*'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: PLATFORMS},
      testMatch: ['**/test/services/native/*.test.js?(x)', '!**/*.ios.test.*'],
    },
  ],
};
