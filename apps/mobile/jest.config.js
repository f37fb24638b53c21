const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  '@gorhom',
  '@shopify',
  'expo',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

const NATIVE_TEST_DIRECTORIES = ['components', 'dev', 'lib/services', 'navigation', 'screens'];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setupNativeModules.js'],
    testMatch: NATIVE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'domain',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: [
        '/node_modules/',
        ...NATIVE_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      ],
      transformIgnorePatterns,
    },
    createNativeProject('android'),
    createNativeProject('ios'),
  ],
};
