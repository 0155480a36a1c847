// Name prefixes of the packages that publish ES modules, JSX or TypeScript.
const UNTRANSPILED_PACKAGES = [
  '@dr.pogodin',
  '@fortawesome/react-native-fontawesome',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'react-native',
  'uuid',
];

const transformIgnorePatterns = [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    // The line chart never clears its timers, and a real one would fire after teardown.
    fakeTimers: {enableGlobally: true},
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/libraries.ts',
      '<rootDir>/test/setup/dimensions.ts',
      '<rootDir>/test/setup/warningFilter.ts',
    ],
    testMatch: ['<rootDir>/test/{acceptance,native,screens}/**/*.test.{js,ts,tsx}'],
    transformIgnorePatterns,
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{configuration,unit}/**/*.test.{js,ts,tsx}'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
  // React Native loads modules lazily, so with an empty cache the first render also runs Babel.
  testTimeout: 120_000,
  // A worker with a heap of several gigabytes cannot exit within Jest's shutdown timeout.
  workerIdleMemoryLimit: '700MB',
};
