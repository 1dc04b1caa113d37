const shipsModernSyntax = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@fortawesome/react-native-fontawesome',
  'standard-navigation',
];

const reactNative = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  transformIgnorePatterns: [`node_modules/(?!(${shipsModernSyntax.join('|')})/)`],
};

module.exports = {
  // A first run compiles React Native's modules inside the tests that load them.
  testTimeout: 240_000,
  reporters: ['default', '<rootDir>/dev/testing/skipReporter.js'],
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['src/transit', 'src/i18n', 'data', 'pipeline', 'dev'],
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!ky/)'],
      // Looking a global up is slow inside Jest's sandbox.
      sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String', 'Symbol'],
    },
    {
      ...reactNative,
      displayName: 'app',
      roots: ['src', 'scripts'],
      testPathIgnorePatterns: ['<rootDir>/src/(transit|i18n)/'],
    },
    // The phone's entry, with each platform's own files.
    ...['android', 'ios'].map(platform => ({
      ...reactNative,
      displayName: platform,
      roots: ['__tests__'],
      globals: { PHONE: platform },
      haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
      setupFiles: [...reactNative.setupFiles, '<rootDir>/dev/testing/nativeLibraries.js'],
    })),
  ],
};
