const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@formatjs',
  '@noble',
  '@scure',
  'color[^/]*',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  // Fake timers keep polling, cache expiry and animations from outliving a test.
  fakeTimers: {
    enableGlobally: true,
    now: Date.parse('2027-01-12T10:42:00-05:00'),
  },
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
  ],
  // The first test in a file also waits for Babel when the cache is cold.
  testTimeout: 30_000,
};
