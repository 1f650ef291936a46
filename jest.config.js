// These publish only ES modules or untranspiled source.
const TRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  '@shopify',
  'react-redux',
  'immer',
  'toastify-react-native',
  'p-limit',
  'yocto-queue',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: { '^@/(.*)': '<rootDir>/client/$1', '^@shared/(.*)': '<rootDir>/shared/$1' },
  setupFilesAfterEnv: [
    '<rootDir>/test/native/support/setup.ts',
    '<rootDir>/test/native/support/nativeViews.ts',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
