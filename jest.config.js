const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'color',
  'standard-navigation',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Plain JavaScript: domain/, storage/ and anything else that runs without React Native.
      displayName: 'unit',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/unit'],
      setupFiles: ['<rootDir>/test/support/seedPropertyTests.js'],
    },
    {
      // The phone's code, over fakes of the native modules.
      displayName: 'phone',
      preset: 'jest-expo',
      roots: ['<rootDir>/test/phone'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/support/seedPropertyTests.js',
      ],
      transform: { '\\.(html|txt|woff2)$': 'jest-expo/src/preset/assetFileTransformer.js' },
      transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
    },
  ],
};
