const esModulePackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@exodus/bytes',
  'd3-',
  'internmap',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './src/test-utils/sqliteEnvironment.js',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './src/test-utils/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${esModulePackages.join('|')}))`],
  testTimeout: 60_000,
};
