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
  roots: ['<rootDir>/src', '<rootDir>/../packages/kit/src'],
  testMatch: ['**/*.jest.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '\\.css$': '<rootDir>/jest.setup.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

// With a cold cache, the first test that renders the app also compiles it.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
