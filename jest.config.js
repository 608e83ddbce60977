// Without this, Expo replaces the global fetch and axios resolves with `data: undefined`.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test', '<rootDir>/dev'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/dev/testing/library-mocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/test-setup.js'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/testing/empty-module.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a file also transpiles React Native's lazily loaded modules.
  testTimeout: 60_000,
};
