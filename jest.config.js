const reactNativePreset = require('@react-native/jest-preset');

/** Packages that publish JSX, Flow or ES modules only. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@shopify/flash-list',
  'd3-[^/]*',
  'internmap',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    // Timers then fire only when a test or `findBy` advances them, which happens inside `act` and
    // takes the same number of steps on any machine.
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest.setup.ts'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 60_000,
};
