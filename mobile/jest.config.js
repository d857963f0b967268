const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'kdbush',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/test/hermes.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
