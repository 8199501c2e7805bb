const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@bugsnag',
  '@rnmapbox',
  '@shopify',
  'nativewind',
  'standard-navigation',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/../packages/kit/src'],
  testMatch: ['**/*.jest.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '\\.css$': '<rootDir>/test/styles.ts' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/before-all.mjs',
  globalTeardown: '<rootDir>/test/after-all.mjs',
  // With a cold cache, the first test that renders the app also compiles it.
  testTimeout: 240_000,
};
